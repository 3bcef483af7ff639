import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: {
    async generate(bits = 256) {
      const bytes = crypto.getRandomValues(Buffer.alloc(bits / 8));
      return { encoded: async (encoding) => bytes.toString(encoding) };
    },
  },
}));

/** Like SQLCipher, the file takes the key of its first use and refuses any other at a read. */
function aPhone() {
  const phone = { keychain: new Map(), fileKey: null, open: 0, cipher: true, readError: null };
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (name) => phone.keychain.get(name) ?? null);
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementation(async (name, value) => void phone.keychain.set(name, value));
  jest.mocked(SQLite.deleteDatabaseAsync).mockImplementation(async () => {
    if (phone.open > 0) throw new Error('Unable to delete a database that is currently open');
    phone.fileKey = null;
  });
  jest.mocked(SQLite.openDatabaseAsync).mockImplementation(async () => {
    let key = 'none';
    phone.open++;
    return {
      closeAsync: async () => void phone.open--,
      getFirstAsync: async () => (phone.cipher ? { cipher_version: '4.7.0 community' } : null),
      async execAsync(sql) {
        if (sql.startsWith('PRAGMA key')) return void (key = sql);
        if (phone.readError) throw new Error(phone.readError);
        phone.fileKey ??= key;
        if (phone.fileKey !== key) throw new Error('Error code 26: file is not a database');
      },
    };
  });
  return phone;
}

async function aPhoneInUse() {
  const phone = aPhone();
  await (await openDatabase()).closeAsync();
  return phone;
}

test('the first start encrypts the file with a random key that stays on this phone', async () => {
  const phone = await aPhoneInUse();
  const [[name, key]] = phone.keychain;
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(phone.fileKey).toBe(`PRAGMA key = "x'${key}'"`);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(name, key, {
    keychainAccessible: 'this device only',
  });
  expect((await aPhoneInUse()).fileKey).not.toBe(phone.fileKey);
});

test.each([
  ['a later start', () => {}],
  ['a reinstall that kept the key but not the file', (phone) => (phone.fileKey = null)],
])('%s uses the same key and deletes nothing', async (_occasion, happen) => {
  const phone = await aPhoneInUse();
  const { fileKey } = phone;
  happen(phone);
  await openDatabase();
  expect(phone.fileKey).toBe(fileKey);
  expect(SQLite.deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('a file restored without its key gives way to an empty one', async () => {
  const phone = await aPhoneInUse();
  phone.keychain.clear();
  await openDatabase();
  expect(SQLite.deleteDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(phone.fileKey).toContain([...phone.keychain.values()][0]);
  expect(phone.open).toBe(1);
});

test.each(['database is locked', 'disk I/O error'])('the file outlives "%s"', async (error) => {
  const phone = await aPhoneInUse();
  phone.readError = error;
  await expect(openDatabase()).rejects.toThrow(error);
  expect(SQLite.deleteDatabaseAsync).not.toHaveBeenCalled();
  expect(phone.open).toBe(0);
});

test('a secure store that is locked is not taken for an empty one', async () => {
  await aPhoneInUse();
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(openDatabase()).rejects.toThrow('not allowed');
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
  expect(SQLite.deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('a build without SQLCipher stores nothing', async () => {
  const phone = Object.assign(aPhone(), { cipher: false });
  await expect(openDatabase()).rejects.toThrow('lacks SQLCipher');
  expect(phone.fileKey).toBeNull();
});
