import { IANAZone } from 'luxon';
import { DAY_MINUTES, SLOT_MINUTES, clockOfMinute, type ClockTime } from './clock';
import { DAY_MS, MINUTE_MS, utcDayAt, utcMidnightOf, type Day, type DayRange } from './days';
import type { Span } from './spans';

const offsetsByZone = new Map<string, Map<number, number>>();

/** Zones change their offset only on a quarter hour. */
const QUARTER_MS = 15 * MINUTE_MS;

// Asking Intl costs a hundred times more than the arithmetic around it, most of all on Hermes.
function knownOffset(time: number, zone: string): number {
  let offsets = offsetsByZone.get(zone);
  if (!offsets) offsetsByZone.set(zone, (offsets = new Map<number, number>()));
  let offset = offsets.get(time);
  if (offset === undefined) {
    offset = IANAZone.create(zone).offset(time) * MINUTE_MS;
    offsets.set(time, offset);
  }
  return offset;
}

function offsetAt(time: number, zone: string): number {
  const midnight = time - (time % DAY_MS);
  const offset = knownOffset(midnight, zone);
  const steady = offset === knownOffset(midnight + DAY_MS, zone);
  return steady ? offset : knownOffset(time - (time % QUARTER_MS), zone);
}

export function isZone(name: string): boolean {
  return IANAZone.isValidZone(name);
}

export function dayAt(time: number, zone: string): Day {
  return utcDayAt(time + offsetAt(time, zone));
}

/** Minutes past midnight on the zone's wall clock. */
export function minuteAt(time: number, zone: string): number {
  return Math.floor(((time + offsetAt(time, zone)) % DAY_MS) / MINUTE_MS);
}

export function clockAt(time: number, zone: string): ClockTime {
  return clockOfMinute(minuteAt(time, zone));
}

export function isOnHalfHour(time: number, zone: string): boolean {
  return (time + offsetAt(time, zone)) % (SLOT_MINUTES * MINUTE_MS) === 0;
}

/** When the wall clock shows this minute: the first time if twice, and null if it is skipped. */
export function timeAt(day: Day, minute: number, zone: string): number | null {
  const wall = utcMidnightOf(day) + minute * MINUTE_MS;
  for (const side of [wall - DAY_MS, wall + DAY_MS]) {
    const offset = offsetAt(side, zone);
    if (offsetAt(wall - offset, zone) === offset) return wall - offset;
  }
  return null;
}

/** Like `timeAt`, for the edge of a range: a skipped minute means the moment the clocks jump. */
export function edgeAt(day: Day, minute: number, zone: string): number {
  return timeAt(day, minute, zone) ?? edgeAt(day, minute + 15 - (minute % 15), zone);
}

export function spanOfDays({ from, to }: DayRange, zone: string): Span {
  return { start: edgeAt(from, 0, zone), end: edgeAt(to, DAY_MINUTES, zone) };
}

export function spanOfDay(day: Day, zone: string): Span {
  return spanOfDays({ from: day, to: day }, zone);
}

export function daysOfSpan({ start, end }: Span, zone: string): DayRange {
  return { from: dayAt(start, zone), to: dayAt(end - 1, zone) };
}
