import { toInstant, type Refusal, type Span, type Warning } from '@hourwell/core';
import { useStore } from 'zustand';
import type { DayPlan } from '@/agenda/dayPlan';
import type { GridStore, Lift } from '@/agenda/gridStore';
import { SLOT_MS } from '@/agenda/slots';
import { moveOf } from '@/booking/moves';
import { usePreview } from '@/stores/useCommands';

interface Landing {
  span: Span;
  refusal?: Refusal;
  warning?: Warning;
}

/** Where a lifted appointment would land if it were let go now, and what the rules say to that. */
export function useLanding(store: GridStore, plan: DayPlan, { session }: Lift): Landing {
  const start = plan.start + useStore(store, ({ liftSlot }) => liftSlot) * SLOT_MS;
  const span = { start, end: start + session.end - session.start };
  const moves = start === session.start ? [] : [moveOf(session.appointment, toInstant(start))];
  const [outcome] = usePreview(moves).outcomes;
  if (!outcome) return { span };
  return outcome.ok
    ? { span, warning: outcome.changes.warnings?.[0] }
    : { span, refusal: outcome.refusal };
}
