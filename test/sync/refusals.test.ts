import { asSeen } from '@hourwell/core';
import { expect, test } from 'vitest';
import { remedyFor } from '@/sync/remedies';
import { offlinePhone, signedInPhone } from './TestPhone';

/** Offline, a session is booked, completed, invoiced and paid, while a rival takes its time. */
async function paidSessionWithRival() {
  const { server, practice, phone } = await offlinePhone();
  const { newId, client } = practice;
  const [booked] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  phone.issue('complete', asSeen(booked));
  const seen = { expect: { total: 70000 } };
  const invoiceId = newId();
  phone.issue('issueInvoice', { id: invoiceId, appointmentIds: [booked.id], ...seen });
  const payment = { clientId: client.id, invoiceId, amount: 70000, method: 'cash', ...seen };
  phone.issue('addPayment', { id: newId(), ...payment });
  phone.issue('addClient', { id: newId(), name: 'Tomas Berg' });
  const rival = practice.request('2027-01-11 10:00');
  return { server, practice, phone, booked, rival, invoiceId };
}

const remedyOf = (phone) => remedyFor(phone.rows, phone.view.steps[0].queued);

test('after a conflict only the commands that depend on it wait, also across a restart', async () => {
  const { server, phone, booked, rival } = await paidSessionWithRival();
  await phone.setOnline(true);
  await phone.restart();
  await phone.sync();

  expect(phone.queue).toEqual([
    'book failed',
    'complete waiting',
    'issueInvoice waiting',
    'addPayment waiting',
  ]);
  expect(server.applied.map(({ command }) => command.type)).toEqual(['addClient']);
  expect(phone.rows.where('appointments', 'clientId', booked.clientId)).toEqual([rival]);
  expect(phone.markOf('appointments', booked.id)).toBe('failed');
  expect(phone.view.unplaced).toMatchObject([
    {
      mark: 'failed',
      key: phone.failedKey,
      appointment: { start: booked.start, status: 'completed' },
    },
  ]);
  expect(remedyOf(phone).kind).toBe('newTime');
});

test('the conflicting booking is on the phone by the time a conflict is shown', async () => {
  const { phone, rival } = await paidSessionWithRival();
  const rivalsWhileRefused = [];
  phone.account.ledger.view.subscribe(({ rows, steps }) => {
    if (steps.some(({ queued }) => queued.refusal))
      rivalsWhileRefused.push(rows.get('appointments', rival.id));
  });
  await phone.setOnline(true);

  expect(rivalsWhileRefused[0]).toEqual(rival);
});

test('a new time keeps the ids, takes a new key, and lets the waiting commands go on', async () => {
  const { server, practice, phone, booked, invoiceId } = await paidSessionWithRival();
  await phone.setOnline(true);
  const { failedKey } = phone;
  const { refusals } = phone.account;

  expect(refusals.reschedule(failedKey, practice.at('2027-01-11 10:30')).refusal.code).toBe(
    'overlap',
  );
  expect(phone.failedKey).toBe(failedKey);

  const start = practice.at('2027-01-11 15:00');
  refusals.reschedule(failedKey, start);
  await phone.sync();
  expect(phone.queue).toEqual([]);
  expect(practice.rows.get('appointments', booked.id)).toMatchObject({
    start,
    status: 'completed',
  });
  expect(practice.rows.get('invoices', invoiceId).status).toBe('paid');
  expect(server.applied.map(({ command }) => command.key)).not.toContain(failedKey);
});

test('a total that has changed and a payment that is now too large each have their remedy', async () => {
  const { server, practice, phone, rival, invoiceId } = await paidSessionWithRival();
  practice.run('decline', { id: rival.id, reason: 'Full' });
  server.change('services', practice.individual.id, { price: 50000 });
  await phone.setOnline(true);

  for (const kind of ['newTotal', 'lowerAmount']) {
    const remedy = remedyOf(phone);
    expect(remedy).toMatchObject({ kind, amount: 50000 });
    phone.account.refusals.mend(phone.failedKey, remedy.fields);
    await phone.sync();
  }
  expect(practice.rows.get('invoices', invoiceId)).toMatchObject({ total: 50000, paid: 50000 });
});

test('discarding a refused command takes those that wait for it, and no others', async () => {
  const { practice, phone } = await paidSessionWithRival();
  phone.issue('book', practice.booking('2027-01-12 10:00'));
  practice.request('2027-01-12 10:00');
  await phone.setOnline(true);

  const { refusals } = phone.account;
  expect(refusals.waitingFor(phone.failedKey)).toHaveLength(3);
  refusals.discard(phone.failedKey);
  await phone.restart();
  expect(phone.queue).toEqual(['book failed']);
  expect(phone.view.unplaced).toMatchObject([{ appointment: { day: '2027-01-12' } }]);
});

test('a booking stays in view as pending when a pull brings a rival before it is sent', async () => {
  const { practice, phone } = await signedInPhone();
  phone.network.weather = (route) => (route === 'send' ? 'networkFailure' : 'success');
  const [booked] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  const rival = practice.request('2027-01-11 10:00');
  await phone.sync();
  expect(phone.view.unplaced).toMatchObject([{ mark: 'pending', appointment: booked }]);

  practice.run('decline', { id: rival.id, reason: 'Full' });
  phone.network.weather = () => 'success';
  await phone.sync();
  expect(practice.rows.get('appointments', booked.id).status).toBe('scheduled');
});

test('a booking into the time that a refused move should have freed waits for that move', async () => {
  const { practice, phone } = await signedInPhone();
  const session = practice.book('2027-01-11 10:00');
  await phone.sync();
  await phone.setOnline(false);
  const start = practice.at('2027-01-11 14:00');
  phone.issue('move', { ...asSeen(session), start });
  phone.issue('book', practice.booking('2027-01-11 10:00'));
  practice.request('2027-01-11 14:00');

  await phone.setOnline(true);
  expect(phone.queue).toEqual(['move failed', 'book waiting']);
  expect(phone.rows.get('appointments', session.id)).toEqual(session);
  expect(phone.view.unplaced).toMatchObject([
    { mark: 'failed', appointment: { start } },
    { mark: 'pending' },
  ]);

  phone.account.refusals.reschedule(phone.failedKey, practice.at('2027-01-11 16:00'));
  await phone.sync();
  expect(phone.queue).toEqual([]);
});

test('a refused booking that the user had already moved goes straight to its later time', async () => {
  const { practice, phone } = await offlinePhone();
  const [booked] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  const start = practice.at('2027-01-11 14:00');
  phone.issue('move', { ...asSeen(booked), start });
  practice.request('2027-01-11 10:00');

  await phone.setOnline(true);
  expect(phone.queue).toEqual([]);
  expect(practice.rows.get('appointments', booked.id).start).toBe(start);
});

test('when a colleague acted first, their change stands and the refusal names them', async () => {
  const { practice, phone } = await signedInPhone();
  const session = practice.book('2027-01-11 10:00');
  await phone.sync();
  await phone.setOnline(false);
  phone.issue('complete', asSeen(session));
  practice.run('cancel', { id: session.id, by: 'practice' }, { actor: practice.manager });

  await phone.setOnline(true);
  expect(phone.view.steps[0].queued.refusal.params.who).toBe('Ruth');
  expect(phone.rows.get('appointments', session.id).status).toBe('cancelled');
  expect(phone.view.unplaced).toEqual([]);
  expect(remedyOf(phone)).toEqual({ kind: 'seeAppointment', id: session.id });
});

test.each(['conflict', 'forbidden'])(
  'a %s is not sent again until the user asks',
  async (fault) => {
    const { practice, phone } = await signedInPhone();
    phone.network.plan('send', fault);
    phone.issue('book', practice.booking('2027-01-11 10:00'));
    await phone.sync();
    await phone.sync();
    expect(phone.queue).toEqual(['book failed']);

    phone.account.refusals.retry(phone.failedKey);
    await phone.sync();
    expect(practice.rows.all('appointments')).toHaveLength(1);
  },
);

test('a payment points to its invoice if a colleague took it, and to the business if it is forbidden', async () => {
  const { server, practice, phone } = await signedInPhone();
  const { id, clientId } = practice.book('2027-01-10 09:00');
  practice.run('complete', { id });
  const [invoice] = practice.run('issueInvoice', {
    id: practice.newId(),
    appointmentIds: [id],
  }).invoices;
  const payment = () => ({ id: practice.newId(), clientId, amount: 70000, method: 'cash' });
  await phone.sync();
  await phone.setOnline(false);
  phone.issue('addPayment', payment());
  practice.run('addPayment', payment(), { actor: practice.manager });

  await phone.setOnline(true);
  expect(remedyOf(phone)).toEqual({ kind: 'seeInvoice', id: invoice.id });

  server.change('businesses', practice.business.id, { canAddPayment: false });
  phone.account.refusals.retry(phone.failedKey);
  await phone.sync();
  expect(remedyOf(phone)).toEqual({ kind: 'askBusiness' });
});

test('a refused booking that was undone offline leaves the queue without a prompt', async () => {
  const { practice, phone } = await offlinePhone();
  const [{ id }] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  phone.issue('undoBooking', { id });
  practice.request('2027-01-11 10:00');
  await phone.setOnline(true);

  expect(phone.queue).toEqual([]);
  expect(phone.view.unplaced).toEqual([]);
});
