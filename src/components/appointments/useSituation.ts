import type { Situation } from '@/appointments/steps';
import { useNow } from '@/lib/useNow';
import { useBusiness, useRows } from '@/stores/useRows';

/** `useRows` for what also depends on the business's terms and the time. */
export function useSituation<Result>(selector: (situation: Situation) => Result): Result {
  const business = useBusiness();
  const now = useNow();
  return useRows((rows) => selector({ rows, business, now }));
}
