import { z } from 'zod';
import { existing, requireNewId, visible } from '../access/guards';
import { advance, appointmentFor, expectField, onAppointmentSchema } from '../appointments/record';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { idField, reasonField } from '../fields';
import { limits } from '../limits';
import { NO_MONEY, subtractMoney, sumMoney, type Money } from '../money/money';
import type { Changes } from '../rows/changes';
import type { RowReader } from '../rows/reader';
import type { Appointment, Invoice, InvoiceLine, InvoiceStatus } from '../rows/tables';
import { toInstant } from '../time/clock';
import { byStart } from '../time/spans';
import { dayAt } from '../time/zones';

export function invoiceStatusOf(total: Money, paid: Money): InvoiceStatus {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'partial' : 'unpaid';
}

export function balanceOf({ status, total, paid }: Invoice): Money {
  return status === 'void' ? NO_MONEY : subtractMoney(total, paid);
}

/** What a session puts on an invoice: nothing if a package covers it. */
export function chargeFor({ packageUseId, price }: Appointment): Money {
  return packageUseId ? NO_MONEY : price;
}

/** Sessions can share an invoice when this is the same for them. */
export function invoiceGroupOf({ clientId, practitionerId, branchId }: Appointment): string {
  return `${clientId} ${practitionerId} ${branchId}`;
}

export function requireTotal(total: Money, expect: z.output<typeof expectField>): void {
  if ((expect?.total ?? total) !== total) refuse('totalChanged', { amount: total });
}

function lineFor(rows: RowReader, session: Appointment): InvoiceLine {
  const { id, serviceId, start, day, ending, packageUseId } = session;
  const attended = packageUseId ? 'package' : 'session';
  return {
    appointmentId: id,
    serviceId,
    serviceName: existing(rows, 'services', serviceId).name,
    start,
    day,
    kind: ending === 'missed' || ending === 'lateCancellation' ? ending : attended,
    amount: chargeFor(session),
  };
}

export const issueInvoiceSchema = z.object({
  id: idField,
  appointmentIds: z
    .array(idField)
    .min(1)
    .max(limits.sessionsPerInvoice)
    .refine((ids) => new Set(ids).size === ids.length, 'A session is listed twice'),
  expect: expectField,
});
type IssueInvoice = z.output<typeof issueInvoiceSchema>;

function issue(
  context: RuleContext,
  { id, appointmentIds, expect }: IssueInvoice,
  action: 'invoice' | 'billNoShow',
): void {
  const { rows, now } = context;
  requireNewId(rows, 'invoices', id);
  // Asking for all before judging any lets the server load them in one query.
  for (const appointmentId of appointmentIds) rows.get('appointments', appointmentId);
  const sessions = appointmentIds
    .map((appointmentId) => appointmentFor(context, { id: appointmentId, expect }, action))
    .sort(byStart);
  const [first] = sessions;
  if (!first || new Set(sessions.map(invoiceGroupOf)).size > 1) refuse('mixedInvoice');

  const { clientId, practitionerId, branchId } = first;
  const lines = sessions.map((session) => lineFor(rows, session));
  const total = sumMoney(lines.map((line) => line.amount));
  requireTotal(total, expect);
  rows.put('invoices', {
    id,
    version: 0,
    clientId,
    practitionerId,
    branchId,
    appointmentIds: sessions.map((session) => session.id),
    lines,
    number: null,
    total,
    paid: NO_MONEY,
    status: invoiceStatusOf(total, NO_MONEY),
    issuedAt: toInstant(now),
    day: dayAt(now, existing(rows, 'branches', branchId).timezone),
    voidReason: null,
  });
  for (const session of sessions)
    advance(context, session, action, { invoiceId: id, feeWaived: false });
}

export function issueInvoice(context: RuleContext, input: IssueInvoice): void {
  issue(context, input, 'invoice');
}

export const billNoShowSchema = onAppointmentSchema.extend({ invoiceId: idField });

export function billNoShow(
  context: RuleContext,
  { id, invoiceId, expect }: z.output<typeof billNoShowSchema>,
): void {
  issue(context, { id: invoiceId, appointmentIds: [id], expect }, 'billNoShow');
}

export const voidInvoiceSchema = z.object({ id: idField, reason: reasonField });

export function canVoid({ status, paid }: Invoice): boolean {
  return status !== 'void' && paid === 0;
}

export function voidInvoice(
  context: RuleContext,
  { id, reason }: z.output<typeof voidInvoiceSchema>,
): void {
  const { rows } = context;
  const sessions = rows.where('appointments', 'invoiceId', id);
  const invoice = visible(context, 'invoices', id);
  if (!canVoid(invoice)) refuse(invoice.status === 'void' ? 'invoiceVoid' : 'invoiceHasPayments');
  rows.put('invoices', { ...invoice, status: 'void', voidReason: reason });
  for (const session of sessions)
    advance(context, session, 'voidInvoice', { invoiceId: null, reason });
}

/** The server's last step in a write: new invoices get the numbers after the business's last. */
export function numberInvoices(
  changes: Changes,
  lastNumber: number,
): { changes: Changes; lastNumber: number } {
  let number = lastNumber;
  const invoices = changes.invoices?.map((invoice) =>
    invoice.number ? invoice : { ...invoice, number: `INV-${String(++number).padStart(5, '0')}` },
  );
  return { changes: invoices ? { ...changes, invoices } : changes, lastNumber: number };
}
