import type { Money } from '@hourwell/core';
import { i18n, t } from '@/i18n';

/**
 * `full` is €1,234.00. `whole` drops the decimals only where they are zero, so it stays exact.
 * `short` rounds to €1.2k, for a chart's axis.
 */
export type MoneyStyle = 'full' | 'whole' | 'short';

const magnitudes = [
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

// Making a NumberFormat is slow, above all on Hermes.
const formats = new Map<string, Intl.NumberFormat>();

function withCurrency(units: number, currency: string, minimumFractionDigits: number): string {
  const key = `${i18n.language} ${currency} ${minimumFractionDigits}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits: 2,
    });
    formats.set(key, format);
  }
  return format.format(units);
}

export function formatMoney(amount: Money, currency: string, style: MoneyStyle = 'full'): string {
  // Adding zero turns a negative zero, which would print its sign, into a plain one.
  const units = amount / 100 + 0;
  if (style === 'short') {
    const rounded = Number(units.toPrecision(3));
    const magnitude = magnitudes.find(({ size }) => Math.abs(rounded) >= size);
    if (magnitude) {
      return t(`common.shortAmount.${magnitude.name}`, {
        amount: withCurrency(rounded / magnitude.size, currency, 0),
      });
    }
  }
  return withCurrency(units, currency, style !== 'full' && amount % 100 === 0 ? 0 : 2);
}
