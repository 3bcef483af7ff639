import * as Haptics from 'expo-haptics';
import type { HapticCue } from '@/services/device';

const effects: Record<HapticCue, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function haptic(cue: HapticCue): void {
  // A device that cannot vibrate loses nothing: every cue is also shown.
  effects[cue]().catch(() => undefined);
}
