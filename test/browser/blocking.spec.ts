import { clockAt, dayAt } from '@hourwell/core';
import { expect, test, type Clinic, type Phone } from './support';

const SLOT = 44;
const ZONE = 'Europe/Berlin';

const radio = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('radio', { name, exact: true });
const checkbox = (phone: Phone, name: string) =>
  phone.page.getByRole('checkbox', { name, exact: true });
const clockOf = (instant: string) => clockAt(Date.parse(instant), ZONE);

/** What the server holds for one branch, as "01-07 14:00–15:00 Lunch". */
async function stored(clinic: Clinic, branch = clinic.main) {
  return (await clinic.rows())
    .all('slotOverrides')
    .filter(({ branchId }) => branchId === branch.id)
    .map(({ start, end, label }) =>
      `${dayAt(Date.parse(start), ZONE).slice(5)} ${clockOf(start)}–${clockOf(end)} ${label ?? ''}`.trim(),
    )
    .sort();
}

/** The times at which the platform offers a client a half-hour session today. */
async function offered(clinic: Clinic) {
  const query = `practitioner=maya&branch=main&service=check-in&day=${clinic.today()}`;
  return (await clinic.platform(`GET /platform/availability?${query}`)).starts.map(clockOf);
}

async function dragHandle(phone: Phone, edge: 'Start' | 'End', slots: number) {
  await phone.stillPicture();
  await phone.lift(phone.page.getByRole('slider', { name: `${edge} of the selection` }));
  await phone.moveBy({ y: slots * SLOT });
  await phone.release();
}

function blockLunch(clinic: Clinic, fields = {}) {
  const lunch = { start: clinic.at('13:00'), end: clinic.at('15:00'), label: 'Lunch' };
  return clinic.run('addOverride', { id: clinic.newId(), kind: 'blocked', ...lunch, ...fields });
}

test('one hold and one tap block a slot at every branch, and the platform follows', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me);
  expect(await offered(clinic)).toContain('14:00');

  await phone.hold(phone.button('14:00, Free'));
  await phone.tap('Block 14:00–14:30');
  expect(phone.taps).toBe(2);
  await expect.poll(() => offered(clinic)).not.toContain('14:00');
  expect(await stored(clinic, clinic.annex)).toEqual(['01-07 14:00–14:30']);

  await phone.tap('Blocked, 14:00–14:30');
  await phone.tap('Free 14:00–14:30');
  await expect.poll(() => offered(clinic)).toContain('14:00');
  expect((await clinic.rows()).all('slotOverrides')).toEqual([]);
});

test('a selection stretches under the finger, and its two handles move its ends', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me);

  await phone.lift(phone.button('14:00, Free'));
  await phone.moveTo(phone.button('13:00, Free'));
  await expect(phone.text('13:00–14:30 · 1 h 30')).toBeVisible();
  await phone.moveTo(phone.button('15:30, Free'));
  await phone.release();
  await expect(phone.button('Block 14:00–16:00')).toBeInViewport();
  await phone.expectAccessible();

  await dragHandle(phone, 'Start', 1);
  await expect(phone.button('Start: 14:30')).toBeVisible();
  await dragHandle(phone, 'End', -1);
  await phone.tap(checkbox(phone, 'Supervision'));
  await phone.tap('Where: All branches');
  await phone.tap(radio(phone, 'Riverside only'));
  await phone.tap('Block 14:30–15:30');

  await expect.poll(() => stored(clinic)).toEqual(['01-07 14:30–15:30 Supervision']);
  expect(await stored(clinic, clinic.annex)).toEqual([]);
});

test('a selection scrolls the grid at both edges', async ({ clinic, open }) => {
  const phone = await open(clinic.me);
  const grid = await phone.page.getByRole('region', { name: 'Schedule' }).boundingBox();

  await phone.lift(phone.button('14:00, Free'));
  await phone.moveTo({ x: 120, y: grid.y + grid.height - 2 });
  await expect(phone.text('14:00–24:00 · 10 h')).toBeInViewport();
  await phone.moveTo({ x: 120, y: grid.y + 2 });
  await expect(phone.text('00:00–14:30 · 14 h 30')).toBeInViewport();
});

test('a long press on a day of the week strip selects that whole day', async ({ clinic, open }) => {
  const phone = await open(clinic.me);
  await phone.hold(radio(phone, /^Friday 8 January/));
  await phone.tap('Block the whole day');
  await expect.poll(() => stored(clinic)).toEqual(['01-08 00:00–00:00']);
});

test('a long press on a day of the month selects that whole day', async ({ clinic, open }) => {
  const phone = await open(clinic.me);
  await phone.tap(radio(phone, 'Month'));
  await phone.hold(phone.button(/^Tuesday 12 January/));
  await phone.tap('Block the whole day');
  await expect.poll(() => stored(clinic)).toEqual(['01-12 00:00–00:00']);
});

test('a tap outside working hours says so, and opens the time until it is closed again', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me);

  await phone.tap('18:00, Outside working hours');
  await expect(phone.text('Outside working hours')).toBeVisible();
  await phone.tap('Make 18:00–19:00 available');
  await expect.poll(() => offered(clinic)).toContain('18:30');
  expect(await stored(clinic, clinic.annex)).toEqual([]);

  await phone.stillPicture();
  await phone.hold(phone.button('18:00, Opened outside hours'));
  await phone.tap('Close 18:00–19:00 again');
  await expect.poll(() => offered(clinic)).not.toContain('18:30');
});

test('freeing the middle of a block splits it, and a block is resized, offline too', async ({
  clinic,
  open,
}) => {
  await blockLunch(clinic);
  const phone = await open(clinic.me);
  await phone.goOffline();

  const { y } = await phone.button('Blocked, Lunch, 13:00–15:00').boundingBox();
  await phone.drag({ x: 200, y: y + 1.5 * SLOT }, { x: 200, y: y + 2.5 * SLOT });
  await phone.tap('Free 13:30–14:30');
  await expect(phone.button('Blocked, Lunch, 13:00–13:30, Pending sync')).toBeVisible();
  await expect(phone.button('Blocked, Lunch, 14:30–15:00, Pending sync')).toBeVisible();
  await phone.tap('Undo');

  await phone.tap(/^Blocked, Lunch, 13:00–15:00/);
  await expect(phone.button('Edit')).toBeInViewport();
  await phone.expectAccessible();
  await dragHandle(phone, 'End', -2);
  await phone.tap('Resize to 13:00–14:00');
  await expect(phone.button('14:00, Free')).toBeVisible();

  expect(await stored(clinic)).toEqual(['01-07 13:00–15:00 Lunch']);
  await phone.goOnline();
  await expect(phone.button('Blocked, Lunch, 13:00–14:00')).toBeVisible();
  expect(await stored(clinic, clinic.annex)).toEqual(['01-07 13:00–14:00 Lunch']);
});

test('a repeat shows its clash before saving, and the kept session is marked', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '2027-01-21 14:00');
  const phone = await open(clinic.me);

  await phone.hold(phone.button('14:00, Free'));
  await phone.tap(checkbox(phone, 'Other…'));
  await phone.field('Your own label').pressSequentially(' Peer group ');
  await phone.tap('Repeat: Never');
  await phone.tap(radio(phone, 'Weekly'));
  await expect(phone.text('8 Thursdays, the last on 25 Feb')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Done');
  await expect(phone.button('Repeat: Thursdays until 25 Feb')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('8 Thursdays; 1 has a session');

  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap(/^Repeat:/);
  await phone.tap(radio(phone, 'Fortnightly'));
  await phone.tap(checkbox(phone, 'Friday'));
  await phone.tap(/^Until:/);
  await phone.pickDay('2027-01-31');
  await phone.tap('Done');
  await phone.tap('Block 14:00–14:30 on 4 days');
  await expect
    .poll(() => stored(clinic))
    .toEqual(['07', '08', '21', '22'].map((date) => `01-${date} 14:00–14:30 Peer group`));

  await phone.tap(radio(phone, 'Month'));
  await phone.tap(/^Thursday 21 January.*, 1 clash$/);
  await expect(phone.button(/^Ayla Demir, 14:00–15:00.*Scheduled, Clash$/)).toBeVisible();
});

test('editing or freeing a repeat asks for this one, or this and following', async ({
  clinic,
  open,
}) => {
  await blockLunch(clinic, {
    repeat: { everyWeeks: 1, until: '2027-01-11', weekdays: [0, 1, 4, 5, 6] },
  });
  const phone = await open(clinic.me);

  await phone.tap(radio(phone, /^Friday 8 January/));
  await phone.tap(/^Blocked, Lunch/);
  await phone.tap('Free 13:00–15:00');
  await phone.tap('This one');

  await phone.tap(radio(phone, /^Thursday 7 January/));
  await phone.tap(/^Blocked, Lunch/);
  await phone.tap('Edit');
  await phone.tap('This and following');
  await phone.tap(checkbox(phone, 'Admin'));
  await phone.tap('End: 15:00');
  await phone.tap(radio(phone, '14:00'));
  await phone.tap('Save changes');

  await phone.tap(radio(phone, /^Sunday 10 January/));
  await phone.tap(/^Blocked, Admin/);
  await phone.tap('Free 13:00–14:00');
  await phone.tap('This and following');
  await expect
    .poll(() => stored(clinic))
    .toEqual(['01-07 13:00–14:00 Admin', '01-09 13:00–14:00 Admin']);
});

test('a resize that would strand a later booking shows the clash before it is saved', async ({
  clinic,
  open,
}) => {
  await blockLunch(clinic, { repeat: { everyWeeks: 1, until: '2027-01-14' } });
  await clinic.book(await clinic.addClient('Ayla Demir'), '2027-01-14 15:00');
  const phone = await open(clinic.me);

  await phone.hold(phone.button(/^Blocked, Lunch/));
  await phone.tap('End: 15:00');
  await phone.tap(radio(phone, '15:30'));
  await phone.tap('Resize to 13:00–15:30');
  await phone.tap('This and following');
  await expect(phone.page.getByRole('alert')).toContainText('14 Jan has a session at 15:00');
  expect(await stored(clinic)).toContain('01-14 13:00–15:00 Lunch');
  await phone.tap('Save changes');
  await expect.poll(() => stored(clinic)).toContain('01-14 13:00–15:30 Lunch');
});

test('buttons alone block the rest of today and several days, and free one of them', async ({
  clinic,
  open,
}) => {
  await blockLunch(clinic, { start: clinic.at('12:30') });
  const phone = await open(clinic.me, '/', { viewport: { width: 320, height: 640 } });

  async function expectAboveSheet(caption: string) {
    const getTop = async (locator) => (await locator.boundingBox()).y;
    const getGap = async () =>
      (await getTop(phone.button('Close'))) - (await getTop(phone.text(caption)));
    await expect(phone.button(/^Block \d/)).toBeInViewport();
    await expect.poll(getGap).toBeGreaterThan(2 * SLOT);
    await expect(phone.text(caption)).toBeInViewport();
  }

  await phone.tap('Block or free time');
  await expectAboveSheet('15:00–16:00 · 1 h');
  await phone.tap('Start: 15:00');
  await phone.tap(radio(phone, '17:00'));
  await expectAboveSheet('17:00–18:00 · 1 h');
  await phone.tap('Rest of today');
  await phone.tap('Block 12:00–24:00');
  await expect.poll(() => offered(clinic)).toEqual([]);

  await phone.tap(radio(phone, /^Friday 8 January/));
  await phone.tap('Block or free time');
  await phone.tap('Several days');
  await phone.tap(/^Last day:/);
  await phone.pickDay('2027-01-10');
  await phone.tap('Block 8–10 Jan');

  await phone.tap(radio(phone, 'Saturday 9 January 2027, Blocked all day'));
  await phone.tap('Block or free time');
  await phone.tap('Free the whole day');
  await expect(radio(phone, 'Saturday 9 January 2027, No sessions, 9 h free')).toBeVisible();
  await expect
    .poll(() => stored(clinic))
    .toEqual(['01-07 12:00–00:00', '01-08 00:00–00:00', '01-10 00:00–00:00']);
});
