import { DAY_MS } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { verdictOf } from './support/caller';
import { at, makeClinic, signIn } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

const week = { from: '2027-01-11', to: '2027-01-17' };

test('a range of appointments includes both its days and comes in order', async () => {
  const { maya, jonas, book } = await makeClinic(server);
  const last = await book('2027-01-17 17:00');
  const first = await book('2027-01-11 09:00');
  await book('2027-01-10 17:00');
  await book('2027-01-18 09:00');

  expect(await maya.read('/appointments', week)).toEqual({ appointments: [first, last] });
  expect(await jonas.read('/appointments', week)).toEqual({ appointments: [] });
});

test("a colleague's week is for a manager alone, with other branches as Busy", async () => {
  const { maya, jonas, ruth, ids, book } = await makeClinic(server);
  const here = await book('2027-01-11 10:00');
  const { id, version, branchId, start, end } = await book('2027-01-12 10:00', {
    branchId: ids.annex,
  });
  const cancelled = await book('2027-01-13 10:00', { branchId });
  await maya.run('cancel', { id: cancelled.id, by: 'client' });
  const query = { ...week, practitionerId: maya.id };

  expect(await ruth.read('/appointments', query)).toEqual({
    appointments: [here],
    busy: [{ id, version, practitionerId: maya.id, branchId, start, end }],
  });
  expect(verdictOf(await jonas.get('/appointments', query))).toBe('403 notPermitted');
});

test('a week too old for a first load comes with its blocks', async () => {
  const clinic = await makeClinic(server);
  const range = { start: at('2027-01-11 12:00'), end: at('2027-01-11 13:00') };
  await clinic.jonas.run('addOverride', { id: randomUUID(), kind: 'blocked', ...range });
  server.now += 200 * DAY_MS;
  const jonas = await signIn(server, clinic.jonas.email);

  expect((await jonas.pullPage()).slotOverrides).toBeUndefined();
  expect((await jonas.read('/appointments', week)).slotOverrides).toMatchObject([range]);
});

test('an appointment and its invoice each come with the other, the payments and the client', async () => {
  const { maya, jonas, client, invoice, payment } = await makeClinic(server);
  const owing = await invoice('2027-01-10 10:00');
  const paid = await maya.run('addPayment', payment(owing, 100));
  const [id] = owing.appointmentIds;

  for (const path of [`/appointments/${id}`, `/invoices/${owing.id}`]) {
    expect(await maya.read(path)).toMatchObject({
      ...paid,
      clients: [client],
      appointments: [{ id }],
    });
    expect(verdictOf(await jonas.get(path))).toBe('404 notFound');
  }
});

test("a client's history holds only what the reader may see, and no trace of the rest", async () => {
  const { jonas, ruth, client, ids, book, invoice } = await makeClinic(server);
  const here = await invoice('2027-01-10 10:00');
  await invoice('2027-01-10 12:00', { branchId: ids.annex });
  await book('2027-01-12 10:00', { branchId: ids.annex });
  const path = `/clients/${client.id}/history`;

  expect(await ruth.read(path)).toEqual({
    clients: [client],
    invoices: [here],
    appointments: [expect.objectContaining({ invoiceId: here.id })],
  });
  expect(verdictOf(await jonas.get(path))).toBe('404 notFound');
});

test('a practitioner lists the clients they added or have an appointment with', async () => {
  const { maya, jonas, ruth, requested } = await makeClinic(server);
  await requested('2027-01-11 10:00', { practitioner: 'jonas' });
  await requested('2027-01-11 10:00', { branch: 'annex', client: { key: 'z', name: 'Zoe Lind' } });
  const namesFor = async (person) =>
    (await person.read('/clients')).clients.map(({ name }) => name).sort();

  expect(await namesFor(maya)).toEqual(['Ayla Demir', 'Zoe Lind']);
  expect(await namesFor(jonas)).toEqual(['Noor Haddad']);
  expect(await namesFor(ruth)).toEqual(['Noor Haddad']);
});
