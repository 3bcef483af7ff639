import {
  actsFor,
  existing,
  sharedBranchIds,
  type Branch,
  type Desk,
  type Id,
  type Practitioner,
  type RowReader,
} from '@hourwell/core';
import type { Selection } from './selectionStore';

// On Hermes, `localeCompare` constructs a native collator for every call.
const nameCollator = new Intl.Collator();

export interface CurrentDesk {
  practitioner: Practitioner;
  /** Those whom the user may act for, the user first. */
  practitioners: Practitioner[];
  branch: Branch;
  /** Where the user may act for that practitioner. */
  branches: Branch[];
  desk: Desk;
}

/** The choice if it still holds, and otherwise the user's own first branch. */
export function currentDesk(
  rows: RowReader,
  accountId: Id,
  chosen: Pick<Selection, 'practitionerId' | 'branchId'>,
): CurrentDesk {
  const me = existing(rows, 'practitioners', accountId);
  const branchesOf = (other: Practitioner): Branch[] =>
    sharedBranchIds(me, other)
      .flatMap((id) => rows.get('branches', id) ?? [])
      .filter(({ active }) => active);
  const colleagues = rows
    .where('practitioners', 'businessId', me.businessId)
    .filter((other) => other.id !== me.id && other.active && actsFor(me, other))
    .filter((other) => branchesOf(other).length > 0)
    .sort((a, b) => nameCollator.compare(a.name, b.name));

  const practitioner = colleagues.find(({ id }) => id === chosen.practitionerId) ?? me;
  const branches = branchesOf(practitioner);
  const branch =
    branches.find(({ id }) => id === chosen.branchId) ??
    branches[0] ??
    // Someone whose branches have all closed can still read their history.
    rows.where('branches', 'businessId', me.businessId)[0];
  if (!branch) throw new Error('A business has at least one branch');
  return {
    practitioner,
    practitioners: [me, ...colleagues],
    branch,
    branches,
    desk: { practitionerId: practitioner.id, branch },
  };
}
