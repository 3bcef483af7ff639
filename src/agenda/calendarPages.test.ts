import { addDays, startOfMonth, startOfWeek } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  daysOfWeek,
  firstOfMonth,
  monthNumberOf,
  weekNumberOf,
  weeksAround,
} from './calendarPages';

test('every day lies on the page of its week and of its month', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(6), (count, weekStartsOn) => {
      const day = addDays('2000-01-01', count);
      expect(daysOfWeek(weekNumberOf(day, weekStartsOn), weekStartsOn).from).toBe(
        startOfWeek(day, weekStartsOn),
      );
      expect(firstOfMonth(monthNumberOf(day))).toBe(startOfMonth(day));
    }),
  );
});

test('a month is filled up to the business’s whole weeks', () => {
  expect(weeksAround('2027-02-10', 1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  expect(weeksAround('2027-02-10', 0)).toEqual({ from: '2027-01-31', to: '2027-03-06' });
});
