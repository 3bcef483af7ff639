import { dayAt, toInstant, type Intent } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextSessionAfter } from '@/appointments/nextSession';
import { createUndoIntents } from '@/booking/bookingUndo';
import { describeRefusal, describeWarning } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useServices } from '@/services/services';
import { usePreview } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { useSelection } from '@/stores/useSelection';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../sheets/Sheet';
import { useAct } from '../sync/useAct';
import { SessionTiles } from './SessionTiles';
import type { StepSheetProps } from './stepSheetProps';
import { useSessionNames } from './useSessionNames';
import { useSituation } from './useSituation';

export function BookAgainSheet({ session, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const { currency } = useBusiness();
  const choosePractitioner = useSelection((selection) => selection.choosePractitioner);
  const chooseBranch = useSelection((selection) => selection.chooseBranch);
  const [id] = useState(useServices().newId);
  const { client, what, zone } = useSessionNames(session);
  const { usual, isNextWeek, refusal, offer } = useSituation((situation) =>
    nextSessionAfter(situation, session),
  );

  const { practitionerId, branchId, clientId, serviceId } = session;
  const booking: Intent[] = offer
    ? [
        {
          type: 'book',
          input: {
            id,
            practitionerId,
            branchId,
            clientId,
            serviceId,
            start: toInstant(offer.start),
          },
        },
      ]
    : [];
  const [outcome] = usePreview(booking).outcomes;
  const { appointments: [next] = [], warnings = [] } = outcome?.ok ? outcome.changes : {};
  const when = formatMoment(offer?.start ?? usual, zone);

  function saveBooking(): void {
    const done = t('tracking.again.booked', { when });
    if (act(booking, { done, undo: createUndoIntents })) onClose();
  }

  function openForm(): void {
    onClose();
    choosePractitioner(practitionerId);
    chooseBranch(branchId);
    router.push({
      pathname: '/appointments/new',
      params: { clientId, serviceId, day: dayAt(offer?.start ?? usual, zone) },
    });
  }

  return (
    <Sheet
      title={t(isNextWeek ? 'tracking.again.title' : 'tracking.again.titleLater')}
      subtitle={dotted(client, what)}
      onClose={onClose}
      footer={
        <>
          <Cluster>
            <Button grow kind="secondary" label={t('tracking.again.notNow')} onPress={onClose} />
            <Button
              grow
              kind="secondary"
              label={t('tracking.steps.otherTime')}
              onPress={openForm}
            />
          </Cluster>
          {next && <Button label={t('tracking.again.book', { when })} onPress={saveBooking} />}
        </>
      }
    >
      {refusal && (
        <Notice
          tone="warning"
          text={t('tracking.again.taken', {
            when: formatMoment(usual, zone),
            reason: describeRefusal(refusal),
          })}
        />
      )}
      {outcome?.ok === false && <Notice tone="error" text={describeRefusal(outcome.refusal)} />}
      {next && refusal && <SectionLabel flush title={t('tracking.again.nearest')} />}
      {next && <SessionTiles session={next} zone={zone} />}
      {warnings.map((warning) => (
        <Notice key={warning.code} tone="warning" text={describeWarning(warning, currency)} />
      ))}
    </Sheet>
  );
}
