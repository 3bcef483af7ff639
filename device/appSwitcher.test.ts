import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { hideFromAppSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('iOS blurs the app fully, and Android, which has no blur, secures its window', async () => {
  await hideFromAppSwitcher();
  expect({
    blurs: jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls,
    secures: jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls,
  }).toEqual(
    Platform.select({ ios: { blurs: [[1]], secures: [] }, android: { blurs: [], secures: [[]] } }),
  );
});
