import { expect, test } from 'vitest';
import { halfHourLines } from './halfHours';

test('a time keeps its column when the range starts in the middle of a line', () => {
  expect(halfHourLines('21:30', '24:00', 4)).toEqual([
    [null, null, null, '21:30'],
    ['22:00', '22:30', '23:00', '23:30'],
    ['24:00', null, null, null],
  ]);
});

test('a range that ends before it starts offers nothing', () => {
  expect(halfHourLines('10:00', '09:30', 6)).toEqual([]);
});
