import { t } from '@/i18n';
import { confirm } from './ask';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.leaveForm.title'),
    message: t('common.leaveForm.message'),
    confirmLabel: t('common.leaveForm.discard'),
    cancelLabel: t('common.leaveForm.stay'),
    danger: true,
  });
}
