import { toInstant, type Intent } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '@/agenda/dayPlan';
import { moveOf, undoOfMove } from '@/booking/moves';
import { describeRefusal, describeWarning } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { useHaptic } from '@/lib/useHaptic';
import { useCommands } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { confirm } from '../dialogs/ask';
import { useAct } from '../sync/useAct';
import { showToast } from '../toasts';

/** Checks a move, asks, and makes it. Resolves to whether the session moved. */
export function useMoveSession(
  zone: string,
): (session: Session, start: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { preview } = useCommands();
  const { currency } = useBusiness();
  const haptic = useHaptic();
  const act = useAct();

  return async (session, start) => {
    const { appointment, clientName } = session;
    const intent = moveOf(appointment, toInstant(start));
    const back = undoOfMove(appointment, toInstant(start));
    const [there, backAgain] = preview([intent, back]).outcomes;
    if (there && !there.ok) {
      haptic('refused');
      const cause = describeRefusal(there.refusal, currency);
      showToast({ tone: 'error', text: t('agenda.move.refused', { cause }) });
      return false;
    }

    const when = formatMoment(start, zone);
    const confirmed = await confirm({
      title: t('agenda.move.title', { name: clientName }),
      message: t('agenda.move.message', { from: formatMoment(session.start, zone), to: when }),
      warnings: there?.changes.warnings?.map((warning) => describeWarning(warning, currency)),
      confirmLabel: t('agenda.move.confirm'),
    });
    // A session that leaves closed or past time cannot be put back there.
    const undo = backAgain?.ok ? (): Intent => back : undefined;
    return confirmed && act(intent, { done: t('agenda.move.done', { when }), undo });
  };
}
