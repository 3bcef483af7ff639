import { clockOfMinute, type ClockTime, type FreeTime } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { HalfHourGrid } from '../forms/HalfHourField';
import { Sheet } from '../sheets/Sheet';
import { Touchable } from '../Touchable';

const NARROWEST_CELL = 68;
const MOST_COLUMNS = 6;

interface StartTimesProps {
  times: readonly FreeTime[];
  /** It is shown in its place even when it is not one of the free times. */
  value: ClockTime | null;
  refused: boolean;
  onChange: (clock: ClockTime) => void;
}

/** A day's free starts, with every other half hour one tap further. */
export function StartTimes({ times, value, refused, onChange }: StartTimesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const haptic = useHaptic();
  const { width, fontScale } = useWindowDimensions();
  const [pickingOther, setPickingOther] = useState(false);

  const fitting = Math.floor((width - 2 * space.lg) / (NARROWEST_CELL * fontScale));
  const place = [
    styles.place,
    { width: `${100 / Math.min(MOST_COLUMNS, Math.max(2, fitting))}%` } as const,
  ];
  const tightByClock = new Map(times.map(({ minute, tight }) => [clockOfMinute(minute), tight]));
  const clocks = Array.from(new Set([...tightByClock.keys(), ...(value ? [value] : [])])).sort();

  function cell(clock: ClockTime): ReactNode {
    const chosen = clock === value;
    const tight = tightByClock.get(clock);
    const chosenInk = refused ? 'danger' : 'onAccent';
    return (
      <View key={clock} style={place}>
        <Touchable
          role="radio"
          aria-checked={chosen}
          label={clock}
          accessibilityHint={tight ? t('timePicker.tight') : undefined}
          onPress={() => {
            haptic('tick');
            onChange(clock);
          }}
          style={[styles.cell, styles.free, chosen && (refused ? styles.refused : styles.chosen)]}
        >
          <AppText kind="mono" tone={chosen ? chosenInk : 'strong'}>
            {clock}
          </AppText>
          {tight && !chosen && <View style={[styles.dot, styles.cornerDot]} />}
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.times}>
      {times.length === 0 && <AppText tone="soft">{t('timePicker.noneFree')}</AppText>}
      <View role="radiogroup" aria-label={t('timePicker.start')} style={styles.grid}>
        {clocks.map(cell)}
        <View style={place}>
          <Touchable
            label={t('timePicker.otherTime')}
            onPress={() => setPickingOther(true)}
            style={styles.cell}
          >
            <AppText kind="label" tone="accent">
              {t('timePicker.other')}
            </AppText>
          </Touchable>
        </View>
      </View>
      {times.some(({ tight }) => tight) && (
        <View aria-hidden style={styles.legend}>
          <View style={styles.dot} />
          <AppText kind="caption" tone="faint">
            {t('timePicker.tight')}
          </AppText>
        </View>
      )}
      {pickingOther && (
        <Sheet title={t('timePicker.otherTime')} onClose={() => setPickingOther(false)}>
          <HalfHourGrid
            label={t('timePicker.otherTime')}
            value={value}
            onChange={(clock) => {
              setPickingOther(false);
              onChange(clock);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const HALF_GAP = 3;

const useStyles = paletteStyles((palette) => ({
  times: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  place: { padding: HALF_GAP },
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.raised,
  },
  free: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.freeTime },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  refused: { borderColor: palette.tone.error.mark, backgroundColor: palette.tone.error.fill },
  dot: {
    width: 6,
    height: 6,
    borderRadius: corner.pill,
    backgroundColor: palette.tone.warning.mark,
  },
  cornerDot: { position: 'absolute', top: 5, right: 5 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
