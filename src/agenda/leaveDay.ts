import { addDays, type Day, type Id, type Intent, type Leave } from '@hourwell/core';
import { replaceLeaves } from '@/hours/replaceLeaves';

/** The intents that remove `day` from the `leaves` that cover it, and those that undo this. */
export function removeLeaveDay(
  day: Day,
  leaves: Leave[],
  newId: () => Id,
): { intents: Intent[]; undo: Intent[] } {
  const remainingLeaves = leaves
    .flatMap((leave) => [
      { ...leave, id: newId(), to: addDays(day, -1) },
      { ...leave, id: newId(), from: addDays(day, 1) },
    ])
    .filter(({ from, to }) => from <= to);
  const restoredLeaves = leaves.map((leave) => ({ ...leave, id: newId() }));
  return {
    intents: replaceLeaves(leaves, remainingLeaves),
    undo: replaceLeaves(remainingLeaves, restoredLeaves),
  };
}
