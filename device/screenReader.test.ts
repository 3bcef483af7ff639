import { AccessibilityInfo, Platform } from 'react-native';
import { screenReader } from './screenReader';

test('an announcement is queued behind the current speech', () => {
  screenReader.announceText('Saved');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test('an enabled screen reader counts as VoiceOver on iOS only', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  expect(await screenReader.isVoiceOverEnabled()).toBe(Platform.OS === 'ios');
});
