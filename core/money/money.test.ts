import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, decimalText, limits, money, parseAmount } from '../index';

test.each([
  ['123,50', 12350],
  ['123.50', 12350],
  [' 123,5', 12350],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234,50', 123450],
  ['1’234.50', 123450],
  ['1,23,456.00', 12345600],
  ['1.234.567', 123456700],
  ['90.', 9000],
  [',5', 50],
  ['0', 0],
  ['1.234', 'amountAmbiguous'],
  ['1,234', 'amountAmbiguous'],
  ['0.125', 'amountTooPrecise'],
  ['1234.567', 'amountTooPrecise'],
  ['  ', 'amountMissing'],
  ['.', 'amountMalformed'],
  ['-5', 'amountMalformed'],
  ['1e3', 'amountMalformed'],
  ['1,2,3', 'amountMalformed'],
  ['99999999999999999999', 'amountTooLarge'],
])('the typed amount %j reads as %j', (typed, read) => {
  expect(parseAmount(typed)).toBe(read);
});

test('any amount reads back from the way any of these regions writes it', () => {
  const regions = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'tr-TR', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: limits.amount }), regions, (amount, region) => {
      expect(parseAmount((amount / 100).toLocaleString(region, { minimumFractionDigits: 2 }))).toBe(
        amount,
      );
      expect(parseAmount(decimalText(money(amount)))).toBe(amount);
    }),
  );
});

test('money is never a fraction of a hundredth', () => {
  expect(() => money(0.5)).toThrow('whole hundredths');
  expect(decimalText(money(-5))).toBe('-0.05');
});

test('an amount fills each item in turn and skips those without room', () => {
  expect(allocate(money(900), [700, 0, 500, 300], money)).toEqual([
    { item: 700, amount: 700 },
    { item: 500, amount: 200 },
  ]);
});
