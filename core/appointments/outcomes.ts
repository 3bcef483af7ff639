import { z } from 'zod';
import { returnPackageSession, takePackageSession } from '../billing/packages';
import { readDiary } from '../calendar/diary';
import { whyTaken } from '../calendar/obstacles';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { addDefault, optionalReasonField, reasonField } from '../fields';
import type { Appointment, Business } from '../rows/tables';
import { HOUR_MS } from '../time/days';
import { spanOf } from '../time/spans';
import { daysOfSpan } from '../time/zones';
import { deskOf, enforce } from './booking';
import { advance, appointmentFor, onAppointmentSchema, type OnAppointment } from './record';

export const declineSchema = onAppointmentSchema.extend({ reason: reasonField });
export const withReasonSchema = onAppointmentSchema.extend({ reason: optionalReasonField });
export const cancelSchema = withReasonSchema
  .extend({
    by: z.enum(['client', 'practice']),
    /** Records a late cancellation: a no-show with a marker, which can be billed. */
    late: addDefault(z.boolean(), false),
  })
  .refine(({ by, late }) => !late || by === 'client', {
    path: ['late'],
    error: 'Only a client cancels late',
  });

type WithReason = z.output<typeof withReasonSchema>;

export function decline(context: RuleContext, input: z.output<typeof declineSchema>): void {
  const request = appointmentFor(context, input, 'decline');
  advance(context, request, 'decline', { ending: 'declined', reason: input.reason });
}

export function complete(context: RuleContext, input: OnAppointment): void {
  const appointment = appointmentFor(context, input, 'complete');
  advance(context, appointment, 'complete', takePackageSession(context.rows, appointment));
}

export function markNoShow(context: RuleContext, input: OnAppointment): void {
  advance(context, appointmentFor(context, input, 'noShow'), 'noShow', { ending: 'missed' });
}

/** How much notice a cancellation made now gives, in milliseconds, and whether that is too little. */
export function noticeGiven(
  business: Business,
  appointment: Appointment,
  now: number,
): { notice: number; late: boolean } {
  const notice = Date.parse(appointment.start) - now;
  return { notice, late: notice < business.cancellationHours * HOUR_MS };
}

export function cancel(context: RuleContext, input: z.output<typeof cancelSchema>): void {
  const { business, now } = context;
  const action = input.late ? 'lateCancel' : 'cancel';
  const appointment = appointmentFor(context, input, action);
  if (input.late && !noticeGiven(business, appointment, now).late) {
    refuse('noticeWasGiven', { hours: business.cancellationHours });
  }
  const inTime = input.by === 'client' ? 'byClient' : 'byPractice';
  const ending = input.late ? 'lateCancellation' : inTime;
  advance(context, appointment, action, { ending, reason: input.reason });
}

export function waive(context: RuleContext, input: WithReason): void {
  const missed = appointmentFor(context, input, 'waive');
  advance(context, missed, 'waive', { feeWaived: true, reason: input.reason });
}

/** Corrects a slip. Only overlap is checked: the day may have passed or closed since. */
export function reopen(context: RuleContext, input: WithReason): void {
  const { rows } = context;
  const appointment = appointmentFor(context, input, 'reopen');
  const desk = deskOf(rows, appointment);
  const span = spanOf(appointment);
  const diary = readDiary(rows, desk, daysOfSpan(span, desk.branch.timezone));
  enforce(context, { refusal: whyTaken(diary, span, appointment.id), warnings: [] });
  advance(context, appointment, 'reopen', {
    ...returnPackageSession(rows, appointment),
    ending: null,
    feeWaived: false,
    reason: input.reason,
  });
}
