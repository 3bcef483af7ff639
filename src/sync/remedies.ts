import {
  httpStatusOf,
  money,
  refusals,
  timeConflicts,
  type Appointment,
  type Id,
  type Intent,
  type Money,
  type RefusalCode,
  type RowReader,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import { expectationOf, placementOf } from './mending';

/** What the user can do about a refusal, beside discarding the change. */
export type Remedy =
  | { kind: 'newTime'; appointment: Appointment }
  | { kind: 'newTotal' | 'lowerAmount'; amount: Money; fields: Partial<Intent['input']> }
  | { kind: 'seeAppointment' | 'seeInvoice'; id: Id }
  | { kind: 'askBusiness' | 'retry' };

const upToTheBusiness: readonly RefusalCode[] = [
  'notPermitted',
  'addPaymentForbidden',
  'deletePaymentForbidden',
  'retired',
  'notAtBranch',
];

/** Another time cannot save a command that was meant for the appointment as it no longer is. */
function isAsSeen(command: Intent, { start, status }: Appointment): boolean {
  const seen = expectationOf(command);
  return (seen?.start ?? start) === start && (seen?.status ?? status) === status;
}

export function remedyFor(rows: RowReader, { command, made, refusal }: Queued): Remedy {
  if (!refusal) return { kind: 'retry' };
  const { code, params } = refusal;
  if (upToTheBusiness.includes(code)) return { kind: 'askBusiness' };
  if (code === 'overpayment' || code === 'totalChanged') {
    const amount = money(Number(params.amount));
    const expect = { ...expectationOf(command), total: amount };
    return code === 'overpayment'
      ? { kind: 'lowerAmount', amount, fields: { amount } }
      : { kind: 'newTotal', amount, fields: { expect } };
  }

  const appointment = made.appointments?.[0];
  const current = appointment && rows.get('appointments', appointment.id);
  const canMove = placementOf(command) && (!current || isAsSeen(command, current));
  if (appointment && canMove && timeConflicts.includes(code))
    return { kind: 'newTime', appointment };

  // Any other conflict means that someone else got there first.
  if (!(code in refusals) || httpStatusOf(refusal) !== 409) return { kind: 'retry' };
  const invoice = made.invoices?.find(({ id }) => rows.get('invoices', id));
  if (invoice) return { kind: 'seeInvoice', id: invoice.id };
  return current ? { kind: 'seeAppointment', id: current.id } : { kind: 'retry' };
}
