import {
  asSeen,
  chargeFor,
  invoiceGroupOf,
  limits,
  sumMoney,
  type Appointment,
  type Changes,
  type Id,
  type Intent,
} from '@hourwell/core';

/** The steps that need no further input, and so can be taken for many sessions at once. */
export type DirectStep =
  'accept' | 'complete' | 'noShow' | 'waive' | 'reopen' | 'invoice' | 'billNoShow';

function invoiceBatches(sessions: readonly Appointment[]): Appointment[][] {
  const batches: Appointment[][] = [];
  const filling = new Map<string, Appointment[]>();
  for (const session of sessions) {
    let batch = filling.get(invoiceGroupOf(session));
    if (!batch || batch.length === limits.sessionsPerInvoice) {
      batches.push((batch = []));
      filling.set(invoiceGroupOf(session), batch);
    }
    batch.push(session);
  }
  return batches;
}

/** One command a session, except that sessions which can share an invoice do. */
export function intentsFor(
  step: DirectStep,
  sessions: readonly Appointment[],
  newId: () => Id,
): Intent[] {
  if (step === 'invoice') {
    return invoiceBatches(sessions).map((batch) => ({
      type: 'issueInvoice',
      input: {
        id: newId(),
        appointmentIds: batch.map(({ id }) => id),
        expect: { total: sumMoney(batch.map(chargeFor)) },
      },
    }));
  }
  return sessions.map((session) =>
    step === 'billNoShow'
      ? { type: step, input: { ...asSeen(session), invoiceId: newId() } }
      : { type: step, input: asSeen(session) },
  );
}

/** Undo for an outcome: the sessions that it changed are reopened. */
export function reopening(changes: readonly Changes[]): Intent[] {
  return changes
    .flatMap(({ appointments = [] }) => appointments)
    .map((session) => ({ type: 'reopen', input: asSeen(session) }));
}
