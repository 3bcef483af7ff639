import type { Intent, Leave } from '@hourwell/core';

type LeaveInput = Omit<Leave, 'version'>;

/** Additions come first, so that no day covered by both lists is bookable in between. */
export function replaceLeaves(oldLeaves: LeaveInput[], newLeaves: LeaveInput[]): Intent[] {
  const additions = newLeaves.map(({ id, practitionerId, branchId, from, to, reason }): Intent => ({
    type: 'addLeave',
    input: { id, practitionerId, branchId, from, to, reason },
  }));
  const removals = oldLeaves.map(({ id }): Intent => ({ type: 'removeLeave', input: { id } }));
  return [...additions, ...removals];
}
