import { expect, test } from './support';

test('Profile shows the branches, trainings and badges that the business defines', async ({
  clinic,
  open,
}) => {
  await clinic.changePerson(clinic.me, {
    trainings: [
      { title: 'Schema therapy', approval: 'approved' },
      { title: 'Sandplay', approval: 'rejected' },
      { title: 'EMDR', approval: 'pending' },
    ],
    badges: [
      { name: 'Founder', iconKey: 'star' },
      { name: 'Peer mentor', iconKey: 'no-such-icon' },
    ],
  });
  const phone = await open(clinic.me, '/');
  const { page } = phone;
  await phone.tap('Profile');

  await expect(page.getByRole('heading', { name: 'Maya Lindqvist' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Branches' })).toContainText(/Riverside.*Westgate/);
  await expect(page.getByRole('main')).toContainText(
    /EMDR.Pending.*Schema therapy.Approved.*Sandplay.Rejected/,
  );
  await phone.tap('Peer mentor');
  await expect(page.getByRole('tooltip')).toHaveText('Peer mentor');
  await phone.expectAccessible();
  await phone.tap(/^Working hours/);
  await expect(page).toHaveURL('/working-hours');
});

test('Profile offers the system settings until notification permission is granted', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/profile', { state: { pushPermission: 'denied' } });
  await phone.tap('Open settings');
  expect(await phone.lastHandover()).toEqual({ kind: 'settings' });

  await phone.setInForeground(false);
  await phone.set({ pushPermission: 'granted' });
  await phone.setInForeground(true);
  await expect(phone.button('Open settings')).toBeHidden();
});

test('the switches turn off pushes for requests and event registrations', async ({
  clinic,
  open,
}) => {
  const { id } = await clinic.book(await clinic.addClient('Ayla Demir'), '13:00');
  const phone = await open(clinic.me, '/profile', { state: { pushPermission: 'granted' } });
  const { page } = phone;
  await phone.tap(page.getByRole('switch', { name: 'Requests' }));
  await phone.tap(page.getByRole('switch', { name: 'Event registrations' }));
  await expect
    .poll(async () => (await clinic.rows()).get('practitioners', clinic.me.id))
    .toMatchObject({ notifyRequests: false, notifyEvents: false });

  await clinic.registerForEvent('Study day');
  await clinic.request('Mina Okafor', '15:00');
  await expect(page.getByRole('tab', { name: 'Requests, 1 waiting' })).toBeVisible();
  // A change is always pushed, so its delivery proves that the two earlier ones were skipped.
  await clinic.run('move', { id, start: clinic.at('17:00') }, { as: clinic.manager });
  await expect
    .poll(async () => (await phone.state()).delivered.map(({ kind }) => kind))
    .toEqual(['appointmentChange']);
});

test('Sign out cancels the scheduled notifications', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/profile', { state: { pushPermission: 'granted' } });
  await expect.poll(async () => (await phone.state()).scheduled).not.toEqual([]);

  await phone.tap('Sign out');
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
  await expect(phone.field('E-mail')).toBeVisible();
  await expect.poll(() => phone.state()).toMatchObject({ scheduled: [] });
});

test('a changed payment flag reaches an open app', async ({ clinic, open }) => {
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '09:00');
  await clinic.complete(session);
  const invoice = await clinic.invoice([session]);
  const phone = await open(clinic.me, `/invoices/${invoice.id}`);
  await expect(phone.button('Add payment')).toBeVisible();

  await clinic.change({ canAddPayment: false });
  await expect(phone.button('Add payment')).toBeHidden();
});

test('a changed role reaches an open app', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/');
  await phone.tap('Profile');
  await expect(phone.text(/^Practitioner · /)).toBeVisible();

  await clinic.changePerson(clinic.me, { role: 'manager' });
  await expect(phone.text(/^Manager · /)).toBeVisible();
  await phone.tap('Back to Agenda');
  await expect(phone.button('Practitioner: You')).toBeVisible();
});
