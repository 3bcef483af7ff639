import { attendanceOf, type Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsOf } from '@/appointments/followUps';
import { formatRelative } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { SessionCard } from '../appointments/SessionCard';
import { useSessionFlow } from '../appointments/useSessionFlow';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { ListPage } from '../ListPage';
import { PractitionerPicker } from '../PractitionerPicker';
import { EmptyState } from '../States';
import { OtherRequestChips } from './OtherRequestChips';

export function RequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { practitioner, practitioners } = useDesk();
  const requests = useRows((rows) => requestsOf(rows, practitioner.id));
  const { take, sheet } = useSessionFlow();
  const { sync } = useAccount();
  return (
    <>
      <ListPage
        title={t('places.requests')}
        subtitle={
          requests.length > 0 ? t('requests.waiting', { count: requests.length }) : undefined
        }
        layout="cards"
        items={requests}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <SessionCard session={request} take={take}>
            <Background request={request} />
          </SessionCard>
        )}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('requests.none.title')}
            text={t('requests.none.text')}
          />
        }
        onRefresh={() => sync.now()}
      >
        {practitioners.length > 1 && (
          <Cluster>
            <PractitionerPicker />
            {requests.length === 0 && <OtherRequestChips />}
          </Cluster>
        )}
      </ListPage>
      {sheet}
    </>
  );
}

function Background({
  request: { clientId, history, price },
}: {
  request: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const now = useNow();
  const { attended, due } = useRows((rows) => attendanceOf(rows, clientId));
  const [asking] = history;
  return (
    <AppText kind="caption" tone="soft">
      {dotted(
        due > 0 ? t('tracking.client.attended', { attended, due }) : t('requests.newClient'),
        money(price),
        asking &&
          t('requests.asked', { when: formatRelative(Math.min(Date.parse(asking.at), now), now) }),
      )}
    </AppText>
  );
}
