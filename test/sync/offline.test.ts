import { DAY_MS, asSeen } from '@hourwell/core';
import { expect, test, vi } from 'vitest';
import { offlinePhone, signedInPhone } from './TestPhone';

test('a change shows before the server has answered, and loses its mark when it has', async () => {
  const { practice, phone } = await signedInPhone();
  const answer = phone.network.delay('send');
  const booking = practice.booking('2027-01-11 10:00');

  phone.issue('book', booking);
  expect(phone.rows.get('appointments', booking.id).status).toBe('scheduled');
  await vi.waitFor(() => expect(practice.rows.get('appointments', booking.id)).toBeDefined());
  expect(phone.markOf('appointments', booking.id)).toBe('pending');

  answer();
  await phone.sync();
  expect(phone.markOf('appointments', booking.id)).toBe('synced');
});

test('a whole day of work survives a restart without network and then replays in order', async () => {
  const { server, practice, phone } = await offlinePhone();
  const { newId, at } = practice;
  const [client] = phone.issue('addClient', { id: newId(), name: 'İpek Çağlar 🌿' }).clients;
  const booking = practice.booking('2027-01-10 10:00', { clientId: client.id });
  const [booked] = phone.issue('book', booking).appointments;
  const [moved] = phone.issue('move', {
    ...asSeen(booked),
    start: at('2027-01-10 11:00'),
  }).appointments;
  const lunch = { start: at('2027-01-10 13:00'), end: at('2027-01-10 14:00') };
  phone.issue('addOverride', { id: newId(), kind: 'blocked', ...lunch });
  phone.issue('complete', asSeen(moved));
  const [invoice] = phone.issue('issueInvoice', {
    id: newId(),
    appointmentIds: [moved.id],
  }).invoices;
  phone.issue('addPayment', { id: newId(), clientId: client.id, amount: 70000, method: 'cash' });

  await phone.restart();
  await phone.sync();
  expect(phone.account.connection.status.getState().offline).toBe(true);
  expect(phone.rows.get('clients', practice.client.id).name).toBe('Ayla Demir');
  expect(phone.rows.get('invoices', invoice.id)).toMatchObject({ status: 'paid', number: null });
  expect(phone.markOf('invoices', invoice.id)).toBe('pending');

  await phone.setOnline(true);
  expect(server.applied.map(({ command }) => command.type).join(' ')).toBe(
    'addClient book move addOverride complete issueInvoice addPayment',
  );
  await phone.setOnline(false);
  await phone.restart();
  expect(phone.queue).toEqual([]);
  expect(phone.rows.get('clients', client.id).name).toBe('İpek Çağlar 🌿');
  expect(phone.rows.get('invoices', invoice.id)).toMatchObject({
    status: 'paid',
    number: 'INV-00001',
  });
});

test('a booking made yesterday for yesterday still shows and still syncs today', async () => {
  const { practice, phone } = await offlinePhone();
  const booking = practice.booking('2027-01-10 10:00');
  phone.issue('book', booking);

  practice.now += DAY_MS;
  await phone.restart();
  expect(phone.rows.get('appointments', booking.id)).toBeDefined();
  await phone.setOnline(true);
  expect(practice.rows.get('appointments', booking.id).day).toBe('2027-01-10');
});

test('a change that the phone refuses is not queued', async () => {
  const { practice, phone } = await offlinePhone();
  const outcome = phone.account.commands.issue('book', practice.booking('2027-01-11 20:00'));
  expect(outcome.refusal.code).toBe('outsideHours');
  expect(phone.queue).toEqual([]);
});

test('several changes are issued all or none, with one redraw', async () => {
  const { practice, phone } = await offlinePhone();
  const book = (time) => ({ type: 'book', input: practice.booking(`2027-01-11 ${time}`) });
  const redraw = vi.fn();
  phone.account.ledger.view.subscribe(redraw);

  const clashing = phone.account.commands.issueAll([book('10:00'), book('10:30')]);
  expect(clashing).toMatchObject({ ok: false, index: 1, refusal: { code: 'overlap' } });
  expect(phone.queue).toEqual([]);

  phone.account.commands.issueAll([book('10:00'), book('12:00')]);
  expect(phone.queue).toEqual(['book pending', 'book pending']);
  expect(redraw).toHaveBeenCalledTimes(1);
});

test('a preview gives each outcome and the rows after them, and changes nothing', async () => {
  const { practice, phone } = await offlinePhone();
  const inputs = ['10:00', '10:30'].map((time) => practice.booking(`2027-01-11 ${time}`));
  const preview = phone.account.commands.preview(inputs.map((input) => ({ type: 'book', input })));

  expect(preview.outcomes.map(({ ok }) => ok)).toEqual([true, false]);
  expect(preview.rows.get('appointments', inputs[0].id)).toBeDefined();
  expect(phone.rows.get('appointments', inputs[0].id)).toBeUndefined();
});

test('a save that fails is reported, and made up for once there is room', async () => {
  const { practice, phone } = await signedInPhone();
  phone.database.full = true;
  const pulled = practice.book('2027-01-11 09:00');
  await phone.sync();
  await phone.setOnline(false);
  phone.issue('book', practice.booking('2027-01-11 12:00'));
  await phone.sync();
  expect(phone.account.ledger.status.getState().saveFailed).toBe(true);

  phone.database.full = false;
  await phone.sync();
  expect(phone.account.ledger.status.getState().saveFailed).toBe(false);
  await phone.restart();
  expect(phone.queue).toEqual(['book pending']);
  expect(phone.rows.get('appointments', pulled.id)).toEqual(pulled);
});
