import { comingTimesOn, type Refusal, type TimeSearch } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextFreeDay } from '@/booking/slots';
import { formatDay } from '@/lib/formatDays';
import { useDesk } from '@/stores/useSelection';
import { BranchPicker } from '../BranchPicker';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { DayField } from '../forms/DayField';
import { FieldFrame } from '../forms/FieldFrame';
import { Notice } from '../Notice';
import { StartTimes } from './StartTimes';
import type { BookingForm } from './useBookingForm';

interface WhenFieldsProps {
  form: BookingForm;
  search: TimeSearch;
  refusal: Refusal | null;
}

export function WhenFields({
  form: { wish, planning, changeSlot },
  search,
  refusal,
}: WhenFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { branch } = useDesk();
  const { rows } = planning;
  const times = comingTimesOn(rows, search, wish.day);
  const hasHours = rows
    .where('workingHours', 'practitionerId', search.practitionerId)
    .some(({ branchId }) => branchId === branch.id);
  const isDeadEnd = times.length === 0 && wish.clock === null && !refusal;
  const nextFree = isDeadEnd && nextFreeDay(rows, search, wish.day);

  return (
    <>
      <Cluster>
        <DayField
          grow
          label={t('booking.date')}
          dayStyle="short"
          value={wish.day}
          onChange={(day) => changeSlot({ day })}
        />
        <BranchPicker look="box" grow />
      </Cluster>
      {!hasHours && (
        <Notice
          tone="info"
          text={t('booking.noHours', { branch: branch.name })}
          action={{ label: t('booking.setHours'), onPress: () => router.push('/working-hours') }}
        />
      )}
      <FieldFrame label={t('timePicker.start')}>
        <StartTimes
          times={times}
          value={wish.clock}
          refused={refusal !== null}
          onChange={(clock) => changeSlot({ clock })}
        />
      </FieldFrame>
      {nextFree ? (
        <Button
          kind="secondary"
          compact
          icon="arrow-forward"
          label={t('booking.nextFreeDay', { day: formatDay(nextFree) })}
          onPress={() => changeSlot({ day: nextFree })}
        />
      ) : null}
    </>
  );
}
