import { addDays } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeCaller } from './support/caller';
import { makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

/** Sends all at once, half of them through a second server. */
async function atOnce(person, count, send) {
  const callers = [person, makeCaller(await server.another(), person.token)];
  return Promise.all(Array.from({ length: count }, (_, index) => send(callers[index % 2], index)));
}

const bookDays = ({ book }, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => book(`${addDays('2027-01-11', index)} 10:00`)),
  );

test('50 simultaneous bookings of one slot leave one appointment and 49 clear refusals', async () => {
  const { maya, booking } = await makeClinic(server);

  const replies = await atOnce(maya, 50, (phone) =>
    phone.attempt('book', booking('2027-01-11 10:00')),
  );

  expect(replies.filter(({ status }) => status === 409).map(({ body }) => body.message)).toEqual(
    Array(49).fill('That time overlaps the booking at 10:00–11:00.'),
  );
  const day = { from: '2027-01-11', to: '2027-01-11' };
  expect((await maya.read('/appointments', day)).appointments).toHaveLength(1);
});

test('50 simultaneous full payments leave one', async () => {
  const { maya, invoice, payment } = await makeClinic(server);
  const owing = await invoice('2027-01-10 10:00');

  const verdicts = await atOnce(maya, 50, (phone) =>
    phone.verdict('addPayment', payment(owing, 70000)),
  );

  expect(verdicts.sort()).toEqual(['200', ...Array(49).fill('409 nothingOwed')]);
  expect(await maya.read(`/invoices/${owing.id}`)).toMatchObject({
    invoices: [{ status: 'paid', paid: 70000 }],
    payments: [{ amount: 70000 }],
  });
});

test('a command sent 20 times at once is applied once, and each sender gets its reply', async () => {
  const { maya, invoice, payment } = await makeClinic(server);
  const sent = payment(await invoice('2027-01-10 10:00'), 100);

  const replies = await atOnce(maya, 20, (phone) => phone.run('addPayment', sent, { key: 'once' }));

  expect(replies).toEqual(Array(20).fill(replies[0]));
  expect((await maya.read(`/invoices/${sent.invoiceId}`)).invoices).toMatchObject([{ paid: 100 }]);
});

test('simultaneous invoices, half of them refused, are numbered without a gap', async () => {
  const clinic = await makeClinic(server);
  const sessions = await bookDays(clinic, 9);
  await Promise.all(sessions.map(({ id }) => clinic.maya.run('complete', { id })));

  const replies = await atOnce(clinic.maya, 18, (phone, index) =>
    phone.attempt('issueInvoice', { id: randomUUID(), appointmentIds: [sessions[index % 9].id] }),
  );

  expect(replies.flatMap(({ body }) => body.invoices?.[0].number ?? []).sort()).toEqual(
    sessions.map((_, index) => `INV-0000${index + 1}`),
  );
});

test('simultaneous completions use no more sessions than a package holds', async () => {
  const clinic = await makeClinic(server);
  const grant = { key: 'p', client: clinic.client.id, service: 'individual', totalSessions: 3 };
  await server.admin.grantPackage(clinic.file.key, grant);
  const sessions = await bookDays(clinic, 10);

  const replies = await atOnce(clinic.maya, 10, (phone, index) =>
    phone.run('complete', { id: sessions[index].id }),
  );

  expect(
    replies.flatMap(({ appointments }) => appointments[0].packageSession ?? []).sort(),
  ).toEqual([1, 2, 3]);
});
