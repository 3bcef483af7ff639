import { addDays, listRows } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { at, makeClinic, signIn } from './support/clinic';
import { START, serveForTests } from './support/server';

const server = serveForTests();

const idsOf = (rows) => rows.map(({ id }) => id).sort();
const block = (day, fields?) => ({
  id: randomUUID(),
  kind: 'blocked',
  start: at(`${day} 14:00`),
  end: at(`${day} 15:00`),
  ...fields,
});
const manyClients = ({ client }, count) =>
  Array.from({ length: count }, (_, index) => ({ ...client, id: randomUUID(), name: `C${index}` }));

describe('a first load', () => {
  test('brings every kind of row exactly as the writes answered it', async () => {
    const clinic = await makeClinic(server);
    const { maya, ruth, client, ids } = clinic;
    const invoice = await clinic.invoice('2027-01-10 10:00');
    const replies = [
      await maya.run('addPayment', clinic.payment(invoice, 100)),
      await maya.run('editClient', { id: client.id, notes: 'It\'s "quoted", \\ $1 and 😀' }),
      await maya.run('setSpecialPrice', {
        clientId: client.id,
        serviceId: ids.couples,
        amount: 99_999_999_999,
        endDate: '2027-01-31',
      }),
      await maya.run('addLeave', {
        id: randomUUID(),
        from: '2027-02-05',
        to: '2027-02-06',
        reason: 'Course',
      }),
      await maya.run(
        'addOverride',
        block('2027-01-12', { repeat: { everyWeeks: 1, until: '2027-02-01' } }),
      ),
      await maya.run('changeSettings', { summaryTime: '07:15' }),
      await ruth.run('book', clinic.booking('2027-01-11 10:00', { practitionerId: maya.id })),
    ];

    const [page] = await maya.pull();

    expect(page).toMatchObject({ reset: true, more: false, progress: 1 });
    expect(page.businesses).toEqual([clinic.business]);
    expect(page.notifications).toMatchObject([{ kind: 'appointmentChange', actorId: ruth.id }]);
    for (const { table, row } of replies.flatMap(listRows)) {
      expect(maya.rows.get(table, row.id)).toStrictEqual(row);
    }
  });

  test('leaves out old history unless it still needs something', async () => {
    server.now = Date.parse('2026-06-01T06:00:00Z');
    const clinic = await makeClinic(server);
    const settled = await clinic.invoice('2026-06-01 09:00');
    await clinic.maya.run('addPayment', clinic.payment(settled, 70000));
    const owing = await clinic.invoice('2026-06-01 10:00');
    const [part] = (await clinic.maya.run('addPayment', clinic.payment(owing, 100))).payments;
    const paidLate = await clinic.invoice('2026-06-01 11:00');
    const noOutcome = await clinic.book('2026-06-01 12:00');
    const notInvoiced = await clinic.book('2026-06-01 13:00');
    await clinic.maya.run('complete', { id: notInvoiced.id });
    const cancelled = await clinic.book('2026-06-01 15:00');
    await clinic.maya.run('cancel', { id: cancelled.id, by: 'client' });
    server.now = START;
    const maya = await signIn(server, clinic.maya.email);
    const [late] = (await maya.run('addPayment', clinic.payment(paidLate, 70000))).payments;

    await maya.pull();

    expect(idsOf(maya.rows.all('invoices'))).toEqual(idsOf([owing, paidLate]));
    expect(idsOf(maya.rows.all('payments'))).toEqual(idsOf([part, late]));
    expect(idsOf(maya.rows.all('appointments'))).toEqual(
      [noOutcome.id, notInvoiced.id, ...owing.appointmentIds, ...paidLate.appointmentIds].sort(),
    );
  });

  test('comes in pages with progress, and ends with what was written meanwhile', async () => {
    const clinic = await makeClinic(server);
    const { maya } = clinic;
    await server.admin.importRows(clinic.file.key, { clients: manyClients(clinic, 2500) });
    const leave = { id: randomUUID(), from: '2027-02-05', to: '2027-02-06', reason: 'Course' };
    await maya.run('addLeave', leave, { key: 'before' });

    const first = await maya.pullPage();
    const { id } = first.clients[0];
    await maya.run('editClient', { id, name: 'Renamed' }, { key: 'meanwhile' });
    await maya.run('removeLeave', { id: leave.id });
    const rest = await maya.pull();

    expect(first).toMatchObject({ reset: true, more: true, leaves: [leave] });
    expect(first.applied).toContain('before');
    expect(first.practitioners).toHaveLength(3);
    expect(0 < first.progress && first.progress < rest[0].progress).toBe(true);
    expect(rest.some(({ reset }) => reset)).toBe(false);
    expect(rest.at(-1).applied).toContain('meanwhile');
    expect(maya.rows.all('clients')).toHaveLength(2501);
    expect(maya.rows.get('clients', id).name).toBe('Renamed');
    expect(maya.rows.all('leaves')).toEqual([]);
  });
});

describe('a later pull', () => {
  test('is empty when nothing was written', async () => {
    const { maya } = await makeClinic(server);
    const [{ cursor, version }] = await maya.pull();
    expect(await maya.pull()).toEqual([
      { cursor, version, more: false, reset: false, applied: [] },
    ]);
  });

  test("lists only the caller's own command keys", async () => {
    const { maya, ruth, booking } = await makeClinic(server);
    await maya.pull();
    await maya.run('book', booking('2027-01-11 10:00'), { key: 'mine' });
    await ruth.run('book', booking('2027-01-11 12:00', { practitionerId: maya.id }));

    const [page] = await maya.pull();

    expect(page.appointments).toHaveLength(2);
    expect(page.applied).toEqual(['mine']);
  });

  test('ends its pages on whole writes', async () => {
    const clinic = await makeClinic(server);
    await clinic.maya.pull();
    for (let write = 0; write < 3; write++) {
      await server.admin.importRows(clinic.file.key, { clients: manyClients(clinic, 600) });
    }
    const pages = await clinic.maya.pull();
    expect(pages.map(({ clients }) => clients.length)).toEqual([1200, 600]);
  });

  test('removes a row, and brings it back under the same id', async () => {
    const { maya, ruth, client, ids, book } = await makeClinic(server);
    await book('2027-01-11 10:00');
    const price = { clientId: client.id, serviceId: ids.individual };
    await maya.run('setSpecialPrice', { ...price, amount: 50000 });
    await Promise.all([maya.pull(), ruth.pull()]);

    await maya.run('removeSpecialPrice', price);
    await maya.pull();
    expect(maya.rows.all('specialPrices')).toEqual([]);

    await maya.run('setSpecialPrice', { ...price, amount: 0 });
    for (const phone of [maya, ruth]) {
      await phone.pull();
      expect(phone.rows.all('specialPrices')).toMatchObject([{ amount: 0 }]);
    }
  });

  test('misses nothing while others write', async () => {
    const { maya, ruth, book } = await makeClinic(server);
    await ruth.pull();
    let isWriting = true;
    const days = Array.from({ length: 40 }, (_, index) => addDays('2027-01-11', index));
    const writing = Promise.all(days.map((day) => book(`${day} 10:00`))).finally(() => {
      isWriting = false;
    });
    while (isWriting) await Promise.all([ruth.pull(), maya.pull()]);

    for (const phone of [maya, ruth]) {
      await phone.pull();
      expect(idsOf(phone.rows.all('appointments'))).toEqual(idsOf(await writing));
    }
  });
});

describe.each([
  ['a first load', false],
  ['a later pull', true],
])('what %s shows', (_, pullsFirst) => {
  async function pulledClinic() {
    const clinic = await makeClinic(server);
    if (pullsFirst) await Promise.all([clinic.jonas.pull(), clinic.ruth.pull()]);
    return clinic;
  }

  test("holds nothing of a colleague's practice, not even a removal", async () => {
    const { maya, jonas, invoice, payment } = await pulledClinic();
    const paid = payment(await invoice('2027-01-10 10:00'), 100);
    await maya.run('addPayment', paid);
    await maya.run('deletePayment', { id: paid.id });
    await maya.run('addOverride', block('2027-01-12'));

    const [page] = await jonas.pull();

    const setup = ['businesses', 'branches', 'services', 'practitioners'];
    const others = listRows(page).filter(
      ({ table, row }) => !setup.includes(table) && row.practitionerId !== jonas.id,
    );
    expect(others).toEqual([]);
    expect(page.removed).toBeUndefined();
  });

  test('gives a manager a booking at another branch as Busy, while it holds its time', async () => {
    const { maya, ruth, ids, book } = await pulledClinic();
    const { id, version, start, end } = await book('2027-01-11 10:00', { branchId: ids.annex });

    await ruth.pull();
    expect(ruth.rows.all('appointments')).toEqual([]);
    expect(ruth.rows.all('attendance')).toEqual([]);
    expect(ruth.rows.all('busy')).toEqual([
      { id, version, start, end, practitionerId: maya.id, branchId: ids.annex },
    ]);

    await maya.run('cancel', { id, by: 'client' });
    await ruth.pull();
    expect(ruth.rows.all('busy')).toEqual([]);
  });

  test('brings a client who becomes visible with their prices and packages', async () => {
    const { maya, jonas, ruth, client, ids, file, book, booking } = await pulledClinic();
    await book('2027-01-12 10:00');
    await maya.run('setSpecialPrice', { clientId: client.id, serviceId: ids.couples, amount: 1 });
    const grant = { key: 'p', client: client.id, service: 'individual', totalSessions: 5 };
    await server.admin.grantPackage(file.key, grant);
    if (pullsFirst) await jonas.pull();

    await ruth.run('book', booking('2027-01-11 10:00', { practitionerId: jonas.id }));
    await jonas.pull();

    expect(jonas.rows.all('clients')).toEqual([client]);
    expect(jonas.rows.all('specialPrices')).toMatchObject([{ amount: 1 }]);
    expect(jonas.rows.all('packages')).toMatchObject([{ totalSessions: 5 }]);
  });
});

test('a package given to another client leaves the phones that may no longer see it', async () => {
  const { maya, jonas, ruth, client, file } = await makeClinic(server);
  const [other] = (await jonas.run('addClient', { id: randomUUID(), name: 'Ben Ott' })).clients;
  const grant = { key: 'p', service: 'individual', totalSessions: 5 };
  await server.admin.grantPackage(file.key, { ...grant, client: client.id });
  await Promise.all([maya.pull(), ruth.pull()]);

  await server.admin.grantPackage(file.key, { ...grant, client: other.id });
  await Promise.all([maya.pull(), ruth.pull()]);

  expect(maya.rows.all('packages')).toEqual([]);
  expect(ruth.rows.all('packages')).toMatchObject([{ clientId: other.id }]);
});

describe('a phone starts afresh', () => {
  test('when its cursor is malformed, ahead of the database or from another business', async () => {
    const { maya } = await makeClinic(server);
    const [{ cursor }] = await maya.pull();
    const [foreign] = await (await makeClinic(server)).maya.pull();
    for (const sent of ['', 'nonsense', "'\0", `${cursor}0`, `${cursor}_x`, foreign.cursor]) {
      expect(await maya.read('/sync', { cursor: sent })).toMatchObject({ reset: true, cursor });
    }
  });

  test('after a restore', async () => {
    const { maya } = await makeClinic(server);
    await maya.pull();
    await server.admin.resetAfterRestore();
    const signedInAgain = await signIn(server, maya.email);
    expect(await signedInAgain.read('/sync', { cursor: maya.cursor })).toMatchObject({
      reset: true,
    });
  });

  test('after a change of role, but not after a change of a flag', async () => {
    const { ruth, book, change } = await makeClinic(server);
    await book('2027-01-11 10:00');
    await ruth.pull();

    await change((file) => (file.canAddPayment = false));
    expect(await ruth.pull()).toMatchObject([
      { reset: false, businesses: [{ canAddPayment: false }] },
    ]);
    expect(ruth.rows.all('appointments')).toHaveLength(1);

    await change((file) => (file.practitioners[2].role = 'practitioner'));
    expect(await ruth.pull()).toMatchObject([{ reset: true }]);
    expect(ruth.rows.all('appointments')).toEqual([]);
  });
});
