import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { spoken } from '@/lib/phrases';
import type { Bar } from '@/reports/revenueBars';
import { TOUCH_TARGET, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useCardWidth } from './ChartCard';
import { useEntrance } from './useEntrance';

const THICKNESS = 10;

interface BarRowProps {
  bar: Bar;
  amount: string;
  onPress: () => void;
}

export function BarRow({ bar, amount, onPress }: BarRowProps): ReactNode {
  const palette = usePalette();
  const width = useCardWidth();
  const entrance = useEntrance();
  const growing = useAnimatedStyle(() => ({ transform: [{ scaleX: entrance.get() }] }));
  return (
    <Touchable
      label={spoken(bar.name, amount)}
      onPress={onPress}
      feedback="tint"
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText kind="label" style={styles.name}>
          {bar.name}
        </AppText>
        <AppText kind="mono">{amount}</AppText>
      </View>
      <Animated.View style={[styles.bar, growing]}>
        <Svg width={width} height={THICKNESS}>
          <Rect
            width={(width * bar.length) / 100}
            height={THICKNESS}
            rx={3}
            fill={palette.accent}
          />
        </Svg>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    gap: space.xs,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  bar: { transformOrigin: 'left' },
});
