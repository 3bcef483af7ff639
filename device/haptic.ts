import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticCue } from '@/services/device';

const iosEffects: Record<HapticCue, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// On Android the calls above run the vibrator for 50 ms or more. These are the system's own effects.
const androidEffects: Record<HapticCue, Haptics.AndroidHaptics> = {
  tick: Haptics.AndroidHaptics.Clock_Tick,
  lift: Haptics.AndroidHaptics.Long_Press,
  saved: Haptics.AndroidHaptics.Confirm,
  refused: Haptics.AndroidHaptics.Reject,
};

export function playHaptic(cue: HapticCue): void {
  const playback =
    Platform.OS === 'ios'
      ? iosEffects[cue]()
      : Haptics.performAndroidHapticsAsync(androidEffects[cue]);
  // An unsupported effect rejects. Every cue is also shown on screen.
  playback.catch(() => undefined);
}
