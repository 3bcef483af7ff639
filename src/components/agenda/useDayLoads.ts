import type { DayRange } from '@hourwell/core';
import { loadsOf, type DayLoad } from '@/agenda/dayLoad';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';

export function useDayLoads({ from, to }: DayRange): DayLoad[] {
  const { desk } = useDesk();
  const now = useNow();
  return useRows((rows) => loadsOf(rows, desk, { from, to }, now));
}
