import { expect, test } from 'vitest';
import { formatDay, formatDayRange, formatNearDay } from './formatDays';

test.each([
  ['short', 'Thu 7 Jan'],
  ['shortYear', 'Thu 7 Jan 2027'],
  ['long', 'Thursday 7 January 2027'],
  ['date', '7 Jan'],
  ['dateYear', '7 Jan 2027'],
  ['month', 'January'],
  ['monthYear', 'January 2027'],
  ['shortMonthYear', 'Jan 2027'],
] as const)('a day in the %s style reads %s', (style, text) => {
  expect(formatDay('2027-01-07', style)).toBe(text);
});

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-10', 'Sun 10 Jan'],
  ['2026-12-26', 'Sat 26 Dec 2026'],
])('on 7 January 2027, %s is called %s', (day, text) => {
  expect(formatNearDay(day, '2027-01-07')).toBe(text);
});

test.each([
  ['2026-12-14', '2026-12-14', '14 Dec'],
  ['2026-12-14', '2026-12-20', '14–20 Dec'],
  ['2027-01-25', '2027-02-03', '25 Jan – 3 Feb'],
  ['2026-01-28', '2027-01-03', '28 Jan 2026 – 3 Jan 2027'],
])('the days from %s to %s read %s', (from, to, text) => {
  expect(formatDayRange({ from, to })).toBe(text);
});
