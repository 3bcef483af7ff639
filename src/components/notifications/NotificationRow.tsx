import type { Notification } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelative } from '@/lib/formatTimes';
import { dotted, spoken } from '@/lib/phrases';
import { isUnread } from '@/notifications/inbox';
import { appointmentOf, payloadOf } from '@/notifications/wording';
import { useRows } from '@/stores/useRows';
import { corner, paletteStyles } from '@/theme';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { kindIcons } from './kindIcons';
import { useMarkRead } from './useMarkRead';
import { useOpenSubject } from './useOpenSubject';

export function NotificationRow({
  notification,
  now,
}: {
  notification: Notification;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const markRead = useMarkRead();
  const openSubject = useOpenSubject();
  const { payload, unread, client } = useRows((rows) => {
    const appointment = appointmentOf(rows, notification);
    return {
      payload: payloadOf(rows, notification),
      unread: isUnread(rows, notification),
      client: appointment && rows.get('clients', appointment.clientId)?.name,
    };
  });
  const detail = dotted(client, payload.body);
  const age = formatRelative(Math.min(Date.parse(notification.createdAt), now), now);

  return (
    <ListRow
      icon={kindIcons[notification.kind]}
      tile={unread ? 'info' : 'neutral'}
      title={payload.title}
      detail={detail}
      label={spoken(unread && t('notifications.unread'), payload.title, detail, age)}
      chevron={false}
      trailing={<View style={[styles.dot, unread && styles.unread]} />}
      onPress={() => {
        markRead([notification.id]);
        openSubject(payload);
      }}
    >
      <AppText kind="caption" tone="faint">
        {age}
      </AppText>
    </ListRow>
  );
}

const useStyles = paletteStyles((palette) => ({
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  unread: { backgroundColor: palette.accent },
}));
