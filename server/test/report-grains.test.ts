import { addDays, eachDay, monthsAround } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stretchesOf } from '../src/reports/grains';

test('a range is read as years where it can be, then months, then days', () => {
  expect(stretchesOf({ from: '2023-11-29', to: '2026-03-02' })).toEqual([
    { grain: 'day', from: '2023-11-29', to: '2023-11-30' },
    { grain: 'month', from: '2023-12-01', to: '2023-12-31' },
    { grain: 'year', from: '2024-01-01', to: '2025-12-31' },
    { grain: 'month', from: '2026-01-01', to: '2026-02-28' },
    { grain: 'day', from: '2026-03-01', to: '2026-03-02' },
  ]);
});

test('the stretches hold each day once, and only whole months and years', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(900), (offset, length) => {
      const range = {
        from: addDays('2023-01-01', offset),
        to: addDays('2023-01-01', offset + length),
      };
      const stretches = stretchesOf(range);
      expect(stretches.flatMap(eachDay)).toEqual(eachDay(range));
      for (const { grain, from, to } of stretches.filter((stretch) => stretch.grain !== 'day'))
        expect([monthsAround(grain, from).from, monthsAround(grain, to).to]).toEqual([from, to]);
    }),
  );
});
