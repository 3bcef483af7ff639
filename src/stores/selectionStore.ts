import type { Day, Id, Span } from '@hourwell/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/device';

export type AgendaView = 'day' | 'month' | 'list';

export interface Selection {
  /** As chosen, which may no longer be allowed. `useDesk` gives the ones in force. */
  branchId: Id | null;
  practitionerId: Id | null;
  /** Null is today, whichever day that is at the branch. */
  day: Day | null;
  view: AgendaView;
  /** Grows with each `showToday`, so that the agenda can scroll back to the current hour. */
  todayTaps: number;
  /** A span of the selected day that the agenda scrolls into view once. */
  scrollTarget: Span | null;
  chooseBranch(branchId: Id): void;
  choosePractitioner(practitionerId: Id): void;
  setDay(day: Day | null, scrollTarget?: Span): void;
  setView(view: AgendaView): void;
  showDay(day: Day): void;
  showToday(): void;
}

function branchKey(accountId: Id): string {
  return `branch.${accountId}`;
}

export async function openSelection(
  preferences: KeyValueStore,
  accountId: Id,
): Promise<StoreApi<Selection>> {
  const remembered = await preferences.get(branchKey(accountId));
  return createStore<Selection>((set) => ({
    branchId: remembered,
    practitionerId: null,
    day: null,
    view: 'day',
    todayTaps: 0,
    scrollTarget: null,
    chooseBranch(branchId) {
      set({ branchId });
      // If this fails, the next start opens on another branch, and nothing is lost.
      preferences.set(branchKey(accountId), branchId).catch(() => undefined);
    },
    choosePractitioner: (practitionerId) => set({ practitionerId }),
    setDay: (day, scrollTarget) => set({ day, scrollTarget: scrollTarget ?? null }),
    setView: (view) => set({ view }),
    showDay: (day) => set({ day, view: 'day' }),
    showToday: () => set(({ todayTaps }) => ({ day: null, view: 'day', todayTaps: todayTaps + 1 })),
  }));
}

export function forgetSelection(preferences: KeyValueStore, accountId: Id): Promise<void> {
  return preferences.remove(branchKey(accountId));
}
