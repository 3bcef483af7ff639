import { useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

/** The grid's scroll view, as gestures on the UI thread see it. */
export interface GridScroll {
  view: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  height: SharedValue<number>;
  /** How much of its foot lies under a sheet. */
  covered: SharedValue<number>;
  dragging: SharedValue<boolean>;
}

export function useGridScroll(): GridScroll {
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const height = useSharedValue(0);
  const covered = useSharedValue(0);
  const dragging = useSharedValue(false);
  return useState({ view, offset, height, covered, dragging })[0];
}
