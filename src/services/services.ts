import type { Clock, Id } from '@hourwell/core';
import { createContext, use } from 'react';
import type { Backend } from './backend';
import type {
  Biometrics,
  Connectivity,
  Documents,
  HapticCue,
  KeyValueStore,
  Launcher,
  NativeControls,
  ScreenReader,
  SqlConnection,
} from './device';
import type { PushChannel } from './pushChannel';

/** Everything outside the app's own code. An entry point builds it and hands it to the root. */
export interface Services {
  backend: Backend;
  clock: Clock;
  newId: () => Id;
  openDatabase: () => Promise<SqlConnection>;
  secrets: KeyValueStore;
  preferences: KeyValueStore;
  connectivity: Connectivity;
  push: PushChannel;
  biometrics: Biometrics;
  haptic: (cue: HapticCue) => void;
  screenReader: ScreenReader;
  controls: NativeControls;
  documents: Documents;
  launcher: Launcher;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it');
  return services;
}
