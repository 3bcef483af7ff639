import { describeRefusal } from '@/lib/describe';
import { useHaptic } from '@/lib/useHaptic';
import { appointmentOf } from '@/notifications/wording';
import type { PushPayload } from '@/services/pushChannel';
import { useAccount } from '@/stores/useAccount';
import { useDirectSteps } from '../appointments/useDirectSteps';
import { showToast } from '../toasts';

/** Accepts a request as its notification showed it, and says whether that stands so far. */
export function useAcceptFromAlert(): (payload: PushPayload) => Promise<boolean> {
  const { commands, ledger, refusals, sync } = useAccount();
  const takeDirectly = useDirectSteps();
  const haptic = useHaptic();

  return async (payload) => {
    const request = appointmentOf(commands.currentRows(), payload);
    if (!request) return false;
    const start = payload.start ?? request.start;
    if (!takeDirectly('accept', [{ ...request, status: 'pending', start }])) return false;

    // An app that has only just woken may not know yet that someone else has answered.
    const key = ledger.queue.at(-1)?.command.key;
    await sync.now();
    const refusal = ledger.queue.find(({ command }) => command.key === key)?.refusal;
    if (!key || refusal?.code !== 'changedMeanwhile') return true;
    if (refusals.waitingFor(key).length === 0) refusals.discard(key);
    haptic('refused');
    showToast({ tone: 'error', text: describeRefusal(refusal) });
    return false;
  };
}
