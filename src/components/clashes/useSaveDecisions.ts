import type { Intent } from '@hourwell/core';
import { router } from 'expo-router';
import { withBookings } from '@/clashes/checklist';
import { intentOf, undoOfDecisions, type Decision } from '@/clashes/decisions';
import { useServices } from '@/services/services';
import { useAccount } from '@/stores/useAccount';
import { useAct, type ActOptions } from '../sync/useAct';

/** A change that closes time, as it would be handed to `act`. */
export interface ClosingChange extends Required<ActOptions> {
  intents: Intent[];
  onSaved: () => void;
}

/** Saves the change and the decisions as one, with one Undo, and leads on to telling the clients. */
export function useSaveDecisions({
  intents,
  done,
  undo,
  onSaved,
}: ClosingChange): (decisions: Decision[]) => void {
  const act = useAct();
  const { clock } = useServices();
  const { checklist, commands } = useAccount();

  return (decisions) => {
    const before = commands.currentRows();
    const reversal: Intent[] = [];
    const saved = act([...intents, ...decisions.map(intentOf)], {
      done,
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
