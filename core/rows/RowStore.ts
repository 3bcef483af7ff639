import type { Id } from '../ids';
import { DAY_MS, type DayRange } from '../time/days';
import { spanOf, timedOf, type Span } from '../time/spans';
import type { Changes, Removal } from './changes';
import { IndexedTable } from './IndexedTable';
import type { LinkField, RowReader, TimedTable } from './reader';
import { tables, type Leave, type Table, type Tables } from './tables';

/** The UTC days that the span overlaps, counted from the epoch. */
function listDayNumbers({ start, end }: Span): number[] {
  const dayNumbers: number[] = [];
  for (let day = Math.floor(start / DAY_MS); day * DAY_MS < end; day++) dayNumbers.push(day);
  return dayNumbers;
}

/** Rows in memory, indexed by owner and by day. */
export class RowStore implements RowReader {
  private readonly tables = new Map<Table, unknown>();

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
    return this.table(table).find(field, (row) => row[field] as Id | null, id);
  }

  during<T extends TimedTable>(table: T, practitionerId: Id, span: Span): Tables[T][] {
    const { start, end } = timedOf(span);
    // One index per practitioner, so that a manager's agenda parses no colleague's dates.
    const getKeys = (row: Tables[T]): number[] | null =>
      row.practitionerId === practitionerId ? listDayNumbers(spanOf(row)) : null;
    const indexName = `days of ${practitionerId}`;
    const nearby = listDayNumbers(span).flatMap((dayNumber) =>
      this.table(table).find(indexName, getKeys, dayNumber),
    );
    return Array.from(new Set(nearby)).filter((row) => row.start < end && start < row.end);
  }

  getLeaves(practitionerId: Id, { from, to }: DayRange): Leave[] {
    const leaves = this.where('leaves', 'practitionerId', practitionerId);
    return leaves.filter((leave) => leave.from <= to && from <= leave.to);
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
    const removals = (changes.removed ?? []).filter((removal) => this.mergeRemoval(removal));
    const merged: Changes = {};
    for (const table of tables) {
      const rows = this.mergeRows(table, changes[table] ?? []);
      if (rows.length > 0) Object.assign(merged, { [table]: rows });
    }
    return { ...merged, removed: removals.filter(({ table, id }) => !this.get(table, id)) };
  }

  /** Returns whether the removal was newer than the stored version. */
  private mergeRemoval({ table: tableName, id, version }: Removal): boolean {
    const table = this.table(tableName);
    if (version <= table.getVersion(id)) return false;
    table.remove(id);
    table.removalVersions.set(id, version);
    return true;
  }

  /** Returns the rows that were newer than their stored version. */
  private mergeRows<T extends Table>(tableName: T, rows: Tables[T][]): Tables[T][] {
    const table = this.table(tableName);
    return rows.filter((row) => {
      if (row.version <= table.getVersion(row.id)) return false;
      table.put(row);
      return true;
    });
  }
}
