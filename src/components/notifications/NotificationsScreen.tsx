import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/lib/useNow';
import { inboxOf, unreadOf } from '@/notifications/inbox';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import { Button } from '../Button';
import { ListPage } from '../ListPage';
import { EmptyState } from '../States';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useMarkRead } from './useMarkRead';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const inbox = useRows((rows) => inboxOf(rows, account.id));
  const unreadIds = useRows((rows) => unreadOf(rows, account.id).map(({ id }) => id));
  const count = unreadIds.length;
  const markRead = useMarkRead();

  return (
    <ListPage
      title={t('places.notifications')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : t('notifications.allRead')}
      actions={
        count > 0 && (
          <Button
            kind="quiet"
            label={t('notifications.readAll')}
            onPress={() => markRead(unreadIds)}
          />
        )
      }
      items={inbox}
      keyOf={({ id }) => id}
      renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.none.title')}
          text={t('notifications.none.text')}
        />
      }
      onRefresh={() => account.sync.now()}
    >
      <PermissionNotice />
    </ListPage>
  );
}
