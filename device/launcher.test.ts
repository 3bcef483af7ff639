import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { launcher } from './launcher';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn() }));

test('a call and a message open their apps with the number', async () => {
  await launcher.call('+12025550142');
  await launcher.message('+12025550142');
  expect(jest.mocked(openURL).mock.calls).toEqual([['tel:+12025550142'], ['sms:+12025550142']]);
});

test("a message's text is escaped and joined as each system wants it", async () => {
  await launcher.message('0301234', 'Tue & Thu?');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'sms:0301234&body=Tue%20%26%20Thu%3F',
      android: 'sms:0301234?body=Tue%20%26%20Thu%3F',
    }),
  );
});

test("a call that does not open is the user's Cancel on iOS and a failure on Android", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  const outcome = await launcher.call('0301234').then(
    () => 'quiet',
    () => 'reported',
  );
  expect(outcome).toBe(Platform.select({ ios: 'quiet', android: 'reported' }));
});

test('a device with no app for messages reports it', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(launcher.message('0301234')).rejects.toThrow('Unable to open URL');
});
