import {
  SLOT_MINUTES,
  addDays,
  clockOfMinute,
  limits,
  minuteOfClock,
  type Day,
  type Span,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shortcutsOn, wallRangeOf, withWallRange, type WallRange } from '@/agenda/ranges';
import { sameSpan } from '@/agenda/timeDraft';
import { useNow } from '@/lib/useNow';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Chip, ChipScroller } from '../Chip';
import { Cluster } from '../Cluster';
import { DayField } from '../forms/DayField';
import { HalfHourField } from '../forms/HalfHourField';
import { Icon } from '../Icon';

interface RangeFieldsProps {
  /** The day that the shortcuts start from. */
  day: Day;
  zone: string;
  value: Span;
  onChange: (span: Span) => void;
}

/** Sets by taps what the handles set by dragging, and reaches over several days too. */
export function RangeFields({ day, zone, value, onChange }: RangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { from, start, to, end } = wallRangeOf(value, zone);
  const severalDays = from !== to;
  const change = (fields: Partial<WallRange>): void => onChange(withWallRange(value, fields, zone));

  const startField = (
    <HalfHourField
      look="pill"
      label={t('blocking.range.start')}
      value={start}
      onChange={(clock) => change({ start: clock })}
    />
  );
  const endField = (
    <HalfHourField
      look="pill"
      label={t('blocking.range.end')}
      value={end}
      earliest={clockOfMinute((severalDays ? 0 : minuteOfClock(start)) + SLOT_MINUTES)}
      latest="24:00"
      onChange={(clock) => change({ end: clock })}
    />
  );

  return (
    <View style={styles.fields}>
      {severalDays ? (
        <>
          <Line title={t('blocking.range.from')}>
            <DayField
              look="pill"
              dayStyle="short"
              label={t('blocking.range.firstDay')}
              value={from}
              onChange={(first) => change({ from: first })}
            />
            {startField}
          </Line>
          <Line title={t('blocking.range.until')}>
            <DayField
              look="pill"
              dayStyle="short"
              label={t('blocking.range.lastDay')}
              value={to}
              earliest={from}
              latest={addDays(from, limits.overrideDays - 1)}
              onChange={(last) => change({ to: last })}
            />
            {endField}
          </Line>
        </>
      ) : (
        <Line title={t('blocking.range.time')}>
          {startField}
          <Icon name="arrow-forward" size={14} />
          {endField}
        </Line>
      )}
      <ChipScroller>
        {shortcutsOn(day, zone, now).map(([name, span]) => (
          <Chip
            key={name}
            label={t(`blocking.shortcuts.${name}`)}
            checked={name === 'severalDays' ? severalDays : sameSpan(span, value)}
            onPress={() => onChange(span)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

function Line({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Cluster spread>
      <View style={styles.title}>
        <Icon name="time-outline" />
        <AppText>{title}</AppText>
      </View>
      <Cluster style={styles.pickers}>{children}</Cluster>
    </Cluster>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pickers: { maxWidth: '100%', gap: space.xs },
});
