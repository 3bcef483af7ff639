import {
  enableAppSwitcherProtectionAsync,
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps client data out of the app switcher. Android's way also forbids screenshots. */
export async function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(FULL_BLUR);
  // The library asks the system only once, but a window that Android has rebuilt has forgotten.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}
