import * as LocalAuthentication from 'expo-local-authentication';
import type { BiometricResult, Biometrics } from '@/services/device';

/** After any other error, such as a lockout, another try cannot help. */
const passingErrors: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  authentication_failed: 'failed',
  unable_to_process: 'failed',
  timeout: 'failed',
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
};

export const biometrics: Biometrics = {
  async support() {
    if (await LocalAuthentication.hasHardwareAsync()) {
      return (await LocalAuthentication.isEnrolledAsync()) ? 'available' : 'notEnrolled';
    }
    // Once Face ID is refused, iOS reports no hardware but still names the sensor.
    const sensors = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return sensors.length > 0 ? 'denied' : 'noHardware';
  },

  async check({ prompt, cancel, usePassword }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      fallbackLabel: usePassword,
      // The fallback is the account's password, not the phone's passcode.
      disableDeviceFallback: true,
      requireConfirmation: false,
    });
    return result.success ? 'passed' : (passingErrors[result.error] ?? 'usePassword');
  },
};
