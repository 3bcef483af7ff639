import { SLOT_MINUTES, clockOfMinute, minuteOfClock } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { rangeInWords, withStart, type ClockRange } from '@/hours/week';
import { space } from '@/theme';
import { HalfHourField } from '../forms/HalfHourField';
import { IconButton } from '../IconButton';

const NARROWEST_FIELD = 100;

interface RangeFieldsProps {
  range: ClockRange;
  onChange: (range: ClockRange) => void;
  onRemove: () => void;
}

export function RangeFields({ range, onChange, onRemove }: RangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const field = { flexGrow: 1, flexBasis: NARROWEST_FIELD * useWindowDimensions().fontScale };
  const words = { range: rangeInWords(range) };
  return (
    <View role="group" aria-label={t('hours.day.range', words)} style={styles.line}>
      <View style={field}>
        <HalfHourField
          label={t('hours.day.from')}
          value={range.start}
          onChange={(start) => onChange(withStart(range, start))}
        />
      </View>
      <View style={field}>
        <HalfHourField
          label={t('hours.day.to')}
          value={range.end}
          earliest={clockOfMinute(minuteOfClock(range.start) + SLOT_MINUTES)}
          latest="24:00"
          onChange={(end) => onChange({ ...range, end })}
        />
      </View>
      <IconButton
        kind="plain"
        icon="trash-outline"
        label={t('hours.day.remove', words)}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
});
