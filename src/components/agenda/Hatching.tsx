import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

const PITCH = 10;

/**
 * The look of time outside working hours. It stays still behind the grid and shows through
 * wherever no other kind of time is drawn, since Android would hold a day's length as a bitmap.
 */
export function Hatching({ width }: { width: number }): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const lines = Array.from(
    { length: Math.ceil((width + height) / PITCH) },
    (_, index) => `M${index * PITCH} 0l${-height} ${height}`,
  );
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={width} height={height}>
        <Path d={lines.join('')} stroke={palette.line} strokeWidth={1} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
