import { z } from 'zod';
import { visible } from '../access/guards';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { idField } from '../fields';
import { limits } from '../limits';
import type { Appointment } from '../rows/tables';
import { MINUTE_MS } from '../time/days';

export const undoBookingSchema = z.object({ id: idField });

function canUndoBooking({ actor, now }: RuleContext, { history }: Appointment): boolean {
  const lastEntry = history.at(-1);
  if (lastEntry?.action !== 'book' || lastEntry.by !== actor.id) return false;
  return now - Date.parse(lastEntry.at) <= limits.undoBookingMinutes * MINUTE_MS;
}

/** An attendance row grants access to its client, so it is removed with its last appointment. */
function removeUnusedAttendance({ rows }: RuleContext, appointment: Appointment): void {
  const { clientId, practitionerId, branchId } = appointment;
  const isSameDesk = (row: Pick<Appointment, 'practitionerId' | 'branchId'>): boolean =>
    row.practitionerId === practitionerId && row.branchId === branchId;
  const attendance = rows.where('attendance', 'clientId', clientId).find(isSameDesk);
  // The counters also cover old appointments that are not in a phone's cache.
  if (!attendance || attendance.attended + attendance.missed > 0) return;
  if (rows.where('appointments', 'clientId', clientId).some(isSameDesk)) return;
  rows.remove('attendance', attendance.id);
}

function removeNotifications({ rows }: RuleContext, { id, practitionerId }: Appointment): void {
  for (const notification of rows.where('notifications', 'practitionerId', practitionerId)) {
    if (notification.refId === id) rows.remove('notifications', notification.id);
  }
}

/** Deletes the actor's own new, unchanged booking. Unlike `cancel`, it leaves no row to report. */
export function undoBooking(
  context: RuleContext,
  { id }: z.output<typeof undoBookingSchema>,
): void {
  const appointment = visible(context, 'appointments', id);
  if (!canUndoBooking(context, appointment)) {
    refuse('cannotUndoBooking', { minutes: limits.undoBookingMinutes });
  }
  context.rows.remove('appointments', id);
  removeUnusedAttendance(context, appointment);
  if (appointment.practitionerId !== context.actor.id) removeNotifications(context, appointment);
}
