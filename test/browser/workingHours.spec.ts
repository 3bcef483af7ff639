import { expect, test } from './support';

test.use({ now: '2027-01-10T08:00:00+01:00' });

const radio = (phone, name) => phone.page.getByRole('radio', { name, exact: true });

test.describe('with no hours yet', () => {
  test.use({ settings: { hours: null } });

  test('a usual week takes one tap, and a day’s ranges up to 24:00 are copied to others', async ({
    clinic,
    open,
  }) => {
    const phone = await open(clinic.me, '/working-hours');
    await phone.tap('Mon–Fri 09:00–17:00');
    await expect(phone.text('40 h a week')).toBeVisible();
    await phone.expectAccessible();

    await phone.tap('Monday, 09:00–17:00');
    await phone.tap('Add hours');
    await phone.tap('To: 20:00');
    await phone.tap(radio(phone, '24:00'));
    await phone.tap(phone.page.getByRole('checkbox', { name: 'Saturday' }));
    await phone.expectAccessible();
    await phone.tap('Save');
    await expect(phone.button('Saturday, 09:00–17:00, 18:00–24:00')).toBeVisible();

    await phone.tap('Friday, 09:00–17:00');
    await phone.tap(phone.page.getByRole('switch', { name: 'Working day' }));
    await phone.tap('Save');
    await expect(phone.button('Friday, Day off')).toBeVisible();
    await phone.tap('Undo');
    await expect(phone.text('60 h a week')).toBeVisible();

    await phone.tap('Branch: Riverside');
    await phone.tap(radio(phone, 'Westgate'));
    await expect(phone.text('When do you work at Westgate?')).toBeVisible();
    await expect
      .poll(async () =>
        (await clinic.rows())
          .all('workingHours')
          .map(({ weekday, end }) => `${weekday} ${end}`)
          .sort(),
      )
      .toEqual([
        '1 17:00',
        '1 24:00',
        '2 17:00',
        '3 17:00',
        '4 17:00',
        '5 17:00',
        '6 17:00',
        '6 24:00',
      ]);
  });
});

test('leave on 5–6 February blocks a booking on the 5th with its message, and can be removed', async ({
  clinic,
  open,
}) => {
  await clinic.addClient('Ayla Demir');
  const phone = await open(clinic.me, '/working-hours');
  await phone.tap('Add leave');
  await phone.tap(/^First day: /);
  await phone.pickDay('2027-02-05');
  await phone.tap('Last day: Fri 5 Feb');
  await phone.pickDay('2027-02-06');
  await phone.field('Reason').fill(' ');
  await phone.tap('Save leave');
  await expect(phone.page.getByRole('alert')).toHaveText('This cannot be empty');
  await phone.field('Reason').fill('Conference');
  await phone.tap('Save leave');
  await expect(phone.text('Conference · 2 days · All branches')).toBeVisible();

  await phone.tap('Remove leave on 5–6 Feb 2027');
  await expect(phone.text('No leave planned')).toBeVisible();
  await phone.tap('Undo');

  await phone.tap('Today’s agenda');
  await phone.tap('10:00, Free');
  await phone.tap('Ayla Demir');
  await phone.tap(/^Date: /);
  await phone.pickDay('2027-02-05');
  await expect(phone.page.getByRole('alert')).toContainText(
    'Fri 5 Feb is a leave day (Conference)',
  );
  await expect(phone.button('Dismiss')).toHaveCount(0);
  await expect(phone.button('Save')).toBeDisabled();
  await phone.tap('Use Thu 4 Feb, 10:00');
  await expect(phone.button('Save')).toBeEnabled();
  await expect
    .poll(async () => (await clinic.rows()).all('leaves'))
    .toMatchObject([{ from: '2027-02-05', to: '2027-02-06', branchId: null }]);
});

test.describe('with sick leave today', () => {
  const getLeaves = async (clinic) => (await clinic.rows()).all('leaves');

  test.beforeEach(({ clinic }) =>
    clinic.run('addLeave', {
      id: clinic.newId(),
      from: '2027-01-10',
      to: '2027-01-10',
      reason: 'Sick',
    }),
  );

  test('the leave is extended from the agenda', async ({ clinic, open }) => {
    const phone = await open(clinic.me);
    await phone.tap(/^On leave · Sick/);
    await phone.tap('Edit leave');
    await phone.tap(/^Last day: /);
    await phone.pickDay('2027-01-12');
    await phone.expectAccessible();
    await phone.tap('Save leave');

    await expect
      .poll(() => getLeaves(clinic))
      .toMatchObject([{ from: '2027-01-10', to: '2027-01-12', reason: 'Sick' }]);
  });

  test('Undo restores the leave as it was before an edit', async ({ clinic, open }) => {
    const phone = await open(clinic.me, '/working-hours');
    await phone.tap(/^10 Jan 2027, Sick/);
    await phone.tap(radio(phone, 'Family'));
    await phone.tap('Save leave');
    await expect.poll(() => getLeaves(clinic)).toMatchObject([{ reason: 'Family' }]);

    await phone.tap('Undo');
    await expect.poll(() => getLeaves(clinic)).toMatchObject([{ reason: 'Sick' }]);
  });
});
