import type { ClockTime } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Sheet } from '../sheets/Sheet';
import { Touchable } from '../Touchable';
import { halfHourLines } from './halfHours';
import { PickerButton, PickerFrame, type PickerLook } from './PickerButton';

interface HalfHourGridProps {
  label: string;
  value: ClockTime | null | undefined;
  onChange: (clock: ClockTime) => void;
  earliest?: ClockTime;
  /** The end of a range passes `24:00`. */
  latest?: ClockTime;
}

export function HalfHourGrid({
  label,
  value,
  onChange,
  earliest = '00:00',
  latest = '23:30',
}: HalfHourGridProps): ReactNode {
  const styles = useStyles();
  const haptic = useHaptic();
  const { width, fontScale } = useWindowDimensions();
  const perLine = width / fontScale >= 320 ? 6 : 4;

  function cell(clock: ClockTime | null, column: number): ReactNode {
    if (!clock) return <View key={column} style={styles.cell} />;
    const chosen = clock === value;
    return (
      <Touchable
        key={column}
        role="radio"
        aria-checked={chosen}
        label={clock}
        onPress={() => {
          haptic('tick');
          onChange(clock);
        }}
        style={[
          styles.cell,
          clock.endsWith(':00') ? styles.hour : styles.half,
          chosen && styles.chosen,
        ]}
      >
        <AppText kind="mono" tone={chosen ? 'onAccent' : 'strong'} maxFontSizeMultiplier={1.7}>
          {clock}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {halfHourLines(earliest, latest, perLine).map((line) => (
        <View key={line.join()} style={styles.line}>
          {line.map(cell)}
        </View>
      ))}
    </View>
  );
}

/** The systems' pickers neither keep to half hours nor offer 24:00, so this one is our own. */
export function HalfHourField({
  value,
  onChange,
  earliest,
  latest,
  ...look
}: HalfHourGridProps & PickerLook): ReactNode {
  const [picking, setPicking] = useState(false);
  return (
    <PickerFrame {...look}>
      <PickerButton {...look} text={value || undefined} onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title={look.label} onClose={() => setPicking(false)}>
          <HalfHourGrid
            label={look.label}
            value={value}
            earliest={earliest}
            latest={latest}
            onChange={(clock) => {
              setPicking(false);
              onChange(clock);
            }}
          />
        </Sheet>
      )}
    </PickerFrame>
  );
}

const useStyles = paletteStyles((palette) => ({
  grid: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.xs },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
  },
  hour: { backgroundColor: palette.raised },
  half: { borderWidth: 1, borderColor: palette.raised },
  chosen: { backgroundColor: palette.accent },
}));
