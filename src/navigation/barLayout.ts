import { tabRoutes, type BarRoute } from './routes';

const BAR_SLOTS = tabRoutes.length + 1;
export const CALENDAR_SLOT = tabRoutes.length / 2;

const SHORT_WINDOW = 500;

/** A phone on its side has no height to spare, so the bar stands at its edge as a rail. */
export function needsRail({ width, height }: { width: number; height: number }): boolean {
  return width > height && height < SHORT_WINDOW;
}

function slotOf(route: BarRoute): number {
  const index = tabRoutes.findIndex((tab) => tab === route);
  if (index === -1) return CALENDAR_SLOT;
  return index < CALENDAR_SLOT ? index : index + 1;
}

/** How far along a bar of this length the mark starts, when it is centred on the route's slot. */
export function markOffset(route: BarRoute, barLength: number, markLength: number): number {
  return ((slotOf(route) + 0.5) * barLength) / BAR_SLOTS - markLength / 2;
}
