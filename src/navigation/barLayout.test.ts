import { expect, test } from 'vitest';
import { markOffset, needsRail } from './barLayout';
import { tabRoutes } from './routes';

test('only a short landscape window gets the rail', () => {
  expect(needsRail({ width: 844, height: 390 })).toBe(true);
  expect(needsRail({ width: 320, height: 480 })).toBe(false);
  expect(needsRail({ width: 1180, height: 820 })).toBe(false);
});

test('the mark is centred on each tab and skips the calendar button', () => {
  expect(tabRoutes.map((route) => markOffset(route, 400, 20))).toEqual([30, 110, 270, 350]);
  expect(markOffset('index', 400, 20)).toBe(190);
});
