import {
  edgeAt,
  minuteOfClock,
  nearestFreeTimes,
  type Refusal,
  type TimeSearch,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canBeOpened } from '@/booking/openings';
import { slotAt } from '@/booking/slots';
import { describeRefusal } from '@/lib/describe';
import { formatClock, formatMoment } from '@/lib/formatTimes';
import type { Action } from '../Button';
import { Notice } from '../Notice';
import type { BookingForm } from './useBookingForm';

/** Where the search for a free time begins when only a day is chosen. */
const MID_MORNING = '10:00';

interface BookingRefusalProps {
  form: BookingForm;
  search: TimeSearch;
  refusal: Refusal;
}

/** Says what is in the way, and offers to open the time or to take the nearest free one. */
export function BookingRefusal({ form, search, refusal }: BookingRefusalProps): ReactNode {
  const { t } = useTranslation();
  const { wish, planning } = form;
  const zone = search.branch.timezone;

  function fix(): Action | undefined {
    if (canBeOpened(refusal)) {
      return {
        label: t('timePicker.makeAvailable'),
        onPress: () => form.change({ opens: refusal.code }),
      };
    }
    const wanted = edgeAt(wish.day, minuteOfClock(wish.clock ?? MID_MORNING), zone);
    const [free] = nearestFreeTimes(planning.rows, search, wanted, 1);
    if (!free) return undefined;
    const when =
      free.day === wish.day ? formatClock(free.start, zone) : formatMoment(free.start, zone);
    return {
      label: t('booking.useTime', { when }),
      onPress: () => form.changeSlot(slotAt(free.start, zone)),
    };
  }

  return (
    <Notice
      tone="error"
      text={describeRefusal(refusal, planning.business.currency)}
      action={fix()}
    />
  );
}
