import { addDays, type Day, type Id, type Intent, type Leave } from '@hourwell/core';

function adding({ id, practitionerId, branchId, from, to, reason }: Leave): Intent {
  return { type: 'addLeave', input: { id, practitionerId, branchId, from, to, reason } };
}

function removing({ id }: Leave): Intent {
  return { type: 'removeLeave', input: { id } };
}

/**
 * Takes one day out of the leave that covers it, and puts it back. What stays is added before
 * anything is removed, so that no other day can be booked in between.
 */
export function withoutLeaveOn(
  day: Day,
  leaves: Leave[],
  newId: () => Id,
): { intents: Intent[]; undo: Intent[] } {
  const rest = leaves
    .flatMap((leave) => [
      { ...leave, id: newId(), to: addDays(day, -1) },
      { ...leave, id: newId(), from: addDays(day, 1) },
    ])
    .filter(({ from, to }) => from <= to);
  return {
    intents: [...rest.map(adding), ...leaves.map(removing)],
    undo: [...leaves.map((leave) => adding({ ...leave, id: newId() })), ...rest.map(removing)],
  };
}
