import type { Clock } from '@hourwell/core';
import { randomUUID } from 'expo-crypto';
import { createHttpBackend } from '@/services/httpBackend';
import type { Services } from '@/services/services';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { openDatabase } from './database';
import { documents } from './documents';
import { playHaptic } from './haptic';
import { launcher } from './launcher';
import { controls } from './pickers/controls';
import { preferences } from './preferences';
import { createPushChannel } from './pushChannel';
import { screenReader } from './screenReader';
import { secrets } from './secrets';

export function createPhoneServices(serverUrl: string, clock: Clock): Services {
  return {
    backend: createHttpBackend(serverUrl),
    clock,
    newId: randomUUID,
    openDatabase,
    secrets,
    preferences,
    connectivity,
    push: createPushChannel(clock),
    biometrics,
    haptic: playHaptic,
    screenReader,
    controls,
    documents,
    launcher,
  };
}
