import { useStore } from 'zustand';
import { currentDesk, type CurrentDesk } from './currentDesk';
import type { Selection } from './selectionStore';
import { useAccount } from './useAccount';
import { useRows } from './useRows';

export function useSelection<Slice>(selector: (selection: Selection) => Slice): Slice {
  return useStore(useAccount().selection, selector);
}

/** Whose agenda is shown, and where. It stays valid when roles or branches change. */
export function useDesk(): CurrentDesk {
  const { id } = useAccount();
  const practitionerId = useSelection((selection) => selection.practitionerId);
  const branchId = useSelection((selection) => selection.branchId);
  return useRows((rows) => currentDesk(rows, id, { practitionerId, branchId }));
}
