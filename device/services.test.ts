import * as Haptics from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { createPhoneServices } from './services';

jest.mock('expo-haptics');
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const services = createPhoneServices('https://clinic.example.test', () => 0);

test.each([
  ['secrets', 'preferences'],
  ['preferences', 'secrets'],
])('%s are kept apart from %s until they are removed', async (store, other) => {
  await services[store].set('key', 'value');
  expect(await services[store].get('key')).toBe('value');
  expect(await services[other].get('key')).toBeNull();
  await services[store].remove('key');
  expect(await services[store].get('key')).toBeNull();
});

test('only a network that is known to be gone counts as offline', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const heard = [];
  const stop = services.connectivity.onChange((connected) => heard.push(connected));
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall;

  [{ isConnected: false }, { isConnected: true, isInternetReachable: false }, {}].forEach(report);
  stop();

  expect(heard).toEqual([false, true, true]);
  expect(remove).toHaveBeenCalled();
});

test('saving and being refused feel different, and a phone that cannot vibrate goes on', () => {
  jest.mocked(Haptics.notificationAsync).mockRejectedValue(new Error('Haptics is not available'));
  services.haptic('saved');
  services.haptic('refused');
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success'], ['error']]);
});
