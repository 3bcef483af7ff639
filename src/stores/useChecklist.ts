import { useStore } from 'zustand';
import { itemOf, type ChecklistItem } from '@/clashes/checklist';
import { useNow } from '@/lib/useNow';
import type { Checklist } from './checklistStore';
import { useAccount } from './useAccount';
import { useRows } from './useRows';

export function useChecklist<Slice>(selector: (checklist: Checklist) => Slice): Slice {
  return useStore(useAccount().checklist, selector);
}

export function useChecklistItems(): ChecklistItem[] {
  const entries = useChecklist((checklist) => checklist.entries);
  const now = useNow();
  return useRows((rows) => entries.flatMap((entry) => itemOf(rows, entry, now) ?? []));
}
