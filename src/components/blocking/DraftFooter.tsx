import { contains, spanOf, type Day, type Intent } from '@hourwell/core';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { describeDays, describeDraft, describeSpan } from '@/agenda/draftWording';
import { sheetIsUp, type GridStore } from '@/agenda/gridStore';
import { intentOf, sameSpan, type DraftReading, type TimeDraft } from '@/agenda/timeDraft';
import { describeRefusal } from '@/lib/describe';
import { usePreview } from '@/stores/useCommands';
import { useDesk } from '@/stores/useSelection';
import { Button } from '../Button';
import { ClashNotice } from '../clashes/ClashNotice';
import { Cluster } from '../Cluster';
import { Notice } from '../Notice';
import { undoOfDraft, useDraftSaving } from './useDraftSaving';

interface DraftFooterProps {
  store: GridStore;
  draft: TimeDraft;
  reading: DraftReading;
  days: Day[];
}

/** What stands in the draft's way, and the buttons that say what they will do. */
export function DraftFooter({ store, draft, reading, days }: DraftFooterProps): ReactNode {
  const { t } = useTranslation();
  const { desk, branch } = useDesk();
  const { id, save, edit, resize } = useDraftSaving(store);
  const label = useDeferredValue(useStore(store, (state) => state.label));
  // The sheet is still drawn while it slides away, when there is nothing left to judge.
  const open = useStore(store, sheetIsUp);
  const intentsWith = (text: string): Intent[] =>
    open ? [intentOf(desk, draft, reading, { id, label: text })] : [];
  const [outcome] = usePreview(intentsWith('')).outcomes;

  const { change, subject } = reading;
  const what = describeDraft(draft, days, branch.timezone);
  const editable = change !== 'edit' && subject;
  // Handles moved on a held block either mark the part to free, or give the block its new size.
  const resizable =
    editable && editable.id === draft.heldId && !sameSpan(spanOf(editable), draft.span);
  const grown = resizable && !contains(spanOf(editable), draft.span);

  return (
    <>
      {outcome && !outcome.ok && <Notice tone="error" text={describeRefusal(outcome.refusal)} />}
      <ClashNotice
        intents={intentsWith(label)}
        done={t(`blocking.done.${change}`, { what })}
        undo={undoOfDraft}
        lead={days.length > 1 ? describeDays(days) : undefined}
        onSaved={store.getState().deselect}
      />
      <Cluster>
        {editable && !resizable && (
          <Button
            kind="secondary"
            label={t('common.edit')}
            onPress={() => void edit(editable)}
            style={styles.editButton}
          />
        )}
        {resizable && (
          <Button
            grow
            kind={grown ? 'primary' : 'secondary'}
            label={t('blocking.resize', { what: describeSpan(draft.span, branch.timezone) })}
            onPress={() => void resize(editable, draft)}
          />
        )}
        <Button
          grow
          kind={grown ? 'secondary' : 'primary'}
          label={t(`blocking.buttons.${change}`, { what })}
          onPress={() => void save(draft)}
        />
      </Cluster>
    </>
  );
}

// `grow` would take half of the row, and wrap the main button on a 320 dp screen.
const styles = StyleSheet.create({ editButton: { flexGrow: 1 } });
