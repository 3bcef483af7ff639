import { addDays, allows, bookingWindow, spanOf } from '@hourwell/core';
import { useEffect, useState } from 'react';
import type { DayPlan } from '@/agenda/dayPlan';
import { droppedSlot } from '@/agenda/dragging';
import type { GridStore, Lift } from '@/agenda/gridStore';
import type { Side } from '@/agenda/scrolling';
import { SLOT_MS } from '@/agenda/slots';
import { useServices } from '@/services/services';
import { useSelection } from '@/stores/useSelection';
import { timing } from '@/theme';
import { useReviewChange } from '../sync/useReviewChange';
import type { Reach } from './useGridDrag';
import { useMoveSession } from './useMoveSession';

/** How long a lifted appointment rests at a side before the day turns. */
const TURN_AFTER_MS = 700;

interface Lifting {
  pickUp: (session: Lift['session']) => void;
  carry: (lift: Lift, reach: Reach) => void;
  drop: (lift: Lift, released: boolean) => Promise<void>;
}

/** Takes an appointment from the hold that lifts it to its new time, or back to its old one. */
export function useLifting(store: GridStore, plan: DayPlan): Lifting {
  const { haptic, clock } = useServices();
  const setDay = useSelection((selection) => selection.setDay);
  const moveSession = useMoveSession(plan.zone);
  const reviewChange = useReviewChange();
  const [side, setSide] = useState<Side>(0);
  const { day, zone } = plan;

  useEffect(() => {
    const { from, to } = bookingWindow(clock(), zone);
    if (side === 0 || (side < 0 ? day <= from : day >= to)) return undefined;
    const turning = setTimeout(() => {
      haptic('tick');
      setDay(addDays(day, side));
    }, TURN_AFTER_MS);
    return () => clearTimeout(turning);
  }, [side, day, zone, clock, haptic, setDay]);

  function cancelDrag(lift: Lift): void {
    const returning: Lift = { ...lift, phase: 'returning' };
    setDay(lift.fromDay, spanOf(lift.session.appointment));
    store.setState({ lift: returning, liftSlot: lift.fromSlot });
    setTimeout(() => {
      if (store.getState().lift === returning) store.setState({ lift: null });
    }, timing.travel.duration);
  }

  return {
    pickUp: (session) => {
      const fromSlot = (session.start - plan.start) / SLOT_MS;
      const lift: Lift = { session, fromDay: day, fromSlot, phase: 'held' };
      store.setState({ lift, liftSlot: fromSlot });
    },

    carry: (lift, reach) => {
      if (lift.session.unplaced) return;
      const liftSlot = droppedSlot(plan, lift.fromSlot, reach.steps);
      const snapped = liftSlot !== store.getState().liftSlot;
      if (allows(lift.session.appointment, 'move')) setSide(reach.side);
      if (snapped) haptic('tick');
      const leaves = lift.phase === 'held' && (snapped || reach.side !== 0);
      store.setState({ liftSlot, lift: leaves ? { ...lift, phase: 'moved' } : lift });
    },

    drop: async (lift, released) => {
      const { session, phase } = lift;
      const start = plan.start + store.getState().liftSlot * SLOT_MS;
      setSide(0);
      if (released && phase === 'held') {
        store.setState({ lift: null });
        if (session.unplaced) return reviewChange(session.key);
        return store.setState({ prompt: { kind: 'quickActions', appointmentId: session.key } });
      }
      if (!released || start === session.start) return cancelDrag(lift);
      store.setState({ lift: { ...lift, phase: 'dropped' } });
      return (await moveSession(session, start))
        ? store.setState({ lift: null })
        : cancelDrag(lift);
    },
  };
}
