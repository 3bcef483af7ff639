import { clashOf, type Appointment } from '@hourwell/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stepsFor, type Step } from '@/appointments/steps';
import { describeRefusal } from '@/lib/describe';
import { useRow, useRows } from '@/stores/useRows';
import { ContactButtons } from '../ContactButtons';
import { IconButton } from '../IconButton';
import { MissingRowPage } from '../MissingRowPage';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Sheet } from '../sheets/Sheet';
import { SyncMark } from '../sync/SyncMark';
import { History } from './History';
import { RequestTrouble } from './RequestTrouble';
import { SessionLinks } from './SessionLinks';
import { SessionTiles } from './SessionTiles';
import { StandingCard } from './StandingCard';
import { StepButtons } from './StepButtons';
import { StepMenu } from './StepMenu';
import { useSessionFlow } from './useSessionFlow';
import { useSessionNames } from './useSessionNames';
import { useSituation } from './useSituation';

export function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useRow('appointments', id);
  if (session) return <AppointmentPage session={session} />;
  return (
    <MissingRowPage
      title={t('places.appointment')}
      path={`/appointments/${encodeURIComponent(id)}`}
    />
  );
}

function AppointmentPage({ session }: { session: Appointment }): ReactNode {
  const { t } = useTranslation();
  const names = useSessionNames(session);
  const client = useRow('clients', session.clientId);
  const clash = useRows((rows) => session.status === 'scheduled' && clashOf(rows, session));
  const { more } = useSituation((situation) => stepsFor(situation, session));
  const { take, sheet } = useSessionFlow({ leadsOn: true });
  const [menuOpen, setMenuOpen] = useState(false);

  function chooseFromMenu(step: Step): void {
    setMenuOpen(false);
    take(step, session);
  }

  return (
    <Page
      title={names.client}
      subtitle={names.what}
      actions={
        <>
          <SyncMark table="appointments" id={session.id} />
          {more.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => setMenuOpen(true)}
            />
          )}
        </>
      }
      titleActions={client && <ContactButtons client={client} />}
      footer={<StepButtons session={session} take={take} />}
    >
      <StandingCard session={session} />
      {session.status === 'pending' && <RequestTrouble request={session} />}
      {clash && (
        <Notice tone="warning" text={t('tracking.clash', { reason: describeRefusal(clash) })} />
      )}
      <SessionTiles session={session} zone={names.zone} />
      <SessionLinks session={session} />
      <History entries={session.history} zone={names.zone} />
      {menuOpen && (
        <Sheet title={t('common.more')} subtitle={names.who} onClose={() => setMenuOpen(false)}>
          <StepMenu session={session} steps={more} onChoose={chooseFromMenu} />
        </Sheet>
      )}
      {sheet}
    </Page>
  );
}
