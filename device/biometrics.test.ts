import * as LocalAuthentication from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const system = jest.mocked(LocalAuthentication);
const labels = { prompt: 'Unlock Hourwell', cancel: 'Cancel', usePassword: 'Use password' };
const FACE = 2;

test.each([
  { hardware: true, enrolled: true, sensors: [FACE], support: 'available' },
  { hardware: true, enrolled: false, sensors: [FACE], support: 'notEnrolled' },
  { hardware: false, enrolled: false, sensors: [FACE], support: 'denied' },
  { hardware: false, enrolled: false, sensors: [], support: 'noHardware' },
])('hardware $hardware, enrolled $enrolled and sensors $sensors mean $support', async (phone) => {
  system.hasHardwareAsync.mockResolvedValue(phone.hardware);
  system.isEnrolledAsync.mockResolvedValue(phone.enrolled);
  system.supportedAuthenticationTypesAsync.mockResolvedValue(phone.sensors);
  expect(await biometrics.support()).toBe(phone.support);
});

test("a recognised face passes, and the phone's passcode is not offered instead", async () => {
  system.authenticateAsync.mockResolvedValue({ success: true });
  expect(await biometrics.check(labels)).toBe('passed');
  expect(system.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      disableDeviceFallback: true,
      cancelLabel: 'Cancel',
      fallbackLabel: 'Use password',
    }),
  );
});

test.each(
  Object.entries({
    failed: ['authentication_failed', 'unable_to_process', 'timeout'],
    cancelled: ['user_cancel', 'app_cancel', 'system_cancel'],
    usePassword: [
      'lockout',
      'user_fallback',
      'not_enrolled',
      'not_available',
      'passcode_not_set',
      'no_space',
      'invalid_context',
      'unknown: -1004',
    ],
  }).flatMap(([result, errors]) => errors.map((error) => [error, result])),
)('the error %s counts as %s', async (error, result) => {
  system.authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await biometrics.check(labels)).toBe(result);
});
