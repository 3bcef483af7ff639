import { MINUTE_MS, type Notification } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { formatRelative, formatRoughly } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import { isUnread } from '@/notifications/inbox';
import { appointmentOf, payloadOf } from '@/notifications/wording';
import { useRows } from '@/stores/useRows';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { rowStyles } from '../ListRow';
import { Touchable } from '../Touchable';
import { kindIcons } from './kindIcons';
import { useMarkRead } from './useMarkRead';
import { useOpenSubject } from './useOpenSubject';

/** A title wraps down to this width, at a font scale of 1. Then the age moves below it. */
const MIN_TITLE_WIDTH = 100;

export function NotificationRow({
  notification,
  now,
}: {
  notification: Notification;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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
  const iconColors = usePalette().tone[unread ? 'info' : 'neutral'];

  return (
    <Touchable
      label={spoken(unread && t('notifications.unread'), title, clientName, body, relativeTime)}
      feedback="tint"
      style={[rowStyles.row, styles.row]}
      onPress={() => {
        markRead([notification.id]);
        openSubject(payload);
      }}
    >
      <View style={[rowStyles.tile, { backgroundColor: iconColors.fill }]}>
        <Icon name={kindIcons[notification.kind]} color={iconColors.text} />
        {unread && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText
            kind={unread ? 'strong' : 'body'}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {title}
          </AppText>
          <AppText kind="caption" tone={unread ? 'accent' : 'faint'}>
            {ageMs < MINUTE_MS ? relativeTime : formatRoughly(ageMs)}
          </AppText>
        </View>
        {clientName ? <AppText kind="caption">{clientName}</AppText> : null}
        {body ? (
          <AppText kind="caption" tone="soft">
            {body}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { alignItems: 'flex-start' },
  content: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  unreadDot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
