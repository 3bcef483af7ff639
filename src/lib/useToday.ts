import { dayAt, type Day } from '@hourwell/core';
import { useDesk } from '@/stores/useSelection';
import { useNow } from './useNow';

/** Today in the given zone, or else at the selected branch. */
export function useToday(zone?: string): Day {
  const { branch } = useDesk();
  return dayAt(useNow(), zone ?? branch.timezone);
}
