import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { edgeSpeed, sideOf, type Side } from '@/agenda/scrolling';
import { frameOf, type Scale } from '@/agenda/slots';
import type { GridScroll } from './useGridScroll';

/** A finger has moved only once it is this far from where it came down. */
const TREMBLE = 8;
const FRAME_MS = { usual: 16, longest: 64 };

/** How far a drag has come, in whole slots. */
export interface Reach {
  heldSlot: number;
  /** The slot under the finger. */
  slot: number;
  /** The distance from where it began. */
  steps: number;
  /** The line of the grid nearest to what is dragged. */
  line: number;
  /** It has been outside the held slot at some time. */
  strayed: boolean;
  side: Side;
}

interface GridDragOptions {
  scroll: GridScroll;
  scale: Scale;
  width: number;
  /** How long the finger must rest first. Without it, the drag starts at once. */
  holdMs?: number;
  /** Where on the grid the dragged thing lies, unless the gesture covers the grid itself. */
  top?: number;
  onStart: (x: number, y: number) => void;
  onReach: (reach: Reach) => void;
  /** `released` is false when the system took the touch away. */
  onEnd?: (released: boolean) => void;
}

function reachOf(
  from: number,
  to: number,
  slotHeight: number,
  side: Side,
  strayed: boolean,
): Reach {
  'worklet';
  const heldSlot = Math.floor(from / slotHeight);
  const slot = Math.floor(to / slotHeight);
  const steps = Math.round((to - from) / slotHeight);
  const line = Math.round(from / slotHeight) + steps;
  return { heldSlot, slot, steps, line, side, strayed: strayed || slot !== heldSlot };
}

/**
 * A drag along the grid that scrolls it at the edges. The finger is followed on the UI thread,
 * and JavaScript hears of it only when it reaches another slot.
 */
export function useGridDrag(options: GridDragOptions): PanGesture {
  const { scroll, scale, width, holdMs, top, onStart, onReach, onEnd } = options;
  const { view, offset, height, covered, dragging } = scroll;
  const { slotHeight } = scale;
  const gridHeight = frameOf(scale, scale).height;
  const down = useSharedValue({ x: 0, y: 0 });
  const origin = useSharedValue({ x: 0, y: 0, offset: 0 });
  const travel = useSharedValue<{ x: number; y: number } | null>(null);
  const told = useSharedValue(reachOf(0, 0, slotHeight, 0, false));

  const follow = (): void => {
    'worklet';
    const from = origin.get();
    const by = travel.get();
    const last = told.get();
    if (!by) return;
    const y = from.y + by.y + offset.get() - from.offset;
    const reach = reachOf(from.y, y, slotHeight, sideOf(from.x + by.x, by.x, width), last.strayed);
    if (reach.slot === last.slot && reach.steps === last.steps && reach.side === last.side) return;
    told.set(reach);
    scheduleOnRN(onReach, reach);
  };

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const from = origin.get();
    const by = travel.get();
    if (!by) return;
    const shown = height.get() - covered.get();
    const speed = edgeSpeed(from.y - from.offset + by.y, by.y, shown);
    const elapsed = Math.min(timeSincePreviousFrame ?? FRAME_MS.usual, FRAME_MS.longest);
    const furthest = Math.max(offset.get(), gridHeight + slotHeight / 2 - shown);
    const next = Math.max(0, Math.min(offset.get() + speed * elapsed, furthest));
    if (speed === 0 || next === offset.get()) return;
    offset.set(next);
    scrollTo(view, 0, next, false);
    follow();
  }, false);

  const begin = (x: number, y: number): void => {
    edgeScrolling.setActive(true);
    onStart(x, y);
  };

  const finish = (released: boolean): void => {
    edgeScrolling.setActive(false);
    onEnd?.(released);
  };

  const pan = holdMs ? Gesture.Pan().activateAfterLongPress(holdMs) : Gesture.Pan().minDistance(0);
  return pan
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      down.set({ x: absoluteX, y: absoluteY });
    })
    .onStart(({ x, y: touched, absoluteX, absoluteY }) => {
      'worklet';
      const y = top ?? touched;
      // A hold counts from where the finger has come to rest.
      if (holdMs) down.set({ x: absoluteX, y: absoluteY });
      origin.set({ x, y, offset: offset.get() });
      told.set(reachOf(y, y, slotHeight, 0, false));
      dragging.set(true);
      scheduleOnRN(begin, x, y);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      // Measured on the screen, because the view under the finger scrolls and snaps.
      const by = { x: absoluteX - down.get().x, y: absoluteY - down.get().y };
      if (!travel.get() && Math.hypot(by.x, by.y) < TREMBLE) return;
      travel.set(by);
      follow();
    })
    .onEnd((_event, released) => {
      'worklet';
      travel.set(null);
      dragging.set(false);
      scheduleOnRN(finish, released);
    });
}
