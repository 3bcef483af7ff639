import { deskOf } from '../appointments/booking';
import type { Id } from '../ids';
import type { RowReader } from '../rows/reader';
import type { Business, Placed } from '../rows/tables';
import { DAY_MINUTES, SLOT_MINUTES } from '../time/clock';
import { MINUTE_MS, addDays, daysBetween, eachDay, includesDay, type Day } from '../time/days';
import { spanOf, widen, type Span, type Timed } from '../time/spans';
import { dayAt, minuteAt, spanOfDay, timeAt } from '../time/zones';
import { readOpenTime, readTaken, type Desk } from './diary';
import { bookingWindow, closeNeighbours, holderOf, isOpen } from './obstacles';

/** A session that is looking for a time. */
export interface TimeSearch extends Desk {
  durationMin: number;
  bufferMinutes: number;
  now: number;
  /** The appointment being moved, whose own time counts as free. */
  movingId?: Id;
}

/** The search for another time for a session, which keeps its desk and its length. */
export function searchFor(
  rows: RowReader,
  session: Placed & Timed & { id: Id },
  { bufferMinutes }: Pick<Business, 'bufferMinutes'>,
  now: number,
): TimeSearch {
  const { start, end } = spanOf(session);
  const durationMin = (end - start) / MINUTE_MS;
  return { ...deskOf(rows, session), durationMin, bufferMinutes, now, movingId: session.id };
}

export interface FreeTime extends Span {
  day: Day;
  minute: number;
  /** It can be booked, with a warning about a neighbour. */
  tight: boolean;
}

/** Every start on a day that the booking rule accepts, earlier today included. */
export function freeTimesOn(rows: RowReader, search: TimeSearch, day: Day): FreeTime[] {
  const { branch, durationMin, bufferMinutes, now, movingId } = search;
  if (!includesDay(bookingWindow(now, branch.timezone), day)) return [];
  // A late session may run past midnight.
  const openTime = readOpenTime(rows, search, { from: day, to: addDays(day, 1) });
  const reachMs = (durationMin + bufferMinutes) * MINUTE_MS;
  const reach = widen(spanOfDay(day, branch.timezone), reachMs);
  const diary = { taken: readTaken(rows, search.practitionerId, reach), ...openTime };
  if (diary.open.length === 0) return [];
  const times: FreeTime[] = [];
  for (let minute = 0; minute < DAY_MINUTES; minute += SLOT_MINUTES) {
    const start = timeAt(day, minute, branch.timezone);
    if (start === null) continue;
    const span = { start, end: start + durationMin * MINUTE_MS };
    if (!isOpen(diary, span) || holderOf(diary, span, movingId)) continue;
    const tight = closeNeighbours(diary, span, bufferMinutes, movingId).length > 0;
    times.push({ start, end: span.end, day, minute, tight });
  }
  return times;
}

/** The free starts that can still be offered to a client. */
export function comingTimesOn(rows: RowReader, search: TimeSearch, day: Day): FreeTime[] {
  return freeTimesOn(rows, search, day).filter((time) => time.start > search.now);
}

// A day's distance weighs as much as two hours on the clock, and a missing buffer as one.
const DAY_COST = 120;
const TIGHT_COST = 60;

/** The coming free times that are closest to a wanted one in date and time of day, best first. */
export function nearestFreeTimes(
  rows: RowReader,
  search: TimeSearch,
  wanted: number,
  count: number,
  suits: (time: FreeTime) => boolean = () => true,
): FreeTime[] {
  const zone = search.branch.timezone;
  const wantedDay = dayAt(wanted, zone);
  const wantedMinute = minuteAt(wanted, zone);
  // The slight lean makes a later day win over an earlier one that is as near.
  const dayCost = (day: Day): number => Math.abs(daysBetween(wantedDay, day) - 0.25) * DAY_COST;
  const cost = (time: FreeTime): number =>
    dayCost(time.day) + Math.abs(time.minute - wantedMinute) + (time.tight ? TIGHT_COST : 0);

  const days = eachDay(bookingWindow(search.now, zone)).sort((a, b) => dayCost(a) - dayCost(b));
  let best: FreeTime[] = [];
  for (const day of days) {
    const worst = best[count - 1];
    if (worst && cost(worst) <= dayCost(day)) break;
    const others = comingTimesOn(rows, search, day).filter(
      (time) => time.start !== wanted && suits(time),
    );
    best = [...best, ...others].sort((a, b) => cost(a) - cost(b)).slice(0, count);
  }
  return best;
}
