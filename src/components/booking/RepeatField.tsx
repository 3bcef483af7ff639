import { bookingWindow, type Day, type RowReader } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { intentsOfPlan, repeatOf, type PlannedDate } from '@/booking/bookingPlan';
import { briefWarnings } from '@/booking/briefWarnings';
import { describeRefusal } from '@/lib/describe';
import { formatDay } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import { formatMoment } from '@/lib/formatTimes';
import { useCommands } from '@/stores/useCommands';
import { DayField } from '../forms/DayField';
import { FieldFrame } from '../forms/FieldFrame';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';
import { TimeSheet } from './TimeSheet';
import type { BookingForm } from './useBookingForm';

const RHYTHMS = [
  { value: 0, name: 'once' },
  { value: 1, name: 'weekly' },
  { value: 2, name: 'fortnightly' },
] as const;

interface RepeatFieldProps {
  form: BookingForm;
  dates: readonly PlannedDate[];
}

export function RepeatField({
  form: { wish, planning, change },
  dates,
}: RepeatFieldProps): ReactNode {
  const { t } = useTranslation();
  const { preview } = useCommands();
  const [placing, setPlacing] = useState<{ day: Day; rows: RowReader } | null>(null);
  const zone = planning.desk.branch.timezone;
  const { currency } = planning.business;
  const repeat = repeatOf(planning, wish);
  const placed = dates.find(({ day }) => day === placing?.day);

  function row({ day, session, refusal, warnings }: PlannedDate): ReactNode {
    const needsLook = refusal !== null || warnings.length > 0;
    const mark = needsLook
      ? ({ name: 'alert-circle', tone: 'warning' } as const)
      : ({ name: 'checkmark-circle', tone: 'success' } as const);
    return (
      <ListRow
        key={day}
        leading={refusal ? <Icon name="close-circle" tone="danger" /> : <Icon {...mark} />}
        title={formatMoment(session.start, zone)}
        value={
          refusal || session.price === dates[0]?.session.price
            ? undefined
            : formatMoney(session.price, currency)
        }
        detail={refusal ? describeRefusal(refusal, currency) : briefWarnings(warnings, currency)}
        controls={
          day !== wish.day &&
          (needsLook || day in wish.otherStarts) && (
            <IconButton
              kind="accent"
              icon="time-outline"
              label={t('booking.repeat.findTimeFor', { day: formatDay(day) })}
              onPress={() => setPlacing({ day, rows: preview(intentsOfPlan(dates)).rows })}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <FieldFrame label={t('booking.repeat.label')}>
        <Segments
          label={t('booking.repeat.label')}
          options={RHYTHMS.map(({ value, name }) => ({
            value,
            label: t(`booking.repeat.${name}`),
          }))}
          value={wish.everyWeeks}
          onChange={(everyWeeks) => change({ everyWeeks })}
        />
      </FieldFrame>
      {repeat && (
        <RowGroup>
          <DayField
            look="row"
            icon="repeat"
            label={t('booking.repeat.until')}
            value={repeat.until}
            earliest={wish.day}
            latest={bookingWindow(planning.now, zone).to}
            onChange={(until) => change({ until })}
          />
          {dates.map(row)}
        </RowGroup>
      )}
      {placing && placed && (
        <TimeSheet
          session={placed.session}
          refusal={placed.refusal}
          plannedRows={placing.rows}
          title={t('booking.repeat.findTime')}
          confirmLabel={t('timePicker.useTime')}
          onClose={() => setPlacing(null)}
          onPick={(start) => {
            change({ otherStarts: { ...wish.otherStarts, [placed.day]: start } });
            setPlacing(null);
          }}
        />
      )}
    </>
  );
}
