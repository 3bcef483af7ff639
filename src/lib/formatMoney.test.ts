import { decimalText, limits, money } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney';

test.each([
  [12000, 'EUR', 'full', '€120.00'],
  [1, 'USD', 'full', '$0.01'],
  [-4050, 'GBP', 'full', '-£40.50'],
  [-0, 'EUR', 'full', '€0.00'],
  [12345, 'JPY', 'full', '¥123.45'],
  [822000, 'EUR', 'whole', '€8,220'],
  [822050, 'EUR', 'whole', '€8,220.50'],
  [0, 'EUR', 'short', '€0'],
  [250, 'EUR', 'short', '€2.50'],
  [125000, 'EUR', 'short', '€1.25k'],
  [99999900, 'EUR', 'short', '€1M'],
  [250000000000, 'EUR', 'short', '€2.5B'],
] as const)('%i hundredths of %s in the %s style read %s', (amount, currency, style, text) => {
  expect(formatMoney(money(amount), currency, style)).toBe(text);
});

test('no hundredth is lost, up to a thousand times the largest amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: limits.amount * 1000 }).map(money), (amount) => {
      expect(formatMoney(amount, 'EUR').replace(/[€,]/g, '')).toBe(decimalText(amount));
    }),
  );
});
