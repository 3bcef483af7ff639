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
])('after %s, a request', (description, editFile, expectedRefusal) => {
  async function createRequest() {
    const clinic = await createClinicWithManagedAnnex();
    const { id } = await clinic.requested('2027-01-11 10:00', { branch: 'annex' });
    await clinic.change(editFile);
    return { id, caller: editFile === retireAnnex ? clinic.maya : clinic.ruth };
  }

  test.each(['accept', 'move'])('is refused by %s', async (type) => {
    const { id, caller } = await createRequest();
    expect(await caller.verdict(type, { id, start: at('2027-01-12 10:00') })).toBe(expectedRefusal);
  });

  test('can be declined', async () => {
    const { id, caller } = await createRequest();
    expect(await caller.verdict('decline', { id, reason: 'No longer offered' })).toBe('200');
  });
});

test('a booking at a retired branch is refused as retired', async () => {
  const { maya, ids, booking, change } = await makeClinic(server);
  await change(retireAnnex);

  const input = booking('2027-01-11 10:00', { branchId: ids.annex });

  expect(await maya.verdict('book', input)).toBe('409 retired');
});
