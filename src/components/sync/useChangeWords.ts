import type { Queued } from '@/db/AccountCache';
import { useBusiness, useRowReader } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { describeChange, type ChangeWords } from '@/sync/describeChange';

export function useChangeWords(): (queued: Queued) => ChangeWords {
  const rows = useRowReader();
  const { currency } = useBusiness();
  const zone = useDesk().branch.timezone;
  return (queued) => describeChange(rows, queued, { currency, zone });
}
