import { expect, test } from './support';

test('the bar moves between tabs without piling up screens or remounting the Agenda', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/unsent');
  const { page } = phone;
  const titles = page.getByRole('heading', { level: 1, includeHidden: true });
  const calendarButton = page.getByRole('button', { name: 'Today’s agenda' });

  await phone.tap(page.getByRole('button', { name: 'Back to Agenda' }));
  await expect(titles).toHaveCount(1);
  const agendaTitle = await titles.elementHandle();

  for (const name of ['Requests', 'Clients', 'Billing', 'Reports']) {
    await phone.tap(page.getByRole('tab', { name }));
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await expect(titles).toHaveCount(2);
  }

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await calendarButton.boundingBox())?.x).toBeLessThan(40);
  await phone.tap(calendarButton);
  await expect(titles).toHaveCount(1);
  expect(await agendaTitle?.isVisible()).toBe(true);
});

test('a link to nowhere offers the way to the Agenda', async ({ clinic, open }) => {
  const phone = await open(clinic.me, '/no/such/screen');
  await phone.tap(phone.page.getByRole('button', { name: 'Go to the agenda' }));
  await expect(phone.page.getByRole('navigation', { name: 'Main' })).toBeVisible();
});
