import type { Step } from '@/appointments/steps';
import type { IconName } from '../Icon';

export const stepIcons: Record<Step, IconName> = {
  accept: 'checkmark',
  decline: 'close',
  otherTime: 'time-outline',
  postpone: 'time-outline',
  complete: 'checkmark',
  noShow: 'person-remove-outline',
  cancel: 'close-circle-outline',
  invoice: 'receipt-outline',
  invoiceAll: 'documents-outline',
  billNoShow: 'receipt-outline',
  waive: 'remove-circle-outline',
  pay: 'wallet-outline',
  openInvoice: 'document-text-outline',
  reopen: 'arrow-undo-outline',
  bookAgain: 'repeat',
};
