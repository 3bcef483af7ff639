import type { Warning } from '../commands/refusals';
import type { Id } from '../ids';
import { tables, type Table, type Tables } from './tables';

export interface Removal {
  table: Table;
  id: Id;
  version: number;
}

export type RowsByTable = { [T in Table]?: Tables[T][] };

/** What a rule decides, a write answers and a pull brings. */
export interface Changes extends RowsByTable {
  removed?: Removal[];
  warnings?: Warning[];
}

/** A row beside its table's name, so that checking the name narrows the row. */
export type TableRow = { [T in Table]: { table: T; row: Tables[T] } }[Table];

export function listRows(changes: RowsByTable): TableRow[] {
  return tables.flatMap((table) =>
    (changes[table] ?? []).map((row) => ({ table, row }) as TableRow),
  );
}

export function groupRows(rows: Iterable<TableRow>): RowsByTable {
  const grouped: { [T in Table]?: Tables[Table][] } = {};
  for (const { table, row } of rows) (grouped[table] ??= []).push(row);
  return grouped as RowsByTable;
}

/** Joins each table's rows, in the order of `parts`. */
export function concatRows(parts: RowsByTable[]): RowsByTable {
  return Object.fromEntries(
    tables.map((table) => [table, parts.flatMap((part): Tables[Table][] => part[table] ?? [])]),
  );
}

export function stampChanges(changes: Changes, version: number): Changes {
  const rows = listRows(changes).map(
    ({ table, row }) => ({ table, row: { ...row, version } }) as TableRow,
  );
  return {
    ...changes,
    ...groupRows(rows),
    ...(changes.removed && { removed: changes.removed.map((gone) => ({ ...gone, version })) }),
  };
}
