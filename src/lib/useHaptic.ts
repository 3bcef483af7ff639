import type { HapticCue } from '@/services/device';
import { useServices } from '@/services/services';

export function useHaptic(): (cue: HapticCue) => void {
  return useServices().haptic;
}
