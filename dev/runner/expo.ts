import path from 'node:path';

export const repoRoot = path.resolve(__dirname, '../..');

/** Keeps Expo's command line from reaching out, opening windows or asking questions. */
export const quietExpo = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
