import { addDays, weeksBefore, weeksOf } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisAmounts, lineGeometry, weekAt } from './lineGeometry';
import { liftOf, pointAt, sliceAt, slicePath, slicesOf } from './pieGeometry';

const counted = (counts) => counts.map((count) => ({ count }));
const plot = { left: 40, right: 280, top: 10, bottom: 110 };

function weekly(from, to, amounts, today = '2040-01-01') {
  const filled = (weeks) =>
    weeks.map((week, n) => ({ ...week, amount: amounts[n % amounts.length] }));
  return {
    today,
    byWeek: filled(weeksOf({ from, to }, 1)),
    previousByWeek: filled(weeksBefore({ from, to }, 1)),
  };
}

const anyWeeks = fc
  .tuple(fc.nat(1825), fc.array(fc.integer({ min: 0, max: 99_999_999_999 }), { minLength: 1 }))
  .map(([days, amounts]) => weekly('2022-01-01', addDays('2022-01-01', days), amounts));

test('slices go once round the circle in proportion, and a tap in the middle of one finds it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 5 }),
      (counts) => {
        const total = counts.reduce((sum, count) => sum + count);
        const slices = slicesOf(counted([0, ...counts]));
        expect([0, ...slices.map(({ to }) => to)]).toEqual([...slices.map(({ from }) => from), 1]);
        for (const slice of slices) {
          expect(slice.to - slice.from).toBeCloseTo(slice.count / total, 9);
          expect(sliceAt(slices, pointAt((slice.from + slice.to) / 2, 59), 60)).toBe(slice);
          expect(slicePath(slice, 60)).not.toMatch(/NaN|Infinity|e/);
        }
      },
    ),
  );
});

test('one status is a full circle that stays in place, and no appointments are no slices', () => {
  const [only] = slicesOf(counted([0, 7]));
  expect(slicePath(only, 50)).toBe(
    'M0 -50A50 50 0 0 1 50 0A50 50 0 0 1 0 50A50 50 0 0 1 -50 0A50 50 0 0 1 0 -50Z',
  );
  expect(liftOf(only, 6)).toEqual({ x: 0, y: 0 });
  expect(sliceAt([only], { x: 40, y: 40 }, 50)).toBeUndefined();
  expect(slicesOf(counted([0, 0]))).toEqual([]);
});

test('the kinds of a status share out exactly its slice', () => {
  expect(slicesOf(counted([1, 3]), { from: 0.5, to: 0.75 })).toMatchObject([
    { from: 0.5, to: 0.5625 },
    { from: 0.5625, to: 0.75 },
  ]);
});

test.each([
  [0, [0, 1]],
  [2460, [0, 1000, 2000, 3000]],
  [800, [0, 200, 400, 600, 800]],
  [800.01, [0, 500, 1000]],
  [7_300_000, [0, 2e6, 4e6, 6e6, 8e6]],
])('the axis above a best week of %d has round values', (best, axis) => {
  const amounts = axisAmounts({ byWeek: [], previousByWeek: [{ amount: Math.round(best * 100) }] });
  expect(amounts.map((amount) => amount / 100)).toEqual(axis);
});

test('every week is drawn in the plot at its height, and a finger on it reads that week', () => {
  fc.assert(
    fc.property(anyWeeks, (report) => {
      const { points, gridLines, line, area, previousLine } = lineGeometry(report, plot);
      const ceiling = gridLines.at(-1).amount;
      const misdrawn = points.filter(
        ({ x, y }, week) =>
          y < plot.top ||
          Math.abs(110 - y - (100 * report.byWeek[week].amount) / ceiling) > 0.01 ||
          weekAt(x, points.length, plot) !== week,
      );
      expect([points.length, misdrawn]).toEqual([report.byWeek.length, []]);
      expect(line + area + previousLine).not.toMatch(/NaN|Infinity/);
    }),
  );
});

test('a single week is one dot, with a dash for the week before', () => {
  const { points, line, area, previousLine } = lineGeometry(
    weekly('2027-01-04', '2027-01-10', [40000]),
    plot,
  );
  expect(points).toEqual([{ x: 160, y: 10, state: 'whole', dotted: true }]);
  expect([line, area, previousLine]).toEqual(['', '', 'M142 10L178 10']);
});

test('the line stops at the running week instead of falling to weeks that have not begun', () => {
  const report = weekly('2027-01-01', '2027-01-31', [10000, 40000, 0, 0, 0], '2027-01-07');
  const { points, line } = lineGeometry(report, plot);
  expect(points.map(({ state }) => state)).toEqual([
    'partial',
    'partial',
    'ahead',
    'ahead',
    'ahead',
  ]);
  expect(line).toBe('M40 85L100 10');
});
