import { followUpStages, type Appointment, type FollowUpStage, type Id } from '@hourwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFollowUps } from '@/appointments/followUps';
import { useBusiness } from '@/stores/useRows';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { SessionCard } from '../appointments/SessionCard';
import { useSessionFlow } from '../appointments/useSessionFlow';
import { useSituation } from '../appointments/useSituation';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Cluster } from '../Cluster';
import { SelectField } from '../forms/SelectField';
import { ListPage } from '../ListPage';
import { SectionLabel } from '../SectionLabel';
import { EmptyState } from '../States';
import { BulkButtons } from './BulkButtons';
import { StageTabs } from './StageTabs';
import { useFollowUpScope } from './useFollowUpScope';

export function FollowUpsScreen(): ReactNode {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ stage?: string }>();
  const { canAddPayment } = useBusiness();
  const { practitionerIds, branch, clearBranch, picker } = useFollowUpScope();
  const stages = useSituation(({ rows, now }) =>
    listFollowUps(rows, practitionerIds, now, branch?.id),
  );
  const busyStage = followUpStages.find((known) => stages[known].length > 0);
  const [stage, setStage] = useState(
    followUpStages.find((known) => known === link.stage) ?? busyStage ?? 'outcome',
  );
  const [selection, setSelection] = useState<Id[] | null>(null);
  const { take, sheet } = useSessionFlow();

  const sessions = stages[stage];
  const selected = sessions.filter(({ id }) => selection?.includes(id));
  const selecting = selection !== null && sessions.length > 0;
  const total = followUpStages.reduce((sum, known) => sum + stages[known].length, 0);

  function showStage(next: FollowUpStage): void {
    setStage(next);
    setSelection(null);
  }

  function renderSession(session: Appointment): ReactElement {
    if (!selection) return <SessionCard session={session} take={take} />;
    const checked = selection.includes(session.id);
    const toggled = checked
      ? selection.filter((id) => id !== session.id)
      : [...selection, session.id];
    return (
      <AppointmentRow
        appointment={session}
        choice={{ checked, onPress: () => setSelection(toggled) }}
      />
    );
  }

  const allSelected = selected.length === sessions.length;
  const canSelect = sessions.length > 1 && (stage !== 'payment' || canAddPayment);
  const selectionModeButton = (selecting || canSelect) && (
    <Button
      compact
      kind="quiet"
      label={t(selecting ? 'common.done' : 'followUps.select')}
      onPress={() => setSelection(selecting ? null : [])}
    />
  );
  const selectAllButton = selecting && (
    <Button
      compact
      kind="quiet"
      label={t(allSelected ? 'followUps.selectNone' : 'followUps.selectAll')}
      onPress={() => setSelection(allSelected ? [] : sessions.map(({ id }) => id))}
    />
  );

  return (
    <>
      <ListPage
        title={t('places.followUps')}
        subtitle={total > 0 ? t('followUps.open', { count: total }) : undefined}
        actions={selectionModeButton}
        layout={selecting ? 'rows' : 'cards'}
        items={sessions}
        keyOf={({ id }) => id}
        renderItem={renderSession}
        empty={
          busyStage ? (
            <EmptyState
              tone="success"
              icon="checkmark"
              title={t('followUps.noneHere.title')}
              action={{
                label: t('followUps.noneHere.next', {
                  stage: t(`followUps.line.${busyStage}`, { count: stages[busyStage].length }),
                }),
                onPress: () => showStage(busyStage),
              }}
            />
          ) : (
            <EmptyState
              tone="success"
              icon="checkmark-done"
              title={t('followUps.none.title')}
              text={t('followUps.none.text')}
            />
          )
        }
        footer={
          selecting ? (
            <BulkButtons stage={stage} sessions={selected} onDone={() => setSelection(null)} />
          ) : (
            <Button
              kind="secondary"
              icon="moon-outline"
              label={t('places.closeDay')}
              onPress={() => router.push('/close-day')}
            />
          )
        }
      >
        {(picker ?? branch) && (
          <Cluster>
            {picker && <SelectField look="pill" label={t('agenda.practitioner')} {...picker} />}
            {branch && (
              <Chip
                icon="close"
                label={branch.name}
                spokenLabel={t('common.clearField', { label: branch.name })}
                onPress={clearBranch}
              />
            )}
          </Cluster>
        )}
        <StageTabs stages={stages} value={stage} onChange={showStage} />
        <SectionLabel title={t(`followUps.about.${stage}`)} trailing={selectAllButton} />
      </ListPage>
      {sheet}
    </>
  );
}
