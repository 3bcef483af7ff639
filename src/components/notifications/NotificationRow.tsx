import { MINUTE_MS, type Notification } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelative, formatRoughly } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import { isUnread } from '@/notifications/inbox';
import { appointmentOf, payloadOf } from '@/notifications/wording';
import { useRows } from '@/stores/useRows';
import { corner, paletteStyles, space } from '@/theme';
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
  const { payload, unread, clientName } = useRows((rows) => {
    const appointment = appointmentOf(rows, notification);
    return {
      payload: payloadOf(rows, notification),
      unread: isUnread(rows, notification),
      clientName: appointment && rows.get('clients', appointment.clientId)?.name,
    };
  });
  const { title, body } = payload;
  const ageMs = Math.max(now - Date.parse(notification.createdAt), 0);
  const relativeTime = formatRelative(now - ageMs, now);

  return (
    <ListRow
      icon={kindIcons[notification.kind]}
      tile={unread ? 'info' : 'neutral'}
      title={title}
      detail={clientName ? `${clientName}\n${body}` : body}
      label={spoken(unread && t('notifications.unread'), title, clientName, body, relativeTime)}
      chevron={false}
      trailing={
        <View style={styles.age}>
          <AppText kind="caption" tone={unread ? 'accent' : 'faint'} maxFontSizeMultiplier={1.3}>
            {ageMs < MINUTE_MS ? relativeTime : formatRoughly(ageMs)}
          </AppText>
          {unread && <View style={styles.dot} />}
        </View>
      }
      onPress={() => {
        markRead([notification.id]);
        openSubject(payload);
      }}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  age: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: space.sm, paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: corner.pill, backgroundColor: palette.accent },
}));
