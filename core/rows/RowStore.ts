import type { Id } from '../ids';
import { DAY_MS } from '../time/days';
import { spanOf, timedOf, type Span } from '../time/spans';
import { listRows, groupRows, type Changes } from './changes';
import { IndexedTable } from './IndexedTable';
import type { LinkField, RowReader, TimedTable } from './reader';
import type { Table, Tables } from './tables';

function dayKeys(practitionerId: Id, { start, end }: Span): string[] {
  const keys: string[] = [];
  for (let day = Math.floor(start / DAY_MS); day * DAY_MS < end; day++) {
    keys.push(`${day}${practitionerId}`);
  }
  return keys;
}

function dayKeysOfRow(row: Tables[TimedTable]): string[] {
  return dayKeys(row.practitionerId, spanOf(row));
}

/** Rows in memory, indexed by owner and by day. */
export class RowStore implements RowReader {
  private readonly tables = new Map<Table, unknown>();
  private readonly removedAt = new Map<string, number>();

  private table<T extends Table>(name: T): IndexedTable<Tables[T]> {
    if (!this.tables.has(name)) this.tables.set(name, new IndexedTable());
    return this.tables.get(name) as IndexedTable<Tables[T]>;
  }

  get<T extends Table>(table: T, id: Id): Tables[T] | undefined {
    return this.table(table).byId.get(id);
  }

  all<T extends Table>(table: T): Tables[T][] {
    return Array.from(this.table(table).byId.values());
  }

  where<T extends Table>(table: T, field: LinkField<T>, id: Id): Tables[T][] {
    return this.table(table).find(field, (row) => [row[field] as Id], id);
  }

  during<T extends TimedTable>(table: T, practitionerId: Id, span: Span): Tables[T][] {
    const { start, end } = timedOf(span);
    const nearby = dayKeys(practitionerId, span).flatMap((key) =>
      this.table(table).find('days', dayKeysOfRow, key),
    );
    return Array.from(new Set(nearby)).filter((row) => row.start < end && start < row.end);
  }

  put<T extends Table>(table: T, row: Tables[T]): void {
    this.table(table).put(row);
  }

  remove(table: Table, id: Id): void {
    this.table(table).remove(id);
  }

  /**
   * Takes in changes from the server, which may arrive in any order: the higher version of a row
   * or of its removal wins. Returns the part that was news.
   */
  merge(changes: Changes): Changes {
    const isNews = (table: Table, id: Id, version: number): boolean =>
      version > (this.get(table, id)?.version ?? this.removedAt.get(table + id) ?? -1);

    const removed = (changes.removed ?? []).filter(({ table, id, version }) => {
      if (!isNews(table, id, version)) return false;
      this.remove(table, id);
      this.removedAt.set(table + id, version);
      return true;
    });
    const written = listRows(changes).filter(({ table, row }) => {
      if (!isNews(table, row.id, row.version)) return false;
      this.put(table, row);
      return true;
    });
    return {
      ...groupRows(written),
      removed: removed.filter(({ table, id }) => !this.get(table, id)),
    };
  }
}
