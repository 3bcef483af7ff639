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
  const { kind, refId = null, start, day } = data as Omit<PushPayload, 'id' | 'title' | 'body'>;
  const words = { title: title ?? '', body: body ?? '' };
  return { id: request.identifier, kind, refId, start, day, ...words, event };
}

async function prepareSystem(): Promise<void> {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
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
  // A background check and a locked app notify without having registered.
  let prepared = false;
  async function prepare(): Promise<void> {
    if (!prepared) await prepareSystem();
    prepared = true;
  }

  return {
    async register() {
      // Android shows no permission prompt until a channel exists.
      await prepare();
      const known = await Notifications.getPermissionsAsync();
      const { granted } =
        !known.granted && known.canAskAgain ? await Notifications.requestPermissionsAsync() : known;
      return granted ? 'granted' : 'denied';
    },

    permission: async () =>
      (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied',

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

    async scheduleLocal(at, { id, title, body, ...data }) {
      await prepare();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data,
          ...(data.kind === 'request' && data.refId && { categoryIdentifier: REQUEST_CATEGORY }),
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

    async clearLocal(except = []) {
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!except.includes(identifier))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
