import type { ReactNode } from 'react';
import { View, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from './AppText';
import type { OneOfProps, OptionValue } from './option';
import { Touchable } from './Touchable';

/** With more than this, the segments give up their padding to fit a small phone. */
const MOST_ROOMY = 3;
const WRAPS_AT_SCALE = 1.3;

interface SegmentsProps<Value extends OptionValue> extends OneOfProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const haptic = useHaptic();
  const { fontScale } = useWindowDimensions();
  const roomy = options.length <= MOST_ROOMY || fontScale >= WRAPS_AT_SCALE;
  // Without the outer view, Yoga stretches the track across the whole of a parent row.
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <View style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              label={option.label}
              onPress={() => {
                haptic('tick');
                onChange(option.value);
              }}
              style={styles.segment}
            >
              <View style={[styles.pill, roomy && styles.roomy, chosen && styles.chosen]}>
                <AppText kind="label" tone={chosen ? 'accent' : 'soft'} centered>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  container: { maxWidth: '100%' },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.raised,
  },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, padding: 3 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.pill,
  },
  roomy: { paddingHorizontal: space.sm },
  chosen: { borderColor: palette.accent, backgroundColor: palette.card },
}));
