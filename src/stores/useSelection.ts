import type { Id, RowReader } from '@hourwell/core';
import { useStore } from 'zustand';
import { currentDesk, type CurrentDesk } from './currentDesk';
import type { Selection } from './selectionStore';
import { useAccount } from './useAccount';
import { useRows } from './useRows';

export function useSelection<Slice>(selector: (selection: Selection) => Slice): Slice {
  return useStore(useAccount().selection, selector);
}

// Dozens of mounted components read the desk, and each does so after every change of rows.
const desksByRows = new WeakMap<RowReader, { choiceKey: string; desk: CurrentDesk }>();

function getCachedDesk(
  rows: RowReader,
  accountId: Id,
  choice: Pick<Selection, 'practitionerId' | 'branchId'>,
): CurrentDesk {
  const choiceKey = `${choice.practitionerId} ${choice.branchId}`;
  const cached = desksByRows.get(rows);
  if (cached?.choiceKey === choiceKey) return cached.desk;
  const desk = currentDesk(rows, accountId, choice);
  desksByRows.set(rows, { choiceKey, desk });
  return desk;
}

/** Whose agenda is shown, and where. It stays valid when roles or branches change. */
export function useDesk(): CurrentDesk {
  const { id } = useAccount();
  const practitionerId = useSelection((selection) => selection.practitionerId);
  const branchId = useSelection((selection) => selection.branchId);
  return useRows((rows) => getCachedDesk(rows, id, { practitionerId, branchId }));
}
