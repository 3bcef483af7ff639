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
import { describeDays, describeRepeat } from '@/agenda/draftWording';
import { weekdaysFrom } from '@/hours/week';
import { formatDay } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { DayField } from '../forms/DayField';
import { FieldFrame } from '../forms/FieldFrame';
import { PickerButton } from '../forms/PickerButton';
import { WeekdayChips } from '../hours/WeekdayChips';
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
  const lastDay = days?.at(-1);
  const shown = value && { ...value, until: lastDay ?? value.until };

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
          subtitle={
            days && lastDay
              ? t('blocking.repeat.summary', {
                  days: describeDays(days),
                  last: formatDay(lastDay, 'date'),
                })
              : undefined
          }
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

  function setWeekdays(weekdays: number[]): void {
    if (weekdays.length > 0) onChange({ ...value, weekdays });
  }

  return (
    <>
      <WeekdayChips
        label={t('blocking.repeat.on')}
        weekdays={week}
        value={chosen}
        onChange={setWeekdays}
      />
      <FieldFrame label={t('blocking.repeat.length')}>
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
      </FieldFrame>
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
