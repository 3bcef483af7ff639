import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hourwell/core';
import { expect, test } from 'vitest';
import {
  formatClockRange,
  formatDuration,
  formatMoment,
  formatRelative,
  formatRelativeInZone,
  formatZone,
} from './formatTimes';

test('a moment reads in the zone of its branch, not of the phone', () => {
  expect(formatMoment('2027-11-08T15:00:00.000Z', 'America/New_York')).toBe('Mon 8 Nov, 10:00');
  expect(formatMoment(Date.UTC(2027, 0, 31, 21, 15), 'Europe/Istanbul')).toBe('Mon 1 Feb, 00:15');
});

test('a range that ends at midnight ends at 24:00', () => {
  const range = { start: '2027-01-06T23:00:00.000Z', end: '2027-01-07T23:00:00.000Z' };
  expect(formatClockRange(range, 'Europe/Berlin')).toBe('00:00–24:00');
});

test.each([
  [0, '0 min'],
  [30, '30 min'],
  [65, '1 h 05'],
  [90, '1 h 30'],
  [180, '3 h'],
])('%i minutes read %s', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});

test.each([
  [-59_000, 'just now'],
  [-5 * MINUTE_MS, '5 min ago'],
  [24 * HOUR_MS - 1, 'in 23 h'],
  [47 * HOUR_MS, 'in 47 h'],
  [-3 * DAY_MS, '3 days ago'],
])('a moment %i ms from now reads %s', (ahead, text) => {
  const now = Date.UTC(2027, 0, 7);
  expect(formatRelative(now + ahead, now)).toBe(text);
});

test.each([
  ['2027-03-12T18:00-03:30', 'in 45 min'],
  ['2027-03-12T19:00-03:30', 'in 1 h 45'],
  ['2027-03-13T09:00-03:30', 'in 15 h'],
  ['2027-03-14T09:00-02:30', 'in 2 days'],
  ['2027-03-19T11:00-02:30', 'in 7 days'],
  ['2027-03-12T17:15-03:30', 'just now'],
  ['2027-03-12T15:30-03:30', '1 h 45 ago'],
  ['2027-03-05T18:00-03:30', '7 days ago'],
])('on Friday 12 March at 17:15, a session at %s reads %s', (moment, expectedText) => {
  const now = Date.parse('2027-03-12T17:15:20-03:30');
  expect(formatRelativeInZone(Date.parse(moment), now, 'America/St_Johns')).toBe(expectedText);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['UTC', 'UTC time'],
])('the zone %s reads %s', (zone, expectedText) => {
  expect(formatZone(zone)).toBe(expectedText);
});
