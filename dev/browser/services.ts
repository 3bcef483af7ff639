import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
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

export const browserServices: Services = {
  backend: createHttpBackend(window.location.origin),
  clock,
  newId: randomUUID,
  openDatabase: () => openDatabaseAsync('hourwell.db'),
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
