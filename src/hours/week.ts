import {
  DAY_MINUTES,
  clockOfMinute,
  extentOf,
  minuteOfClock,
  type ClockTime,
  type Desk,
  type HourRange,
  type Intent,
  type RowReader,
} from '@hourwell/core';

export type ClockRange = Pick<HourRange, 'start' | 'end'>;

const HOUR = 60;
const ADDED_MINUTES = 2 * HOUR;
const WORKING_DAYS = 5;
const MONDAY = 1;

export const USUAL_DAY: ClockRange[] = [{ start: '09:00', end: '17:00' }];

/** The days that a week can be started from in one tap. */
export const usualDays: ClockRange[][] = [
  USUAL_DAY,
  [
    { start: '09:00', end: '13:00' },
    { start: '14:00', end: '18:00' },
  ],
  [{ start: '12:00', end: '20:00' }],
];

export const usualWeekdays = weekdaysFrom(MONDAY).slice(0, WORKING_DAYS);

export function weekdaysFrom(first: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (first + offset) % 7);
}

export function weekAt(rows: RowReader, { practitionerId, branch }: Desk): HourRange[] {
  return rows
    .where('workingHours', 'practitionerId', practitionerId)
    .filter(({ branchId }) => branchId === branch.id)
    .map(({ weekday, start, end }) => ({ weekday, start, end }))
    .sort((a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start));
}

export function weekIntent({ practitionerId, branch }: Desk, hours: HourRange[]): Intent {
  return { type: 'setWorkingHours', input: { practitionerId, branchId: branch.id, hours } };
}

export function rangesOn(week: readonly HourRange[], weekday: number): ClockRange[] {
  return week
    .filter((range) => range.weekday === weekday)
    .map(({ start, end }) => ({ start, end }));
}

/** The week with these days' hours replaced. */
export function withDays(
  week: readonly HourRange[],
  weekdays: readonly number[],
  ranges: readonly ClockRange[],
): HourRange[] {
  return [
    ...week.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ weekday, ...range }))),
  ];
}

export function minutesIn(ranges: readonly ClockRange[]): number {
  return ranges.reduce((sum, { start, end }) => sum + minuteOfClock(end) - minuteOfClock(start), 0);
}

export function rangeInWords({ start, end }: ClockRange): string {
  return `${start}–${end}`;
}

function rangeFrom(start: number, minutes: number): ClockRange {
  return {
    start: clockOfMinute(start),
    end: clockOfMinute(Math.min(start + minutes, DAY_MINUTES)),
  };
}

/** A start that passes the end takes the end along, so a range is never back to front. */
export function withStart(range: ClockRange, start: ClockTime): ClockRange {
  return start < range.end
    ? { ...range, start }
    : rangeFrom(minuteOfClock(start), minutesIn([range]));
}

/** More hours a break away from the day's others: after them, or else before them. */
export function nextRange(ranges: readonly ClockRange[]): ClockRange | null {
  const day = extentOf(
    ranges.map(({ start, end }) => ({ start: minuteOfClock(start), end: minuteOfClock(end) })),
  );
  const start = [day.end + HOUR, day.start - HOUR - ADDED_MINUTES].find(
    (minute) => minute >= 0 && minute < DAY_MINUTES,
  );
  return start === undefined ? null : rangeFrom(start, ADDED_MINUTES);
}
