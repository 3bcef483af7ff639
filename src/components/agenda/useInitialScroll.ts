import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';
import { openingTime } from '@/agenda/dayPlan';
import { getOffsetToShow } from '@/agenda/scrolling';
import { depthOf, frameOf } from '@/agenda/slots';
import { useServices } from '@/services/services';
import { useDesk, useSelection } from '@/stores/useSelection';
import { space } from '@/theme';
import type { GridParts } from './useGridHold';

/** The height that a toast and the floating button cover at the bottom of the grid. */
const OVERLAY_HEIGHT = 104;

/**
 * Scrolls to the start of each newly opened day, and then by the least distance that shows a new
 * `scrollTarget`. It waits for focus and layout, since a hidden scroll view ignores `scrollTo`.
 */
export function useInitialScroll(
  { store, plan, scale, scroll }: Omit<GridParts, 'width'>,
  isMeasured: boolean,
): void {
  const { clock } = useServices();
  const { desk } = useDesk();
  const todayTaps = useSelection((selection) => selection.todayTaps);
  const target = useSelection((selection) => selection.scrollTarget);
  const isReady = useIsFocused() && isMeasured;
  const dayKey = [plan.day, desk.practitionerId, desk.branch.id, todayTaps].join();
  const applied = useRef({ dayKey: '', target });

  useLayoutEffect(() => {
    const isNewDay = dayKey !== applied.current.dayKey;
    const isNewTarget = target !== null && target !== applied.current.target;
    if (!isReady || !(isNewDay || isNewTarget)) return;
    applied.current = { dayKey, target };

    // A drag to another day keeps its offset, so that the card stays under the touch.
    const isDragging = store.getState().lift !== null;
    if (isDragging && !isNewTarget) return;
    let y =
      isNewDay && !isDragging
        ? Math.max(0, depthOf(plan, openingTime(plan, clock())) * scale.slotHeight - space.md)
        : scroll.offset.get();
    if (isNewTarget) {
      y = getOffsetToShow(frameOf(scale, target), y, scroll.height.get() - OVERLAY_HEIGHT);
    }
    scroll.view.current?.scrollTo({ y, animated: isDragging });
  });
}
