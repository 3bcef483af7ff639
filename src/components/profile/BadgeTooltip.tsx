import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { Appear } from '../Appear';
import { AppText } from '../AppText';

const POINT = 10;

interface BadgeTooltipProps {
  text: string;
  /** Where it points, as a percentage of the row's width. */
  across: number;
}

/** Sits above its row: centred on its badge, or against the nearer edge if it would not fit. */
export function BadgeTooltip({ text, across }: BadgeTooltipProps): ReactNode {
  const styles = useStyles();
  const { card } = usePalette();
  return (
    <Appear rise={space.xs} style={styles.above}>
      <View style={[styles.point, { left: `${across}%` }]} />
      <View
        style={{
          alignSelf: across < 50 ? 'flex-start' : 'flex-end',
          alignItems: 'center',
          minWidth: `${2 * Math.min(across, 100 - across)}%`,
          maxWidth: '100%',
        }}
      >
        <View role="tooltip" style={styles.bubble}>
          <AppText kind="label" color={card} centered>
            {text}
          </AppText>
        </View>
      </View>
    </Appear>
  );
}

const useStyles = paletteStyles((palette) => ({
  above: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    paddingBottom: POINT,
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.ink,
  },
  point: {
    position: 'absolute',
    bottom: POINT / 2 + 1,
    width: POINT,
    height: POINT,
    marginLeft: -POINT / 2,
    transform: [{ rotate: '45deg' }],
    backgroundColor: palette.ink,
  },
}));
