import { takingsOn, type Day, type Id } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openSessionsOn } from '@/appointments/followUps';
import { formatDay } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useToday } from '@/lib/useToday';
import { goBack } from '@/navigation/useWayBack';
import { useMe, useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { SessionCard } from '../appointments/SessionCard';
import { useSessionFlow } from '../appointments/useSessionFlow';
import { useSituation } from '../appointments/useSituation';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { methodIcons } from '../invoices/methodIcons';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';

/** Today's open sessions one at a time, then what was taken. */
export function CloseDayScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { practitioner } = useDesk();
  // Closing a late day may run past midnight.
  const [day] = useState(useToday());
  const open = useSituation((situation) => openSessionsOn(situation, practitioner.id, day));
  const [atFirst] = useState(open.length);
  const [skipped, setSkipped] = useState<Id[]>([]);
  const { take, sheet } = useSessionFlow();

  const [current, ...later] = open.filter(({ id }) => !skipped.includes(id));
  const count = Math.max(atFirst, open.length);
  return (
    <Page
      title={t('places.closeDay')}
      subtitle={dotted(formatDay(day, 'long'), practitioner.id !== me.id && practitioner.name)}
      footer={!current && <Button label={t('common.done')} onPress={goBack} />}
    >
      {current && (
        <>
          <SectionLabel
            title={t('followUps.day.progress', { number: count - later.length, count })}
          />
          <SessionCard session={current} take={take} />
          <Button
            kind="quiet"
            label={t('followUps.day.skip')}
            onPress={() => setSkipped([...skipped, current.id])}
          />
        </>
      )}
      {later.length > 0 && (
        <>
          <SectionLabel title={t('followUps.day.next')} />
          <RowGroup>
            {later.map((session) => (
              <AppointmentRow key={session.id} undated appointment={session} />
            ))}
          </RowGroup>
        </>
      )}
      {!current && open.length === 0 && <Notice tone="success" text={t('followUps.day.closed')} />}
      {!current && open.length > 0 && (
        <Notice
          tone="neutral"
          text={t('followUps.day.left', { count: open.length })}
          action={{ label: t('followUps.day.again'), onPress: () => setSkipped([]) }}
        />
      )}
      {!current && <DayTakings practitionerId={practitioner.id} day={day} />}
      {sheet}
    </Page>
  );
}

function DayTakings({ practitionerId, day }: { practitionerId: Id; day: Day }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { total, byMethod } = useRows((rows) => takingsOn(rows, practitionerId, day));
  return (
    <>
      <SectionLabel title={t('followUps.day.takings')} />
      <AppText kind="display">{money(total)}</AppText>
      <RowGroup>
        {byMethod.map(({ method, count, amount }) => (
          <ListRow
            key={method}
            icon={methodIcons[method]}
            tile={count > 0 ? 'info' : 'neutral'}
            title={t(`method.${method}`)}
            detail={t('followUps.day.payments', { count })}
            trailing={<AppText kind="mono">{money(amount)}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
