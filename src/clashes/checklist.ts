import { DAY_MS, holdsTime, type Appointment, type Client, type RowReader } from '@hourwell/core';
import { z } from 'zod';

export const checklistEntrySchema = z.object({
  appointmentId: z.string(),
  /** The start that the client knew of before the change. */
  was: z.string(),
  /** The news that they were last given, as `newsOf` puts it. */
  told: z.string().nullable(),
});
export type ChecklistEntry = z.output<typeof checklistEntrySchema>;

export interface ChecklistItem {
  appointment: Appointment;
  client: Client;
  zone: string;
  was: string;
  /** `restored` is for a client who heard of a change that was then undone. */
  change: 'moved' | 'cancelled' | 'restored';
  told: boolean;
}

export function newsOf({ status, start }: Appointment): string {
  return holdsTime(status) ? start : status;
}

/** Clients who have yet to hear of an earlier change stay on the list, with the time they know. */
export function withBookings(
  rows: RowReader,
  entries: readonly ChecklistEntry[],
  bookings: readonly Appointment[],
  now: number,
): ChecklistEntry[] {
  const waiting = entries.filter((entry) => itemOf(rows, entry, now)?.told === false);
  const added = bookings
    .filter(({ id }) => !waiting.some(({ appointmentId }) => appointmentId === id))
    .map(({ id, start }) => ({ appointmentId: id, was: start, told: null }));
  return [...waiting, ...added].sort((a, b) => a.was.localeCompare(b.was));
}

/** An entry as its appointment now stands, or nothing once there is no news or it is too late. */
export function itemOf(
  rows: RowReader,
  { appointmentId, was, told }: ChecklistEntry,
  now: number,
): ChecklistItem | null {
  const appointment = rows.get('appointments', appointmentId);
  const client = appointment && rows.get('clients', appointment.clientId);
  const branch = appointment && rows.get('branches', appointment.branchId);
  if (!appointment || !client || !branch) return null;

  const { status, start } = appointment;
  const news = newsOf(appointment);
  const isOver =
    status === 'completed' ||
    status === 'noShow' ||
    Math.max(Date.parse(was), Date.parse(start)) + DAY_MS < now;
  if (isOver || (news === was && told === null)) return null;
  const timeChange = news === was ? 'restored' : 'moved';
  const change = status === 'cancelled' ? 'cancelled' : timeChange;
  return { appointment, client, zone: branch.timezone, was, change, told: told === news };
}
