import { z } from 'zod';
import { actingAt, actingFor, existing, inUse, requireNewId, workplace } from '../access/guards';
import { seesClient } from '../access/visibility';
import { readDiary, type Desk } from '../calendar/diary';
import { neighbourWarnings, whyClosed, whyDayIsRefused, whyTaken } from '../calendar/obstacles';
import type { Refusal, Warning } from '../commands/refusals';
import { Refused, refusal, refuse, warning } from '../commands/refuse';
import type { AnyoneContext, RuleContext } from '../commands/rule';
import { idField, instantField, makeOmittable } from '../fields';
import type { Id } from '../ids';
import type { RowReader } from '../rows/reader';
import type { Appointment, Placed, Service } from '../rows/tables';
import { toInstant, type Instant } from '../time/clock';
import { MINUTE_MS } from '../time/days';
import { spanOf, timedOf, type Span, type Timed } from '../time/spans';
import { dayAt, daysOfSpan, isOnHalfHour } from '../time/zones';
import { priceAfterMove, priceOn } from './price';
import { advance, appointmentFor, onAppointmentSchema, record } from './record';

export interface TimeCheck {
  refusal: Refusal | null;
  warnings: Warning[];
}

type Checking = Pick<AnyoneContext, 'business' | 'now'> & { rows: RowReader };

/** The booking checks, as every way of placing a session runs them. */
export function checkTime(
  { rows, business, now }: Checking,
  desk: Desk,
  span: Span,
  movingId?: Id,
): TimeCheck {
  const zone = desk.branch.timezone;
  const days = daysOfSpan(span, zone);
  const diary = readDiary(rows, desk, days);
  const refused = isOnHalfHour(span.start, zone)
    ? (whyDayIsRefused(days.from, now, zone) ??
      whyClosed(diary, span) ??
      whyTaken(diary, span, movingId))
    : refusal('notOnHalfHour');
  return {
    refusal: refused,
    warnings: refused ? [] : neighbourWarnings(diary, span, business.bufferMinutes, movingId),
  };
}

export function enforce(context: AnyoneContext, check: TimeCheck): void {
  if (check.refusal) throw new Refused(check.refusal);
  context.warnings.push(...check.warnings);
}

export function deskOf(rows: RowReader, { practitionerId, branchId }: Placed): Desk {
  return { practitionerId, branch: existing(rows, 'branches', branchId) };
}

/** A new session, timed and priced but not yet checked or saved. */
export function draftAppointment(
  { rows, actor, now }: AnyoneContext,
  { practitionerId, branch }: Desk,
  service: Service,
  { id, clientId, start }: { id: Id; clientId: Id; start: Instant },
): Appointment {
  const day = dayAt(Date.parse(start), branch.timezone);
  return {
    id,
    version: 0,
    practitionerId,
    branchId: branch.id,
    clientId,
    serviceId: service.id,
    start,
    end: toInstant(Date.parse(start) + service.durationMin * MINUTE_MS),
    day,
    ...priceOn(rows, clientId, service, day),
    status: actor ? 'scheduled' : 'pending',
    source: actor ? 'app' : 'request',
    ending: null,
    feeWaived: false,
    invoiceId: null,
    packageUseId: null,
    packageSession: null,
    history: [],
    updatedAt: toInstant(now),
  };
}

export const bookSchema = z.object({
  id: idField,
  practitionerId: makeOmittable(idField),
  clientId: idField,
  serviceId: idField,
  branchId: idField,
  start: instantField,
});

export function book(context: RuleContext, input: z.output<typeof bookSchema>): void {
  const { rows, actor } = context;
  const practitioner = inUse(actingFor(context, input.practitionerId));
  const desk = {
    practitionerId: practitioner.id,
    branch: actingAt(context, practitioner, input.branchId),
  };
  const service = inUse(existing(rows, 'services', input.serviceId));
  // Everything is read before the client is judged, so that the server loads it in one query.
  requireNewId(rows, 'appointments', input.id);
  const appointment = draftAppointment(context, desk, service, input);
  const check = checkTime(context, desk, spanOf(appointment));
  if (!seesClient(rows, actor, input.clientId)) refuse('notFound', { thing: 'client' });
  enforce(context, check);
  record(context, 'book', appointment);
}

export const moveSchema = onAppointmentSchema.extend({ start: instantField });

/** Where an appointment would lie if it started at another time. It keeps its booked length. */
export function spanFrom(appointment: Timed, start: number): Span {
  const old = spanOf(appointment);
  return { start, end: start + old.end - old.start };
}

function moveTo(context: RuleContext, appointment: Appointment, start: Instant): Appointment {
  const { rows } = context;
  const { practitionerId, branchId } = appointment;
  const practitioner = inUse(existing(rows, 'practitioners', practitionerId));
  const desk = { practitionerId, branch: workplace(rows, practitioner, branchId) };
  const span = spanFrom(appointment, Date.parse(start));
  const day = dayAt(span.start, desk.branch.timezone);
  const pricing = priceAfterMove(
    rows,
    appointment,
    existing(rows, 'services', appointment.serviceId),
    day,
  );
  enforce(context, checkTime(context, desk, span, appointment.id));
  if (start === appointment.start) return appointment;
  if (pricing.price !== appointment.price) {
    context.warnings.push(
      warning('priceChanged', { oldAmount: appointment.price, amount: pricing.price }),
    );
  }
  return advance(context, appointment, 'move', { ...timedOf(span), day, ...pricing });
}

export function move(context: RuleContext, input: z.output<typeof moveSchema>): void {
  moveTo(context, appointmentFor(context, input, 'move'), input.start);
}

/** With a `start`, the request is accepted for that time instead of the one asked for. */
export const acceptSchema = onAppointmentSchema.extend({ start: makeOmittable(instantField) });

export function accept(context: RuleContext, input: z.output<typeof acceptSchema>): void {
  const request = appointmentFor(context, input, 'accept');
  advance(context, moveTo(context, request, input.start ?? request.start), 'accept');
}
