import { holdsTime } from '../appointments/transitions';
import type { Id } from '../ids';
import { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import type { Appointment, Business } from '../rows/tables';
import { DAY_MS } from '../time/days';
import { byStart, timedOf } from '../time/spans';
import { nearestFreeTimes, searchFor, type FreeTime } from './freeTimes';

/** A client is not asked to come earlier than planned with less warning than this. */
const WARNING_MS = DAY_MS;

/**
 * A new time for each booking, near its old one, clear of the others and on a day when its client
 * has no other session. The moves pass in the map's order. A booking with nowhere to go is left out.
 */
export function proposeTimes(
  rows: RowReader,
  bookings: readonly Appointment[],
  business: Business,
  now: number,
): Map<Id, FreeTime> {
  const planned = new Draft(rows);
  const proposals = new Map<Id, FreeTime>();
  for (const booking of [...bookings].sort(byStart)) {
    const oldStart = Date.parse(booking.start);
    const earliest = Math.min(oldStart, now + WARNING_MS);
    const clientDays = planned
      .where('appointments', 'clientId', booking.clientId)
      .filter(({ id, status }) => id !== booking.id && holdsTime(status))
      .map(({ day }) => day);
    const suits = ({ start, day }: FreeTime): boolean =>
      start >= earliest && !clientDays.includes(day);

    const [time] = nearestFreeTimes(
      planned,
      searchFor(rows, booking, business, now),
      oldStart,
      1,
      suits,
    );
    if (!time) continue;
    proposals.set(booking.id, time);
    planned.put('appointments', { ...booking, ...timedOf(time), day: time.day });
  }
  return proposals;
}
