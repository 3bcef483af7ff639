import type { Money } from '@hourwell/core';
import { useBusiness } from '@/stores/useRows';
import { formatMoney, type MoneyStyle } from './formatMoney';

/** `formatMoney` in the business's currency. */
export function useMoney(): (amount: Money, style?: MoneyStyle) => string {
  const { currency } = useBusiness();
  return (amount, style) => formatMoney(amount, currency, style);
}
