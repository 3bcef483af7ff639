import { expect, test } from 'vitest';
import { placeMenu } from './menuPlacement';

const phone = { width: 390, height: 844 };

test('the list of a pill at the far edge widens inwards', () => {
  expect(placeMenu({ x: 274, y: 70, width: 100, height: 44 }, phone)).toEqual({
    side: 'bottom',
    left: 134,
    width: 240,
    maxHeight: 360,
  });
});

test('the list of a field near the bottom opens upwards, as wide as the field', () => {
  expect(placeMenu({ x: 16, y: 700, width: 358, height: 48 }, phone)).toEqual({
    side: 'top',
    left: 16,
    width: 358,
    maxHeight: 360,
  });
});

test('in a short window the list takes only the room there is', () => {
  const placement = placeMenu(
    { x: 96, y: 60, width: 100, height: 44 },
    { width: 844, height: 390 },
  );
  expect(placement).toMatchObject({ side: 'bottom', maxHeight: 254 });
});
