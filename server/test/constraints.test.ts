import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { at, makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

/** Saves rows without running any rule, and names the constraint that stops them. */
function constraintAgainst({ file }, rows) {
  return server.admin.importRows(file.key, rows).catch((error) => error.original.constraint);
}

test('the database itself refuses bookings that overlap, but not a cancelled one', async () => {
  const clinic = await makeClinic(server);
  const booked = await clinic.book('2027-01-11 10:00');
  const other = { ...booked, id: randomUUID(), start: at('2027-01-11 10:30') };
  expect(await constraintAgainst(clinic, { appointments: [other] })).toBe('no_overlap');
  expect(
    await constraintAgainst(clinic, { appointments: [{ ...other, status: 'cancelled' }] }),
  ).toBeUndefined();
});

test('the database itself allows a session one live invoice, and a number one use', async () => {
  const clinic = await makeClinic(server);
  const first = await clinic.invoice('2027-01-10 10:00');
  const again = (number) => ({ invoices: [{ ...first, id: randomUUID(), number }] });
  expect(await constraintAgainst(clinic, again(null))).toBe('one_live_invoice');

  await clinic.maya.run('voidInvoice', { id: first.id, reason: 'Wrong' });

  expect(await constraintAgainst(clinic, again(first.number))).toBe('unique_invoice_number');
  expect(await constraintAgainst(clinic, again(null))).toBeUndefined();
});

test('the database itself refuses an overused package and an overpaid invoice', async () => {
  const clinic = await makeClinic(server);
  const invoice = await clinic.invoice('2027-01-10 10:00');
  const grant = { key: 'p', client: clinic.client.id, service: 'individual', totalSessions: 3 };
  const [bought] = (await server.admin.grantPackage(clinic.file.key, grant)).packages;

  expect(await constraintAgainst(clinic, { packages: [{ ...bought, usedSessions: 4 }] })).toBe(
    'used_within_total',
  );
  expect(await constraintAgainst(clinic, { invoices: [{ ...invoice, paid: 70001 }] })).toBe(
    'paid_within_total',
  );
});
