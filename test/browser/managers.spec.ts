import { expect, test } from './support';

async function selectPractitioner(phone, name) {
  await phone.tap(/^Practitioner/);
  await phone.tap(phone.page.getByRole('radio', { name }));
}

test('a manager accepts a colleague’s request, and the history names the manager', async ({
  clinic,
  open,
}) => {
  const request = await clinic.request('Mina Okafor', '15:00');
  const phone = await open(clinic.manager, '/requests');

  await selectPractitioner(phone, 'Maya Lindqvist');
  await phone.tap('Accept, Mina Okafor');

  await expect
    .poll(async () => (await clinic.rows()).get('appointments', request.id).history.at(-1))
    .toMatchObject({ by: clinic.manager.id, to: 'scheduled' });
});

test('a manager’s empty Requests list links to a colleague’s pending requests', async ({
  clinic,
  open,
}) => {
  await clinic.request('Mina Okafor', '15:00');
  const phone = await open(clinic.manager, '/requests');

  await phone.tap('1 waiting for Maya Lindqvist');

  await expect(phone.text('Mina Okafor')).toBeVisible();
});

test('Requests hides a colleague’s request at a branch that the manager lacks', async ({
  clinic,
  open,
}) => {
  await clinic.request('Mina Okafor', '15:00');
  await clinic.request('Theo Brandt', '17:00', { branch: clinic.annex });
  const phone = await open(clinic.manager, '/requests');

  await selectPractitioner(phone, 'Maya Lindqvist');

  await expect(phone.text('Mina Okafor')).toBeVisible();
  await expect(phone.text('Theo Brandt')).toBeHidden();
});

test('Working Hours shows a manager the selected colleague’s hours', async ({ clinic, open }) => {
  const hours = [{ weekday: 1, start: '08:00', end: '11:30' }];
  await clinic.run('setWorkingHours', { branchId: clinic.main.id, hours });
  const phone = await open(clinic.manager, '/working-hours');

  await selectPractitioner(phone, 'Maya Lindqvist');

  await expect(phone.button(/^Monday.*08:00–11:30/)).toBeVisible();
});
