import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  clockAt,
  dayAt,
  edgeAt,
  endOfMonth,
  isOnHalfHour,
  repeatDays,
  sameClockOn,
  spanOf,
  spanOfDay,
  startOfWeek,
  timeAt,
  timedOf,
  toInstant,
} from '../index';
import { awkwardZones } from '../test/awkwardZones';

const NEW_YORK = 'America/New_York';

test.each([
  ['2027-01-31', '2027-04-30'],
  ['2026-11-30', '2027-02-28'],
  ['2027-11-30', '2028-02-29'],
  ['2027-01-10', '2027-04-10'],
])('three months after %s is %s', (day, later) => {
  expect(addMonths(day, 3)).toBe(later);
});

test('weeks start on the day that the business names', () => {
  expect(startOfWeek('2027-01-03', 1)).toBe('2026-12-28');
  expect(startOfWeek('2027-01-04', 1)).toBe('2027-01-04');
  expect(startOfWeek('2027-01-04', 0)).toBe('2027-01-03');
  expect(endOfMonth('2028-02-03')).toBe('2028-02-29');
});

test('a wall-clock time uses the offset of its own day', () => {
  expect(toInstant(timeAt('2027-11-08', 600, NEW_YORK))).toBe('2027-11-08T15:00:00.000Z');
  expect(toInstant(timeAt('2027-03-14', 600, NEW_YORK))).toBe('2027-03-14T14:00:00.000Z');
});

test('a skipped clock time does not exist, and as an edge it is the moment of the jump', () => {
  expect(timeAt('2027-03-14', 150, NEW_YORK)).toBeNull();
  expect(toInstant(edgeAt('2027-03-14', 150, NEW_YORK))).toBe('2027-03-14T07:00:00.000Z');
});

test('a repeated clock time means its first occurrence', () => {
  expect(toInstant(timeAt('2027-11-07', 90, NEW_YORK))).toBe('2027-11-07T05:30:00.000Z');
});

test('half hours are those of the zone', () => {
  expect(isOnHalfHour(Date.parse('2027-01-11T04:15:00Z'), 'Asia/Kathmandu')).toBe(true);
  expect(isOnHalfHour(Date.parse('2027-01-11T04:00:00Z'), 'Asia/Kathmandu')).toBe(false);
  expect(isOnHalfHour(Date.parse('2027-01-11T04:00:01Z'), 'UTC')).toBe(false);
});

test('cached zone arithmetic agrees with luxon, and each moment lies in its own day', () => {
  const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(fc.noBias(moments), fc.constantFrom(...awkwardZones), (time, { zone }) => {
      const day = dayAt(time, zone);
      expect(`${day} ${clockAt(time, zone)}`).toBe(
        DateTime.fromMillis(time, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
      const { start, end } = spanOfDay(day, zone);
      expect(start <= time && time < end).toBe(true);
      expect(spanOfDay(addDays(day, 1), zone).start).toBe(end);
    }),
    { numRuns: 1000 },
  );
});

test('a fortnightly repeat takes its weekdays in every other week', () => {
  const repeat = { everyWeeks: 2, until: '2027-02-02', weekdays: [2, 4] };
  expect(repeatDays('2027-01-07', repeat, 1)).toEqual([
    '2027-01-07',
    '2027-01-19',
    '2027-01-21',
    '2027-02-02',
  ]);
});

test('a repeat keeps its clock time across a clock change, up to midnight', () => {
  const evening = spanOf({ start: '2027-03-08T03:00:00Z', end: '2027-03-08T05:00:00Z' });
  expect(timedOf(sameClockOn('2027-03-14', evening, NEW_YORK))).toEqual({
    start: '2027-03-15T02:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});
