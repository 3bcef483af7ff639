import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushChannel } from './pushChannel';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-01-07T11:00:00Z');
const system = jest.mocked(Notifications);
const request = {
  id: 'n1',
  kind: 'request',
  refId: 'a1',
  title: 'New request',
  body: 'Fri 10:00',
  start: '2027-01-08T09:00:00.000Z',
} as const;

let push;
beforeEach(() => {
  push = createPushChannel(() => NOW);
});

async function scheduled(at, payload) {
  await push.scheduleLocal(at, payload);
  return system.scheduleNotificationAsync.mock.lastCall[0];
}

test.each([
  [true, 'granted'],
  [false, 'denied'],
])(
  'the first registration asks, once Android has a channel: %s means %s',
  async (granted, permission) => {
    system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    system.requestPermissionsAsync.mockImplementation(async () => {
      expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
        Platform.OS === 'android' ? 1 : 0,
      );
      return { granted };
    });
    expect(await push.register()).toBe(permission);
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  },
);

test('someone who has refused for good is not asked again', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await push.register()).toBe('denied');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('looking at the permission never asks for it', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await push.permission()).toBe('denied');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a message sent without registering still finds its handler and its button', async () => {
  await scheduled(NOW, request);
  expect(system.setNotificationHandler).toHaveBeenCalledTimes(1);
  expect(system.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
});

test('clearing spares the ids that it is given', async () => {
  system.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a' },
    { identifier: 'b' },
  ]);
  await push.clearLocal(['b']);
  expect(system.cancelScheduledNotificationAsync.mock.calls).toEqual([['a']]);
});

test('only a single request has an Accept button, which opens the app', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  await push.register();
  const [category, actions] = system.setNotificationCategoryAsync.mock.lastCall;
  expect(actions).toMatchObject([
    { buttonTitle: 'Accept', options: { opensAppToForeground: true } },
  ]);
  expect((await scheduled(NOW, request)).content.categoryIdentifier).toBe(category);
  for (const other of [{ kind: 'dailySummary' }, { refId: null }]) {
    const { content } = await scheduled(NOW, { ...request, ...other });
    expect(content).not.toHaveProperty('categoryIdentifier');
  }
});

test.each([-60_000, 0, 900])('a message due in %i ms is shown at once', async (lead) => {
  expect((await scheduled(NOW + lead, request)).trigger).toEqual({ channelId: 'practice' });
});

test('a later message is dated, under an id that replaces its forerunner', async () => {
  expect(await scheduled(NOW + 60_000, request)).toMatchObject({
    identifier: 'n1',
    trigger: { type: 'date', date: NOW + 60_000 },
  });
});

test('arriving, a tap and Accept each come back with what was scheduled', async () => {
  const notification = { request: await scheduled(NOW, request) };
  const heard = [];
  const stop = push.onMessage((message) => heard.push(message));
  const [respond] = system.addNotificationResponseReceivedListener.mock.lastCall;

  system.addNotificationReceivedListener.mock.lastCall[0](notification);
  respond({ notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' });
  respond({ notification, actionIdentifier: 'accept' });
  stop();

  expect(heard).toEqual(['arrived', 'opened', 'accepted'].map((event) => ({ ...request, event })));
  expect(
    system.addNotificationResponseReceivedListener.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});

test('the Accept that started the app is handed over and then forgotten', async () => {
  const notification = { request: await scheduled(NOW, request) };
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification,
    actionIdentifier: 'accept',
  });
  const handler = jest.fn();
  push.onMessage(handler);
  expect(handler.mock.calls).toEqual([[{ ...request, event: 'accepted' }]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  expect(system.dismissNotificationAsync).toHaveBeenCalledWith('n1');
});
