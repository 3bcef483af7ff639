import { expect, test } from 'vitest';
import appConfig from '../app.json';

test('the app is excluded from Android backups', () => {
  expect(appConfig.expo.android.allowBackup).toBe(false);
});

test('SQLite is built with SQLCipher, without which PRAGMA key does nothing', () => {
  expect(appConfig.expo.plugins).toContainEqual(['expo-sqlite', { useSQLCipher: true }]);
});
