import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { TextInput } from 'react-native';
import { createHttpBackend } from '@/services/httpBackend';
import type { Services } from '@/services/services';
import { preferences } from '../../device/preferences';
import { ClockPicker } from './ClockPicker';
import { DayPicker } from './DayPicker';
import { documents } from './documents';
import { haptic } from './haptic';
import { localPushChannel } from './localPushChannel';
import { clock } from './phoneStore';
import { biometrics, connectivity, launcher, screenReader, secrets } from './standIns';

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('hourwell.db');
  // A browser's file system has a high cost per call, so fewer and larger pages load faster.
  await database.execAsync('PRAGMA page_size = 65536');
  return database;
}

export const browserServices: Services = {
  backend: createHttpBackend(window.location.origin),
  clock,
  newId: randomUUID,
  openDatabase,
  secrets,
  preferences,
  connectivity,
  push: localPushChannel,
  biometrics,
  haptic,
  screenReader,
  controls: { DayPicker, ClockPicker, SheetTextInput: TextInput },
  documents,
  launcher,
};
