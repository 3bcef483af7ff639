import { DAY_MS } from '@hourwell/core';
import { expect, test } from './support';

const OFFLINE = 'Offline — changes will sync';

/** Maya's phone, loaded and then taken out of reach, with Ayla among her recent clients. */
async function offlinePhone(open, clinic) {
  await clinic.book(await clinic.addClient('Ayla Demir'), '2027-01-05 10:00');
  const phone = await open(clinic.me);
  await expect(phone.button('Today’s agenda')).toBeVisible();
  await phone.goOffline();
  await expect(phone.text(OFFLINE)).toBeVisible();
  return phone;
}

async function bookAyla(phone, clock) {
  await phone.tap(phone.button('New appointment').first());
  await phone.tap('Ayla Demir');
  await phone.tap(phone.page.getByRole('radio', { name: clock }));
  await phone.tap('Save');
}

/** Each round of syncing saves before it pulls. The first pull seen may be of an earlier round. */
async function restartOnceSaved(phone) {
  for (let round = 0; round < 2; round++) {
    await Promise.all([phone.page.waitForRequest('**/v1/sync*'), phone.setInForeground(true)]);
  }
  await phone.restart('/');
}

const aylasBlock = (phone) => phone.button(/Ayla Demir/);

async function bookedToday(clinic) {
  const { appointments = [] } = await clinic.call(
    `GET /appointments?from=${clinic.today()}&to=${clinic.today()}`,
  );
  return appointments.filter(({ source }) => source === 'app').map(({ start }) => start);
}

test('an appointment made offline is marked, outlives a restart, and syncs after reconnect', async ({
  open,
  clinic,
}) => {
  const phone = await offlinePhone(open, clinic);
  await bookAyla(phone, '14:00');
  await expect(aylasBlock(phone)).toHaveAccessibleName(/Pending sync/);

  await phone.tap(OFFLINE);
  await expect(phone.text('Ayla Demir · Thu 7 Jan, 14:00')).toBeVisible();
  await phone.tap('Sync now');
  await expect(phone.button('Sync now')).toBeEnabled();

  await restartOnceSaved(phone);
  await expect(phone.text(OFFLINE)).toBeVisible();
  await expect(aylasBlock(phone)).toHaveAccessibleName(/Pending sync/);
  expect(await bookedToday(clinic)).toEqual([]);
  await phone.tap(phone.page.getByRole('tab', { name: 'Clients' }));
  await expect(phone.page.getByRole('heading', { name: 'Clients', exact: true })).toBeVisible();
  await expect(phone.text('Ayla Demir')).toBeVisible();
  await phone.tap('Today’s agenda');

  await phone.goOnline();
  await expect(aylasBlock(phone)).not.toHaveAccessibleName(/Pending sync/);
  await expect(phone.text(OFFLINE)).toBeHidden();
  expect(await bookedToday(clinic)).toEqual([clinic.at('14:00')]);
});

test('a time taken meanwhile gives an error badge, and asks once for a new time', async ({
  open,
  clinic,
}) => {
  const phone = await offlinePhone(open, clinic);
  const question = phone.page.getByRole('dialog', { name: 'Choose a new time' });
  await bookAyla(phone, '14:00');
  await clinic.request('Mina Okafor', '14:00');

  await phone.goOnline();
  await expect(question).toContainText('That time overlaps the booking at 14:00–15:00.');
  await phone.tap('Decide later');
  await expect(aylasBlock(phone)).toHaveAccessibleName(/Not synced/);

  await restartOnceSaved(phone);
  await expect(phone.button('1 change needs your attention')).toBeVisible();
  await expect(question).toBeHidden();

  await phone.tap(aylasBlock(phone));
  await phone.tap(question.getByRole('radio', { name: 'Thu 7 Jan, 12:30' }));
  await phone.tap('Use this time');
  await expect.poll(() => bookedToday(clinic)).toEqual([clinic.at('12:30')]);
  await expect(aylasBlock(phone)).not.toHaveAccessibleName(/sync/);
});

test('a refused change is listed with its reason, and is discarded only after a question', async ({
  open,
  clinic,
}) => {
  const phone = await offlinePhone(open, clinic);
  await bookAyla(phone, '14:00');
  await clinic.change({
    services: [{ key: 'check-in', name: 'Check-in', durationMin: 30, price: 400 }],
  });

  await phone.goOnline();
  await phone.tap('1 change needs your attention');
  await expect(phone.text('Individual therapy is no longer in use')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap(/^Discard: New appointment/);
  await phone.tap('Discard change');
  await expect(phone.text('Everything is synced')).toBeVisible();
  await phone.tap('Today’s agenda');
  await expect(aylasBlock(phone)).toBeHidden();
});

test('an expired sign-in returns to Sign-in and keeps the queue', async ({
  open,
  clinic,
  clock,
}) => {
  const phone = await offlinePhone(open, clinic);
  const start = clinic.at('14:00');
  await bookAyla(phone, '14:00');
  await expect(aylasBlock(phone)).toBeVisible();

  await clock.advance(15 * DAY_MS);
  await phone.goOnline();
  await expect(phone.text('Your sign-in has expired')).toBeVisible();
  await expect(phone.page.getByText('Ayla')).toHaveCount(0);

  await phone.field('Password').fill(clinic.me.password);
  await phone.tap('Sign in');
  const starts = async () => (await clinic.rows()).all('appointments').map((row) => row.start);
  await expect.poll(starts).toContain(start);
});

test('a session completed, invoiced and paid offline gets its invoice number after reconnect', async ({
  open,
  clinic,
}) => {
  await clinic.book(await clinic.addClient('Mina Okafor'), '11:00');
  const phone = await offlinePhone(open, clinic);

  await phone.tap(/Mina Okafor/);
  await phone.tap('Complete');
  await phone.tap('Issue invoice');
  await phone.tap('Cash');
  await phone.tap('Not now');
  await expect(phone.button('Invoice, €700.00 · Paid')).toBeVisible();

  await phone.goOnline();
  await expect(phone.button('Invoice, INV-00001 · €700.00 · Paid')).toBeVisible();
});
