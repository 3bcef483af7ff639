import type { Refusal } from '../commands/refusals';
import { refusal } from '../commands/refuse';
import type { Appointment, HistoryAction, Status } from '../rows/tables';

export type Action = Exclude<HistoryAction, 'request' | 'book'>;

/** For each status, what may be done and where it leads. Nothing leads back to Pending. */
const transitions: Record<Status, Partial<Record<Action, Status>>> = {
  pending: { accept: 'scheduled', decline: 'cancelled', move: 'pending' },
  scheduled: {
    move: 'scheduled',
    complete: 'completed',
    noShow: 'noShow',
    lateCancel: 'noShow',
    cancel: 'cancelled',
  },
  completed: { invoice: 'completed', voidInvoice: 'completed', reopen: 'scheduled' },
  noShow: { billNoShow: 'noShow', waive: 'noShow', voidInvoice: 'noShow', reopen: 'scheduled' },
  cancelled: { reopen: 'scheduled' },
};

/** The status that an action leads to, or why it cannot be taken. */
export function outcomeOf(appointment: Appointment, action: Action): Status | Refusal {
  const next = transitions[appointment.status][action];
  if (!next) return refusal('wrongStatus', { status: appointment.status });
  if (appointment.invoiceId && action !== 'voidInvoice') return refusal('alreadyInvoiced');
  if (action === 'reopen' && appointment.ending === 'declined') return refusal('declinedForGood');
  if (action === 'waive' && appointment.feeWaived) return refusal('alreadyWaived');
  return next;
}

/** Whether a screen offers the action. */
export function allows(appointment: Appointment, action: Action): boolean {
  return typeof outcomeOf(appointment, action) === 'string';
}

/** Whether a booking in this status keeps others out of its time. */
export function holdsTime(status: Status): boolean {
  return status === 'pending' || status === 'scheduled';
}
