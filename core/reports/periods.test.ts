import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  comparedRange,
  daysBetween,
  eachDay,
  periodAround,
  rangeBefore,
  reportRangeSchema,
  stepPeriod,
  weekStateOf,
  weekdayOf,
  weeksBefore,
  weeksOf,
} from '../index';

const range = (from, to) => ({ from, to });
const anyDay = fc.nat(4000).map((days) => addDays('2020-01-01', days));
const anyRange = fc.tuple(anyDay, fc.nat(1824)).map(([from, n]) => range(from, addDays(from, n)));
const anyKind = fc.constantFrom('week', 'month', 'quarter', 'year');

test.each([
  ['week', 1, '2027-12-27', '2028-01-02'],
  ['week', 0, '2028-01-02', '2028-01-08'],
  ['month', 1, '2028-01-01', '2028-01-31'],
  ['quarter', 1, '2028-01-01', '2028-03-31'],
  ['year', 1, '2028-01-01', '2028-12-31'],
])('the %s around Sunday 2 Jan 2028, with weeks from weekday %i', (kind, weekStart, from, to) => {
  expect(periodAround(kind, '2028-01-02', weekStart)).toEqual({ kind, from, to });
});

test('previous and next give the adjoining period of the same kind', () => {
  fc.assert(
    fc.property(anyKind, anyDay, fc.nat(6), (kind, day, weekStart) => {
      const period = periodAround(kind, day, weekStart);
      expect(stepPeriod(period, 1)).toEqual(periodAround(kind, addDays(period.to, 1), weekStart));
      expect(stepPeriod(period, -1)).toEqual(
        periodAround(kind, addDays(period.from, -1), weekStart),
      );
    }),
  );
});

test('a custom range steps by its own length, in months if it is made of months', () => {
  const step = (from, to) => stepPeriod({ kind: 'custom', from, to }, 1);
  expect(step('2027-01-10', '2027-01-19')).toMatchObject(range('2027-01-20', '2027-01-29'));
  expect(step('2026-11-01', '2026-12-31')).toMatchObject(range('2027-01-01', '2027-02-28'));
});

test('stepping the longest range never passes the limit, whatever the leap days', () => {
  const longest = { kind: 'custom', from: '2020-01-02', to: '2025-01-01' };
  for (const period of [longest, stepPeriod(longest, 1), stepPeriod(longest, -1)])
    expect(reportRangeSchema.safeParse(period).error).toBeUndefined();
});

test.each([
  ['a finished month', '2026-12-01', '2026-12-31', '2027-01-07', range('2026-11-01', '2026-11-30')],
  ['a running month', '2027-01-01', '2027-01-31', '2027-01-07', range('2026-12-01', '2026-12-07')],
  ['the end of March', '2027-03-01', '2027-03-31', '2027-03-30', range('2027-02-01', '2027-02-28')],
  ['a running week', '2027-01-04', '2027-01-10', '2027-01-07', range('2026-12-28', '2026-12-31')],
  ['a leap year', '2028-01-01', '2028-12-31', '2028-03-01', range('2027-01-01', '2027-03-01')],
  ['a month ahead', '2027-02-01', '2027-02-28', '2027-01-07', null],
])('%s is compared like for like', (_, from, to, today, compared) => {
  expect(comparedRange({ from, to }, today)).toEqual(compared);
});

test('the weeks of a range hold each of its days once, and break on the first weekday', () => {
  fc.assert(
    fc.property(anyRange, fc.nat(6), (days, weekStart) => {
      const weeks = weeksOf(days, weekStart);
      expect(weeks.flatMap(eachDay)).toEqual(eachDay(days));
      expect(weeks.slice(1).map(({ from }) => from)).toEqual(
        eachDay(days).filter((day) => day > days.from && weekdayOf(day) === weekStart),
      );
    }),
    { numRuns: 30 },
  );
});

test('each week is held against as many days of the range before', () => {
  fc.assert(
    fc.property(anyKind, anyDay, (kind, day) => {
      const period = periodAround(kind, day, 1);
      const [weeks, before] = [weeksOf(period, 1), weeksBefore(period, 1)];
      const length = ({ from, to }) => daysBetween(from, to);
      expect(before.flatMap(eachDay)).toEqual(
        eachDay(rangeBefore(period)).slice(0, length(period) + 1),
      );
      expect(before.slice(0, -1).map(length)).toEqual(
        weeks.slice(0, before.length - 1).map(length),
      );
    }),
  );
});

test('a clipped or running week is partial', () => {
  const weeks = weeksOf(range('2027-01-01', '2027-01-26'), 1);
  expect(weeks.map((week) => weekStateOf(week, '2027-01-17'))).toEqual([
    'partial',
    'whole',
    'partial',
    'ahead',
    'ahead',
  ]);
});
