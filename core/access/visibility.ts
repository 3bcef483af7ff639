import { holdsTime } from '../appointments/transitions';
import type { Id } from '../ids';
import { groupRows, listRows, type Changes, type Removal, type TableRow } from '../rows/changes';
import type { RowReader } from '../rows/reader';
import type { Appointment, Busy, Placed, Practitioner } from '../rows/tables';

export type Viewer = Pick<Practitioner, 'id' | 'role' | 'branchIds' | 'retiredBranchIds'>;

/** Oneself, or for a manager anyone who shares a branch with them. */
export function actsFor(viewer: Viewer, other: Viewer | undefined): boolean {
  if (!other) return false;
  if (other.id === viewer.id) return true;
  return viewer.role === 'manager' && other.branchIds.some((id) => viewer.branchIds.includes(id));
}

/**
 * Whether sessions and money of this practitioner at this branch are the viewer's to see. A manager
 * keeps access to a retired branch, so that its revenue and debts stay in their reports.
 */
export function oversees(viewer: Viewer, { practitionerId, branchId }: Placed): boolean {
  if (practitionerId === viewer.id) return true;
  if (viewer.role !== 'manager') return false;
  return viewer.branchIds.includes(branchId) || viewer.retiredBranchIds.includes(branchId);
}

/** The branches at which the viewer may act for a practitioner. */
export function sharedBranchIds(viewer: Viewer, practitioner: Viewer): Id[] {
  return practitioner.branchIds.filter((branchId) =>
    oversees(viewer, { practitionerId: practitioner.id, branchId }),
  );
}

/** Oneself, or for a manager a colleague who works at none but the manager's branches. */
function overseesEveryBranch(viewer: Viewer, practitioner: Viewer): boolean {
  return (
    actsFor(viewer, practitioner) &&
    sharedBranchIds(viewer, practitioner).length === practitioner.branchIds.length
  );
}

/**
 * A client row names no branch. If its creator also works outside the manager's branches, the
 * client may belong there, so the manager sees them only after an appointment that they oversee.
 */
export function seesClient(rows: RowReader, viewer: Viewer, clientId: Id): boolean {
  const creatorId = rows.get('clients', clientId)?.createdBy;
  const creator = creatorId ? rows.get('practitioners', creatorId) : undefined;
  return (
    (creator !== undefined && overseesEveryBranch(viewer, creator)) ||
    rows.where('attendance', 'clientId', clientId).some((record) => oversees(viewer, record))
  );
}

/** Who sees which row of their own business. */
export function canSee(rows: RowReader, viewer: Viewer, { table, row }: TableRow): boolean {
  switch (table) {
    case 'businesses':
    case 'branches':
    case 'services':
    case 'practitioners':
      return true;
    case 'trainings':
    case 'badges':
    case 'notifications':
      return row.practitionerId === viewer.id;
    case 'clients':
      return seesClient(rows, viewer, row.id);
    case 'specialPrices':
    case 'packages':
      return seesClient(rows, viewer, row.clientId);
    case 'leaves':
      return row.branchId === null
        ? actsFor(viewer, rows.get('practitioners', row.practitionerId))
        : oversees(viewer, { ...row, branchId: row.branchId });
    case 'busy':
      return (
        !oversees(viewer, row) && actsFor(viewer, rows.get('practitioners', row.practitionerId))
      );
    default:
      return oversees(viewer, row);
  }
}

export function busyOf({ id, version, practitionerId, branchId, start, end }: Appointment): Busy {
  return { id, version, practitionerId, branchId, start, end };
}

/**
 * The written rows as one person may have them: a colleague's booking at another branch turns
 * into Busy, or into the removal of Busy. `rows` must already include the changes. Removals pass
 * as they are, since whoever holds the removed rows picks those.
 */
export function visibleChanges(rows: RowReader, viewer: Viewer, changes: Changes): Changes {
  const shown: TableRow[] = [];
  const removed: Removal[] = [...(changes.removed ?? [])];
  for (const entry of listRows(changes)) {
    if (canSee(rows, viewer, entry)) shown.push(entry);
    else if (entry.table === 'appointments') {
      const busy = { table: 'busy', row: busyOf(entry.row) } as const;
      if (!canSee(rows, viewer, busy)) continue;
      if (holdsTime(entry.row.status)) shown.push(busy);
      else removed.push({ table: 'busy', id: entry.row.id, version: entry.row.version });
    }
  }
  return {
    ...groupRows(shown),
    ...(removed.length > 0 && { removed }),
    ...(changes.warnings && { warnings: changes.warnings }),
  };
}
