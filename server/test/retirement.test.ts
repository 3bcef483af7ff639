import { describe, expect, test } from 'vitest';
import { at, businessFile, makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

const reportQuery = { from: '2027-01-01', to: '2027-01-31', practitionerId: 'all' };

function setBranches(file, practitionerKey, branches) {
  file.practitioners.find(({ key }) => key === practitionerKey).branches = branches;
}

function retireAnnex(file) {
  file.branches = file.branches.filter(({ key }) => key !== 'annex');
  for (const practitioner of file.practitioners) practitioner.branches = ['main'];
}

async function createClinicWithManagedAnnex() {
  const clinic = await makeClinic(server);
  await clinic.change((file) => setBranches(file, 'ruth', ['main', 'annex']));
  return clinic;
}

describe.each([
  ['its branch is retired', retireAnnex, '409 retired'],
  ['its practitioner is retired', (file) => file.practitioners.shift(), '409 retired'],
  [
    'its practitioner leaves the branch',
    (file) => setBranches(file, 'maya', ['main']),
    '409 notAtBranch',
  ],
])('after %s, a request', (_, editFile, expectedRefusal) => {
  async function createRequest() {
    const clinic = await createClinicWithManagedAnnex();
    const { id } = await clinic.requested('2027-01-11 10:00', { branch: 'annex' });
    await clinic.change(editFile);
    return { id, manager: clinic.ruth };
  }

  test.each(['accept', 'move'])('is refused by %s', async (type) => {
    const { id, manager } = await createRequest();
    expect(await manager.verdict(type, { id, start: at('2027-01-12 10:00') })).toBe(
      expectedRefusal,
    );
  });

  test('can be declined', async () => {
    const { id, manager } = await createRequest();
    expect(await manager.verdict('decline', { id, reason: 'No longer offered' })).toBe('200');
  });
});

test('a booking at a retired branch is refused as retired', async () => {
  const { maya, ids, booking, change } = await makeClinic(server);
  await change(retireAnnex);

  const input = booking('2027-01-11 10:00', { branchId: ids.annex });

  expect(await maya.verdict('book', input)).toBe('409 retired');
});

describe('the history of a retired branch', () => {
  async function createRetiredInvoice(clinic) {
    const invoice = await clinic.invoice('2027-01-11 10:00', { branchId: clinic.ids.annex });
    await clinic.maya.run('addPayment', clinic.payment(invoice, 40000));
    await clinic.change(retireAnnex);
    return invoice;
  }

  test("stays in its manager's reports, also after a later file", async () => {
    const clinic = await createClinicWithManagedAnnex();
    await createRetiredInvoice(clinic);
    await clinic.change((file) => (file.bufferMinutes = 30));

    expect(await clinic.ruth.read('/reports', reportQuery)).toMatchObject({
      billed: 70000,
      earned: 40000,
      outstanding: 30000,
    });
  });

  test('accepts payments from its manager', async () => {
    const clinic = await createClinicWithManagedAnnex();
    const invoice = await createRetiredInvoice(clinic);

    const { invoices } = await clinic.ruth.run('addPayment', clinic.payment(invoice, 30000));

    expect(invoices[0].status).toBe('paid');
  });

  test('stays hidden from a manager of another branch', async () => {
    const clinic = await makeClinic(server);
    await createRetiredInvoice(clinic);

    expect((await clinic.ruth.read('/reports', reportQuery)).billed).toBe(0);
  });

  test("leaves its manager's phone when the branch is restored without that manager", async () => {
    const clinic = await createClinicWithManagedAnnex();
    const { ruth } = clinic;
    const { id } = await createRetiredInvoice(clinic);
    await ruth.pull();
    expect(ruth.rows.get('invoices', id)).toBeDefined();

    await clinic.change((file) => (file.branches = businessFile().branches));
    await ruth.pull();

    expect(ruth.rows.get('invoices', id)).toBeUndefined();
  });
});
