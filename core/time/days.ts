/** A calendar date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcMidnightOf(day: Day): number {
  return Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));
}

export function utcDayAt(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return utcDayAt(utcMidnightOf(day) + count * DAY_MS);
}

/** Stops at the last day of the target month: 31 January plus one is 28 February. */
export function addMonths(day: Day, count: number): Day {
  const date = new Date(utcMidnightOf(day));
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + count;
  return utcDayAt(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnightOf(to) - utcMidnightOf(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMidnightOf(day)).getUTCDay();
}

export function startOfWeek(day: Day, weekStartsOn: number): Day {
  return addDays(day, -((weekdayOf(day) - weekStartsOn + 7) % 7));
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function endOfMonth(day: Day): Day {
  return addDays(addMonths(startOfMonth(day), 1), -1);
}

export function eachDay({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function includesDay({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}
