import { asSeen } from '@hourwell/core';
import { expect, test } from 'vitest';
import { offlinePhone, signedInPhone } from './TestPhone';

function owingInvoice(practice) {
  const session = practice.book('2027-01-10 09:00');
  practice.run('complete', asSeen(session));
  const input = { id: practice.newId(), appointmentIds: [session.id] };
  return practice.run('issueInvoice', input).invoices[0];
}

test('a booking and a payment whose replies are lost exist once each after a restart', async () => {
  const { practice, phone } = await signedInPhone();
  const { id: invoiceId, clientId } = owingInvoice(practice);
  await phone.sync();
  phone.network.weather = () => 'lostReply';
  phone.issue('book', practice.booking('2027-01-11 10:00'));
  phone.issue('addPayment', { id: practice.newId(), clientId, amount: 20000, method: 'card' });
  await phone.sync();

  phone.network.weather = (route) => (route === 'send' ? 'lostReply' : 'success');
  await phone.restart();
  await phone.sync();

  expect(phone.queue).toEqual([]);
  for (const rows of [practice.rows, phone.rows]) {
    expect(rows.where('appointments', 'clientId', clientId)).toHaveLength(2);
    expect(rows.get('invoices', invoiceId).paid).toBe(20000);
  }
});

test('a command that meets its own effect among the rows is neither failed nor shown twice', async () => {
  const { server, practice, phone } = await signedInPhone();
  const booking = practice.booking('2027-01-11 10:00');
  server.answers.set('/appointments', () => ({ appointments: practice.rows.all('appointments') }));
  phone.network.weather = (route) => (route === 'read' ? 'success' : 'lostReply');
  phone.issue('book', booking);
  await phone.sync();

  await phone.account.reads.fetchRows('/appointments');
  expect(phone.view.steps[0].outcome.refusal.code).toBe('idTaken');
  expect(phone.markOf('appointments', booking.id)).toBe('pending');
  expect(phone.view.unplaced).toEqual([]);

  phone.network.weather = () => 'success';
  await phone.sync();
  expect(phone.queue).toEqual([]);
});

test('a stored reply does not undo a newer row', async () => {
  const { server, practice, phone } = await signedInPhone();
  const booking = practice.booking('2027-01-11 10:00');
  server.answers.set('/appointments', () => ({ appointments: practice.rows.all('appointments') }));
  phone.network.weather = (route) => (route === 'read' ? 'success' : 'lostReply');
  phone.issue('book', booking);
  await phone.sync();
  practice.run('cancel', { id: booking.id, by: 'client' });
  await phone.account.reads.fetchRows('/appointments');

  phone.network.plan('send', 'success');
  await phone.sync();
  expect(phone.queue).toEqual([]);
  expect(phone.rows.get('appointments', booking.id).status).toBe('cancelled');
});

test.each(['networkFailure', 'tooFast'])(
  'nothing overtakes a command held up by %s',
  async (fault) => {
    const { server, practice, phone } = await offlinePhone();
    const bookings = ['10:00', '12:00'].map((time) => practice.booking(`2027-01-11 ${time}`));
    for (const booking of bookings) phone.issue('book', booking);
    await phone.sync();

    phone.network.plan('send', fault);
    await phone.setOnline(true);
    expect(phone.queue).toEqual(['book pending', 'book pending']);
    expect(phone.account.connection.status.getState()).toMatchObject({
      offline: false,
      retrying: true,
    });

    await phone.sync();
    expect(server.applied.map(({ command }) => command.input)).toEqual(bookings);
  },
);
