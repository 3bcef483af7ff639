import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describePriceSource, describeTiming } from '@/appointments/sessionWording';
import { formatNearDay } from '@/lib/formatDays';
import { formatClockRange, formatZone } from '@/lib/formatTimes';
import { useMoney } from '@/lib/useMoney';
import { useNow } from '@/lib/useNow';
import { useToday } from '@/lib/useToday';
import { useMe, useRows } from '@/stores/useRows';
import { Cluster } from '../Cluster';
import { FigureTile } from '../FigureTile';

/** When a session is, what it costs, and where that price comes from. */
export function SessionTiles({ session, zone }: { session: Appointment; zone: string }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const priceSource = useRows((rows) => describePriceSource(rows, session));
  const { branchIds } = useMe();
  const worksInOtherZone = useRows((rows) =>
    branchIds.some((id) => rows.get('branches', id)?.timezone !== zone),
  );
  const timeNotes = [worksInOtherZone && formatZone(zone), describeTiming(session, useNow(), zone)];
  return (
    <Cluster>
      <FigureTile
        label={formatNearDay(session.day, useToday(zone))}
        value={formatClockRange(session, zone)}
        note={timeNotes.filter(Boolean).join('\n')}
      />
      <FigureTile
        label={t('tracking.price.label')}
        value={money(session.price)}
        note={priceSource}
      />
    </Cluster>
  );
}
