import type { Intent } from '@hourwell/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { withBookings } from '@/clashes/checklist';
import { intentOf, undoOfDecisions, type Decision } from '@/clashes/decisions';
import { dotted } from '@/lib/phrases';
import { useServices } from '@/services/services';
import { useAccount } from '@/stores/useAccount';
import { useAct, type ActOptions } from '../sync/useAct';

/** A change that closes time, as it would be handed to `act`. */
export interface ClosingChange extends Required<ActOptions> {
  intents: Intent[];
  onSaved: () => void;
}

export function tallyOf(decisions: readonly Decision[]): { moved: number; cancelled: number } {
  const moved = decisions.filter(({ kind }) => kind === 'move').length;
  return { moved, cancelled: decisions.length - moved };
}

/** Saves the change and the decisions as one, with one Undo, and leads on to telling the clients. */
export function useSaveDecisions({
  intents,
  done,
  undo,
  onSaved,
}: ClosingChange): (decisions: Decision[]) => void {
  const { t } = useTranslation();
  const act = useAct();
  const { clock } = useServices();
  const { checklist, commands } = useAccount();

  return (decisions) => {
    const { moved, cancelled } = tallyOf(decisions);
    const before = commands.currentRows();
    const reversal: Intent[] = [];
    const saved = act([...intents, ...decisions.map(intentOf)], {
      done: dotted(
        done,
        moved > 0 && t('clashes.moved', { count: moved }),
        cancelled > 0 && t('clashes.cancelled', { count: cancelled }),
      ),
      undo(changes) {
        reversal.push(
          ...[undo(changes.slice(0, intents.length), before)].flat(),
          ...undoOfDecisions(decisions),
        );
        return reversal;
      },
    });
    if (!saved) return;
    onSaved();
    if (decisions.length === 0) return;
    const { entries, begin } = checklist.getState();
    begin(
      withBookings(
        before,
        entries,
        decisions.map(({ booking }) => booking),
        clock(),
      ),
      reversal,
    );
    router.push('/rebook');
  };
}
