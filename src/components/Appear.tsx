import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { timing } from '@/theme';

interface AppearProps extends ViewProps {
  /** How far below its place it starts. */
  rise?: number;
}

/** Fades in when it mounts. */
export function Appear({ rise = 0, style, ...props }: AppearProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timing.brief)), [progress]);
  const arriving = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[style, arriving]} {...props} />;
}
