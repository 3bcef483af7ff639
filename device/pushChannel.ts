import type { Clock } from '@hourwell/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import type { PushChannel, PushMessage, PushPayload } from '@/services/pushChannel';

const CHANNEL = 'practice';
const REQUEST_CATEGORY = 'request';
const ACCEPT_ACTION = 'accept';
/** iOS rounds a date down to the second and throws if it has passed; Android drops it silently. */
const SOONEST_DATED_MS = 2000;

function messageOf(
  { request }: Notifications.Notification,
  event: PushMessage['event'],
): PushMessage {
  const { title, body, data } = request.content;
  const { kind, refId = null } = data as Pick<PushPayload, 'kind' | 'refId'>;
  return { id: request.identifier, kind, refId, title: title ?? '', body: body ?? '', event };
}

async function declareChannelAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('system.notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(REQUEST_CATEGORY, [
    // Only the open app can run the booking checks and queue the command.
    {
      identifier: ACCEPT_ACTION,
      buttonTitle: t('system.accept'),
      options: { opensAppToForeground: true },
    },
  ]);
}

export function createPushChannel(clock: Clock): PushChannel {
  return {
    async register() {
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      // Android shows no permission prompt until a channel exists.
      await declareChannelAndActions();
      const known = await Notifications.getPermissionsAsync();
      const { granted } =
        !known.granted && known.canAskAgain ? await Notifications.requestPermissionsAsync() : known;
      return granted ? 'granted' : 'denied';
    },

    onMessage(handler) {
      function respond({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification up after a tap on its button.
        void Notifications.dismissNotificationAsync(notification.request.identifier);
        handler(
          messageOf(notification, actionIdentifier === ACCEPT_ACTION ? 'accepted' : 'opened'),
        );
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((shown) =>
          handler(messageOf(shown, 'arrived')),
        ),
        Notifications.addNotificationResponseReceivedListener(respond),
      ];
      // The tap that started the app came before anyone listened.
      const missed = Notifications.getLastNotificationResponse();
      if (missed) respond(missed);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async scheduleLocal(at, { id, kind, refId, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { kind, refId },
          ...(kind === 'request' && { categoryIdentifier: REQUEST_CATEGORY }),
        },
        trigger:
          at - clock() < SOONEST_DATED_MS
            ? { channelId: CHANNEL }
            : {
                channelId: CHANNEL,
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: at,
              },
      });
    },

    clearLocal: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}
