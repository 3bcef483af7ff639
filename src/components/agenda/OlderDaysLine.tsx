import { firstLoadedDay, type AppointmentsReply, type Day } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { weeksAround } from '@/agenda/calendarPages';
import { useNow } from '@/lib/useNow';
import { useBusiness } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { useOlderRows } from '@/stores/useServerRead';
import { Strip } from '../Strip';

/** Fetches a day's month where the first load did not reach it, and says so while it is missing. */
export function OlderDaysLine({ day, firstShown }: { day: Day; firstShown: Day }): ReactNode {
  const { t } = useTranslation();
  const { practitionerId } = useDesk().desk;
  const weeks = weeksAround(day, useBusiness().weekStartsOn);
  const loadedFrom = firstLoadedDay(useNow());
  const { body, status, reload } = useOlderRows<AppointmentsReply>(
    weeks.from < loadedFrom ? '/appointments' : null,
    { ...weeks, practitionerId },
  );

  if (body || status === 'fresh' || firstShown >= loadedFrom) return null;
  const text = t(`agenda.older.${status}`);
  if (status === 'failed')
    return <Strip tone="error" icon="warning-outline" text={text} onPress={reload} />;
  return (
    <Strip
      tone="neutral"
      icon={status === 'offline' ? 'cloud-offline-outline' : 'cloud-download-outline'}
      text={text}
    />
  );
}
