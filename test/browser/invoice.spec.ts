import { expect, test } from './support';

test('one invoice takes several sessions, is paid to the cent and shared as a PDF', async ({
  clinic,
  open,
}) => {
  const client = await clinic.addClient('Ayla <b>Demir</b>');
  await clinic.complete(await clinic.book(client, '2027-01-04 10:00', { service: clinic.checkIn }));
  const session = await clinic.complete(await clinic.book(client, '10:00'));
  const phone = await open(clinic.me, `/appointments/${session.id}`);

  await phone.tap('Invoice with the client’s other sessions');
  for (const [typed, complaint] of [
    ['1.100', 'This could mean thousands or decimals'],
    ['0', 'The amount must be more than 0'],
    ['1100.01', 'That is more than the €1,100.00 still owed.'],
  ]) {
    await phone.field('Amount').fill(typed);
    await phone.tap('Transfer');
    await expect(phone.page.getByRole('alert')).toContainText(complaint);
  }
  await phone.field('Amount').fill('1.099,99');
  await phone.tap(/^Paid on/);
  await phone.pickDay('2027-01-05');
  await phone.tap('Transfer');
  await phone.tap('Not now');

  await phone.tap('Invoice, INV-00001 · €1,100.00 · Partial');
  await expect(phone.button('Check-in, Mon 4 Jan 2027, €400.00')).toBeVisible();
  await expect(phone.text('€0.01')).toBeVisible();
  await expect(phone.button('Void')).toBeHidden();
  await phone.expectAccessible();
  await phone.tap('Share as PDF');
  await expect
    .poll(async () => (await phone.lastHandover())?.content)
    .toMatch(/Ayla &lt;b&gt;Demir.*Paid 5 Jan 2027 \(Transfer\).*Balance due.*€0\.01/s);
});

test('voiding an invoice keeps its number and releases its session', async ({ clinic, open }) => {
  const session = await clinic.complete(
    await clinic.book(await clinic.addClient('Ayla Demir'), '10:00'),
  );
  const phone = await open(clinic.me, `/invoices/${(await clinic.invoice([session])).id}`);

  await phone.tap('Void');
  await phone.tap(phone.page.getByRole('radio', { name: 'Issued by mistake' }));
  await phone.tap('Void invoice');
  await expect(phone.text('This invoice is void: Issued by mistake')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'INV-00001' })).toBeVisible();

  await phone.tap(/^Individual therapy/);
  await phone.tap('Issue invoice');
  await phone.tap('Not paid yet');
  await expect(phone.button('Invoice, INV-00002 · €700.00 · Unpaid')).toBeVisible();
});

test('a link to someone else’s invoice says that it is not available', async ({ clinic, open }) => {
  const session = await clinic.complete(
    await clinic.book(await clinic.addClient('Ayla Demir'), '10:00'),
  );
  const phone = await open(clinic.colleague, `/invoices/${(await clinic.invoice([session])).id}`);
  await expect(phone.text('It does not exist, or is not yours to see.')).toBeVisible();
});

for (const [canDeletePayment, expectedHint] of [
  [true, 'To void this invoice, delete its payments first.'],
  [false, 'your business does not allow deleting payments'],
]) {
  test.describe(`with canDeletePayment ${canDeletePayment}`, () => {
    test.use({ settings: { canDeletePayment } });

    test('an invoice with a payment says why it has no Void button', async ({ clinic, open }) => {
      const session = await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
      const invoice = await clinic.invoice([await clinic.complete(session)]);
      await clinic.pay(invoice, 10000);
      const phone = await open(clinic.me, `/invoices/${invoice.id}`);

      await expect(phone.text(expectedHint)).toBeVisible();
    });
  });
}
