import type { Changes, Intent, RowReader } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '@/lib/describe';
import { useHaptic } from '@/lib/useHaptic';
import { useCommands } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';
import { showToast } from '../toasts';

type Intents = Intent | Intent[];

export interface ActOptions {
  /** The toast after a success. */
  done?: string;
  /** What that toast's Undo issues, given each intent's changes and the rows before them. */
  undo?: (changes: Changes[], before: RowReader) => Intents;
}

export type Act = (intents: Intents, options?: ActOptions) => boolean;

/** Issues intents, all or none, and tells the user how it went. */
export function useAct(): Act {
  const { t } = useTranslation();
  const { issueAll, currentRows } = useCommands();
  const { currency } = useBusiness();
  const haptic = useHaptic();

  function attempt(intents: Intents): Changes[] | null {
    const outcome = issueAll([intents].flat());
    haptic(outcome.ok ? 'saved' : 'refused');
    if (outcome.ok) return outcome.changes;
    showToast({ tone: 'error', text: describeRefusal(outcome.refusal, currency) });
    return null;
  }

  return (intents, options) => {
    const before = currentRows();
    const changes = attempt(intents);
    if (changes && options?.done) {
      const reversal = options.undo?.(changes, before);
      const action = reversal && { label: t('common.undo'), onPress: () => attempt(reversal) };
      showToast({ tone: 'success', text: options.done, action });
    }
    return changes !== null;
  };
}
