import { router } from 'expo-router';
import { useAccount } from '@/stores/useAccount';
import { remedyFor } from '@/sync/remedies';

/** Asks for a new time if that is what a change needs, and otherwise shows it in the list. */
export function useReviewChange(): (key: string) => void {
  const { commands, ledger, refusals } = useAccount();
  return (key) => {
    const queued = ledger.queue.find(({ command }) => command.key === key);
    const needsTime = queued && remedyFor(commands.currentRows(), queued).kind === 'newTime';
    if (needsTime) refusals.askAgain(key);
    else router.navigate('/unsent');
  };
}
