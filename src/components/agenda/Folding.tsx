import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { timing } from '@/theme';

/** Slides its children up and out of the page, giving their room to what follows. */
export function Folding({ folded, children }: { folded: boolean; children: ReactNode }): ReactNode {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(folded ? 1 : 0, timing.travel)), [folded, progress]);
  const sliding = useAnimatedStyle(() => ({
    display: progress.get() === 1 ? 'none' : 'flex',
    marginTop: -height.get() * progress.get(),
  }));
  return (
    <View style={styles.window}>
      <Animated.View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) height.set(layout.height);
        }}
        style={sliding}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
