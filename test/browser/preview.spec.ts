import { withPanelRoutes } from '../../dev/runner/panelRoutes';
import { expect, test } from './support';
import { appSite } from './support/appSite';

const desktop = { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false };

function createPanelSite(server, clinic) {
  return withPanelRoutes(appSite, {
    admin: server.admin,
    file: clinic.file,
    inbox: [],
    serverUrl: server.url,
    setSignal() {},
  });
}

test('on a desktop the app has a phone’s width, and the panel plays the booking platform', async ({
  clinic,
  open,
  server,
}) => {
  const pages = await createPanelSite(server, clinic);
  const { page } = await open(clinic.me, '/', { ...desktop, pages });
  const app = page.frameLocator('iframe');
  expect(await app.locator('body').evaluate(() => innerWidth)).toBe(390);

  await page.getByLabel('Free time').selectOption({ label: '10:00' });
  await page.getByRole('button', { name: 'Send the request' }).click();
  await expect(page.getByText('pending')).toBeVisible();
  const [request] = (await clinic.rows()).all('appointments');
  expect(request.start).toBe(clinic.at('2027-01-08 10:00'));
  await clinic.run('decline', { id: request.id, reason: 'Fully booked' });
  await expect(page.getByText('Fully booked')).toBeVisible();

  await page.getByRole('button', { name: 'Grant 10 sessions' }).click();
  await expect(page.getByText('Granted to Robin Vale.')).toBeVisible();
  await page.getByRole('button', { name: 'Register for' }).click();
  await expect(page.getByText('Sent to Maya Lindqvist.')).toBeVisible();
  await page.getByLabel('All may delete payments').selectOption('No');
  await expect
    .poll(async () => (await clinic.rows()).all('businesses')[0].canDeletePayment)
    .toBe(false);
});

test('the panel shows a test notification in the app', async ({ clinic, open, server }) => {
  const phone = await open(clinic.me, '/', {
    ...desktop,
    pages: await createPanelSite(server, clinic),
    state: { pushPermission: 'granted' },
  });
  // The panel and the app write the same list, so wait for the app's start-up reminders first.
  await expect.poll(async () => (await phone.state()).scheduled.length).toBeGreaterThan(0);

  await phone.button('Course reminder').click();

  const app = phone.page.frameLocator('iframe');
  await expect(app.getByRole('region', { name: 'System notification' })).toContainText(
    'Course reminder',
  );
});

test('the panel starts on the first day that has a free time', async ({ clinic, open, server }) => {
  const leave = { id: clinic.newId(), from: '2027-01-08', to: '2027-01-10', reason: 'Holiday' };
  await clinic.run('addLeave', leave);
  const { page } = await open(null, '/', {
    ...desktop,
    pages: await createPanelSite(server, clinic),
  });

  await expect(page.getByLabel('Day', { exact: true })).toHaveValue('2027-01-11');
});

test('a second tab explains itself, and takes over when the first is closed', async ({
  clinic,
  open,
}) => {
  const { page } = await open(clinic.me);
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('Hourwell is open in another tab')).toBeVisible();

  await page.close();
  await expect(second.getByText('Billing')).toBeVisible();
});
