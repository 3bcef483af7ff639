import Papa from 'papaparse';
import { FORMULA_NAME, arrangeDecember, arrangeFiveYears } from './reports/histories';
import {
  amountIn,
  card,
  choose,
  labelsOf,
  pickDays,
  scrollThrough,
  slicesIn,
} from './reports/screen';
import { expect, test } from './support';

const expectButtons = (region, labels) =>
  expect.poll(() => labelsOf(region.getByRole('button'))).toEqual(labels);

test('the figures are compared, explained and traced to their invoice, appointment and follow-ups', async ({
  clinic,
  open,
}) => {
  await arrangeDecember(clinic);
  const phone = await open(clinic.me, '/reports');
  await expect(phone.button('Earned, €0, down 100% on 1–7 Dec 2026')).toBeVisible();
  await phone.tap('Previous period');
  await expect(phone.button('Earned, €3,000, up 200% on Nov 2026')).toBeVisible();
  await expect(phone.button('Billed, €2,800, up 65% on Nov 2026')).toBeVisible();
  await expect(phone.button('Attendance, 83%, down 17 pts on Nov 2026')).toBeVisible();
  await expectButtons(card(phone, 'Why billed and earned differ'), [
    'Owed before 1 Dec 2026, €700.00',
    'plus, Billed, €2,800.00',
    'minus, Paid, €3,000.00',
    'gives, Owed on 31 Dec 2026, €500.00',
  ]);

  await choose(phone, 'Billed');
  await expectButtons(card(phone, 'Revenue by service'), [
    'Total, Billed, €2,800',
    'Individual therapy, €1,400',
    'Couples therapy, €1,000',
    'Check-in, €400',
  ]);
  await expect(card(phone, 'Revenue by week')).toContainText('Billed');
  await choose(phone, 'Method');
  await expectButtons(card(phone, 'Revenue by payment method'), [
    'Total, Earned, €3,000',
    'Card, €1,700',
    'Transfer, €700',
    'Cash, €600',
  ]);

  await phone.tap('Outstanding, €500, nothing to compare');
  await expect
    .poll(async () => (await labelsOf(phone.button(/^Ayla Demir/))).map(amountIn))
    .toEqual([40000, 10000]);
  await phone.tap(/INV-00005, Partial$/);
  await expect(phone.page).toHaveURL(/\/invoices\/[\w-]{36}$/);
  await phone.tap('Back to Details');
  await phone.tap('Back to Reports');

  await expect(phone.button('Completed, not invoiced, €700.00, 1 session')).toBeVisible();
  await phone.tap('Unbilled no-shows, €700.00, 1 session');
  await phone.tap(/14 Dec 2026, 14:00, No-show/);
  await expect(phone.page).toHaveURL(/\/appointments\/[\w-]{36}$/);
  await phone.tap('Back to Details');
  await phone.tap('Back to Reports');

  for (const [button, stage] of [
    ['Invoice sessions', 'invoice'],
    ['Bill or waive no-shows', 'decision'],
  ]) {
    await phone.tap(button);
    await expect(phone.page).toHaveURL(`/follow-ups?stage=${stage}&practitionerId=${clinic.me.id}`);
    await phone.tap('Back to Reports');
  }

  await expect(phone.button(/^Practitioner/)).toHaveCount(0);
  await phone.tap('Branch: All branches');
  await choose(phone, 'Westgate');
  await expect(phone.button(/^Billed, €1,000,/)).toBeVisible();
});

test('a manager reads one colleague or all at their own branch, until they lose the role', async ({
  clinic,
  open,
}) => {
  await arrangeDecember(clinic);
  const phone = await open(clinic.manager, '/reports');
  await phone.tap('Previous period');
  await phone.tap('Practitioner: You');
  await choose(phone, 'Jonas Weber');
  await expect(phone.button(/^Earned, €400,/)).toBeVisible();
  await phone.tap('Practitioner: Jonas Weber');
  await choose(phone, 'All practitioners');
  await choose(phone, 'Branch');
  await expectButtons(card(phone, 'Revenue by branch'), [
    'Total, Earned, €2,400',
    'Riverside, €2,400',
  ]);
  await choose(phone, 'Practitioner');
  await expectButtons(card(phone, 'Revenue by practitioner'), [
    'Total, Earned, €2,400',
    'Maya Lindqvist, €2,000',
    'Jonas Weber, €400',
  ]);
  await phone.tap('Jonas Weber, €400');
  await expect(phone.button(/INV-/)).toHaveAccessibleName(
    /^Tomas Berg, €400.00, Check-in · Jonas Weber/,
  );
  await phone.tap('Back to Reports');

  await clinic.changePerson(clinic.manager, { role: 'practitioner' });
  await expect(phone.button(/^Earned, €0,/)).toBeVisible();
  await expect(phone.button(/^Practitioner/)).toHaveCount(0);
});

test('the last figures stay while new ones come, and offline they show with their time', async ({
  clinic,
  open,
}) => {
  await arrangeDecember(clinic);
  const phone = await open(clinic.me, '/reports');
  await expect(phone.button(/^Earned, €0,/)).toBeVisible();

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await phone.page.route('**/v1/reports?*', (route) => answered.then(() => route.continue()));
  await phone.tap('Previous period');
  await expect(phone.text('Updating…')).toBeVisible();
  await expect(phone.button(/^Earned, €0,/)).toBeVisible();
  answer();
  await expect(phone.button(/^Earned, €3,000,/)).toBeVisible();

  await phone.goOffline();
  await phone.tap('Previous period');
  await expect(phone.text(/^This phone has no figures for these days yet/)).toBeVisible();
  await expect(phone.button(/^Earned,/)).toHaveCount(0);
  await phone.tap('Next period');
  await expect(phone.button(/^Earned, €3,000,/)).toBeVisible();
  await expect(phone.text(/^Offline. Figures as of Thu 7 Jan, 12:\d\d.$/)).toBeVisible();
  await phone.goOnline();
  await expect(phone.text(/^Offline/)).toHaveCount(0);
});

test('the period steps by its kind, and selecting the kind again returns to today', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/reports');
  const expectPeriod = (name) => expect(phone.button(`${name}. Choose other days`)).toBeVisible();
  for (const [kind, currentPeriod, previousPeriod] of [
    ['Week', '4–10 Jan 2027', '28 Dec 2026 – 3 Jan 2027'],
    ['Quarter', 'Q1 2027', 'Q4 2026'],
    ['Year', '2027', '2026'],
  ]) {
    await choose(phone, kind);
    await phone.tap('Previous period');
    await expectPeriod(previousPeriod);
    await choose(phone, kind);
    await expectPeriod(currentPeriod);
  }
});

test('a report that fails to load can be retried', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/reports');
  await expect(phone.button(/^Earned, €0,/)).toBeVisible();
  await phone.page.route('**/v1/reports?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal server error' } }),
  );
  await phone.tap('Previous period');
  await expect(phone.text('This could not be loaded')).toBeVisible();

  await phone.page.unroute('**/v1/reports?*');
  await phone.tap('Try again');
  await expect(phone.text('Owed on 31 Dec 2026')).toBeVisible();
  await choose(phone, 'Billed');
  await expect(card(phone, 'Revenue by week')).toContainText('Nothing was billed');
});

test('the report is shared as a PDF with its charts, and its rows as a CSV that adds up', async ({
  clinic,
  open,
}) => {
  await arrangeDecember(clinic);
  const phone = await open(clinic.me, '/reports');
  await phone.tap('Previous period');
  const share = async (item, kind) => {
    await phone.tap('Share report');
    await phone.tap(item);
    await expect.poll(async () => (await phone.lastHandover())?.kind).toBe(kind);
    return (await phone.lastHandover()).content;
  };

  const { data } = Papa.parse(await share(/^Payments as CSV/, 'csv'), { header: true });
  expect(data.map(({ Date, Client, Method, Amount }) => [Date, Client, Method, Amount])).toEqual([
    ['2026-12-02', 'Ayla Demir', 'Transfer', '700.00'],
    ['2026-12-08', `'${FORMULA_NAME}`, 'Card', '1000.00'],
    ['2026-12-09', 'Ayla Demir', 'Card', '700.00'],
    ['2026-12-22', 'Ayla Demir', 'Cash', '600.00'],
  ]);

  const html = await share(/^Report as PDF/, 'pdf');
  const paper = await phone.page.context().newPage();
  await paper.setContent(html);
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText('Report for Dec 2026');
  expect((await slicesIn(paper.locator('.pie'))).map(([, degrees]) => degrees)).toEqual([
    200, 120, 40,
  ]);
  await expect(paper.locator('circle')).toHaveCount(5);
  await expect(paper.getByRole('row', { name: 'Individual therapy' })).toContainText('€2,000.00');
  await expect(paper.getByRole('row', { name: 'Owed on 31 Dec 2026' })).toContainText('€500.00');
});

test("a figure's rows come page by page and add up to it", async ({ clinic, open, server }) => {
  const { payments } = await arrangeFiveYears(server, clinic);
  const phone = await open(clinic.me, '/reports');
  await pickDays(phone, '2023-02-10', '2024-01-20');
  await phone.tap('Show these days');
  await expect(phone.text('Owed on 20 Jan 2024')).toBeVisible();
  const [headline] = await labelsOf(phone.button(/^Earned,/));
  await phone.tap(headline);

  const due = payments.filter(({ day }) => day >= '2023-02-10' && day <= '2024-01-20');
  const rows = await scrollThrough(phone.button(/INV-/), due.length);
  expect(rows.length).toBeGreaterThan(50);
  expect(rows.reduce((sum, row) => sum + amountIn(row), 0)).toBe(amountIn(headline));
  await expect(phone.text('Loading more…')).toHaveCount(0);
});
