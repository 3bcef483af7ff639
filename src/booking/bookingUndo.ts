import { Draft, undoOfOverrides, type Changes, type Intent, type RowReader } from '@hourwell/core';

/** Reverses a saved booking plan: its appointments, and any time made available for them. */
export function createUndoIntents(changes: Changes[], before: RowReader): Intent[] {
  const after = new Draft(before);
  for (const change of changes) after.apply(change);
  const combinedChanges = after.changes();

  const intents = (combinedChanges.appointments ?? []).map(({ id }): Intent => ({
    type: 'undoBooking',
    input: { id },
  }));
  const overrides = undoOfOverrides(before, combinedChanges);
  if (overrides.remove.length > 0 || overrides.restore.length > 0) {
    intents.push({ type: 'restoreOverrides', input: overrides });
  }
  return intents;
}
