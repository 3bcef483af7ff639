import { z } from 'zod';
import { existing, requireNewId, visible } from '../access/guards';
import { oversees, type Viewer } from '../access/visibility';
import { expectField } from '../appointments/record';
import { refuse } from '../commands/refuse';
import type { RuleContext } from '../commands/rule';
import { fieldMessages, idField, instantField, makeOmittable, moneyField } from '../fields';
import { derivedId, type Id } from '../ids';
import { allocate, subtractMoney, sumMoney, type Money } from '../money/money';
import type { Draft } from '../rows/Draft';
import type { RowReader } from '../rows/reader';
import { paymentMethods, type Invoice, type PaymentShare } from '../rows/tables';
import { toInstant } from '../time/clock';
import { dayAt } from '../time/zones';
import { balanceOf, invoiceStatusOf, requireTotal } from './invoices';

/** The client's invoices that the viewer may see and that still owe something, oldest first. */
export function owingInvoices(rows: RowReader, viewer: Viewer, clientId: Id): Invoice[] {
  // Numbers cannot break a tie, since the phone does not know them yet.
  const age = ({ issuedAt, lines, id }: Invoice): string => `${issuedAt} ${lines[0]?.start} ${id}`;
  return rows
    .where('invoices', 'clientId', clientId)
    .filter((invoice) => balanceOf(invoice) > 0 && oversees(viewer, invoice))
    .sort((a, b) => (age(a) < age(b) ? -1 : 1));
}

export function owedBy(rows: RowReader, viewer: Viewer, clientId: Id): Money {
  return sumMoney(owingInvoices(rows, viewer, clientId).map(balanceOf));
}

/** Within an invoice, money pays the oldest session that is not yet paid for. */
function splitOver(rows: RowReader, invoice: Invoice, amount: Money): PaymentShare[] {
  const earlier = rows.where('payments', 'invoiceId', invoice.id).flatMap(({ split }) => split);
  return allocate(amount, invoice.lines, (line) => {
    const shares = earlier.filter((share) => share.appointmentId === line.appointmentId);
    return subtractMoney(line.amount, sumMoney(shares.map((share) => share.amount)));
  }).map(({ item: { appointmentId, serviceId }, amount: share }) => ({
    appointmentId,
    serviceId,
    amount: share,
  }));
}

function setPaid(rows: Draft, invoice: Invoice, paid: Money): void {
  rows.put('invoices', { ...invoice, paid, status: invoiceStatusOf(invoice.total, paid) });
}

export const addPaymentSchema = z.object({
  id: idField,
  clientId: idField,
  invoiceId: idField.nullish(),
  amount: moneyField.refine((amount) => amount > 0, fieldMessages.amountNotPositive),
  method: z.enum(paymentMethods),
  paidAt: makeOmittable(instantField),
  expect: expectField,
});
type AddPayment = z.output<typeof addPaymentSchema>;

function invoicesToPay(
  context: RuleContext,
  { clientId, invoiceId, expect }: AddPayment,
): Invoice[] {
  if (!invoiceId)
    return owingInvoices(context.rows, context.actor, visible(context, 'clients', clientId).id);
  const invoice = visible(context, 'invoices', invoiceId);
  if (invoice.clientId !== clientId) refuse('notFound', { thing: 'invoice' });
  if (invoice.status === 'void') refuse('invoiceVoid');
  requireTotal(invoice.total, expect);
  return [invoice];
}

export function addPayment(context: RuleContext, input: AddPayment): void {
  const { rows, business, actor, now } = context;
  if (!business.canAddPayment) refuse('addPaymentForbidden');
  requireNewId(rows, 'payments', input.id);
  const invoices = invoicesToPay(context, input);
  const owed = sumMoney(invoices.map(balanceOf));
  if (owed === 0) refuse('nothingOwed');
  if (input.amount > owed) refuse('overpayment', { amount: owed });

  const paidAt = input.paidAt ?? toInstant(now);
  allocate(input.amount, invoices, balanceOf).forEach(({ item: invoice, amount }, index) => {
    const { clientId, practitionerId, branchId } = invoice;
    const { timezone } = existing(rows, 'branches', branchId);
    const day = dayAt(Date.parse(paidAt), timezone);
    if (day > dayAt(now, timezone)) refuse('paidInFuture');
    const id = index === 0 ? input.id : derivedId(input.id, invoice.id);
    // `input.id` is unused again once its row is deleted, but the rows derived from it may remain.
    requireNewId(rows, 'payments', id);
    rows.put('payments', {
      id,
      version: 0,
      clientId,
      practitionerId,
      branchId,
      invoiceId: invoice.id,
      amount,
      split: splitOver(rows, invoice, amount),
      method: input.method,
      paidAt,
      day,
      createdBy: actor.id,
    });
    setPaid(rows, invoice, sumMoney([invoice.paid, amount]));
  });
}

export const deletePaymentSchema = z.object({ id: idField });

export function deletePayment(
  context: RuleContext,
  { id }: z.output<typeof deletePaymentSchema>,
): void {
  const { rows, business } = context;
  if (!business.canDeletePayment) refuse('deletePaymentForbidden');
  const payment = visible(context, 'payments', id);
  const invoice = existing(rows, 'invoices', payment.invoiceId);
  rows.remove('payments', id);
  setPaid(rows, invoice, subtractMoney(invoice.paid, payment.amount));
}
