import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { timing } from '@/theme';

const drawing = { ...timing.travel, duration: 2 * timing.travel.duration };

/** Runs from 0 to 1 when a chart mounts. With reduced motion it is 1 from the start. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, drawing)), [progress]);
  return progress;
}
