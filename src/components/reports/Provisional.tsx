import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { space, timing } from '@/theme';

const FADED = 0.45;

/** Fades figures that are about to be replaced, and keeps taps off them. */
export function Provisional({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withTiming(when ? FADED : 1, timing.brief)), [opacity, when]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-busy={when} style={[styles.figures, when && styles.inert, fading]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ figures: { gap: space.md }, inert: { pointerEvents: 'none' } });
