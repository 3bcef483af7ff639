import type { Id, Intent } from '@hourwell/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { checklistEntrySchema, type ChecklistEntry } from '@/clashes/checklist';
import type { KeyValueStore } from '@/services/device';

/** Who must hear of a moved or cancelled session. It outlasts the app, which a call may end. */
export interface Checklist {
  entries: ChecklistEntry[];
  /** What takes back the latest change, for as long as the app runs. */
  reversal: Intent[];
  begin(entries: ChecklistEntry[], reversal: Intent[]): void;
  setTold(appointmentId: Id, told: string | null): void;
}

const storedSchema = z.object({ version: z.literal(1), entries: z.array(checklistEntrySchema) });

function keyOf(accountId: Id): string {
  return `checklist.${accountId}`;
}

export async function openChecklist(
  preferences: KeyValueStore,
  accountId: Id,
): Promise<StoreApi<Checklist>> {
  const json = await preferences.get(keyOf(accountId));
  const stored = storedSchema.safeParse(json && JSON.parse(json)).data;

  return createStore<Checklist>((set, get) => {
    function keep(entries: ChecklistEntry[]): void {
      set({ entries });
      // If this fails, the list still works until the app ends.
      preferences
        .set(keyOf(accountId), JSON.stringify({ version: 1, entries }))
        .catch(() => undefined);
    }
    return {
      entries: stored?.entries ?? [],
      reversal: [],
      begin(entries, reversal) {
        set({ reversal });
        keep(entries);
      },
      setTold: (id, told) =>
        keep(
          get().entries.map((entry) => (entry.appointmentId === id ? { ...entry, told } : entry)),
        ),
    };
  });
}

export function forgetChecklist(preferences: KeyValueStore, accountId: Id): Promise<void> {
  return preferences.remove(keyOf(accountId));
}
