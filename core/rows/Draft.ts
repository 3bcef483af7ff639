import type { Id } from '../ids';
import type { DayRange } from '../time/days';
import type { Span } from '../time/spans';
import { listRows, type Changes, type Removal } from './changes';
import type { LinkField, RowReader, TimedTable } from './reader';
import { RowStore } from './RowStore';
import type { Leave, Table, Tables } from './tables';

/** Unsaved writes laid over other rows: a rule's working copy, or the phone's replayed queue. */
export class Draft implements RowReader {
  private readonly written = new RowStore();
  private readonly touched = new Map<Table, Set<Id>>();

  constructor(private readonly base: RowReader) {}

  get<T extends Table>(table: T, id: Id): Tables[T] | undefined {
    return (this.touches(table, id) ? this.written : this.base).get(table, id);
  }

  where<T extends Table>(table: T, field: LinkField<T>, id: Id): Tables[T][] {
    return this.overlay(table, (rows) => rows.where(table, field, id));
  }

  during<T extends TimedTable>(table: T, practitionerId: Id, span: Span): Tables[T][] {
    return this.overlay(table, (rows) => rows.during(table, practitionerId, span));
  }

  getLeaves(practitionerId: Id, days: DayRange): Leave[] {
    return this.overlay('leaves', (rows) => rows.getLeaves(practitionerId, days));
  }

  put<T extends Table>(table: T, row: Tables[T]): void {
    this.touch(table, row.id);
    this.written.put(table, row);
  }

  remove(table: Table, id: Id): void {
    this.touch(table, id);
    this.written.remove(table, id);
  }

  apply(changes: Changes): void {
    for (const { table, id } of changes.removed ?? []) this.remove(table, id);
    for (const { table, row } of listRows(changes)) this.put(table, row);
  }

  touches(table: Table, id: Id): boolean {
    return this.touched.get(table)?.has(id) ?? false;
  }

  changes(): Changes {
    const changes: Changes = {};
    const removed: Removal[] = [];
    for (const [table, ids] of this.touched) {
      const rows = this.written.all(table);
      if (rows.length > 0) Object.assign(changes, { [table]: rows });
      for (const id of ids)
        if (!this.written.get(table, id)) removed.push({ table, id, version: 0 });
    }
    return removed.length > 0 ? { ...changes, removed } : changes;
  }

  private touch(table: Table, id: Id): void {
    this.touched.set(table, (this.touched.get(table) ?? new Set<Id>()).add(id));
  }

  private overlay<T extends Table>(table: T, ask: (rows: RowReader) => Tables[T][]): Tables[T][] {
    const ids = this.touched.get(table);
    if (!ids) return ask(this.base);
    return [...ask(this.base).filter((row) => !ids.has(row.id)), ...ask(this.written)];
  }
}
