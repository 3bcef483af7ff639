import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { NARROW_TEXT_SCALE, useGridMeasures } from './gridMeasures';

const HEIGHT = 22;

/** A time that stands out among the hours, level with the top of the view that holds it. */
export function GutterClock({ clock, color }: { clock: string; color: string }): ReactNode {
  const palette = usePalette();
  const { gutter } = useGridMeasures();
  return (
    <View style={[styles.pill, { left: 3 - gutter, width: gutter - 5, backgroundColor: color }]}>
      <AppText
        kind="mono"
        color={palette.onAccent}
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        style={styles.clock}
      >
        {clock}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 1 - HEIGHT / 2,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  clock: { fontSize: 11.5 },
});
