import { expect, test, type Phone } from './support';

const heading = (phone: Phone, name: string) =>
  phone.page.getByRole('heading', { name, exact: true });
const radio = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('radio', { name, exact: true });
const sheet = (phone: Phone, name: string) => phone.page.getByRole('dialog', { name, exact: true });

test('the day opens at the current hour and shows each status and each kind of time', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  const tomas = await clinic.addClient('Tomas Berg');
  await clinic.complete(await clinic.book(ayla, '11:00'));
  await clinic.book(tomas, '11:30');
  await clinic.run('noShow', { id: (await clinic.book(tomas, '09:00')).id });
  await clinic.request('Mina Okafor', '14:00');
  await clinic.book(ayla, '16:00', { branch: clinic.annex });
  const admin = { start: clinic.at('13:00'), end: clinic.at('14:30'), label: 'Admin' };
  await clinic.run('addOverride', { id: clinic.newId(), kind: 'blocked', ...admin });
  const phone = await open(clinic.me);

  await expect(heading(phone, 'Thu 7 Jan')).toBeVisible();
  await expect(phone.text('3 sessions · 1 request · 2 h 30 free')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Now, 12:/ })).toBeInViewport();
  await expect(phone.button('Blocked, Admin, 13:00–14:30')).toBeVisible();
  await expect(
    phone.button('Mina Okafor, 14:00–15:00, Individual therapy, Pending, Clash'),
  ).toBeVisible();
  await phone.expectAccessible();

  const completed = await phone
    .button(/^Ayla Demir, 11:00–12:00.*Completed, Not invoiced$/)
    .boundingBox();
  const scheduled = await phone.button(/^Tomas Berg, 11:30–12:30.*Scheduled$/).boundingBox();
  expect(Math.round(completed.x + completed.width)).toBeLessThanOrEqual(Math.round(scheduled.x));

  await phone.tap('09:00, Free');
  await expect(phone.page).toHaveURL((url) => url.searchParams.get('start') === clinic.at('09:00'));
  await phone.tap('Back to Agenda');
  await phone.tap(/^Tomas Berg, 09:00–10:00.*No-show, Fee undecided$/);
  await expect(heading(phone, 'Tomas Berg')).toBeVisible();
  await phone.tap('Back to Agenda');

  await phone.tap('Busy at Westgate, 16:00–17:00, Ayla Demir');
  await phone.tap('Show Westgate');
  await expect(phone.button('Branch: Westgate')).toBeVisible();
  await expect(phone.button(/^Ayla Demir, 16:00–17:00/)).toBeVisible();
});

test('swipes and buttons lead through days, weeks and months, and back to today', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.book(ayla, '2027-02-02 10:00');
  await clinic.book(ayla, '2027-02-02 12:00');
  await clinic.request('Mina Okafor', '2027-02-02 14:00');
  await clinic.run('cancel', {
    id: (await clinic.book(ayla, '2027-02-02 16:00')).id,
    by: 'client',
  });
  await clinic.run('addLeave', {
    id: clinic.newId(),
    from: '2027-02-04',
    to: '2027-02-04',
    reason: 'Course',
  });
  const workingDay = { start: clinic.at('2027-02-05 09:00'), end: clinic.at('2027-02-05 18:00') };
  await clinic.run('addOverride', { id: clinic.newId(), kind: 'blocked', ...workingDay });
  const phone = await open(clinic.me);

  await phone.tap(radio(phone, /^Friday 8 January/));
  await expect(phone.button('09:00, Free')).toBeInViewport();
  await phone.swipe(radio(phone, /^Saturday 9 January/), { x: -200 });
  await expect(heading(phone, 'Fri 15 Jan')).toBeVisible();
  await phone.swipe(phone.button('10:00, Free'), { x: 150 });
  await expect(heading(phone, 'Thu 14 Jan')).toBeVisible();

  await phone.tap(radio(phone, 'Month'));
  await phone.swipe(phone.button(/^Saturday 16 January/), { x: -200 });
  await expect(
    phone.button('Tuesday 2 February 2027, 2 sessions, 1 request, 6 h free'),
  ).toBeVisible();
  await expect(phone.button('Thursday 4 February 2027, On leave')).toBeVisible();
  await expect(phone.button('Friday 5 February 2027, Blocked all day')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Next month');
  await phone.tap(/^Wednesday 3 March/);
  await expect(heading(phone, 'Wed 3 Mar')).toBeVisible();
  await phone.tap('New appointment');
  await expect(phone.page).toHaveURL(/appointments\/new\?day=2027-03-03/);
  await phone.tap('Today’s agenda');
  await expect(heading(phone, 'Thu 7 Jan')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Now/ })).toBeInViewport();
});

test('an agenda left on today shows the new day after midnight', async ({
  clinic,
  clock,
  open,
}) => {
  const phone = await open(clinic.me);
  await phone.tap(radio(phone, /^Thursday 7 January/));

  await phone.setInForeground(false);
  await clock.set('2027-01-08T07:30:00+01:00');
  await phone.setInForeground(true);
  await expect(heading(phone, 'Fri 8 Jan')).toBeVisible();
});

test('a leave day gives its reason, and can be worked without ending the rest', async ({
  clinic,
  open,
}) => {
  await clinic.run('addLeave', {
    id: clinic.newId(),
    from: '2027-01-06',
    to: '2027-01-08',
    reason: 'Flu',
  });
  const leaveDays = async () =>
    (await clinic.rows())
      .all('leaves')
      .map(({ from, to }) => `${from} ${to}`)
      .sort();
  const phone = await open(clinic.me);

  await expect(phone.button('On leave · Flu · 6–8 Jan')).toBeVisible();
  await phone.tap('13:00, On leave');
  await expect(sheet(phone, 'On leave')).toContainText('Flu');
  await phone.expectAccessible();
  await phone.tap(/^Work on this day/);
  await expect(phone.button('13:00, Free')).toBeVisible();
  await expect(radio(phone, 'Friday 8 January 2027, On leave')).toBeVisible();
  await expect.poll(leaveDays).toEqual(['2027-01-06 2027-01-06', '2027-01-08 2027-01-08']);
});

test('a manager sees a colleague’s day, with only Busy for a branch that is not theirs', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '13:00');
  await clinic.book(await clinic.addClient('Tomas Berg'), '15:00', { branch: clinic.annex });
  const phone = await open(clinic.manager);

  await phone.tap('Practitioner: You');
  await phone.tap(radio(phone, 'Maya Lindqvist'));
  await expect(phone.button(/^Ayla Demir, 13:00–14:00/)).toBeVisible();
  await expect(phone.button('Busy, 15:00–16:00, At another branch')).toBeVisible();

  await phone.hold(phone.button('14:00, Free'));
  await phone.tap('Block 14:00–14:30');
  await expect
    .poll(async () => (await clinic.rows()).all('slotOverrides'))
    .toMatchObject([{ practitionerId: clinic.me.id, branchId: clinic.main.id }]);
});

test('days from before the first load are fetched when they are opened', async ({
  clinic,
  clock,
  open,
}) => {
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  await clinic.pay(await clinic.invoice([await clinic.complete(session)]), 70000);
  await clock.set('2027-05-20T12:05:00+02:00');
  const phone = await open(clinic.me);

  await phone.goOffline();
  await phone.tap(radio(phone, 'Month'));
  for (let back = 0; back < 4; back++) await phone.tap('Previous month');
  await expect(phone.text('These days are not on this phone')).toBeVisible();
  await phone.goOnline();
  await phone.tap('Thursday 7 January 2027, 1 session');
  await expect(phone.button(/^Ayla Demir, 10:00–11:00.*Completed, Paid$/)).toBeInViewport();
});

test.describe('without working hours', () => {
  test.use({ settings: { hours: null } });

  test('the agenda leads to setting them', async ({ clinic, open }) => {
    const phone = await open(clinic.me);
    await phone.tap('Set working hours');
    await expect(phone.page).toHaveURL(/working-hours$/);
  });
});

test.describe('on the day that the clocks go forward in New York', () => {
  test.use({
    now: '2027-03-14T00:40:00-05:00',
    settings: { zone: 'America/New_York', hours: { start: '00:00', end: '24:00' } },
  });

  test('the skipped hour has no slots, and a drag across it lands where it is dropped', async ({
    clinic,
    open,
  }) => {
    const { id } = await clinic.book(await clinic.addClient('Ayla Demir'), '01:00', {
      service: clinic.checkIn,
    });
    const phone = await open(clinic.me);

    await expect(phone.text('Clocks go forward')).toBeVisible();
    await expect(phone.button(/^02:/)).toHaveCount(0);
    await phone.drag(phone.button(/^Ayla Demir/), phone.button('03:30, Free'));
    await phone.tap('Move');
    await expect
      .poll(async () => (await clinic.rows()).get('appointments', id).start)
      .toBe('2027-03-14T07:30:00.000Z');
  });
});
