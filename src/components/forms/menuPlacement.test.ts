import { expect, test } from 'vitest';
import { placeMenu } from './menuPlacement';

const phone = { width: 390, height: 844 };

test('the list of a pill at the far edge widens inwards', () => {
  expect(placeMenu({ x: 274, y: 70, width: 100, height: 44 }, phone)).toEqual({
    top: 120,
    left: 134,
    width: 240,
    maxHeight: 360,
  });
});

test('the list of a field near the bottom opens upwards, as wide as the field', () => {
  expect(placeMenu({ x: 16, y: 700, width: 358, height: 48 }, phone)).toEqual({
    bottom: 150,
    left: 16,
    width: 358,
    maxHeight: 360,
  });
});

test('in a short window the list is limited to the available height', () => {
  const placement = placeMenu(
    { x: 96, y: 60, width: 100, height: 44 },
    { width: 844, height: 390 },
  );
  expect(placement).toMatchObject({ top: 110, maxHeight: 248 });
});

test('the list moves up to stay above the keyboard', () => {
  const placement = placeMenu({ x: 16, y: 200, width: 358, height: 48 }, phone, 508);
  expect(placement).toMatchObject({ top: 142, maxHeight: 360 });
});

test('on a small phone the list shrinks to fit between the status bar and the keyboard', () => {
  const smallPhone = { width: 375, height: 667 };
  const placement = placeMenu({ x: 16, y: 200, width: 343, height: 48 }, smallPhone, 407);
  expect(placement).toMatchObject({ top: 64, maxHeight: 337 });
});
