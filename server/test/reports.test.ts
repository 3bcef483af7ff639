import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeCaller, verdictOf } from './support/caller';
import { at, makeClinic } from './support/clinic';
import { START, serveForTests } from './support/server';

const server = serveForTests();
const december = { from: '2026-12-01', to: '2026-12-31' };
const january = { from: '2027-01-01', to: '2027-01-31' };

async function invoiceOn(clinic, wallClock, fields?) {
  server.now = Date.parse(at(wallClock));
  const invoice = await clinic.invoice(wallClock, fields);
  server.now = START;
  return invoice;
}

function pay(clinic, invoice, amount, wallClock, by = clinic.maya) {
  return by.run('addPayment', { ...clinic.payment(invoice, amount), paidAt: at(wallClock) });
}

test('an invoice paid across New Year is billed in December, earned in both and outstanding in neither', async () => {
  const clinic = await makeClinic(server);
  const invoice = await invoiceOn(clinic, '2026-12-31 10:00', { serviceId: clinic.ids.couples });
  await pay(clinic, invoice, 40000, '2026-12-31 23:30');
  await pay(clinic, invoice, 60000, '2027-01-04 09:00');

  expect(await clinic.maya.read('/reports', december)).toMatchObject({
    billed: 100000,
    earned: 40000,
    outstanding: 0,
    owedBefore: 0,
    owedAfter: 60000,
  });
  expect(await clinic.maya.read('/reports', january)).toMatchObject({
    billed: 0,
    earned: 60000,
    outstanding: 0,
    owedBefore: 60000,
    owedAfter: 0,
    byService: [{ serviceId: clinic.ids.couples, amount: 60000 }],
    previous: { from: '2026-12-01', to: '2026-12-10', earned: 0 },
  });
});

test("Sunday night and Monday morning are two weeks at the branch, unless the business's week starts on Sunday", async () => {
  const clinic = await makeClinic(server);
  const invoice = await invoiceOn(clinic, '2027-01-02 10:00');
  await pay(clinic, invoice, 10000, '2027-01-03 23:30');
  await pay(clinic, invoice, 20000, '2027-01-04 00:30');
  const weeks = async () =>
    (await clinic.maya.read('/reports', { ...january, to: '2027-01-12' })).byWeek;

  expect(await weeks()).toEqual([
    { from: '2027-01-01', to: '2027-01-03', amount: 10000 },
    { from: '2027-01-04', to: '2027-01-10', amount: 20000 },
    { from: '2027-01-11', to: '2027-01-12', amount: 0 },
  ]);
  await clinic.change((file) => (file.weekStartsOn = 0));
  expect((await weeks()).map(({ amount }) => amount)).toEqual([0, 30000, 0]);
});

test('one cent left on an invoice is outstanding, and leads to that invoice', async () => {
  const clinic = await makeClinic(server);
  await pay(clinic, await invoiceOn(clinic, '2027-01-04 10:00'), 70000, '2027-01-05 10:00');
  const second = await invoiceOn(clinic, '2027-01-05 10:00');
  await pay(clinic, second, 69999, '2027-01-05 12:00');

  expect(
    await clinic.maya.read('/reports/rows', { ...january, figure: 'outstanding' }),
  ).toMatchObject({
    amount: 1,
    next: null,
    rows: [
      { invoiceId: second.id, invoiceNumber: 'INV-00002', clientName: 'Ayla Demir', amount: 1 },
    ],
  });
});

test("money is the session's practitioner's whoever typed it in, and a manager sees only their branches", async () => {
  const clinic = await makeClinic(server);
  const { maya, jonas, ruth, ids } = clinic;
  await pay(clinic, await invoiceOn(clinic, '2027-01-04 10:00'), 100, '2027-01-05 10:00', ruth);
  await pay(
    clinic,
    await invoiceOn(clinic, '2027-01-05 10:00', { branchId: ids.annex }),
    20,
    '2027-01-05 12:00',
  );
  const earned = async (caller, query?) =>
    (await caller.read('/reports', { ...january, ...query })).earned;

  expect([await earned(maya), await earned(jonas), await earned(ruth)]).toEqual([120, 0, 0]);
  expect(await earned(ruth, { practitionerId: maya.id.toUpperCase() })).toBe(100);
  expect(await earned(ruth, { practitionerId: 'all' })).toBe(100);
  expect(await earned(ruth, { practitionerId: 'all', branchId: ids.annex })).toBe(0);
  for (const figure of ['earned', 'owedAfter']) {
    const nothing = { count: 0, amount: 0, rows: [], next: null };
    const query = { ...january, figure };
    expect(
      await ruth.read('/reports/rows', {
        ...query,
        practitionerId: 'all',
        by: 'branch',
        key: ids.annex,
      }),
    ).toEqual(nothing);
    expect(
      await jonas.read('/reports/rows', { ...query, by: 'practitioner', key: maya.id }),
    ).toEqual(nothing);
  }
});

test('each route refuses those who may not ask, and a range that it cannot answer', async () => {
  const { maya, jonas, ruth, platform, ids } = await makeClinic(server);
  const other = await makeClinic(server);
  const cases = [
    [makeCaller(server), {}, '401 notSignedIn'],
    [platform, {}, '401 notSignedIn'],
    [jonas, { practitionerId: maya.id }, '403 notPermitted'],
    [jonas, { practitionerId: 'all' }, '403 notPermitted'],
    [ruth, { practitionerId: maya.id, branchId: ids.annex }, '403 notPermitted'],
    [ruth, { practitionerId: other.maya.id }, '404 notFound'],
    [ruth, { branchId: randomUUID() }, '404 notFound'],
    [maya, { from: '2022-01-31' }, '400 malformed'],
    [maya, { to: '2026-12-31' }, '400 malformed'],
    [maya, { from: '2022-02-01' }, '200'],
    [maya, { from: '2000-01-01', to: '2000-01-01' }, '200'],
  ];
  for (const path of ['/reports', '/reports/rows', '/invoices']) {
    for (const [caller, query, verdict] of cases) {
      const reply = await caller.get(path, { ...january, figure: 'earned', ...query });
      expect(verdictOf(reply), `${path} ${JSON.stringify(query)}`).toBe(verdict);
    }
  }
});

test('a report read while payments arrive agrees with itself', async () => {
  const clinic = await makeClinic(server);
  const invoice = await invoiceOn(clinic, '2027-01-04 10:00');
  const turns = Array.from({ length: 20 }, () =>
    Promise.all([
      clinic.maya.read('/reports', january),
      pay(clinic, invoice, 101, '2027-01-05 10:00'),
    ]),
  );
  for (const [{ earned, outstanding, byWeek, byService }] of await Promise.all(turns))
    expect([70000 - outstanding, byWeek[1].amount, byService[0]?.amount ?? 0]).toEqual([
      earned,
      earned,
      earned,
    ]);
  expect((await clinic.maya.read('/reports', january)).earned).toBe(2020);
});
