import { RowStore, commands, requestFor, timeAt, toInstant, undoOfOverrides } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { verdictOf } from './support/caller';
import { at, makeClinic } from './support/clinic';
import { START, serveForTests } from './support/server';

const server = serveForTests();

test('every command in the catalog has its route, which needs an Idempotency-Key', async () => {
  const { maya } = await makeClinic(server);
  for (const type of Object.keys(commands)) {
    const { method, path, body } = requestFor({ type, input: {} });
    expect((await maya.request(method, path, body)).body.message, type).toMatch(/^Idempotency-Key/);
  }
});

describe('a payment', () => {
  test('of 600 settles an invoice of 1000 with 400 paid, and deleting it makes that partial', async () => {
    const { maya, ids, invoice, payment } = await makeClinic(server);
    const owing = await invoice('2027-01-10 10:00', { serviceId: ids.couples });
    await maya.run('addPayment', payment(owing, 40000));
    const rest = payment(owing, 60000);

    expect((await maya.run('addPayment', rest)).invoices).toMatchObject([{ status: 'paid' }]);
    await maya.run('deletePayment', { id: rest.id });

    expect(await maya.read(`/invoices/${owing.id}`)).toMatchObject({
      invoices: [{ status: 'partial', total: 100000, paid: 40000 }],
      payments: [{ amount: 40000 }],
    });
  });

  test('that is deleted stays on record, with who deleted it and when', async () => {
    const { maya, ruth, invoice, payment } = await makeClinic(server);
    const [paid] = (await maya.run('addPayment', payment(await invoice('2027-01-10 10:00'), 1)))
      .payments;

    await ruth.run('deletePayment', { id: paid.id });

    expect(
      await server.database.query('SELECT * FROM tombstones WHERE id = $1', [paid.id]),
    ).toMatchObject([{ row: paid, removedBy: ruth.id, removedAt: new Date(START) }]);
  });

  test('is refused, for a manager too, as soon as the business turns a flag off', async () => {
    const { ruth, invoice, payment, change } = await makeClinic(server);
    const owing = await invoice('2027-01-10 10:00');
    const [{ id }] = (await ruth.run('addPayment', payment(owing, 100))).payments;

    await change((file) => Object.assign(file, { canAddPayment: false, canDeletePayment: false }));

    expect(await ruth.verdict('addPayment', payment(owing, 100))).toBe('403 addPaymentForbidden');
    expect(await ruth.verdict('deletePayment', { id })).toBe('403 deletePaymentForbidden');
  });
});

describe('an Idempotency-Key', () => {
  test('that comes again gets the first reply, and undoes nothing done since', async () => {
    const { maya, client } = await makeClinic(server);
    const rename = { id: client.id, name: 'Ayla Kaya' };
    const first = await maya.run('editClient', rename, { key: 'k' });
    const later = await maya.run('editClient', { id: client.id, name: 'Ayla Öz' });

    expect(await maya.run('editClient', rename, { key: 'k' })).toEqual(first);
    expect(await maya.read('/clients')).toEqual(later);
  });

  test('is refused with another body, and belongs to one account', async () => {
    const { maya, jonas } = await makeClinic(server);
    const add = (person) =>
      person.verdict('addClient', { id: randomUUID(), name: 'Ben' }, { key: 'k' });
    expect([await add(maya), await add(maya), await add(jonas)]).toEqual([
      '200',
      '409 keyReused',
      '200',
    ]);
    expect((await maya.read('/clients')).clients).toHaveLength(2);
  });

  test('is not used up by a refusal', async () => {
    const { maya, book, booking } = await makeClinic(server);
    const { id } = await book('2027-01-11 10:00');
    const second = booking('2027-01-11 10:00');
    expect(await maya.verdict('book', second, { key: 'k' })).toBe('409 overlap');
    await maya.run('cancel', { id, by: 'client' });
    expect(await maya.verdict('book', second, { key: 'k' })).toBe('200');
  });

  test('does not bring back rows that its sender may no longer see', async () => {
    const { maya, ruth, book, booking, change } = await makeClinic(server);
    await book('2027-01-12 10:00');
    const forMaya = booking('2027-01-11 10:00', { practitionerId: maya.id });
    expect(await ruth.run('book', forMaya, { key: 'k' })).toHaveProperty('appointments');

    await change((file) => (file.practitioners[2].role = 'practitioner'));

    expect(await ruth.run('book', forMaya, { key: 'k' })).toEqual({});
  });
});

test("another business's id is refused, and its row is left alone", async () => {
  const theirs = await makeClinic(server);
  const ours = await makeClinic(server);
  const { id } = await theirs.book('2027-01-11 10:00');
  const before = await theirs.maya.read('/sync');

  expect(await ours.maya.verdict('book', ours.booking('2027-01-12 10:00', { id }))).toBe(
    '409 idTaken',
  );
  expect(await ours.maya.verdict('addClient', { id: theirs.client.id, name: 'X' })).toBe(
    '409 idTaken',
  );
  expect(await ours.maya.verdict('complete', { id })).toBe('404 notFound');
  const request = ours.request('2027-01-12 10:00', { id });
  expect(verdictOf(await ours.platform.post('/platform/requests', request))).toBe('409 idTaken');

  expect(await theirs.maya.read('/sync')).toEqual(before);
  expect((await ours.maya.read('/sync')).attendance).toBeUndefined();
});

test('a command made yesterday counts from then, and a wildly wrong clock is ignored', async () => {
  const { maya, booking } = await makeClinic(server);
  const madeAt = at('2027-01-09 09:00');
  expect(await maya.verdict('book', booking('2027-01-09 10:00'))).toBe('409 beforeToday');

  const queued = await maya.run('book', booking('2027-01-09 10:00'), { madeAt });
  const adrift = await maya.run('book', booking('2027-01-11 10:00'), { madeAt: toInstant(0) });

  expect(queued.appointments[0].history).toMatchObject([
    { at: madeAt, receivedAt: toInstant(START) },
  ]);
  expect(adrift.appointments[0].history).toMatchObject([{ at: toInstant(START) }]);
});

test('a booking meets the stored leave, blocks, hours, neighbours and prices', async () => {
  const { maya, client, ids, book, booking } = await makeClinic(server);
  await maya.run('addLeave', {
    id: randomUUID(),
    from: '2027-02-05',
    to: '2027-02-06',
    reason: 'Away',
  });
  const week = { start: at('2027-01-18 00:00'), end: at('2027-01-25 00:00') };
  await maya.run('addOverride', { id: randomUUID(), kind: 'blocked', ...week });
  await maya.run('setSpecialPrice', {
    clientId: client.id,
    serviceId: ids.individual,
    amount: 50000,
    endDate: '2027-01-31',
  });
  await book('2027-01-11 10:00', { branchId: ids.annex });

  expect(await maya.verdict('book', booking('2027-02-05 10:00'))).toBe('409 onLeave');
  expect(await maya.verdict('book', booking('2027-01-22 10:00'))).toBe('409 blocked');
  expect(await maya.verdict('book', booking('2027-01-11 17:30'))).toBe('409 outsideHours');
  expect(await maya.run('book', booking('2027-01-11 11:00'))).toMatchObject({
    appointments: [{ price: 50000 }],
    warnings: [{ code: 'buffer' }],
  });
  expect((await book('2027-02-01 10:00')).price).toBe(70000);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a day-long session in %s holds its time past midnight',
  async (timezone) => {
    const { maya, ids, booking } = await makeClinic(server, {
      branches: ['main', 'annex'].map((key) => ({ key, name: key, timezone })),
      services: [{ key: 'individual', name: 'Retreat', durationMin: 1440, price: 0 }],
    });
    const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      start: '00:00',
      end: '24:00',
    }));
    await maya.run('setWorkingHours', { branchId: ids.main, hours });
    const book = (day, minute) =>
      maya.verdict(
        'book',
        booking(`${day} 00:00`, { start: toInstant(timeAt(day, minute, timezone)) }),
      );

    expect(await book('2027-01-15', 23 * 60 + 30)).toBe('200');
    expect(await book('2027-01-16', 23 * 60)).toBe('409 overlap');
    expect(await book('2027-01-15', 0)).toBe('409 overlap');
  },
);

test('a year of daily blocks can be freed, and the freeing undone', async () => {
  const { maya } = await makeClinic(server);
  const lunch = { start: at('2027-01-11 12:00'), end: at('2027-01-11 13:00') };
  const repeat = { everyWeeks: 1, until: '2028-01-10', weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const before = new RowStore();
  before.merge(
    await maya.run('addOverride', { id: randomUUID(), kind: 'blocked', ...lunch, repeat }),
  );
  await maya.pull();

  const freed = await maya.run('freeTime', { ...lunch, following: true });
  await maya.pull();
  expect(maya.rows.all('slotOverrides')).toEqual([]);

  await maya.run('restoreOverrides', undoOfOverrides(before, freed));
  await maya.pull();
  expect(maya.rows.all('slotOverrides')).toHaveLength(2 * 365);
});
