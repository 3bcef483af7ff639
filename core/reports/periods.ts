import { limits } from '../limits';
import {
  addDays,
  addMonths,
  daysBetween,
  endOfMonth,
  startOfMonth,
  startOfWeek,
  type Day,
  type DayRange,
} from '../time/days';

export const periodKinds = ['week', 'month', 'quarter', 'year', 'custom'] as const;
export type PeriodKind = (typeof periodKinds)[number];

export interface Period extends DayRange {
  kind: PeriodKind;
}

const monthsIn = { month: 1, quarter: 3, year: 12 } as const;

export function earlierDay(one: Day, other: Day): Day {
  return one < other ? one : other;
}

export function laterDay(one: Day, other: Day): Day {
  return one > other ? one : other;
}

/** The days that both ranges hold. If there are none, it ends before it starts. */
export function clipRange(range: DayRange, within: DayRange): DayRange {
  return { from: laterDay(range.from, within.from), to: earlierDay(range.to, within.to) };
}

function monthIndexOf(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

/** The last day that a report starting on this day may reach. */
export function lastReportDay(from: Day): Day {
  return addDays(addMonths(from, limits.reportYears * 12), -1);
}

/** The month, quarter or year that holds the day. */
export function monthsAround(kind: keyof typeof monthsIn, day: Day): Period {
  const from = addMonths(startOfMonth(day), -(monthIndexOf(day) % monthsIn[kind]));
  return { kind, from, to: addDays(addMonths(from, monthsIn[kind]), -1) };
}

export function periodAround(
  kind: Exclude<PeriodKind, 'custom'>,
  day: Day,
  weekStartsOn: number,
): Period {
  if (kind !== 'week') return monthsAround(kind, day);
  const from = startOfWeek(day, weekStartsOn);
  return { kind, from, to: addDays(from, 6) };
}

/** Moves a day by the range's length: in months if it is made of whole months, or else in days. */
function shiftByLength(day: Day, { from, to }: DayRange, steps: number): Day {
  return from === startOfMonth(from) && to === endOfMonth(to)
    ? addMonths(day, steps * (monthIndexOf(to) - monthIndexOf(from) + 1))
    : addDays(day, steps * (daysBetween(from, to) + 1));
}

export function rangeBefore(range: DayRange): DayRange {
  return { from: shiftByLength(range.from, range, -1), to: addDays(range.from, -1) };
}

export function stepPeriod(period: Period, direction: -1 | 1): Period {
  const from = shiftByLength(period.from, period, direction);
  const to = addDays(shiftByLength(from, period, 1), -1);
  return { kind: period.kind, from, to: earlierDay(to, lastReportDay(from)) };
}

/**
 * The days that a range's figures are compared with: the range before, cut to the same days while
 * this one is still running. A range that has not begun has none.
 */
export function comparedRange(range: DayRange, today: Day): DayRange | null {
  if (today < range.from) return null;
  const before = rangeBefore(range);
  return today > range.to ? before : { from: before.from, to: shiftByLength(today, range, -1) };
}

/** Every week that touches the range, clipped to it. */
export function weeksOf(range: DayRange, weekStartsOn: number): DayRange[] {
  const first = startOfWeek(range.from, weekStartsOn);
  return Array.from({ length: Math.floor(daysBetween(first, range.to) / 7) + 1 }, (_, week) =>
    clipRange({ from: addDays(first, week * 7), to: addDays(first, week * 7 + 6) }, range),
  );
}

/**
 * For each week, the days that lie as far into the range before, so that seven days are held
 * against seven. The list is shorter if that range ends sooner.
 */
export function weeksBefore(range: DayRange, weekStartsOn: number): DayRange[] {
  const before = rangeBefore(range);
  const shift = daysBetween(range.from, before.from);
  return weeksOf(range, weekStartsOn)
    .map(({ from, to }) =>
      clipRange({ from: addDays(from, shift), to: addDays(to, shift) }, before),
    )
    .filter(({ from, to }) => from <= to);
}

export type WeekState = 'whole' | 'partial' | 'ahead';

/** A week is partial if the period clips it or it is still running. */
export function weekStateOf({ from, to }: DayRange, today: Day): WeekState {
  if (from > today) return 'ahead';
  return daysBetween(from, to) < 6 || to >= today ? 'partial' : 'whole';
}
