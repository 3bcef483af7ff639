import { AccessibilityInfo, Platform } from 'react-native';
import type { ScreenReader } from '@/services/device';

export const screenReader: ScreenReader = {
  // Unless it is queued, VoiceOver interrupts one announcement with the next.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  isVoiceOverEnabled: async () =>
    Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled()),
};
