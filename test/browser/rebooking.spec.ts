import { expect, test } from './support';

test.use({ now: '2027-01-11T07:30:00+01:00' });

const radio = (phone, name) => phone.page.getByRole('radio', { name, exact: true });

async function bookEach(clinic, clocksByName) {
  const sessions = [];
  for (const [name, clock] of Object.entries(clocksByName)) {
    const client = await clinic.addClient(name, { phone: `+1 202 555 014${sessions.length}` });
    sessions.push(await clinic.book(client, clock));
  }
  return sessions;
}

function onServer(clinic, sessions) {
  return expect.poll(async () => {
    const rows = await clinic.rows();
    return sessions.map(({ id }) => rows.get('appointments', id));
  });
}

test('a sick day with six bookings is rebooked in five taps, and its checklist outlasts a restart', async ({
  clinic,
  open,
}) => {
  const day = {
    'Ayla Demir': '09:00',
    'Noor Haddad': '10:30',
    'Tomas Berg': '12:00',
    'Mina Okafor': '13:30',
    'Luc Martin': '15:00',
    'Hana Sato': '16:30',
  };
  const sessions = await bookEach(clinic, day);
  const phone = await open(clinic.me);

  await phone.hold(phone.button('10:00, Free'));
  await phone.tap(phone.text('Whole day'));
  await expect(phone.text('6 sessions are in the way. They stay booked.')).toBeVisible();
  await phone.tap('Review');
  await expect(radio(phone, 'Keep all')).toBeChecked();
  await phone.tap(radio(phone, 'Move all'));
  await phone.expectAccessible();
  await phone.tap('Save and move 6');

  await expect(phone.text('0 of 6 told')).toBeVisible();
  expect(phone.taps).toBe(5);
  await onServer(clinic, sessions).toMatchObject(
    Object.values(day).map((clock) => ({
      status: 'scheduled',
      start: clinic.at(`2027-01-12 ${clock}`),
    })),
  );

  await phone.tap('Message Ayla Demir');
  expect(JSON.stringify(await phone.lastHandover())).toMatch(
    /\+12025550140.*Mon 11 Jan, 09:00.*Tue 12 Jan, 09:00/,
  );
  await phone.tap(phone.page.getByRole('checkbox', { name: 'Ayla Demir has been told' }));
  await phone.tap('Call Noor Haddad');
  expect(JSON.stringify(await phone.lastHandover())).toContain('+12025550141');
  await phone.expectAccessible();

  await phone.restart('/');
  await phone.tap(/^5 clients still to tell/);
  await expect(phone.text('1 of 6 told')).toBeVisible();
});

test('a client with two moved sessions counts as one client to tell', async ({ clinic, open }) => {
  const client = await clinic.addClient('Ayla Demir');
  await clinic.book(client, '09:00');
  await clinic.book(client, '14:00');
  const phone = await open(clinic.me);
  await phone.tap('Block or free time');
  await phone.tap('Whole day');
  await phone.tap('Review');
  await phone.tap(radio(phone, 'Move all'));
  await phone.tap('Save and move 2');
  await phone.tap('Finish later');

  await expect(phone.button('1 client still to tell of a change')).toBeVisible();
});

test('leave keeps, moves and cancels its bookings one by one offline, and Undo takes all of it back', async ({
  clinic,
  open,
}) => {
  const sessions = await bookEach(clinic, {
    'Ayla Demir': '09:00',
    'Noor Haddad': '11:00',
    'Tomas Berg': '14:00',
  });
  const phone = await open(clinic.me, '/working-hours');
  await phone.tap('Add leave');
  await phone.goOffline();
  await phone.tap(radio(phone, 'Sick'));
  await phone.tap('Review');

  await phone.tap(/^Noor Haddad/);
  await phone.expectAccessible();
  await phone.tap('Choose another time');
  await expect(radio(phone, 'Monday 11 January 2027, no free times')).toBeVisible();
  await phone.tap(radio(phone, /^Wednesday 13 January/));
  await phone.tap(radio(phone, '15:30'));
  await phone.tap('Use this time');
  await phone.tap(/^Tomas Berg/);
  await phone.tap(radio(phone, 'Cancel the session'));
  await phone.tap('Save, move 1 and cancel 1');
  await expect(phone.text('0 of 2 told')).toBeVisible();

  await phone.goOnline();
  await onServer(clinic, sessions).toMatchObject([
    { status: 'scheduled', start: sessions[0].start },
    { status: 'scheduled', start: clinic.at('2027-01-13 15:30') },
    { status: 'cancelled', ending: 'byPractice' },
  ]);

  await phone.tap('Undo all');
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name: 'Undo all' }));
  await expect(phone.text('No one to tell')).toBeVisible();
  await onServer(clinic, sessions).toMatchObject(
    sessions.map(({ start }) => ({ status: 'scheduled', start })),
  );
  expect((await clinic.rows()).all('leaves')).toEqual([]);
});

test('shortened hours name the booking they strand, which stays unless it is moved', async ({
  clinic,
  open,
}) => {
  const sessions = await bookEach(clinic, { 'Ayla Demir': '2027-01-18 17:00' });
  const phone = await open(clinic.me, '/working-hours');
  async function shortenMonday() {
    await phone.tap('Monday, 09:00–18:00');
    await phone.tap('To: 18:00');
    await phone.tap(radio(phone, '17:30'));
    await expect(phone.text('18 Jan has a session at 17:00. It stays booked.')).toBeVisible();
  }

  await shortenMonday();
  await phone.tap('Move');
  await phone.tap('Save and move 1');
  await expect(phone.text('Mon 18 Jan, 16:30')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Done');

  await shortenMonday();
  await phone.tap('Save');
  await expect(phone.button('Monday, 09:00–17:30')).toBeVisible();
  await onServer(clinic, sessions).toMatchObject([
    {
      start: sessions[0].start,
      history: [{ action: 'book' }, { action: 'move' }, { action: 'move' }],
    },
  ]);
});

test('postponing past a special price shows both amounts first, and Undo restores the price', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.run('setSpecialPrice', {
    clientId: ayla.id,
    serviceId: clinic.individual.id,
    amount: 50000,
    endDate: '2027-01-17',
  });
  const session = await clinic.book(ayla, '10:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);

  await phone.tap('Postpone');
  await phone.tap('Next week');
  await phone.tap('Other time');
  await phone.tap(radio(phone, '19:00'));
  await expect(phone.button('Move')).toBeDisabled();
  await phone.tap('Make available');
  await expect(phone.text('The price changes from €500.00 to €700.00')).toBeVisible();
  await phone.tap('Move');
  await expect(phone.text('Moved to Mon 18 Jan, 19:00')).toBeVisible();

  await phone.tap('Undo');
  await onServer(clinic, [session]).toMatchObject([
    { start: session.start, price: 50000, history: [{}, { action: 'move' }, { action: 'move' }] },
  ]);
});
