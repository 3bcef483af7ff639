export interface Point {
  x: number;
  y: number;
}

/** Part of a circle, in turns clockwise from twelve o'clock. */
export interface Sweep {
  from: number;
  to: number;
}

const WHOLE: Sweep = { from: 0, to: 1 };

export function rounded(length: number): number {
  return Math.round(length * 100) / 100 + 0;
}

/** Shares a sweep out by count. Items that count nothing get no slice. */
export function slicesOf<Item extends { count: number }>(
  items: readonly Item[],
  within: Sweep = WHOLE,
): (Item & Sweep)[] {
  const total = items.reduce((sum, { count }) => sum + count, 0);
  const turnAt = (count: number): number =>
    count === total ? within.to : within.from + ((within.to - within.from) * count) / total;
  let passed = 0;
  return items
    .filter(({ count }) => count > 0)
    .map((item) => ({ ...item, from: turnAt(passed), to: turnAt((passed += item.count)) }));
}

/** The pie's centre is the origin. */
export function pointAt(turn: number, radius: number): Point {
  const angle = turn * 2 * Math.PI;
  return { x: rounded(Math.sin(angle) * radius), y: rounded(-Math.cos(angle) * radius) };
}

export function slicePath({ from, to }: Sweep, radius: number): string {
  // Four arcs, since one that ends where it began draws nothing and a half circle's centre is
  // thrown off by rounding.
  const [start, ...ends] = [0, 1, 2, 3, 4].map((quarter) => {
    const { x, y } = pointAt(from + ((to - from) * quarter) / 4, radius);
    return `${x} ${y}`;
  });
  const rim = ends.map((end) => `A${radius} ${radius} 0 0 1 ${end}`).join('');
  return `${to - from === 1 ? 'M' : 'M0 0L'}${start}${rim}Z`;
}

/** How far a selected slice moves out. A whole circle stays put. */
export function liftOf({ from, to }: Sweep, distance: number): Point {
  return pointAt((from + to) / 2, to - from === 1 ? 0 : distance);
}

export function sliceAt<Slice extends Sweep>(
  slices: readonly Slice[],
  { x, y }: Point,
  radius: number,
): Slice | undefined {
  if (Math.hypot(x, y) > radius) return undefined;
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return slices.find(({ from, to }) => from <= turn && turn < to);
}
