import { arrangeDecember, arrangeFiveYears } from './reports/histories';
import { amountIn, choose, labelsOf, scrollThrough } from './reports/screen';
import { expect, test } from './support';

const openTab = (phone, name) => phone.tap(phone.page.getByRole('tab', { name }));

function expectTotals(phone, amounts) {
  const totals = phone.button(/^(Billed|Paid|Earned|Outstanding), €/);
  return expect
    .poll(async () => (await labelsOf(totals)).map((label) => amountIn(label) / 100))
    .toEqual(amounts);
}

test("Invoices & Earnings has the period, practitioner and totals of Reports, over the period's invoices", async ({
  clinic,
  open,
}) => {
  const { ayla, bill } = await arrangeDecember(clinic);
  await clinic.run('voidInvoice', { id: (await bill(ayla, '2026-12-31')).id, reason: 'Slip' });
  const phone = await open(clinic.manager, '/billing');
  await expect(phone.text('No invoices on these days')).toBeVisible();

  await phone.tap('Previous period');
  await phone.tap('Practitioner: You');
  await choose(phone, 'All practitioners');
  await expectTotals(phone, [2200, 2400, 500]);
  expect(await labelsOf(phone.button(/INV-/))).toEqual([
    'Ayla Demir, €700.00, Void, Maya Lindqvist, 31 Dec 2026 · INV-00008',
    'Ayla Demir, €400.00, Unpaid, Maya Lindqvist, 29 Dec 2026 · INV-00006',
    'Ayla Demir, €700.00, Partial, Maya Lindqvist · €100.00 owing, 22 Dec 2026 · INV-00005',
    'Tomas Berg, €400.00, Paid, Jonas Weber, 10 Dec 2026 · INV-00007',
    'Ayla Demir, €700.00, Paid, Maya Lindqvist, 9 Dec 2026 · INV-00004',
  ]);
  await phone.expectAccessible();
  await phone.tap(/INV-00005/);
  await expect(phone.page).toHaveURL(/\/invoices\/[\w-]{36}$/);
  await openTab(phone, 'Reports');
  await expectTotals(phone, [2400, 2200, 500]);
});

test('an invoice issued offline is listed at once, and joins the totals when it has been sent', async ({
  clinic,
  open,
}) => {
  const { ayla } = await arrangeDecember(clinic);
  await clinic.complete(await clinic.book(ayla, '10:00'));
  const phone = await open(clinic.me, '/reports');
  await phone.tap('Completed, 1, 100%');
  await phone.tap(/^Ayla Demir/);
  await phone.goOffline();
  await phone.tap('Issue invoice');
  await phone.tap('Not paid yet');
  await openTab(phone, 'Billing');

  await expect(
    phone.button('Ayla Demir, €700.00, Unpaid, 7 Jan 2027 · No number yet, Pending sync'),
  ).toBeVisible();
  await expect(phone.text('1 unsent change is not in these figures yet.')).toBeVisible();
  await phone.tap('Previous period');
  await expect(phone.text(/^Added up from the invoices on this phone/)).toBeVisible();
  await expectTotals(phone, [2800, 3000, 500]);

  await phone.tap('Next period');
  await phone.goOnline();
  await expect(phone.button(/INV-00008$/)).toBeVisible();
  await expectTotals(phone, [700, 0, 700]);
  await expect(phone.text(/unsent change/)).toHaveCount(0);
});

test('invoices older than the phone keeps come page by page, and add up to Billed', async ({
  clinic,
  open,
  server,
}) => {
  const { invoices } = await arrangeFiveYears(server, clinic);
  const due = invoices.filter(({ day }) => day.startsWith('2026'));
  const sum = (field) => due.reduce((total, invoice) => total + invoice[field], 0);
  const phone = await open(clinic.me, '/billing');
  await choose(phone, 'Year');
  await phone.tap('Previous period');
  await expectTotals(
    phone,
    [sum('total'), sum('paid'), sum('total') - sum('paid')].map((amount) => amount / 100),
  );

  const rows = await scrollThrough(phone.button(/INV-/), due.length);
  expect(rows.reduce((total, row) => total + amountIn(row), 0)).toBe(sum('total'));
  await expect(phone.text('Loading more…')).toHaveCount(0);
});
