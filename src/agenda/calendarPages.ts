import {
  addDays,
  addMonths,
  daysBetween,
  endOfMonth,
  startOfMonth,
  startOfWeek,
  type Day,
  type DayRange,
} from '@hourwell/core';

// Weeks and months are numbered from here, so that a pager can count through them.
const ORIGIN: Day = '2000-01-01';

export function weekNumberOf(day: Day, weekStartsOn: number): number {
  return Math.floor(daysBetween(startOfWeek(ORIGIN, weekStartsOn), day) / 7);
}

export function daysOfWeek(weekNumber: number, weekStartsOn: number): DayRange {
  const from = addDays(startOfWeek(ORIGIN, weekStartsOn), weekNumber * 7);
  return { from, to: addDays(from, 6) };
}

export function monthNumberOf(day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(ORIGIN.slice(0, 4));
  return years * 12 + Number(day.slice(5, 7)) - 1;
}

export function firstOfMonth(monthNumber: number): Day {
  return addMonths(ORIGIN, monthNumber);
}

export function monthAround(day: Day): DayRange {
  return { from: startOfMonth(day), to: endOfMonth(day) };
}

/** A day's month, filled up to whole weeks. */
export function weeksAround(day: Day, weekStartsOn: number): DayRange {
  return {
    from: startOfWeek(startOfMonth(day), weekStartsOn),
    to: addDays(startOfWeek(endOfMonth(day), weekStartsOn), 6),
  };
}
