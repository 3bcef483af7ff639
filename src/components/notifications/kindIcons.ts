import type { NotificationKind } from '@hourwell/core';
import type { IconName } from '../Icon';

export const kindIcons: Record<NotificationKind, IconName> = {
  request: 'file-tray-outline',
  appointmentChange: 'swap-horizontal-outline',
  dailySummary: 'sunny-outline',
  eventRegistration: 'ticket-outline',
  courseReminder: 'school-outline',
};
