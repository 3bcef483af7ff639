import { expect, test } from './support';

const stage = (phone, name) => phone.page.getByRole('radio', { name });

async function selectAllAnd(phone, button) {
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.tap(button);
}

test('follow-ups are counted by stage, and many are completed, invoiced and paid at once', async ({
  clinic,
  open,
}) => {
  const [ayla, tomas] = [
    await clinic.addClient('Ayla Demir'),
    await clinic.addClient('Tomas Berg'),
  ];
  await clinic.book(ayla, '2027-01-04 10:00');
  await clinic.book(ayla, '2027-01-05 10:00');
  await clinic.complete(await clinic.book(tomas, '2027-01-05 14:00'));
  await clinic.run('noShow', await clinic.book(tomas, '2027-01-06 14:00'));
  const phone = await open(clinic.me);

  await phone.tap('2 sessions to close · 1 to invoice · 1 more');
  await expect(stage(phone, 'Past sessions without an outcome, 2')).toBeChecked();
  await phone.expectAccessible();
  await selectAllAnd(phone, 'Complete 2');
  await phone.tap('Next: 1 fee to decide');
  await phone.tap('Waive, Tomas Berg');
  await phone.tap(stage(phone, 'Completed but not invoiced, 3'));
  await selectAllAnd(phone, 'Invoice 3');
  await phone.tap(stage(phone, 'Invoiced but not fully paid, 2'));
  await selectAllAnd(phone, 'Mark 2 paid');
  await expect(phone.page.getByRole('dialog', { name: 'How was €2,100.00 paid?' })).toBeVisible();
  await phone.tap('Transfer');

  await expect(phone.page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  await expect
    .poll(async () =>
      (await clinic.rows())
        .all('invoices')
        .map(({ paid }) => paid)
        .sort((a, b) => a - b),
    )
    .toEqual([70000, 140000]);
});

test('Close the day goes through today’s open sessions and ends with the takings by method', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '09:00');
  const session = await clinic.book(await clinic.addClient('Tomas Berg'), '10:30', {
    service: clinic.checkIn,
  });
  await clinic.invoice([await clinic.complete(session)]);
  await clinic.book(await clinic.addClient('Noor Haddad'), '16:00');
  const phone = await open(clinic.me, '/follow-ups');

  await phone.tap('Close the day');
  await expect(phone.text('Session 1 of 3')).toBeVisible();
  for (const button of [
    'Complete, Ayla Demir',
    'Issue invoice, Ayla Demir',
    'Add payment, Ayla Demir',
    'Cash',
    'Add payment, Tomas Berg',
  ])
    await phone.tap(button);
  await phone.field('Amount').fill(' 123,5');
  await phone.tap('Card');
  await phone.tap('Leave for later');
  await expect(phone.text('Session 3 of 3')).toBeVisible();
  await phone.tap('Leave for later');

  await expect(phone.text('2 sessions are left for later')).toBeVisible();
  await expect(phone.text(/^€/)).toHaveText(['€823.50', '€700.00', '€123.50', '€0.00']);
  await phone.expectAccessible();
});

test('a manager follows up for one colleague or for everyone, and the history says who acted', async ({
  clinic,
  open,
}) => {
  const as = clinic.colleague;
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '09:00');
  await clinic.book(await clinic.addClient('Tomas Berg', { as }), '09:00', { as });
  await clinic.request('Mina Okafor', '15:00', { as });
  const phone = await open(clinic.manager, '/follow-ups?stage=outcome&practitionerId=all');

  await expect(stage(phone, 'Past sessions without an outcome, 2')).toBeChecked();
  await phone.tap('Complete, Ayla Demir');
  await phone.tap('Practitioner: Everyone');
  await phone.tap(phone.page.getByRole('radio', { name: 'Jonas Weber' }));
  await phone.tap(phone.page.getByRole('tab', { name: 'Requests, 1 waiting' }));
  await expect(phone.button('Accept, Mina Okafor')).toBeVisible();

  const mine = await open(clinic.me, `/appointments/${session.id}`);
  await expect(mine.page.getByRole('listitem').first()).toContainText(/Marked completedRuth Adler/);
});
