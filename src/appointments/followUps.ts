import {
  byStart,
  followUpOf,
  type Appointment,
  type Day,
  type FollowUpStage,
  type Id,
  type RowReader,
} from '@hourwell/core';
import type { Situation } from './steps';

export type FollowUps = Record<FollowUpStage, Appointment[]>;

/** What waits at each stage, oldest first. An unpaid invoice is listed once, by its first session. */
export function listFollowUps(
  rows: RowReader,
  practitionerIds: readonly Id[],
  now: number,
  branchId?: Id,
): FollowUps {
  const stages: FollowUps = { request: [], outcome: [], decision: [], invoice: [], payment: [] };
  for (const practitionerId of practitionerIds) {
    for (const session of rows.where('appointments', 'practitionerId', practitionerId)) {
      const stage = followUpOf(rows, session, now);
      if (!stage || (branchId && branchId !== session.branchId)) continue;
      const invoice = session.invoiceId && rows.get('invoices', session.invoiceId);
      if (!invoice || invoice.appointmentIds[0] === session.id) stages[stage].push(session);
    }
  }
  for (const sessions of Object.values(stages)) sessions.sort(byStart);
  return stages;
}

/** The day's sessions about which something can still be done, in order. */
export function openSessionsOn(
  { rows, business, now }: Situation,
  practitionerId: Id,
  day: Day,
): Appointment[] {
  return rows
    .where('appointments', 'practitionerId', practitionerId)
    .filter((session) => {
      if (session.day !== day) return false;
      const stage = followUpOf(rows, session, now);
      return stage === 'payment'
        ? business.canAddPayment
        : stage !== null || session.status === 'scheduled';
    })
    .sort(byStart);
}

export function requestsOf(rows: RowReader, practitionerId: Id): Appointment[] {
  return rows
    .where('appointments', 'practitionerId', practitionerId)
    .filter(({ status }) => status === 'pending')
    .sort(byStart);
}
