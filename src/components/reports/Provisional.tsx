import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { space, timing } from '@/theme';

const FADED = 0.45;

/** Fades figures that are about to be replaced, and keeps taps off them. */
export function Provisional({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const fading = useAnimatedStyle(() => ({ opacity: withTiming(when ? FADED : 1, timing.brief) }));
  return (
    <Animated.View aria-busy={when} style={[styles.figures, when && styles.inert, fading]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ figures: { gap: space.md }, inert: { pointerEvents: 'none' } });
