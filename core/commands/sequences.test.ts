import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  attendanceOf,
  clockOfMinute,
  grantPackage,
  holdsTime,
  overlaps,
  requestAppointment,
  spanOf,
} from '../index';
import { makePractice } from '../test/practice';

const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);

/** Every step aims at a row in any state, so most pairs of state and action come up. */
function stepsFor(p, pick, amount) {
  const oneOf = (table, offset = 0) => {
    const rows = p.rows.all(table);
    return rows[rows.length - 1 - ((pick + offset) % Math.min(rows.length, 4))]?.id ?? p.newId();
  };
  const wallClock = `2027-01-10 ${clockOfMinute(540 + (amount % 16) * 30)}`;
  const id = oneOf('appointments');
  const pay = { id: p.newId(), clientId: p.client.id, amount, method: 'cash' };
  return {
    book: () => p.attempt('book', p.booking(wallClock)),
    bookCouple: () => p.attempt('book', p.booking(wallClock, { serviceId: p.couples.id })),
    request: () =>
      p.asPlatform(requestAppointment, {
        ...p.booking(wallClock),
        practitionerId: p.me.id,
        client: p.client,
      }),
    accept: () => p.attempt('accept', { id }),
    decline: () => p.attempt('decline', { id, reason: 'No' }),
    move: () => p.attempt('move', { id, start: p.at(wallClock) }),
    complete: () => p.attempt('complete', { id }),
    noShow: () => p.attempt('noShow', { id }),
    cancel: () => p.attempt('cancel', { id, by: 'client', late: pick % 2 === 0 }),
    waive: () => p.attempt('waive', { id }),
    reopen: () => p.attempt('reopen', { id }),
    billNoShow: () => p.attempt('billNoShow', { id, invoiceId: p.newId() }),
    invoiceOne: () => p.attempt('issueInvoice', { id: p.newId(), appointmentIds: [id] }),
    invoiceTwo: () =>
      p.attempt('issueInvoice', { id: p.newId(), appointmentIds: [id, oneOf('appointments', 1)] }),
    void: () => p.attempt('voidInvoice', { id: oneOf('invoices'), reason: 'Slip' }),
    payInvoice: () => p.attempt('addPayment', { ...pay, invoiceId: oneOf('invoices') }),
    payAny: () => p.attempt('addPayment', pay),
    deletePayment: () => p.attempt('deletePayment', { id: oneOf('payments') }),
  };
}

function expectSoundSessions({ rows, client }) {
  const sessions = rows.all('appointments');
  const holding = sessions.filter(({ status }) => holdsTime(status)).map(spanOf);
  for (const span of holding)
    expect(holding.filter((other) => overlaps(other, span))).toHaveLength(1);
  for (const { history, status } of sessions) {
    expect(history.map(({ to }) => to)).toEqual([
      ...history.slice(1).map(({ from }) => from),
      status,
    ]);
    expect(history.filter(({ from, to }) => to === 'pending' && from && from !== to)).toEqual([]);
  }
  for (const { id, usedSessions, totalSessions } of rows.all('packages')) {
    expect(usedSessions).toBe(sessions.filter(({ packageUseId }) => packageUseId === id).length);
    expect(usedSessions).toBeLessThanOrEqual(totalSessions);
  }
  const count = (wanted) => sessions.filter(({ status }) => status === wanted).length;
  expect(attendanceOf(rows, client.id)).toMatchObject({
    attended: count('completed'),
    due: count('completed') + count('noShow'),
  });
}

function expectSoundMoney({ rows }) {
  const live = rows.all('invoices').filter(({ status }) => status !== 'void');
  for (const { id, invoiceId } of rows.all('appointments')) {
    const covering = live.filter(({ appointmentIds }) => appointmentIds.includes(id));
    expect(covering.map((invoice) => invoice.id)).toEqual(invoiceId ? [invoiceId] : []);
  }
  for (const invoice of rows.all('invoices')) {
    const payments = rows.where('payments', 'invoiceId', invoice.id);
    const shares = payments.flatMap(({ split }) => split);
    expect([sum(payments), sum(shares), sum(invoice.lines)]).toEqual([
      invoice.paid,
      invoice.paid,
      invoice.total,
    ]);
    for (const line of invoice.lines) {
      const paid = sum(shares.filter(({ appointmentId }) => appointmentId === line.appointmentId));
      expect(paid).toBeLessThanOrEqual(invoice.status === 'void' ? 0 : line.amount);
    }
  }
}

test('no sequence of commands double-books, returns to Pending, overuses a package, invoices twice or overpays', () => {
  const names = Object.keys(stepsFor(makePractice(), 0, 1));
  const step = fc.noBias(
    fc.tuple(
      fc.constantFrom(...names, 'complete', 'complete'),
      fc.nat(3),
      fc.integer({ min: 1, max: 90000 }),
    ),
  );
  const succeeded = new Set();
  fc.assert(
    fc.property(fc.array(step, { minLength: 60, maxLength: 120 }), (steps) => {
      const p = makePractice();
      p.asPlatform(grantPackage, {
        id: p.newId(),
        clientId: p.client.id,
        serviceId: p.individual.id,
        totalSessions: 2,
        expiresAt: null,
      });
      for (const [name, pick, amount] of steps) {
        if (!stepsFor(p, pick, amount)[name]().ok) continue;
        succeeded.add(name);
        expectSoundSessions(p);
        expectSoundMoney(p);
      }
    }),
  );
  expect(succeeded).toEqual(new Set(names));
});
