import {
  MINUTE_MS,
  expectedPackage,
  priceOn,
  spanOfDay,
  specialPriceOf,
  toInstant,
} from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startOf } from '@/booking/slots';
import { formatDay } from '@/lib/formatDays';
import { formatClock, formatDuration } from '@/lib/formatTimes';
import { useMoney } from '@/lib/useMoney';
import { Cluster } from '../Cluster';
import { FigureTile } from '../FigureTile';
import type { BookingForm } from './useBookingForm';

/** What follows from the choices and cannot be edited: the end, the duration and the price. */
export function BookingTerms({ form: { wish, planning } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { rows, service, desk } = planning;
  const zone = desk.branch.timezone;
  const clientId = wish.clientId ?? '';
  const start = startOf(wish, zone);
  const { price, priceSource } = priceOn(rows, clientId, service, wish.day);
  const bought = expectedPackage(rows, {
    clientId,
    serviceId: service.id,
    day: wish.day,
    start: toInstant(start ?? spanOfDay(wish.day, zone).end),
  });

  function source(): string {
    if (bought) {
      return t('booking.price.package', {
        session: bought.usedSessions + 1,
        of: bought.totalSessions,
      });
    }
    if (priceSource === 'service') return t('booking.price.service');
    const endDate = specialPriceOf(rows, clientId, service.id)?.endDate;
    return endDate
      ? t('booking.price.specialUntil', { day: formatDay(endDate, 'date') })
      : t('booking.price.special');
  }

  return (
    <Cluster>
      <FigureTile
        label={t('booking.ends')}
        value={start === null ? '—' : formatClock(start + service.durationMin * MINUTE_MS, zone)}
        note={t('booking.duration', { length: formatDuration(service.durationMin) })}
      />
      <FigureTile
        label={t('booking.price.label')}
        value={formatMoney(price)}
        note={source()}
        noteTone={bought || priceSource === 'special' ? 'accent' : 'soft'}
      />
    </Cluster>
  );
}
