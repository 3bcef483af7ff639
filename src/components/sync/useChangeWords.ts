import { useStore } from 'zustand';
import type { Queued } from '@/db/AccountCache';
import { useAccount } from '@/stores/useAccount';
import { useBusiness } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { describeChange, type ChangeWords } from '@/sync/describeChange';
import { asMade } from '@/sync/replay';

export function useChangeWords(): (queued: Queued) => ChangeWords {
  const { rows, steps } = useStore(useAccount().ledger.view);
  const { currency } = useBusiness();
  const zone = useDesk().branch.timezone;
  // A booking may be for a new client who was refused, and who is therefore not among the rows.
  const named = asMade(
    rows,
    steps.map(({ queued }) => queued),
  );
  return (queued) => describeChange(named, queued, { currency, zone });
}
