import type { RecordList } from '@/clients/clientRecords';
import type { IconName } from '../Icon';

export const recordIcons: Record<RecordList, IconName> = {
  appointments: 'calendar-outline',
  invoices: 'receipt-outline',
  payments: 'wallet-outline',
  packages: 'albums-outline',
  'special-prices': 'pricetag-outline',
};
