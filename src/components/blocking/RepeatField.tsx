import {
  addDays,
  addMonths,
  limits,
  repeatDays,
  weekdayOf,
  type Day,
  type Repeat,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeDays, describeRepeat, weekdaysFrom } from '@/agenda/draftWording';
import { weekdayName } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { space } from '@/theme';
import { Button } from '../Button';
import { Chip, ChipChoice } from '../Chip';
import { Cluster } from '../Cluster';
import { DayField } from '../forms/DayField';
import { PickerButton } from '../forms/PickerButton';
import { SectionLabel } from '../SectionLabel';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';

const USUAL_WEEKS = 8;

function usualEnd(first: Day): Day {
  return addDays(first, USUAL_WEEKS * 7 - 1);
}

interface RepeatFieldProps<Value = Repeat | null> {
  first: Day;
  value: Value;
  onChange: (repeat: Value) => void;
}

export function RepeatField({ first, value, onChange }: RepeatFieldProps): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn } = useBusiness();
  const [open, setOpen] = useState(false);
  const title = t('blocking.repeat.title');
  const days = value && value.until >= first ? repeatDays(first, value, weekStartsOn) : null;
  const shown = value && { ...value, until: days?.at(-1) ?? value.until };

  return (
    <>
      <PickerButton
        look="row"
        icon="repeat"
        label={title}
        text={describeRepeat(shown, first, weekStartsOn)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={title}
          subtitle={days ? describeDays(days) : undefined}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
        >
          <Segments<0 | 1 | 2>
            label={title}
            options={[
              { value: 0, label: t('blocking.repeat.never') },
              { value: 1, label: t('blocking.repeat.weekly') },
              { value: 2, label: t('blocking.repeat.fortnightly') },
            ]}
            value={value?.everyWeeks ?? 0}
            onChange={(everyWeeks) =>
              onChange(everyWeeks === 0 ? null : { until: usualEnd(first), ...value, everyWeeks })
            }
          />
          {value && <Pattern first={first} value={value} onChange={onChange} />}
        </Sheet>
      )}
    </>
  );
}

function Pattern({ first, value, onChange }: RepeatFieldProps<Repeat>): ReactNode {
  const { t } = useTranslation();
  const week = weekdaysFrom(useBusiness().weekStartsOn);
  const chosen = value.weekdays ?? [weekdayOf(first)];
  const afterMonths = (count: number): Day => addDays(addMonths(first, count), -1);
  const setUntil = (until: Day): void => onChange({ ...value, until });

  function toggle(toggled: number): void {
    const weekdays = week.filter((weekday) => chosen.includes(weekday) !== (weekday === toggled));
    if (weekdays.length > 0) onChange({ ...value, weekdays });
  }

  return (
    <>
      <SectionLabel flush title={t('blocking.repeat.on')} />
      <Cluster style={styles.week}>
        {week.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={weekdayName(weekday, 'short')}
            spokenLabel={weekdayName(weekday)}
            checked={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.weekday}
          />
        ))}
      </Cluster>
      <SectionLabel flush title={t('blocking.repeat.length')} />
      <ChipChoice
        label={t('blocking.repeat.length')}
        options={[
          { value: usualEnd(first), label: t('blocking.repeat.lengths.weeks') },
          { value: afterMonths(3), label: t('blocking.repeat.lengths.quarter') },
          { value: afterMonths(limits.repeatMonths), label: t('blocking.repeat.lengths.year') },
        ]}
        value={value.until}
        onChange={setUntil}
      />
      <DayField
        label={t('blocking.repeat.until')}
        icon="calendar-outline"
        value={value.until}
        earliest={first}
        latest={addMonths(first, limits.repeatMonths)}
        onChange={setUntil}
      />
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.xs },
  weekday: { flexGrow: 1, maxWidth: 96, paddingHorizontal: space.xs },
});
