import { centreOf, expect, test, type Phone } from './support';

const SLOT = 44;

const toast = (phone: Phone) => phone.page.getByRole('status');
const question = (phone: Phone) => phone.page.getByRole('dialog', { name: 'Move Ayla Demir?' });

test.use({ now: '2027-01-07T10:05:00+01:00' });

test('an appointment dragged from 10:00 onto a blocked 14:00 returns to 10:00 with a toast', async ({
  clinic,
  open,
}) => {
  const { id } = await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  await clinic.run('addOverride', {
    id: clinic.newId(),
    kind: 'blocked',
    start: clinic.at('14:00'),
    end: clinic.at('15:00'),
  });
  const phone = await open(clinic.me);
  const session = phone.button(/^Ayla Demir, 10:00–11:00/);
  const home = await centreOf(session);

  await phone.lift(session);
  await phone.moveTo(phone.button('Blocked, 14:00–15:00'));
  await expect(phone.text('14:00–15:00 · Individual therapy')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('14:00–15:00 is blocked.');
  await phone.release();

  await expect(toast(phone)).toContainText('Not moved. 14:00–15:00 is blocked.');
  await expect(phone.text('Ayla Demir')).toHaveCount(1);
  expect(await centreOf(session)).toEqual(home);
  expect((await clinic.rows()).get('appointments', id).start).toBe(clinic.at('10:00'));
});

test('a refused drop scrolls back to the appointment', async ({ clinic, open }) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  const phone = await open(clinic.me);
  const session = phone.button(/^Ayla Demir, 10:00–11:00/);
  const grid = await phone.page.getByRole('region', { name: 'Schedule' }).boundingBox();

  await phone.lift(session);
  await phone.moveTo({ x: 200, y: grid.y + grid.height - 2 });
  await expect(phone.button('22:00, Outside working hours')).toBeInViewport();
  await phone.release();

  await expect(toast(phone)).toContainText('Not moved. That time is outside working hours.');
  await expect(session).toBeInViewport({ ratio: 1 });
});

test('a drop snaps to the half hour, asks with the buffer warning, and can be undone', async ({
  clinic,
  open,
}) => {
  const { id } = await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  await clinic.book(await clinic.addClient('Tomas Berg'), '13:30');
  const moves = async () =>
    (await clinic.rows())
      .get('appointments', id)
      .history.flatMap(({ movedFrom }) => movedFrom ?? []);
  const phone = await open(clinic.me);

  async function dropAtHalfPastTwelve() {
    await expect(phone.text('Ayla Demir')).toHaveCount(1);
    await phone.lift(phone.button(/^Ayla Demir, 10:00–11:00/));
    await phone.moveBy({ y: 5 * SLOT + 15 });
    await phone.release();
    await expect(question(phone)).toContainText('Thu 7 Jan, 12:30');
    await expect(question(phone)).toContainText(
      'Less than the 15 min buffer to the booking at 13:30–14:30.',
    );
  }

  await dropAtHalfPastTwelve();
  await phone.tap('Cancel');
  await dropAtHalfPastTwelve();
  await phone.tap('Move');
  await expect(phone.button(/^Ayla Demir, 12:30–13:30/)).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^Ayla Demir, 10:00–11:00/)).toBeVisible();
  await expect.poll(moves).toEqual([clinic.at('10:00'), clinic.at('12:30')]);
});

test('an appointment held at the side goes to the next day, and shows its new price', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.run('setSpecialPrice', {
    clientId: ayla.id,
    serviceId: clinic.individual.id,
    amount: 50000,
    endDate: '2027-04-06',
  });
  // The day after is the last that can be booked, so the turning stops there.
  const { id } = await clinic.book(ayla, '2027-04-06 10:00');
  const phone = await open(clinic.me);
  await phone.tap(phone.page.getByRole('radio', { name: 'Month' }));
  for (let ahead = 0; ahead < 3; ahead++) await phone.tap('Next month');
  await phone.tap(/^Tuesday 6 April/);

  await phone.lift(phone.button(/^Ayla Demir/));
  await phone.moveBy({ x: 160 });
  await expect(phone.page.getByRole('heading', { name: 'Wed 7 Apr' })).toBeVisible();
  await phone.moveBy({ x: -100, y: 2 * SLOT });
  await phone.release();
  await expect(question(phone)).toContainText('The price changes from €500.00 to €700.00.');
  await phone.tap('Move');
  await expect
    .poll(async () => (await clinic.rows()).get('appointments', id))
    .toMatchObject({ start: clinic.at('2027-04-07 11:00'), price: 70000 });
});

test('plain scrolling neither selects nor moves, and a hold let go opens the quick actions', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '13:00');
  const phone = await open(clinic.me);
  const session = phone.button(/^Ayla Demir, 13:00–14:00/);
  const depth = async () => (await centreOf(session)).y;

  for (const under of [session, phone.button('14:00, Free')]) {
    const before = await depth();
    await phone.brush(under, { y: -80 });
    await phone.rest();
    await phone.release();
    await expect.poll(depth).toBeLessThan(before - 40);
  }
  await expect(phone.page.getByRole('slider')).toHaveCount(0);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await phone.hold(session);
  await expect(phone.page.getByRole('dialog', { name: 'Ayla Demir' })).toBeVisible();
});

test('a drag that the system takes away changes nothing and asks nothing', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  const phone = await open(clinic.me);

  for (const [target, shown] of [
    [/^Ayla Demir/, '11:00–12:00 · Individual therapy'],
    ['12:00, Free', '12:00–13:30 · 1 h 30'],
  ] as const) {
    await phone.lift(phone.button(target));
    await phone.moveBy({ y: 2 * SLOT });
    await expect(phone.text(shown)).toBeVisible();
    await phone.cdp.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    await expect(phone.text(shown)).toHaveCount(0);
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }
});

test('a drag renders React only when the slot changes', async ({ clinic, open }) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  const phone = await open(clinic.me);
  // React reports each commit to the hook that its developer tools install.
  await phone.page.addInitScript(() => {
    globalThis.commits = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commits++,
    };
  });
  await phone.restart();
  await expect(phone.button(/^Ayla Demir/)).toBeVisible();

  async function commitsOver(y: number) {
    const before = await phone.page.evaluate('commits');
    await phone.moveBy({ y });
    return (await phone.page.evaluate<number>('commits')) - before;
  }

  await phone.lift(phone.button(/^Ayla Demir/));
  expect(await commitsOver(SLOT - 15)).toBeGreaterThan(0);
  await expect(phone.text('10:30–11:30 · Individual therapy')).toBeVisible();
  // The turn of a minute may redraw the page during one of these, but not during all.
  const withinTheSlot = [await commitsOver(30), await commitsOver(-30), await commitsOver(30)];
  expect(Math.min(...withinTheSlot)).toBe(0);
});
