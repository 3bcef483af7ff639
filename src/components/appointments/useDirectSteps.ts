import type { Appointment } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { intentsFor, reopening, type DirectStep } from '@/appointments/stepIntents';
import { describeWarning } from '@/lib/describe';
import { dotted } from '@/lib/phrases';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { useAct } from '../sync/useAct';

/** Takes a step for those of the sessions that pass, and says whether any did. */
export function useDirectSteps(): (step: DirectStep, sessions: readonly Appointment[]) => boolean {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { currency } = useBusiness();
  const { preview } = useCommands();
  const act = useAct();

  return (step, sessions) => {
    const wanted = intentsFor(step, sessions, newId);
    const { outcomes } = preview(wanted);
    const passing = wanted.filter((_, index) => outcomes[index]?.ok);
    if (passing.length === 0) return act(wanted);

    const left = wanted.length - passing.length;
    const [warning] = outcomes.flatMap((outcome) => (outcome.ok && outcome.changes.warnings) || []);
    return act(passing, {
      done: dotted(
        t(`tracking.done.${step}`, { count: passing.length }),
        left > 0 && t('tracking.done.left', { count: left }),
        wanted.length === 1 && warning && describeWarning(warning, currency),
      ),
      undo: step === 'complete' || step === 'noShow' ? reopening : undefined,
    });
  };
}
