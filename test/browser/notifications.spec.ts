import { expect, test } from './support';

const PUSH_GRANTED = { state: { pushPermission: 'granted' } } as const;

const getHeading = (phone, name) => phone.page.getByRole('heading', { name });
const getAcceptAction = (phone) => phone.notification.getByRole('button', { name: 'Accept' });

function expectRequestStatus(clinic, { id }, expectedStatus) {
  return expect
    .poll(() => clinic.platform(`GET /platform/requests/${id}`))
    .toMatchObject({ status: expectedStatus });
}

async function waitForDelivery(phone) {
  await expect.poll(async () => (await phone.state()).delivered).toHaveLength(1);
  return (await phone.state()).delivered[0];
}

test('a request arrives as a push, and Accept on it schedules it and takes it off the Requests list', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/requests', PUSH_GRANTED);
  await expect(phone.text('No new requests')).toBeVisible();

  const request = await clinic.request('Mina Okafor', '15:00');
  await expect(phone.notification).toContainText('New requestThu 7 Jan, 15:00 · Riverside');
  await expect(phone.notification).not.toContainText(/Mina|Okafor/);
  await expect(phone.button('Accept, Mina Okafor')).toBeVisible();
  await phone.tap(getAcceptAction(phone));
  await expect(phone.text('No new requests')).toBeVisible();
  expect(phone.taps).toBe(1);
  await expectRequestStatus(clinic, request, 'scheduled');
});

test('Accept on the push of a declined request is refused', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/requests', PUSH_GRANTED);
  const request = await clinic.request('Tomas Berg', '17:00');
  await waitForDelivery(phone);
  await clinic.run('decline', { id: request.id, reason: 'Fully booked' });
  await expect(phone.text('No new requests')).toBeVisible();

  await phone.tap(getAcceptAction(phone));
  await expect(phone.text(/changed this appointment first. It is now cancelled/)).toBeVisible();
  await expectRequestStatus(clinic, request, 'cancelled');
});

test('Accept works on a cold start, which does not repeat the push', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/', PUSH_GRANTED);
  const request = await clinic.request('Mina Okafor', '15:00');
  const payload = await waitForDelivery(phone);

  await phone.set({ missedTap: { ...payload, event: 'accepted' } });
  await phone.restart();
  await expectRequestStatus(clinic, request, 'scheduled');
  expect((await phone.state()).delivered).toEqual([payload]);
});

test('Accept on a cold start is rolled back if a manager declined while the app was closed', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/', PUSH_GRANTED);
  const request = await clinic.request('Tomas Berg', '17:00');
  await phone.set({ missedTap: { ...(await waitForDelivery(phone)), event: 'accepted' } });
  await phone.page.goto('about:blank');
  await clinic.run('decline', { id: request.id, reason: 'Fully booked' }, { as: clinic.manager });

  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await phone.page.route('**/v1/**', (route) => released.then(() => route.continue()));
  await phone.restart('/');
  await expect(phone.text('Request accepted')).toBeVisible();
  releaseRequests();

  await expect(phone.text(/Ruth Adler changed this appointment first/)).toBeVisible();
  await expect(getHeading(phone, 'Tomas Berg')).toBeVisible();
  await expect(phone.text('Not synced')).toBeHidden();
  await expectRequestStatus(clinic, request, 'cancelled');
});

test('a manager’s change is pushed and opens its appointment', async ({ clinic, open }) => {
  const { id } = await clinic.book(await clinic.addClient('Ayla Demir'), '14:00');
  const phone = await open(clinic.me, '/', PUSH_GRANTED);

  await clinic.run('move', { id, start: clinic.at('16:00') }, { as: clinic.manager });
  await expect(phone.notification).toContainText('Ruth Adler moved a sessionThu 7 Jan, 16:00');
  await phone.tap(phone.notification.getByText('Ruth Adler moved a session'));
  await expect(getHeading(phone, 'Ayla Demir')).toBeVisible();
});

test('an event registration is pushed and opens the list', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/', PUSH_GRANTED);
  await clinic.registerForEvent('Study day');

  await phone.tap(phone.notification.getByText('New event registration'));
  await expect(getHeading(phone, 'Notifications')).toBeVisible();
  await expect(phone.button(/^New event registration, Study day/)).toBeVisible();
});

test('notifications stay unread until opened or marked, without push permission too', async ({
  clinic,
  open,
}) => {
  await clinic.request('Mina Okafor', '15:00');
  await clinic.registerForEvent('Study day');
  const phone = await open(clinic.me, '/');
  await phone.tap('Profile, 2 unread');
  await phone.tap('Notifications, 2 unread');
  await expect(phone.button(/^Unread/)).toHaveCount(2);
  await phone.expectAccessible();

  await phone.tap(/^Unread, New request, Mina Okafor/);
  await expect(getHeading(phone, 'Mina Okafor')).toBeVisible();
  await phone.tap('Back to Notifications');
  await expect(phone.button(/^Unread/)).toHaveCount(1);

  await phone.tap('Mark all read');
  await expect(phone.button(/^Unread/)).toHaveCount(0);
  await expect
    .poll(async () => (await clinic.rows()).all('notifications').filter(({ readAt }) => readAt))
    .toHaveLength(2);
});

test('the daily summary fires offline at the chosen time and opens that day', async ({
  clinic,
  open,
  clock,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '2027-01-08 10:00', {
    branch: clinic.annex,
  });
  const phone = await open(clinic.me, '/profile', PUSH_GRANTED);
  await phone.goOffline();
  await phone.tap('Daily summary: 08:00');
  await phone.pickTime('07:30');
  const dueAt = clinic.at('2027-01-08 07:30');
  await expect
    .poll(async () => (await phone.state()).scheduled.map(({ at }) => at))
    .toContain(Date.parse(dueAt));

  await clock.set(dueAt);
  await phone.tap(phone.notification.getByText('1 session, at 10:00'));
  await expect(getHeading(phone, 'Fri 8 Jan')).toBeVisible();
  await expect(phone.button(/^Ayla Demir, 10:00–11:00/)).toBeVisible();
});

test('course reminders follow the chosen frequency and open the trainings', async ({
  clinic,
  open,
  clock,
}) => {
  await clinic.changePerson(clinic.me, { trainings: [{ title: 'EMDR', approval: 'pending' }] });
  const phone = await open(clinic.me, '/profile', PUSH_GRANTED);
  const getScheduledReminders = async () =>
    (await phone.state()).scheduled.filter(({ payload }) => payload.kind === 'courseReminder');

  // The phone schedules 14 days ahead.
  for (const [name, expectedCount] of Object.entries({ Weekly: 2, Off: 0, Daily: 14 })) {
    await phone.tap(phone.page.getByRole('radio', { name }));
    await expect.poll(getScheduledReminders).toHaveLength(expectedCount);
  }

  await phone.tap(phone.page.getByRole('tab', { name: 'Requests' }));
  await clock.set(clinic.at('2027-01-08 08:00'));
  await phone.tap(phone.notification.getByText('Awaiting approval: EMDR'));
  await expect(getHeading(phone, 'Trainings')).toBeVisible();
});
