import { existing, inUse, workplace } from '../access/guards';
import { endingReasonOf } from '../appointments/record';
import { requestAppointment } from '../appointments/requests';
import { grantPackage } from '../billing/packages';
import { comingTimesOn } from '../calendar/freeTimes';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { derivedId, type Id } from '../ids';
import { registerForEvent } from '../notifications/notify';
import type { RowReader } from '../rows/reader';
import type { Business, Tables } from '../rows/tables';
import { setupIdOf, type KeyedTable } from '../setup/keys';
import { toInstant } from '../time/clock';
import type {
  AvailabilityQuery,
  AvailabilityReply,
  EventRegistration,
  PackageTerms,
  PlatformRequest,
  RequestState,
} from './schemas';

interface Asking {
  rows: RowReader;
  business: Business;
  now: number;
}

function byKey<T extends KeyedTable>({ rows, business }: Asking, table: T, key: string): Tables[T] {
  return existing(rows, table, setupIdOf(business.id, table, key));
}

/** Every start on a day for which a request would be taken. */
export function availabilityOf(asking: Asking, query: AvailabilityQuery): AvailabilityReply {
  const { rows, business, now } = asking;
  const practitioner = inUse(byKey(asking, 'practitioners', query.practitioner));
  const search = {
    practitionerId: practitioner.id,
    branch: workplace(rows, practitioner, byKey(asking, 'branches', query.branch).id),
    durationMin: inUse(byKey(asking, 'services', query.service)).durationMin,
    bufferMinutes: business.bufferMinutes,
    now,
  };
  return { starts: comingTimesOn(rows, search, query.day).map(({ start }) => toInstant(start)) };
}

/** The same request again changes nothing, whatever has become of it since. */
export function receiveRequest(
  context: RuleContext<null>,
  request: PlatformRequest,
  clientId: Id,
): void {
  const { id, start } = request;
  const practitionerId = byKey(context, 'practitioners', request.practitioner).id;
  const branchId = byKey(context, 'branches', request.branch).id;
  const serviceId = byKey(context, 'services', request.service).id;
  const known = context.rows.get('appointments', id);
  const isRepeat =
    known?.source === 'request' &&
    known.practitionerId === practitionerId &&
    known.branchId === branchId &&
    known.serviceId === serviceId &&
    known.clientId === clientId &&
    (known.history.find((entry) => entry.movedFrom)?.movedFrom ?? known.start) === start;
  if (isRepeat) return;
  const client = { ...request.client, id: clientId };
  requestAppointment(context, { id, practitionerId, branchId, serviceId, start, client });
}

/** The platform learns only of its own requests, and of no reason but the one for declining. */
export function requestStateOf(rows: RowReader, id: Id): RequestState {
  const request = rows.get('appointments', id);
  if (request?.source !== 'request') refuse('notFound', { thing: 'request' });
  const { status, start, end, ending } = request;
  const declineReason = ending === 'declined' ? endingReasonOf(request) : null;
  return { id, status, start, end, declineReason };
}

export function packageIdOf(businessId: Id, key: string): Id {
  return derivedId(businessId, 'packages', key);
}

export function receivePackage(
  context: RuleContext<null>,
  { id, clientId, service, totalSessions, expiresAt }: PackageTerms & { id: Id; clientId: Id },
): void {
  const serviceId = byKey(context, 'services', service).id;
  grantPackage(context, { id, clientId, serviceId, totalSessions, expiresAt });
}

export function receiveEventRegistration(
  context: RuleContext<null>,
  { id, practitioner, title }: EventRegistration,
): void {
  const practitionerId = inUse(byKey(context, 'practitioners', practitioner)).id;
  const known = context.rows.get('notifications', id);
  if (known && (known.practitionerId !== practitionerId || known.subject !== title)) {
    refuse('idTaken');
  }
  registerForEvent(context, { id, practitionerId, title });
}
