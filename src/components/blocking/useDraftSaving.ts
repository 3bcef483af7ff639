import {
  undoOfOverrides,
  type Changes,
  type Id,
  type Intent,
  type RowReader,
  type SlotOverride,
} from '@hourwell/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDraft } from '@/agenda/draftWording';
import type { GridStore } from '@/agenda/gridStore';
import {
  daysOfDraft,
  editOf,
  intentOf,
  readDraft,
  comesAgain,
  type TimeDraft,
} from '@/agenda/timeDraft';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { choose } from '../dialogs/ask';
import { useAct } from '../sync/useAct';

export function undoOfDraft([changes = {}]: Changes[], before: RowReader): Intent {
  return { type: 'restoreOverrides', input: undoOfOverrides(before, changes) };
}

interface DraftSaving {
  /** The id of what the sheet makes. */
  id: Id;
  save: (draft: TimeDraft) => Promise<void>;
  edit: (override: SlotOverride) => Promise<void>;
  resize: (override: SlotOverride, draft: TimeDraft) => Promise<void>;
}

/** The block sheet's buttons. Each first asks how far it reaches, where something repeats. */
export function useDraftSaving(store: GridStore): DraftSaving {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { desk, branch } = useDesk();
  const { weekStartsOn } = useBusiness();
  const { currentRows, preview } = useCommands();
  const act = useAct();
  const [id] = useState(newId);

  /** Whether later occurrences change too, or null if the user backs out. */
  async function askFollowing(override: SlotOverride): Promise<boolean | null> {
    if (!comesAgain(currentRows(), override)) return false;
    return choose({
      title: t(`blocking.scope.title.${override.kind}`),
      choices: [
        { value: false, label: t('blocking.scope.one') },
        { value: true, label: t('blocking.scope.following'), kind: 'secondary' },
      ],
    });
  }

  /** A draft that the sheet has not shown is saved only if it strands no booking. */
  function commit(draft: TimeDraft, label: string, shown: boolean): void {
    const reading = readDraft(currentRows(), desk, draft);
    const intent = intentOf(desk, draft, reading, { id, label });
    const strands =
      !shown &&
      preview([intent]).outcomes.some((outcome) => outcome.ok && outcome.changes.warnings);
    if (strands) return store.setState({ draft, label });

    const what = describeDraft(
      draft,
      daysOfDraft(draft, reading, branch.timezone, weekStartsOn),
      branch.timezone,
    );
    const saved = act(intent, {
      done: t(`blocking.done.${reading.change}`, { what }),
      undo: undoOfDraft,
    });
    return saved ? store.getState().deselect() : undefined;
  }

  return {
    id,
    save: async (draft) => {
      const { repeating } = readDraft(currentRows(), desk, draft);
      const following = draft.following ?? (repeating ? await askFollowing(repeating) : false);
      if (following === null) return;
      commit(
        { ...draft, following },
        store.getState().label,
        following === Boolean(draft.following),
      );
    },
    edit: async (override) => {
      const following = await askFollowing(override);
      if (following === null) return;
      store.setState({ draft: editOf(override, following), label: override.label ?? '' });
    },
    resize: async (override, { span }) => {
      const following = await askFollowing(override);
      if (following !== null)
        commit(editOf(override, following, span), override.label ?? '', false);
    },
  };
}
