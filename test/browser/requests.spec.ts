import { expect, test } from './support';

test('a request arrives live, is counted on its tab, and one tap on Accept schedules it despite the buffer', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '14:00');
  const phone = await open(clinic.me, '/requests');
  await expect(phone.text('No new requests')).toBeVisible();

  const { id } = await clinic.request('Mina Okafor', '15:00');
  await expect(phone.page.getByRole('tab', { name: 'Requests, 1 waiting' })).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Accept, Mina Okafor');
  await expect(phone.text('No new requests')).toBeVisible();
  await expect(phone.text(/Request accepted · Less than the 15 min buffer/)).toBeVisible();
  expect(phone.taps).toBe(1);
  await expect
    .poll(() => clinic.platform(`GET /platform/requests/${id}`))
    .toMatchObject({ status: 'scheduled' });
});

test('Decline needs a reason, offers common ones, and the platform learns it', async ({
  clinic,
  open,
}) => {
  const { id } = await clinic.request('Mina Okafor', '15:00');
  const phone = await open(clinic.me, '/requests');
  await phone.tap('Decline, Mina Okafor');
  await phone.tap('Decline request');
  await expect(phone.page.getByRole('alert')).toContainText('This cannot be empty');
  await phone.tap(phone.page.getByRole('radio', { name: 'Not taking new clients' }));
  await phone.tap('Decline request');
  await expect(phone.text('No new requests')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await clinic.platform(`GET /platform/requests/${id}`)))
    .toMatch(/cancelled.*Not taking new clients/);
});

test('a request that clashes or has passed says so and offers the nearest free times', async ({
  clinic,
  open,
  clock,
}) => {
  await clinic.request('Tomas Berg', '13:00');
  const { id, start, end } = await clinic.request('Mina Okafor', '2027-01-18 09:00');
  await clinic.run('addOverride', { id: clinic.newId(), kind: 'blocked', start, end });
  await clock.set(clinic.at('15:10'));
  const phone = await open(clinic.me, '/requests');

  await expect(phone.page.getByRole('alert')).toContainText([
    'That time has passed.',
    '09:00–10:00 is blocked.',
  ]);
  await expect(phone.button('Accept for Thu 7 Jan, 15:30')).toBeVisible();
  await phone.tap('Accept for Mon 18 Jan, 10:00');
  await expect
    .poll(async () => (await clinic.rows()).get('appointments', id))
    .toMatchObject({ status: 'scheduled', start: end });

  await phone.tap('Another time, Tomas Berg');
  await phone.tap(phone.page.getByRole('radio', { name: /^17:00/ }));
  await phone.tap('Accept');
  await expect(phone.text('No new requests')).toBeVisible();
});
