import { namesIn, type Names } from '@/reports/names';
import { useMe, useRows } from '@/stores/useRows';

export function useNames(): Names {
  const { businessId } = useMe();
  return useRows((rows) => namesIn(rows, businessId));
}
