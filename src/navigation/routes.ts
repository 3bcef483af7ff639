import type { places } from '@/i18n/en/shell';

export type Place = keyof typeof places;

export const AGENDA = 'index';

/** The bar's tabs, in order. The calendar button sits in their middle. */
export const tabRoutes = ['requests', 'clients/index', 'billing', 'reports/index'] as const;

export type TabRoute = (typeof tabRoutes)[number];
export type BarRoute = TabRoute | typeof AGENDA;

const placesByRoute: Record<string, Place> = {
  requests: 'requests',
  'clients/index': 'clients',
  'clients/[id]/index': 'client',
  'clients/[id]/edit': 'client',
  'clients/[id]/[list]': 'clientRecords',
  billing: 'billing',
  'invoices/[id]': 'invoice',
  'reports/index': 'reports',
  'reports/rows': 'reportRows',
  'appointments/new': 'booking',
  'appointments/[id]': 'appointment',
  'follow-ups': 'followUps',
  'close-day': 'closeDay',
  'working-hours': 'workingHours',
  rebook: 'rebook',
  profile: 'profile',
  notifications: 'notifications',
  unsent: 'unsent',
};

export function placeOf(route: string): Place {
  return placesByRoute[route] ?? 'agenda';
}

export function isBarRoute(route: string): route is BarRoute {
  return route === AGENDA || tabRoutes.some((tab) => tab === route);
}

/** The part of the bar from which the top of this stack was reached. */
export function activeBarRoute(stack: readonly string[]): BarRoute {
  return stack.filter(isBarRoute).at(-1) ?? AGENDA;
}

/** Where the back button of the stack's last screen leads. A tab opened from the bar has none. */
export function placeBehind(stack: readonly string[]): Place | null {
  const [current, previous] = [...stack].reverse();
  if (current === 'set-password') return 'signIn';
  if (current === undefined || (isBarRoute(current) && (previous ?? AGENDA) === AGENDA))
    return null;
  if (previous !== undefined) return placeOf(previous);
  return current in placesByRoute ? 'agenda' : null;
}

/**
 * The stack after a press on the bar: the Agenda, and at most one tab above it. Routes that are
 * there already are kept, so that their screens stay mounted.
 */
export function stackFor<Route extends { name: string }>(
  target: BarRoute,
  stack: readonly Route[],
): (Route | { name: string })[] {
  const names = target === AGENDA ? [AGENDA] : [AGENDA, target];
  return names.map((name) => stack.find((route) => route.name === name) ?? { name });
}
