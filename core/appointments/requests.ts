import { existing, inUse, requireNewId, workplace } from '../access/guards';
import { newClient } from '../clients/clients';
import type { Contact } from '../clients/matching';
import { refusal, refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import type { Id } from '../ids';
import type { Instant } from '../time/clock';
import { spanOf } from '../time/spans';
import { checkTime, draftAppointment, enforce } from './booking';
import { record } from './record';

export interface AppointmentRequest {
  id: Id;
  practitionerId: Id;
  branchId: Id;
  serviceId: Id;
  start: Instant;
  /** A client that does not exist yet is added. */
  client: Contact & { id: Id };
}

/** A client asks for a time through the platform. It is held as Pending until it is answered. */
export function requestAppointment(context: RuleContext<null>, request: AppointmentRequest): void {
  const { rows, now } = context;
  const practitioner = inUse(existing(rows, 'practitioners', request.practitionerId));
  const desk = {
    practitionerId: practitioner.id,
    branch: workplace(rows, practitioner, request.branchId),
  };
  const service = inUse(existing(rows, 'services', request.serviceId));
  requireNewId(rows, 'appointments', request.id);
  if (!rows.get('clients', request.client.id))
    rows.put('clients', newClient(context, request.client));

  const appointment = draftAppointment(context, desk, service, {
    ...request,
    clientId: request.client.id,
  });
  const refused = checkTime(context, desk, spanOf(appointment)).refusal;
  // Recorded before any refusal, which discards it, so that the server loads all rows in one query.
  record(context, 'request', appointment);
  // Why a practitioner is away is no business of the public's.
  const shown = refused?.code === 'onLeave' ? refusal('notAvailable') : refused;
  enforce(context, { refusal: shown, warnings: [] });
  if (Date.parse(request.start) <= now) refuse('timePassed');
}
