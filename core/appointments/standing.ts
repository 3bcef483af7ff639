import { balanceOf } from '../billing/invoices';
import type { Money } from '../money/money';
import type { RowReader } from '../rows/reader';
import type { Appointment } from '../rows/tables';

/** The second mark beside a status: where the session's money stands. */
export type MoneyMark =
  | { kind: 'notInvoiced' | 'undecided' | 'waived' | 'paid' }
  | { kind: 'owing'; balance: Money }
  | { kind: 'package'; session: number; of: number };

export function moneyMarkOf(rows: RowReader, appointment: Appointment): MoneyMark | null {
  const { status, packageUseId, packageSession, invoiceId, feeWaived } = appointment;
  const bought = packageUseId && rows.get('packages', packageUseId);
  if (bought && packageSession)
    return { kind: 'package', session: packageSession, of: bought.totalSessions };
  if (invoiceId) {
    // A phone holds every invoice that still owes, so one that it lacks is paid.
    const invoice = rows.get('invoices', invoiceId);
    const balance = invoice && balanceOf(invoice);
    return balance ? { kind: 'owing', balance } : { kind: 'paid' };
  }
  if (status === 'completed') return { kind: 'notInvoiced' };
  return status === 'noShow' ? { kind: feeWaived ? 'waived' : 'undecided' } : null;
}

export const followUpStages = ['request', 'outcome', 'decision', 'invoice', 'payment'] as const;

/** What a session is waiting for from its practitioner. */
export type FollowUpStage = (typeof followUpStages)[number];

export function followUpOf(
  rows: RowReader,
  appointment: Appointment,
  now: number,
): FollowUpStage | null {
  const { status, end, invoiceId, feeWaived } = appointment;
  if (status === 'pending') return 'request';
  if (status === 'scheduled') return Date.parse(end) <= now ? 'outcome' : null;
  if (invoiceId) {
    const invoice = rows.get('invoices', invoiceId);
    return invoice && balanceOf(invoice) > 0 ? 'payment' : null;
  }
  if (status === 'completed') return 'invoice';
  return status === 'noShow' && !feeWaived ? 'decision' : null;
}
