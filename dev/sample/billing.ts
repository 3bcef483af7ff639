import { addDays, balanceOf, dayAt, existing, type Id, type PaymentMethod } from '@hourwell/core';
import type { Treatment } from './treatment';

const SESSIONS_PER_BATCH = 3;

/** Invoices the client's completed sessions, once there are enough of them. */
export function invoiceSessions({ sim, who, client }: Treatment, atLeast = 1): Id | null {
  const appointmentIds = sim.rows
    .where('appointments', 'clientId', client.id)
    .filter((session) => session.status === 'completed' && !session.invoiceId)
    .map(({ id }) => id);
  if (appointmentIds.length < atLeast) return null;
  const id = sim.newId();
  sim.run(who, 'issueInvoice', { id, appointmentIds });
  return id;
}

/** Pays a share of what an invoice still owes. */
export function pay(treatment: Treatment, invoiceId: Id, method: PaymentMethod, share = 1): void {
  const { sim, who, client } = treatment;
  const amount = Math.round(balanceOf(existing(sim.rows, 'invoices', invoiceId)) * share);
  if (amount === 0) return;
  sim.run(who, 'addPayment', { id: sim.newId(), clientId: client.id, invoiceId, amount, method });
}

export function payLater(treatment: Treatment, invoiceId: Id): void {
  const { sim } = treatment;
  const day = addDays(dayAt(sim.now, sim.zone), sim.dice.between(2, 9));
  sim.at(sim.timeOf(day, '08:15'), () => pay(treatment, invoiceId, 'transfer'));
}

/** Invoices what is due and has the client pay it in their usual way. */
export function settleUp(treatment: Treatment, { final = false } = {}): void {
  const { sim, habit } = treatment;
  const waits = habit === 'inBatches' && !final;
  const invoiceId = invoiceSessions(treatment, waits ? SESSIONS_PER_BATCH : 1);
  if (!invoiceId) return;
  if (habit === 'card' || habit === 'cash') {
    const isShort = habit === 'cash' && sim.dice.percent(8);
    pay(treatment, invoiceId, habit, isShort ? 0.6 : 1);
    if (!isShort) return;
  }
  payLater(treatment, invoiceId);
}
