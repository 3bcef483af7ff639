import {
  DAY_MS,
  appliesOn,
  byStart,
  isUsableOn,
  widen,
  type Appointment,
  type Client,
  type Day,
  type Id,
  type Practitioner,
  type RowReader,
  type Service,
} from '@hourwell/core';

const RECENT_MS = 60 * DAY_MS;

function sessionsAround(rows: RowReader, practitionerId: Id, now: number): Appointment[] {
  return rows
    .during('appointments', practitionerId, widen({ start: now, end: now }, RECENT_MS))
    .filter(({ ending }) => ending !== 'declined');
}

/** Active clients who were last seen or added lately, the latest first, then those who come next. */
export function recentClients(
  rows: RowReader,
  practitioner: Practitioner,
  now: number,
  count: number,
): Client[] {
  const sessions = sessionsAround(rows, practitioner.id, now).map(({ clientId, start }) => ({
    clientId,
    ago: now - Date.parse(start),
  }));
  const additions = rows
    .where('clients', 'businessId', practitioner.businessId)
    .filter(({ createdBy }) => createdBy === practitioner.id)
    .map(({ id, createdAt }) => ({ clientId: id, ago: Math.max(0, now - Date.parse(createdAt)) }));
  const rank = ({ ago }: { ago: number }): number => (ago >= 0 ? ago : RECENT_MS - ago);

  const recent = new Set<Client>();
  for (const { clientId } of [...sessions, ...additions].sort((a, b) => rank(a) - rank(b))) {
    const client = rows.get('clients', clientId);
    if (client?.status === 'active') recent.add(client);
    if (recent.size === count) break;
  }
  return Array.from(recent);
}

export function bookableServices(rows: RowReader, businessId: Id): Service[] {
  return rows
    .where('services', 'businessId', businessId)
    .filter(({ active }) => active)
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** The service of the client's last session, with this practitioner if there was one. */
export function lastServiceId(rows: RowReader, clientId: Id, practitionerId: Id): Id | undefined {
  const sessions = rows
    .where('appointments', 'clientId', clientId)
    .filter(
      ({ serviceId, ending }) => ending !== 'declined' && rows.get('services', serviceId)?.active,
    )
    .sort(byStart);
  const own = sessions.filter((session) => session.practitionerId === practitionerId);
  return (own.at(-1) ?? sessions.at(-1))?.serviceId;
}

/** The service of the client's usable package, or else of their current special price. */
export function findArrangedServiceId(rows: RowReader, clientId: Id, day: Day): Id | undefined {
  const packages = rows
    .where('packages', 'clientId', clientId)
    .filter((row) => isUsableOn(row, day));
  const prices = rows
    .where('specialPrices', 'clientId', clientId)
    .filter((row) => appliesOn(row, day));
  return [...packages, ...prices]
    .map(({ serviceId }) => serviceId)
    .find((serviceId) => rows.get('services', serviceId)?.active);
}

/** The one that the practitioner books most. */
export function usualService(
  rows: RowReader,
  services: readonly Service[],
  practitionerId: Id,
  now: number,
): Service | undefined {
  const uses = new Map<Id, number>();
  for (const { serviceId } of sessionsAround(rows, practitionerId, now))
    uses.set(serviceId, (uses.get(serviceId) ?? 0) + 1);
  return [...services].sort((a, b) => (uses.get(b.id) ?? 0) - (uses.get(a.id) ?? 0))[0];
}
