import type { PanGesture } from 'react-native-gesture-handler';
import type { DayPlan } from '@/agenda/dayPlan';
import { overrideAt, sessionAt, stretchedSpan } from '@/agenda/dragging';
import type { GridStore } from '@/agenda/gridStore';
import { slotSpan, type Scale } from '@/agenda/slots';
import { useHaptic } from '@/lib/useHaptic';
import { hideToast } from '../toasts';
import { HOLD_MS, LANE_MARGIN, useGridMeasures } from './gridMeasures';
import { useGridDrag, type Reach } from './useGridDrag';
import type { GridScroll } from './useGridScroll';
import { useLifting } from './useLifting';

export interface GridParts {
  store: GridStore;
  plan: DayPlan;
  scale: Scale;
  scroll: GridScroll;
  width: number;
}

/** The one hold on the grid: it lifts the appointment under it, or else selects time. */
export function useGridHold({ store, plan, scale, scroll, width }: GridParts): PanGesture {
  const haptic = useHaptic();
  const { gutter } = useGridMeasures();
  const { pickUp, carry, drop } = useLifting(store, plan);

  function onStart(x: number, y: number): void {
    const { draft, select } = store.getState();
    const depth = y / scale.slotHeight;
    const across = (x - gutter - LANE_MARGIN) / (width - gutter - 2 * LANE_MARGIN);
    const session = draft ? null : sessionAt(plan, { depth, across });
    haptic('lift');
    hideToast();
    store.setState({ lift: null });
    if (session) return pickUp(session);
    if (plan.leaves.length > 0) return undefined;

    const slot = slotSpan(plan, Math.floor(depth));
    const override = overrideAt(plan, slot.start);
    store.setState({ stretching: !draft });
    return select(override ?? slot, override?.row.id);
  }

  function onReach(reach: Reach): void {
    const { lift, setSpan } = store.getState();
    if (lift) carry(lift, reach);
    else if (reach.strayed && setSpan(stretchedSpan(plan, reach.heldSlot, reach.slot))) {
      haptic('tick');
    }
  }

  function onEnd(released: boolean): void {
    const { lift, draft, stretching, deselect } = store.getState();
    if (lift) void drop(lift, released);
    else if (released)
      store.setState(draft ? { stretching: false } : { prompt: { kind: 'leave' } });
    else if (stretching) deselect();
  }

  return useGridDrag({ scroll, scale, width, holdMs: HOLD_MS, onStart, onReach, onEnd });
}
