import {
  busyOf,
  canSee,
  seesClient,
  type Practitioner,
  type Removal,
  type RowReader,
  type TableRow,
} from '@hourwell/core';

export type Tombstone = TableRow & { version: number };

/** The removals that a tombstone causes for `actor`, who may hold an appointment as a busy row. */
export function getRemovals(rows: RowReader, actor: Practitioner, tombstone: Tombstone): Removal[] {
  const candidates: TableRow[] = [tombstone];
  if (tombstone.table === 'appointments') {
    candidates.push({ table: 'busy', row: busyOf(tombstone.row) });
  }
  return candidates
    .filter((candidate) => canSee(rows, actor, candidate))
    .map(({ table, row }) => ({ table, id: row.id, version: tombstone.version }));
}

/** Whether the tombstone is the last attendance row that gave `actor` access to a client. */
export function revokesClientAccess(
  rows: RowReader,
  actor: Practitioner,
  tombstone: Tombstone,
): boolean {
  return (
    tombstone.table === 'attendance' &&
    canSee(rows, actor, tombstone) &&
    !seesClient(rows, actor, tombstone.row.clientId)
  );
}
