import type {
  Biometrics,
  Connectivity,
  KeyValueStore,
  Launcher,
  ScreenReader,
} from '@/services/device';
import { phoneStore, recordHandover } from './phoneStore';

const SECRET_PREFIX = 'secret.';

export const secrets: KeyValueStore = {
  get: async (key) => localStorage.getItem(SECRET_PREFIX + key),
  set: async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`A phone's secure store refuses the key "${key}"`);
    localStorage.setItem(SECRET_PREFIX + key, value);
  },
  remove: async (key) => localStorage.removeItem(SECRET_PREFIX + key),
};

export const connectivity: Connectivity = {
  onChange(listener) {
    const report = (): void => listener(navigator.onLine && phoneStore.getState().connected);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    const unsubscribe = phoneStore.subscribe((now, before) => {
      if (now.connected !== before.connected) report();
    });
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
      unsubscribe();
    };
  },
};

export const biometrics: Biometrics = {
  support: async () => phoneStore.getState().biometricSupport,
  check: async () => {
    recordHandover({ kind: 'faceCheck' });
    return phoneStore.getState().biometricResult;
  },
};

/** A browser's screen reader works from the page's ARIA roles alone. */
export const screenReader: ScreenReader = {
  announceText: () => undefined,
  focusView: () => undefined,
  isVoiceOverEnabled: async () => false,
};

export const launcher: Launcher = {
  call: async (number) => recordHandover({ kind: 'call', number }),
  message: async (number, text) => recordHandover({ kind: 'message', number, text }),
  openSettings: async () => recordHandover({ kind: 'settings' }),
};
