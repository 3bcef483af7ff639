import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedDate } from '@/booking/bookingPlan';
import { describeWarning } from '@/lib/describe';
import { formatDay } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { Notice } from '../Notice';

/** What to know before saving. None of it stops the booking. */
export function BookingWarnings({ dates }: { dates: readonly PlannedDate[] }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const [dismissed, setDismissed] = useState('');
  const [first] = dates;
  // A repeat lists each date with its own warnings.
  const warning =
    dates.length === 1 && first?.warnings.map((each) => describeWarning(each, currency)).join('\n');
  const misfits = dates.filter(({ refusal }) => refusal).map(({ day }) => formatDay(day, 'date'));
  return (
    <>
      {first?.opening && <Notice tone="info" text={t('booking.opensTime')} />}
      {warning && warning !== dismissed ? (
        <Notice tone="warning" text={warning} onDismiss={() => setDismissed(warning)} />
      ) : null}
      {misfits.length > 0 && (
        <Notice
          tone="warning"
          text={t('booking.repeat.misfits', { count: misfits.length, days: misfits.join(', ') })}
        />
      )}
    </>
  );
}
