import type { MoneyMark } from '@hourwell/core';
import type { ReactNode } from 'react';
import { describeMoneyMark } from '@/lib/describe';
import { useBusiness } from '@/stores/useRows';
import type { Tone } from '@/theme';
import type { IconName } from './Icon';
import { Tag } from './Tag';

export const moneyMarkLooks: Record<MoneyMark['kind'], { icon: IconName; tone: Tone }> = {
  notInvoiced: { icon: 'receipt-outline', tone: 'neutral' },
  undecided: { icon: 'help-circle-outline', tone: 'neutral' },
  waived: { icon: 'remove-circle-outline', tone: 'neutral' },
  owing: { icon: 'wallet-outline', tone: 'warning' },
  paid: { icon: 'checkmark-done', tone: 'success' },
  package: { icon: 'albums-outline', tone: 'info' },
};

export function MoneyTag({ mark, bare }: { mark: MoneyMark | null; bare?: boolean }): ReactNode {
  const { currency } = useBusiness();
  if (!mark) return null;
  return (
    <Tag text={describeMoneyMark(mark, currency)} bare={bare} {...moneyMarkLooks[mark.kind]} />
  );
}
