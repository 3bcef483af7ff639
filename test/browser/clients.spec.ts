import { expect, test } from './support';

const radio = (phone, name) => phone.page.getByRole('radio', { name });
const search = (phone, text) => phone.page.getByLabel('Search by name or phone').fill(text);

async function swipeAway(phone, amount) {
  const figure = phone.page.getByText(amount, { exact: true });
  await figure.tap({ trial: true });
  await phone.swipe(figure, { x: -220 });
}

async function partlyPaidClient(clinic) {
  const client = await clinic.addClient('Ayla Demir');
  const session = await clinic.book(client, '10:00', { service: clinic.couples });
  await clinic.pay(await clinic.invoice([await clinic.complete(session)]), 40000);
  return client;
}

test('a practitioner with no clients is asked to add the first, who then shows in the list and in search', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/clients');
  await expect(phone.text('Add your first client')).toBeVisible();

  for (const name of ['Ayla Demir', 'Can Işık']) {
    await phone.tap('New client');
    await phone.field('Name').fill(name);
    await phone.field('Phone').fill('(202) 555-0142');
    if (name !== 'Ayla Demir')
      await expect(phone.text('Ayla Demir has this number already.')).toBeVisible();
    await phone.tap('Add client');
    await expect(phone.button(`${name}, (202) 555-0142`)).toBeVisible();
  }
  await phone.expectAccessible();

  await search(phone, 'ayla');
  await expect(phone.button(/, \(202\)/)).toHaveText([/Ayla Demir/]);
  await search(phone, 'ISIK');
  await expect(phone.button(/, \(202\)/)).toHaveText([/Can Işık/]);
  await search(phone, '+1 202 555 0142');
  await expect(phone.button(/, \(202\)/)).toHaveCount(2);
});

test('a client is edited, given a special price, called, and made passive with their history kept', async ({
  clinic,
  open,
}) => {
  const client = await partlyPaidClient(clinic);
  await clinic.addPackage(client, 10, { usedSessions: 4, expiresAt: '2027-06-30' });
  const phone = await open(clinic.me, '/clients');

  await phone.tap('Ayla Demir');
  await phone.tap('Edit client');
  await phone.field('Phone').fill('030 555 0142');
  await phone.field('Notes').fill('Prefers mornings');
  await clinic.run(
    'editClient',
    { id: client.id, email: 'ayla@example.test' },
    { as: clinic.manager },
  );
  await phone.tap('Add special price');
  await phone.tap(/^Service/);
  await phone.tap(radio(phone, 'Individual therapy'));
  await phone.field('Amount').fill('500,5');
  await phone.tap(/^End date/);
  await phone.pickDay('2027-01-31');
  await phone.tap('Save price');
  await phone.tap('Save');

  await expect(phone.text('030 555 0142 · ayla@example.test')).toBeVisible();
  await expect(phone.text('Prefers mornings')).toBeVisible();
  await expect(
    phone.button('Special prices, 1, Individual therapy · €500.50 · Ends 31 Jan 2027'),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Call Ayla Demir');
  await expect
    .poll(async () => JSON.stringify(await phone.lastHandover()))
    .toMatch(/call.*0305550142/);

  await phone.tap(phone.page.getByRole('switch', { name: 'Active' }));
  await phone.tap('Back to Clients');
  await phone.tap('Look among passive clients');
  await phone.tap(/^Ayla Demir/);
  for (const [card, row] of [
    [/^Appointments, 1/, '10:00–11:30'],
    [/^Invoices, 1, €600.00 owed/, 'INV-00001'],
    [/^Packages, 1/, '4 of 10 used · Expires 30 Jun 2027'],
    [/^Special prices/, 'Ends 31 Jan 2027'],
  ] as const) {
    await phone.tap(card);
    await expect(phone.button('Back to Client')).toBeVisible();
    await expect(phone.text(row)).toBeVisible();
    await phone.tap('Back to Client');
  }
});

test('600 on top of 400 makes an invoice of 1,000 paid, and swiping it away makes it partial again', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, `/clients/${(await partlyPaidClient(clinic)).id}`);
  const storedStatus = () =>
    expect.poll(async () => (await clinic.rows()).all('invoices')[0].status);

  await phone.tap('Add payment');
  await expect(phone.field('Amount')).toHaveValue('600.00');
  await phone.tap('Card');
  await expect(phone.button('Invoices, 1, Nothing owed')).toBeVisible();
  await storedStatus().toBe('paid');

  await phone.tap(/^Payments, 2/);
  await swipeAway(phone, '€600.00');
  await phone.tap(
    phone.page
      .getByRole('dialog', { name: 'Delete this payment?' })
      .getByRole('button', { name: 'Delete' }),
  );
  await phone.tap(/^Cash, €400.00/);
  await expect(phone.text('Partial')).toBeVisible();
  await storedStatus().toBe('partial');
});

test('where the business forbids it, a payment can be neither swiped away nor added', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, `/clients/${(await partlyPaidClient(clinic)).id}/payments`);
  await expect(phone.button('Add payment')).toBeVisible();
  await expect(phone.button('Delete payment of €400.00')).toBeVisible();

  await clinic.change({ canAddPayment: false, canDeletePayment: false });
  await expect(phone.button('Add payment')).toBeHidden();
  await expect(phone.button('Delete payment of €400.00')).toBeHidden();
  await swipeAway(phone, '€400.00');
  await phone.expectAccessible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect((await clinic.rows()).all('payments')).toHaveLength(1);
});
