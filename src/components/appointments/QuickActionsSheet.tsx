import type { Appointment, Id } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stepsFor } from '@/appointments/steps';
import { formatClockRange } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useRow } from '@/stores/useRows';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { ContactButtons } from '../ContactButtons';
import { FeeRecord } from './FeeRecord';
import { Sheet } from '../sheets/Sheet';
import { StatusBadge } from '../StatusBadge';
import { StepMenu } from './StepMenu';
import { useSessionFlow } from './useSessionFlow';
import { useSessionNames } from './useSessionNames';
import { useSituation } from './useSituation';

export function QuickActionsSheet({
  appointmentId,
  onClose,
}: {
  appointmentId: Id;
  onClose: () => void;
}): ReactNode {
  const session = useRow('appointments', appointmentId);
  return session && <QuickActions session={session} onClose={onClose} />;
}

function QuickActions({
  session,
  onClose,
}: {
  session: Appointment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const names = useSessionNames(session);
  const client = useRow('clients', session.clientId);
  const { main, beside, more } = useSituation((situation) => stepsFor(situation, session));
  const { take, sheet } = useSessionFlow({ leadsOn: true, onEnd: onClose });

  function openDetails(): void {
    onClose();
    router.push(`/appointments/${session.id}`);
  }

  return (
    sheet ?? (
      <Sheet
        title={names.client}
        subtitle={dotted(formatClockRange(session, names.zone), names.what)}
        onClose={onClose}
        footer={<Button kind="secondary" label={t('tracking.details')} onPress={openDetails} />}
      >
        <Cluster spread>
          <StatusBadge status={session.status} />
          <Cluster>{client?.phone ? <ContactButtons client={client} /> : null}</Cluster>
        </Cluster>
        {main === 'billNoShow' && <FeeRecord session={session} />}
        <StepMenu
          session={session}
          steps={[main, ...beside, ...more]}
          onChoose={(step) => take(step, session)}
        />
      </Sheet>
    )
  );
}
