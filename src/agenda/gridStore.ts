import type { Day, Id, Leave, Span } from '@hourwell/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Elsewhere, Session } from './dayPlan';
import { readyLabels } from './draftWording';
import type { Lane } from './lanes';
import { draftOf, sameSpan, type TimeDraft } from './timeDraft';

/** An appointment that has been picked up. */
export interface Lift {
  session: Session & Lane;
  fromDay: Day;
  fromSlot: number;
  phase: 'held' | 'moved' | 'dropped' | 'returning';
}

export type Prompt =
  | { kind: 'quickActions'; appointmentId: Id }
  | { kind: 'elsewhere'; booking: Elsewhere }
  | { kind: 'leave' }
  | { kind: 'editLeave'; leave: Leave };

/** What the user is doing on the grid. It lies outside React, so a drag redraws only its own part. */
export interface GridState {
  draft: TimeDraft | null;
  /** Apart from the draft, so that typing it decides nothing again. */
  label: string;
  /** The finger that began the selection is still down, and no sheet is up yet. */
  stretching: boolean;
  lift: Lift | null;
  /** The slot at which the lifted appointment would start, on the day that is shown. */
  liftSlot: number;
  prompt: Prompt | null;
  select(span: Span, heldId?: Id | null): void;
  setSpan(span: Span): boolean;
  revise(change: Partial<TimeDraft>): void;
  deselect(): void;
}

export type GridStore = StoreApi<GridState>;

export function sheetIsUp({ draft, stretching }: GridState): boolean {
  return draft !== null && !stretching;
}

/** Whether closing the sheet would lose more than a few taps. */
export function hasEntries({ draft, label }: GridState): boolean {
  const ownLabel = label.trim() !== '' && !readyLabels().includes(label);
  return ownLabel || (Boolean(draft?.repeat) && draft?.change !== 'edit');
}

export function createGridStore(): GridStore {
  return createStore<GridState>((set, get) => ({
    draft: null,
    label: '',
    stretching: false,
    lift: null,
    liftSlot: 0,
    prompt: null,
    // A label and a repeat that were entered for a new block go along to the new selection.
    select: (span, heldId) =>
      set(({ draft, label }) =>
        draft?.change === 'edit'
          ? { draft: draftOf(span, heldId), label: '' }
          : { draft: { ...draftOf(span, heldId), repeat: draft?.repeat ?? null }, label },
      ),
    setSpan(span) {
      const { draft, revise } = get();
      const differs = draft !== null && !sameSpan(draft.span, span);
      if (differs) revise({ span });
      return differs;
    },
    revise: (change) => set(({ draft }) => ({ draft: draft && { ...draft, ...change } })),
    deselect: () => set({ draft: null, label: '', stretching: false }),
  }));
}
