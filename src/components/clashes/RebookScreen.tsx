import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/navigation/useWayBack';
import { useChecklist, useChecklistItems } from '@/stores/useChecklist';
import { usePreview } from '@/stores/useCommands';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { confirm } from '../dialogs/ask';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { EmptyState } from '../States';
import { useAct } from '../sync/useAct';
import { ChecklistRow } from './ChecklistRow';

export function RebookScreen(): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const items = useChecklistItems();
  const reversal = useChecklist((checklist) => checklist.reversal);
  const { outcomes } = usePreview(reversal);
  const canUndo = outcomes.length > 0 && outcomes.every(({ ok }) => ok);
  const told = items.filter((item) => item.told).length;
  const finished = told === items.length;

  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: t('checklist.undoQuestion'),
      message: t('checklist.undoDetail'),
      confirmLabel: t('checklist.undo'),
    });
    if (agreed) act(reversal, { done: t('checklist.undone') });
  }

  if (items.length === 0) {
    return (
      <Page title={t('checklist.title')}>
        <EmptyState
          icon="checkmark-done-outline"
          title={t('checklist.empty.title')}
          text={t('checklist.empty.text')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('checklist.title')}
      subtitle={t('checklist.progress', { told, count: items.length })}
      footer={
        <Cluster>
          {canUndo && (
            <Button grow kind="secondary" label={t('checklist.undo')} onPress={() => void undo()} />
          )}
          <Button
            grow
            kind={finished ? 'primary' : 'secondary'}
            label={t(finished ? 'common.done' : 'checklist.later')}
            onPress={goBack}
          />
        </Cluster>
      }
    >
      <RowGroup>
        {items.map((item) => (
          <ChecklistRow key={item.appointment.id} item={item} />
        ))}
      </RowGroup>
      {finished && <Notice tone="success" text={t('checklist.allTold')} />}
    </Page>
  );
}
