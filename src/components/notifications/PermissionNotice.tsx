import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { useAccount } from '@/stores/useAccount';
import { Notice } from '../Notice';

export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { launcher } = useServices();
  const permission = useStore(useAccount().notifier.permission);
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      text={t('notifications.denied.text')}
      action={{
        label: t('notifications.denied.action'),
        onPress: () => void launcher.openSettings(),
      }}
    />
  );
}
