import {
  attendanceOf,
  holdsTime,
  expectedPackage,
  spanOf,
  specialPriceOf,
  type Appointment,
  type HistoryEntry,
  type RowReader,
} from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay } from '@/lib/formatDays';
import { formatMoment, formatRelativeInZone } from '@/lib/formatTimes';

export function describeTiming(
  session: Appointment,
  now: number,
  zone: string,
): string | undefined {
  if (session.status === 'cancelled') return undefined;
  const { start, end } = spanOf(session);
  if (end <= now) return t('tracking.time.ended', { when: formatRelativeInZone(end, now, zone) });
  if (!holdsTime(session.status)) return undefined;
  return start <= now
    ? t('tracking.time.running', { when: formatRelativeInZone(end, now, zone) })
    : t('tracking.time.starts', { when: formatRelativeInZone(start, now, zone) });
}

export function describePriceSource(rows: RowReader, session: Appointment): string {
  if (session.packageUseId) return t('tracking.price.covered');
  if (holdsTime(session.status) && expectedPackage(rows, session))
    return t('tracking.price.willBeCovered');
  if (session.priceSource === 'service') return t('tracking.price.service');
  const special = specialPriceOf(rows, session.clientId, session.serviceId);
  // The special price may have been changed since the booking, and its end date with it.
  return special?.endDate && special.amount === session.price
    ? t('tracking.price.specialUntil', { day: formatDay(special.endDate, 'date') })
    : t('tracking.price.special');
}

/** What helps to decide on a fee: "Came to 14 of 16 sessions; the last fee was waived". */
export function describeRecord(rows: RowReader, session: Appointment): string {
  const { attended, due, lastFee } = attendanceOf(rows, session.clientId);
  if (due <= Number(session.status === 'noShow')) return t('tracking.record.first');
  const record = t('tracking.record.came', { attended, count: due });
  return lastFee ? t(`tracking.record.${lastFee}`, { record }) : record;
}

export function describeEntry({ action, ending, movedFrom }: HistoryEntry, zone: string): string {
  if (ending) return t(`tracking.endings.${ending}`);
  return t(`tracking.history.${action}`, { when: movedFrom ? formatMoment(movedFrom, zone) : '' });
}
