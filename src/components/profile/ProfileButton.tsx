import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spoken } from '@/lib/phrases';
import { IconButton } from '../IconButton';
import { useUnreadCount } from '../notifications/useUnreadCount';

export function ProfileButton(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="person-outline"
      label={spoken(t('places.profile'), count > 0 && t('notifications.unreadCount', { count }))}
      count={count}
      onPress={() => router.navigate('/profile')}
    />
  );
}
