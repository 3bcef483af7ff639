import {
  addDays,
  eachDay,
  includesDay,
  startOfWeek,
  weekdayOf,
  type Day,
  type DayRange,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nearestWithin } from '@/booking/slots';
import { dayOfMonth, formatDay, weekdayName } from '@/lib/formatDays';
import { spoken } from '@/lib/phrases';
import { useHaptic } from '@/lib/useHaptic';
import { useBusiness } from '@/stores/useRows';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { DayField } from '../forms/DayField';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const WEEK = 7;
/** Seven columns leave no room for more. */
const LARGEST_SCALE = 1.5;

interface FreeDaysProps {
  value: Day;
  bookable: DayRange;
  freeCountOn: (day: Day) => number;
  onChange: (day: Day) => void;
}

/** The week around a day, with a dot under each day that has a free time. */
export function FreeDays({ value, bookable, freeCountOn, onChange }: FreeDaysProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const haptic = useHaptic();
  const from = startOfWeek(value, useBusiness().weekStartsOn);
  const to = addDays(from, WEEK - 1);

  function column(day: Day): ReactNode {
    const count = freeCountOn(day);
    const chosen = day === value;
    const ink = count > 0 ? 'strong' : 'faint';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={chosen}
        label={spoken(formatDay(day, 'long'), t('timePicker.freeCount', { count }))}
        disabled={!includesDay(bookable, day)}
        onPress={() => {
          haptic('tick');
          onChange(day);
        }}
        style={[styles.day, chosen && styles.chosen]}
      >
        <AppText
          kind="tiny"
          tone={chosen ? 'accent' : 'soft'}
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {weekdayName(weekdayOf(day), 'short')}
        </AppText>
        <AppText
          kind="heading"
          tone={chosen ? 'accent' : ink}
          maxFontSizeMultiplier={LARGEST_SCALE}
        >
          {dayOfMonth(day)}
        </AppText>
        <View style={[styles.dot, count > 0 && styles.freeDot]} />
      </Touchable>
    );
  }

  return (
    <View style={styles.days}>
      <View style={styles.steps}>
        <View style={styles.jump}>
          <DayField
            look="pill"
            icon="calendar-outline"
            label={t('timePicker.day')}
            dayStyle="short"
            value={value}
            earliest={bookable.from}
            latest={bookable.to}
            onChange={onChange}
          />
        </View>
        <IconButton
          icon="chevron-back"
          label={t('timePicker.previousWeek')}
          disabled={from <= bookable.from}
          onPress={() => onChange(nearestWithin(bookable, addDays(value, -WEEK)))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('timePicker.nextWeek')}
          disabled={to >= bookable.to}
          onPress={() => onChange(nearestWithin(bookable, addDays(value, WEEK)))}
        />
      </View>
      <View role="radiogroup" aria-label={t('timePicker.day')} style={styles.week}>
        {eachDay({ from, to }).map(column)}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  days: { gap: space.sm },
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  jump: { flex: 1 },
  // Reaching into the margins keeps each day a thumb wide on the smallest phones.
  week: { flexDirection: 'row', marginHorizontal: -10 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.md,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.wash },
  dot: { width: 5, height: 5, borderRadius: corner.pill },
  freeDot: { backgroundColor: palette.accent },
}));
