import {
  bookingWindow,
  clockAt,
  comingTimesOn,
  dayAt,
  eachDay,
  minuteOfClock,
  nearestFreeTimes,
  timeAt,
  type ClockTime,
  type Day,
  type DayRange,
  type FreeTime,
  type RowReader,
  type TimeSearch,
} from '@hourwell/core';

/** A start as it is picked: a day at the branch, and a time once there is one. */
export interface Slot {
  day: Day;
  clock: ClockTime | null;
}

export function slotAt(start: number, zone: string): Slot {
  return { day: dayAt(start, zone), clock: clockAt(start, zone) };
}

/** Null until a time is picked, and for one that a clock change skips. */
export function startOf({ day, clock }: Slot, zone: string): number | null {
  return clock === null ? null : timeAt(day, minuteOfClock(clock), zone);
}

/** The nearest free time on each of the nearest few days, in order of date. */
export function suggestedTimes(
  rows: RowReader,
  search: TimeSearch,
  wanted: number,
  count: number,
): FreeTime[] {
  const times: FreeTime[] = [];
  const isOnNewDay = ({ day }: FreeTime): boolean => times.every((time) => time.day !== day);
  while (times.length < count) {
    const [next] = nearestFreeTimes(rows, search, wanted, 1, isOnNewDay);
    if (!next) break;
    times.push(next);
  }
  return times.sort((a, b) => a.start - b.start);
}

export function nearestWithin({ from, to }: DayRange, day: Day): Day {
  if (day < from) return from;
  return day > to ? to : day;
}

export function nextFreeDay(rows: RowReader, search: TimeSearch, after: Day): Day | undefined {
  return eachDay(bookingWindow(search.now, search.branch.timezone)).find(
    (day) => day > after && comingTimesOn(rows, search, day).length > 0,
  );
}
