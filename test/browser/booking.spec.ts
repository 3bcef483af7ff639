import { expect, test } from './support';

test.use({ now: '2027-01-10T08:00:00+01:00' });

const radio = (phone, name) => phone.page.getByRole('radio', { name, exact: true });
const alert = (phone) => phone.page.getByRole('alert');

async function pickDate(phone, day) {
  await phone.tap(/^Date: /);
  await phone.pickDay(day);
}

function savedSessions(clinic, as = clinic.me) {
  return expect.poll(async () =>
    (await clinic.rows(as)).all('appointments').sort((a, b) => a.start.localeCompare(b.start)),
  );
}

test('a recent client is booked from an empty slot in three taps, with their last service', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  const tomas = await clinic.addClient('Tomas Berg');
  await clinic.book(ayla, '2027-01-04 09:00');
  await clinic.book(tomas, '2027-01-05 09:00');
  await clinic.book(ayla, '2027-01-06 09:00', { service: clinic.couples });
  const phone = await open(clinic.me);

  await phone.tap('10:00, Free');
  await phone.tap('Ayla Demir');
  await phone.tap('Save');

  await expect(phone.button(/Ayla Demir.*10:00–11:30/)).toBeVisible();
  expect(phone.taps).toBe(3);
  await savedSessions(clinic).toContainEqual(
    expect.objectContaining({
      clientId: ayla.id,
      serviceId: clinic.couples.id,
      start: clinic.at('10:00'),
      status: 'scheduled',
    }),
  );
});

test('Undo deletes a new booking without leaving a cancelled session', async ({ clinic, open }) => {
  await clinic.addClient('Ayla Demir');
  const phone = await open(clinic.me);
  await phone.tap('10:00, Free');
  await phone.tap('Ayla Demir');
  await phone.tap('Save');
  await savedSessions(clinic).toHaveLength(1);

  await phone.tap('Undo');
  await expect(phone.button('10:00, Free')).toBeVisible();
  await savedSessions(clinic).toEqual([]);
});

test('the agenda scrolls to a new booking that is outside the visible hours', async ({
  clinic,
  open,
}) => {
  await clinic.addClient('Ayla Demir');
  const phone = await open(clinic.me);
  await phone.tap('New appointment');
  await phone.tap('Ayla Demir');
  await phone.tap(radio(phone, '17:00'));
  await phone.tap('Save');
  await expect(phone.button(/^Ayla Demir, 17:00–/)).toBeInViewport({ ratio: 1 });
});

test('on 10 January, 11 April is refused as too far ahead and 10 April is booked', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  const phone = await open(clinic.me, `/appointments/new?clientId=${ayla.id}&start=nonsense`);
  await phone.tap(radio(phone, '10:00'));

  await pickDate(phone, '2027-04-11');
  await expect(alert(phone)).toContainText('up to 3 months ahead, until Sat 10 Apr');
  await expect(phone.button('Save')).toBeDisabled();
  await pickDate(phone, '2027-01-09');
  await expect(alert(phone)).toContainText('That day has passed');

  await pickDate(phone, '2027-04-10');
  await expect(alert(phone)).toHaveCount(0);
  await phone.tap('Save');
  await savedSessions(clinic).toMatchObject([{ start: '2027-04-10T08:00:00.000Z' }]);
});

test('a 90-minute service at 10:00 ends at 11:30, which cannot be edited, and leaving asks first', async ({
  clinic,
  open,
}) => {
  await clinic.addClient('Ayla Demir');
  const phone = await open(clinic.me);
  await phone.tap('New appointment');
  await phone.tap('Save');
  await expect(alert(phone)).toContainText(['Choose a client', 'Choose a start time']);

  await phone.tap(/^Service: /);
  await phone.tap(radio(phone, /^Couples therapy/));
  await phone.tap(radio(phone, '10:00'));
  const end = phone.text(/^Ends$/).locator('..');
  await expect(end).toHaveText('Ends11:30Duration 1 h 30');
  await expect(phone.button(/Ends|Duration/).or(phone.field(/End|Duration/))).toHaveCount(0);
  await phone.expectAccessible();

  await phone.tap('Today’s agenda');
  await phone.tap('Keep editing');
  await phone.tap('Ayla Demir');
  await phone.tap('Save');
  await savedSessions(clinic).toMatchObject([
    { start: clinic.at('10:00'), end: clinic.at('11:30') },
  ]);
});

test('a booking right after another warns of the buffer, and saves once that is dismissed', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.book(ayla, '10:00');
  const phone = await open(clinic.me, `/appointments/new?clientId=${ayla.id}`);

  await phone.tap(radio(phone, '11:00'));
  await expect(alert(phone)).toContainText(
    'Less than the 15 min buffer to the booking at 10:00–11:00',
  );
  await phone.tap('Dismiss');
  await expect(alert(phone)).toHaveCount(0);
  await phone.tap('Save');
  await savedSessions(clinic).toMatchObject([
    { start: clinic.at('10:00') },
    { start: clinic.at('11:00') },
  ]);
});

test('a special price of 500 holds on its last day, and the day after costs 700', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  const serviceId = clinic.individual.id;
  await clinic.run('setSpecialPrice', {
    clientId: ayla.id,
    serviceId,
    amount: 50000,
    endDate: '2027-01-31',
  });
  await clinic.addPackage(ayla, 10, { usedSessions: 7, expiresAt: '2027-01-20' });
  const phone = await open(
    clinic.me,
    `/appointments/new?clientId=${ayla.id}&serviceId=${serviceId}`,
  );
  const price = phone.text(/^Price$/).locator('..');
  await expect(price).toContainText('Covered by a package, session 8 of 10');

  await pickDate(phone, '2027-01-31');
  await expect(price).toHaveText('Price€500.00Special, ends 31 Jan');
  await pickDate(phone, '2027-02-01');
  await expect(price).toHaveText('Price€700.00Service price');
  await phone.tap(radio(phone, '09:00'));
  await phone.tap('Save');
  await savedSessions(clinic).toMatchObject([{ day: '2027-02-01', price: 70000 }]);
});

test('a time that is not free says what is in the way and offers the fix', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.book(ayla, '09:00', { service: clinic.checkIn, branch: clinic.annex });
  const phone = await open(clinic.me, `/appointments/new?clientId=${ayla.id}`);
  async function pickOther(clock) {
    await phone.tap('Other time');
    await phone.tap(phone.page.getByRole('dialog').getByRole('radio', { name: clock }));
  }

  await pickOther('09:00');
  await expect(alert(phone)).toContainText('overlaps the booking at 09:00–09:30');
  await phone.tap('Use 10:00');
  await expect(radio(phone, '10:00')).toBeChecked();
  await expect(radio(phone, '09:00')).toHaveCount(0);

  await pickOther('19:00');
  await expect(alert(phone)).toContainText('outside working hours');
  await phone.tap('Make available');
  await phone.tap('Save');
  await savedSessions(clinic).toMatchObject([{}, { start: clinic.at('19:00') }]);
  expect((await clinic.rows()).all('slotOverrides')).toMatchObject([
    { kind: 'available', start: clinic.at('19:00'), end: clinic.at('19:30') },
  ]);
});

test('search leaves out passive clients until asked, and a client with a known number is added in the form', async ({
  clinic,
  open,
}) => {
  await clinic.addClient('Işık Yılmaz', { phone: '(202) 555-0142' });
  const ipek = await clinic.addClient('İpek Çağlar');
  await clinic.run('editClient', { id: ipek.id, status: 'passive' });
  const phone = await open(clinic.me, `/appointments/new?start=${clinic.at('14:00')}`);
  const search = phone.page.getByRole('searchbox');

  await phone.tap(/^Client: /);
  await search.fill('yilmas');
  await expect(radio(phone, /^Işık Yılmaz/)).toBeVisible();
  await search.fill('caglar');
  await expect(phone.text('No client matches.')).toBeVisible();
  await phone.tap(phone.page.getByRole('checkbox', { name: 'Include passive' }));
  await expect(radio(phone, 'İpek Çağlar, Passive')).toBeVisible();

  await search.fill('Deniz Yılmaz');
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name: 'New client' }));
  await expect(phone.field('Name')).toHaveValue('Deniz Yılmaz');
  await phone.field('Phone').fill('+1 202 555 0142');
  await expect(alert(phone)).toContainText('Işık Yılmaz has this number already');
  await phone.tap('Add client');
  await expect(phone.button('Client: Deniz Yılmaz')).toBeVisible();
  await phone.tap('Save');

  await savedSessions(clinic).toMatchObject([{ start: clinic.at('14:00') }]);
  const rows = await clinic.rows();
  expect(rows.get('clients', rows.all('appointments')[0].clientId).name).toBe('Deniz Yılmaz');
});

test('a manager repeats a colleague’s booking weekly, and sees the dates that do not fit first', async ({
  clinic,
  open,
}) => {
  const as = clinic.colleague;
  const ayla = await clinic.addClient('Ayla Demir', { as });
  await clinic.book(ayla, '2027-03-15 10:00', { as });
  await clinic.run(
    'addLeave',
    { id: clinic.newId(), from: '2027-03-22', to: '2027-03-22', reason: 'Course' },
    { as },
  );
  const phone = await open(
    clinic.manager,
    `/appointments/new?start=${clinic.at('2027-03-08 10:00')}`,
  );

  await phone.tap('Practitioner: You');
  await phone.tap(radio(phone, 'Jonas Weber'));
  await phone.tap('Ayla Demir');
  await phone.tap(radio(phone, 'Weekly'));
  await expect(phone.button('Until: Sat 10 Apr 2027')).toBeVisible();
  await expect(alert(phone)).toContainText('2 dates do not fit and are left out: 15 Mar, 22 Mar');
  await expect(phone.text('Mon 22 Mar is a leave day (Course)')).toBeVisible();

  await phone.tap('Find another time for Mon 22 Mar');
  await phone.tap(radio(phone, 'Tue 23 Mar, 10:00'));
  await expect(phone.text('Tue 23 Mar · 10:00–11:00')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Use this time');
  await phone.tap('Save 4 appointments');

  // The clocks go forward on 28 March.
  const days = ['03-08', '03-15', '03-23', '03-29', '04-05'];
  await savedSessions(clinic, as).toMatchObject(
    days.map((day) => ({ practitionerId: as.id, start: clinic.at(`2027-${day} 10:00`) })),
  );
});
