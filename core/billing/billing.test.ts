import { expect, test } from 'vitest';
import { balanceOf, grantPackage, owedBy } from '../index';
import { makePractice } from '../test/practice';

function completed(p, start, fields) {
  return p.run('complete', { id: p.book(start, fields).id }).appointments[0];
}

function invoice(p, ...sessions) {
  return p.run('issueInvoice', { id: p.newId(), appointmentIds: sessions.map(({ id }) => id) })
    .invoices[0];
}

function payment(p, amount, fields) {
  return { id: p.newId(), clientId: p.client.id, amount, method: 'card', ...fields };
}

function grant(p, totalSessions, expiresAt = null) {
  const terms = {
    id: p.newId(),
    clientId: p.client.id,
    serviceId: p.individual.id,
    totalSessions,
    expiresAt,
  };
  p.asPlatform(grantPackage, terms);
  return terms;
}

test('only a Completed session is invoiced, and a no-show only through Bill no-show', () => {
  const p = makePractice();
  const missed = p.run('noShow', { id: p.book('2027-01-13 10:00').id }).appointments[0];
  const cancelled = p.run('cancel', { id: p.book('2027-01-14 10:00').id, by: 'client' })
    .appointments[0];
  for (const { id } of [
    p.request('2027-01-11 10:00'),
    p.book('2027-01-12 10:00'),
    missed,
    cancelled,
  ]) {
    expect(p.refusalOf('issueInvoice', { id: p.newId(), appointmentIds: [id] })).toBe(
      'wrongStatus',
    );
  }
  invoice(p, completed(p, '2027-01-15 10:00'));
  p.run('billNoShow', { id: missed.id, invoiceId: p.newId() });
  expect(p.rows.all('invoices')).toMatchObject([
    { number: 'INV-00001', total: 70000, lines: [{ kind: 'session' }] },
    { number: 'INV-00002', total: 70000, lines: [{ kind: 'missed' }] },
  ]);
});

test('an invoice covers one branch', () => {
  const p = makePractice();
  const appointmentIds = [
    completed(p, '2027-01-11 10:00').id,
    completed(p, '2027-01-12 10:00', { branchId: p.annex.id }).id,
  ];
  expect(p.refusalOf('issueInvoice', { id: p.newId(), appointmentIds })).toBe('mixedInvoice');
});

test('deleting payments takes an invoice from paid to partial to unpaid, and then it can be voided', () => {
  const p = makePractice();
  const { id } = invoice(p, completed(p, '2027-01-11 10:00', { serviceId: p.couples.id }));
  const [first, second] = [40000, 60000].map((amount) => payment(p, amount, { invoiceId: id }));
  const standing = ({ invoices: [row] }) => [row.status, balanceOf(row)];
  expect(standing(p.run('addPayment', first))).toEqual(['partial', 60000]);
  expect(standing(p.run('addPayment', second))).toEqual(['paid', 0]);
  expect(standing(p.run('deletePayment', first))).toEqual(['partial', 40000]);
  expect(p.refusalOf('voidInvoice', { id, reason: 'Slip' })).toBe('invoiceHasPayments');
  expect(standing(p.run('deletePayment', second))).toEqual(['unpaid', 100000]);
  expect(standing(p.run('voidInvoice', { id, reason: 'Slip' }))).toEqual(['void', 0]);
  expect(p.refusalOf('addPayment', payment(p, 1, { invoiceId: id }))).toBe('invoiceVoid');
});

test('a payment with no invoice chosen pays the oldest first, to the cent', () => {
  const p = makePractice();
  const older = invoice(p, completed(p, '2027-01-12 10:00'));
  p.now += 60_000;
  p.run('setSpecialPrice', { clientId: p.client.id, serviceId: p.individual.id, amount: 50000 });
  const newer = invoice(p, completed(p, '2027-01-11 10:00'));
  expect(p.run('addPayment', payment(p, 119999)).payments).toMatchObject([
    { invoiceId: older.id, amount: 70000 },
    { invoiceId: newer.id, amount: 49999 },
  ]);
  expect(owedBy(p.rows, p.me, p.client.id)).toBe(1);
  expect(p.attempt('addPayment', payment(p, 2)).refusal.message).toBe(
    'That is more than the 0.01 still owed.',
  );
  expect(p.refusalOf('addPayment', payment(p, 0))).toBe('malformed');
});

test('within an invoice, money pays the oldest session first', () => {
  const p = makePractice();
  const later = completed(p, '2027-01-12 10:00', { serviceId: p.couples.id });
  const earlier = completed(p, '2027-01-11 10:00');
  invoice(p, later, earlier);
  expect(p.run('addPayment', payment(p, 80000)).payments[0].split).toEqual([
    { appointmentId: earlier.id, serviceId: p.individual.id, amount: 70000 },
    { appointmentId: later.id, serviceId: p.couples.id, amount: 10000 },
  ]);
});

test('a payment may be dated earlier, or later today, but not on a later day at the branch', () => {
  const p = makePractice();
  invoice(p, completed(p, '2027-01-11 10:00'));
  const dated = (wallClock) =>
    p.attempt('addPayment', payment(p, 100, { paidAt: p.at(wallClock) }));
  expect(dated('2027-01-01 00:30').changes.payments[0].day).toBe('2027-01-01');
  expect(dated('2027-01-10 23:30').ok).toBe(true);
  expect(dated('2027-01-11 00:00').refusal.code).toBe('paidInFuture');
});

test('the payment flags bind managers too', () => {
  const p = makePractice({ canAddPayment: false, canDeletePayment: false });
  expect(p.refusalOf('addPayment', payment(p, 1), { actor: p.manager })).toBe(
    'addPaymentForbidden',
  );
  expect(p.refusalOf('deletePayment', payment(p, 1), { actor: p.manager })).toBe(
    'deletePaymentForbidden',
  );
});

test('the last session of a package is invoiced at 0, and the next costs the full price', () => {
  const p = makePractice();
  const terms = grant(p, 1);
  const covered = completed(p, '2027-01-11 10:00');
  expect(p.refusalOf('complete', { id: covered.id })).toBe('wrongStatus');
  expect(covered).toMatchObject({ price: 70000, packageUseId: terms.id, packageSession: 1 });
  expect(invoice(p, covered)).toMatchObject({ total: 0, status: 'paid' });
  expect(invoice(p, completed(p, '2027-01-12 10:00')).total).toBe(70000);
  expect(p.asPlatform(grantPackage, { ...terms, serviceId: p.couples.id }).refusal.code).toBe(
    'packageInUse',
  );
});

test('the unexpired package that expires first is used, and Reopen gives the session back', () => {
  const p = makePractice();
  grant(p, 5);
  grant(p, 5, '2027-01-10');
  const soonest = grant(p, 5, '2027-01-11');
  const session = completed(p, '2027-01-11 17:00');
  expect(session.packageUseId).toBe(soonest.id);
  expect(p.run('reopen', { id: session.id }).packages).toMatchObject([
    { id: soonest.id, usedSessions: 0 },
  ]);
  expect(p.run('noShow', { id: session.id }).packages).toBeUndefined();
});

test('a reused payment id cannot overwrite the remaining rows of a split payment', () => {
  const practice = makePractice();
  invoice(practice, completed(practice, '2027-01-11 10:00'));
  invoice(practice, completed(practice, '2027-01-12 10:00'));
  const input = payment(practice, 80000);
  practice.run('addPayment', input);
  practice.run('deletePayment', { id: input.id });

  expect(practice.refusalOf('addPayment', input)).toBe('idTaken');
});
