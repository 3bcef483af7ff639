import { holdsTime } from '../appointments/transitions';
import type { Refusal } from '../commands/refusals';
import { warning } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import type { Id } from '../ids';
import { limits } from '../limits';
import { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Appointment } from '../rows/tables';
import { DAY_MS } from '../time/days';
import { byStart, extentOf, spanOf, type Span } from '../time/spans';
import { daysOfSpan } from '../time/zones';
import { readOpenTime } from './diary';
import { isOpen, whyClosed } from './obstacles';

/** Why a booking that still holds its time now lies in closed time, if it does. */
export function clashOf(rows: RowReader, appointment: Appointment): Refusal | null {
  const branch = rows.get('branches', appointment.branchId);
  if (!branch || !holdsTime(appointment.status)) return null;
  const span = spanOf(appointment);
  const desk = { practitionerId: appointment.practitionerId, branch };
  return whyClosed(readOpenTime(rows, desk, daysOfSpan(span, branch.timezone)), span);
}

/** Reaches every booking that has not ended yet. */
export function comingSpan(now: number): Span {
  return { start: now, end: now + (limits.bookingMonths * 31 + 2) * DAY_MS };
}

/** The bookings within a span that lay in open time before a change and do not after it. */
export function newClashes(
  before: RowReader,
  after: RowReader,
  practitionerId: Id,
  within: Span,
): Appointment[] {
  const bookings = after
    .during('appointments', practitionerId, within)
    .filter(({ status }) => holdsTime(status));
  const branchIds = after.get('practitioners', practitionerId)?.branchIds ?? [];
  return branchIds
    .flatMap((branchId) => {
      const branch = after.get('branches', branchId);
      const here = bookings.filter((booking) => booking.branchId === branchId);
      if (!branch || here.length === 0) return [];
      const days = daysOfSpan(extentOf(here.map(spanOf)), branch.timezone);
      const was = readOpenTime(before, { practitionerId, branch }, days);
      const is = readOpenTime(after, { practitionerId, branch }, days);
      return here.filter((booking) => isOpen(was, spanOf(booking)) && !isOpen(is, spanOf(booking)));
    })
    .sort(byStart);
}

/** Makes a change to open time, and warns of the bookings that it leaves in closed time. */
export function closeTime(
  context: RuleContext,
  practitionerId: Id,
  within: Span,
  change: (rows: Draft) => void,
): void {
  const after = new Draft(context.rows);
  change(after);
  const bookings = newClashes(context.rows, after, practitionerId, within).length;
  if (bookings > 0) context.warnings.push(warning('clash', { bookings }));
  context.rows.apply(after.changes());
}
