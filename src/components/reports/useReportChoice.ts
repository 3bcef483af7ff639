import type { Id } from '@hourwell/core';
import { create } from 'zustand';
import { useNow } from '@/lib/useNow';
import { choiceInForce, type ChoiceInForce, type ReportChoice } from '@/reports/reportChoice';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';

const useChoices = create<Record<Id, ReportChoice>>(() => ({}));

export interface Choosing extends ChoiceInForce {
  choose: (change: ReportChoice) => void;
}

/** The one filter behind Reports and Billing, so that the two always show the same totals. */
export function useReportChoice(): Choosing {
  const { id } = useAccount();
  const now = useNow();
  const choice = useChoices((choices) => choices[id]);
  const inForce = useRows((rows) => choiceInForce(rows, id, choice ?? {}, now));
  return {
    ...inForce,
    choose: (change) => useChoices.setState((choices) => ({ [id]: { ...choices[id], ...change } })),
  };
}
