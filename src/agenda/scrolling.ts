/** How near to an edge a dragging finger starts to scroll the grid. */
const EDGE = 56;
/** In points a millisecond. */
const TOP_SPEED = 0.6;
/** A finger that merely rests near an edge, or trembles there, scrolls nothing. */
const INTENT = 12;

/** How fast the grid scrolls under a finger that has travelled some way down (or up) its window. */
export function edgeSpeed(finger: number, travelled: number, windowHeight: number): number {
  'worklet';
  const edge = Math.max(1, Math.min(EDGE, windowHeight / 4));
  const intoTop = travelled < -INTENT ? edge - finger : 0;
  const intoBottom = travelled > INTENT ? finger - (windowHeight - edge) : 0;
  if (intoTop > 0) return -TOP_SPEED * Math.min(1, intoTop / edge);
  return intoBottom > 0 ? TOP_SPEED * Math.min(1, intoBottom / edge) : 0;
}

export type Side = -1 | 0 | 1;

const SIDE = 32;

/** The side of the grid to which a finger has been dragged, if any. */
export function sideOf(finger: number, travelled: number, width: number): Side {
  'worklet';
  if (finger < SIDE && travelled < -SIDE) return -1;
  return finger > width - SIDE && travelled > SIDE ? 1 : 0;
}

/** Where a swipe leads: on when it went far or fast enough, and otherwise nowhere. */
export function turnOf(travelled: number, velocity: number, width: number): Side {
  'worklet';
  const reach = travelled + velocity * 0.15;
  if (Math.abs(reach) < Math.min(width / 4, 96) || reach * travelled <= 0) return 0;
  return reach < 0 ? 1 : -1;
}

const MARGIN = 32;

/** The nearest offset that shows all of a frame. Of one too tall for that, any part will do. */
export function getOffsetToShow(
  { top, height }: { top: number; height: number },
  offset: number,
  windowHeight: number,
): number {
  'worklet';
  const showsTop = top - MARGIN;
  const showsBottom = top + height + MARGIN - windowHeight;
  const [least, most] = [Math.min(showsTop, showsBottom), Math.max(showsTop, showsBottom)];
  return Math.max(0, least, Math.min(offset, most));
}
