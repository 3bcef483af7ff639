import { z } from 'zod';
import { existing, visible } from '../access/guards';
import { tallyAttendance } from '../clients/attendance';
import { Refused, refuse } from '../commands/refuse';
import type { AnyoneContext, RuleContext } from '../commands/rule';
import { idField, instantField, makeOmittable, moneyField } from '../fields';
import { notifyOfChange } from '../notifications/notify';
import {
  statuses,
  type Appointment,
  type HistoryAction,
  type HistoryEntry,
  type Status,
} from '../rows/tables';
import { toInstant } from '../time/clock';
import { clockAt } from '../time/zones';
import { outcomeOf, type Action } from './transitions';

/** What the command's author saw. If that no longer holds, the command is stale and is refused. */
export const expectField = makeOmittable(
  z.object({
    status: makeOmittable(z.enum(statuses)),
    start: makeOmittable(instantField),
    total: makeOmittable(moneyField),
  }),
);

export const onAppointmentSchema = z.object({ id: idField, expect: expectField });
export type OnAppointment = z.output<typeof onAppointmentSchema>;

/** The start of a command's input, for an appointment as it stands on screen. */
export function asSeen({ id, status, start }: Appointment): OnAppointment {
  return { id, expect: { status, start } };
}

function nextStatus(appointment: Appointment, action: Action): Status {
  const outcome = outcomeOf(appointment, action);
  if (typeof outcome !== 'string') throw new Refused(outcome);
  return outcome;
}

/** The appointment that a command names, if it is as expected and the action is open to it. */
export function appointmentFor(
  context: RuleContext,
  { id, expect }: OnAppointment,
  action: Action,
): Appointment {
  const { rows } = context;
  const appointment = visible(context, 'appointments', id);
  const { status, start, day, history, branchId } = appointment;
  if ((expect?.status ?? status) !== status || (expect?.start ?? start) !== start) {
    const change = history.filter((entry) => entry.from !== entry.to || entry.movedFrom).pop();
    const who = change?.by ? existing(rows, 'practitioners', change.by).name : 'The client';
    const { timezone } = existing(rows, 'branches', branchId);
    refuse('changedMeanwhile', { who, status, day, start: clockAt(Date.parse(start), timezone) });
  }
  nextStatus(appointment, action);
  return appointment;
}

/** The one way an appointment is written: with its history, the client's record and any notice. */
export function record(
  context: AnyoneContext,
  action: HistoryAction,
  next: Appointment,
  reason?: string | null,
): Appointment {
  const before = context.rows.get('appointments', next.id);
  const entry: HistoryEntry = {
    action,
    by: context.actor?.id ?? null,
    at: toInstant(context.now),
    receivedAt: toInstant(context.receivedAt),
    from: before?.status ?? null,
    to: next.status,
    ...(reason ? { reason } : {}),
    ...(next.ending && next.status !== before?.status && { ending: next.ending }),
    ...(before && before.start !== next.start && { movedFrom: before.start }),
  };
  const after = { ...next, history: [...next.history, entry], updatedAt: entry.receivedAt };
  context.rows.put('appointments', after);
  tallyAttendance(context.rows, before, after);
  notifyOfChange(context, after, action);
  return after;
}

/** Takes one step through the transition table. */
export function advance(
  context: AnyoneContext,
  appointment: Appointment,
  action: Action,
  { reason, ...fields }: Partial<Appointment> & { reason?: string | null } = {},
): Appointment {
  const status = nextStatus(appointment, action);
  return record(context, action, { ...appointment, ...fields, status }, reason);
}

/** Why a request was declined or a session cancelled, as it was given. */
export function endingReasonOf({ ending, history }: Appointment): string | null {
  return (ending && history.filter((entry) => entry.ending).pop()?.reason) ?? null;
}
