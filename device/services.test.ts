import { createPhoneServices } from './services';

jest.mock('expo-haptics');
jest.mock('expo-network', () => ({}));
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
