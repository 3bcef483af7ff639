import type { PaymentMethod } from '@hourwell/core';
import type { IconName } from '../Icon';

export const methodIcons: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal',
};
