import { expect, test } from './support';

const tracker = (phone, status) => phone.page.getByRole('img', { name: `Status: ${status}` });
const radio = (phone, name) => phone.page.getByRole('radio', { name });
const latestChange = (phone) =>
  phone.page.getByRole('list', { name: 'History' }).getByRole('listitem').first();

function stored(clinic, { id }) {
  return expect.poll(async () => (await clinic.rows()).get('appointments', id));
}

test('from the agenda, a session is completed, invoiced and paid in four taps, then next week is offered', async ({
  clinic,
  open,
}) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '11:00');
  const phone = await open(clinic.me);

  await phone.tap(/Ayla Demir/);
  await phone.tap('Complete');
  await phone.tap('Issue invoice');
  await phone.tap('Card');
  await expect(phone.page.getByRole('dialog', { name: 'Same time next week?' })).toBeVisible();
  expect(phone.taps).toBe(4);

  await phone.tap('Book Thu 14 Jan, 11:00');
  await expect(tracker(phone, 'Completed')).toBeVisible();
  await expect(phone.button('Invoice, INV-00001 · €700.00 · Paid')).toBeVisible();
  await expect(phone.button('Client, 1 of 1 attended · nothing owed')).toBeVisible();
  await phone.expectAccessible();
  await expect
    .poll(async () =>
      (await clinic.rows())
        .all('appointments')
        .map(({ start }) => start)
        .sort(),
    )
    .toEqual([clinic.at('11:00'), clinic.at('2027-01-14 11:00')]);
  expect((await clinic.rows()).all('payments')).toMatchObject([{ amount: 70000, method: 'card' }]);
});

test('Undo removes a session made with Book again', async ({ clinic, open }) => {
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '11:00');
  const countAppointments = async () => (await clinic.rows()).all('appointments').length;
  const phone = await open(clinic.me, `/appointments/${session.id}`);
  await phone.tap('More actions');
  await phone.tap('Book again');
  await phone.tap('Book Thu 14 Jan, 11:00');
  await expect.poll(countAppointments).toBe(2);

  await phone.tap('Undo');
  await expect.poll(countAppointments).toBe(1);
});

test('a session names its time zone for a practitioner who also works in another', async ({
  clinic,
  open,
  server,
}) => {
  const [main, annex] = clinic.file.branches;
  const branches = [main, { ...annex, timezone: 'America/New_York' }];
  await server.admin.apply({ ...clinic.file, branches });
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '14:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);

  await expect(phone.text('Berlin time')).toBeVisible();
});

test('postponing 10:00–11:00 to 13:30 makes it end at 14:30, and the client can be told', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir', { phone: '+49 (0)30 555-0142' });
  await clinic.run('setSpecialPrice', {
    clientId: ayla.id,
    serviceId: clinic.individual.id,
    amount: 50000,
    endDate: '2027-01-31',
  });
  const session = await clinic.book(ayla, '10:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);
  await expect(phone.text('Special, ends 31 Jan')).toBeVisible();

  await phone.tap('Postpone');
  await phone.tap(radio(phone, /^13:30/));
  await phone.tap('Move');
  await expect(latestChange(phone)).toContainText('Moved from Thu 7 Jan, 10:00');
  await expect(phone.text(/^13:30–14:30$/)).toBeVisible();
  await stored(clinic, session).toMatchObject({ end: clinic.at('14:30') });

  await phone.tap('Call Ayla Demir');
  await expect
    .poll(async () => JSON.stringify(await phone.lastHandover()))
    .toMatch(/call.*\+49305550142/);
  await phone.tap('Message Ayla Demir');
  await expect
    .poll(async () => JSON.stringify(await phone.lastHandover()))
    .toMatch(/message.*\+49305550142/);
});

test('an outcome before the start asks first, uses a package session, and Undo gives it back', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.addPackage(ayla, 10, { usedSessions: 3 });
  const session = await clinic.book(ayla, '16:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);
  await expect(phone.text('A package will cover it')).toBeVisible();

  await phone.tap('Complete');
  const question = phone.page.getByRole('dialog', { name: 'This session has not started' });
  await phone.tap(question.getByRole('button', { name: 'Complete' }));
  await expect(phone.text('Package 4 of 10')).toBeVisible();
  await phone.tap('Undo');
  await expect(tracker(phone, 'Scheduled')).toBeVisible();
  await stored(clinic, session).toMatchObject({
    history: [{}, { action: 'complete' }, { action: 'reopen' }],
  });
  expect((await clinic.rows()).all('packages')).toMatchObject([{ usedSessions: 3 }]);
});

test('a no-show can be undone or waived, and the next fee is decided with that record in view', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.complete(await clinic.book(ayla, '2027-01-04 10:00'));
  const missed = await clinic.book(ayla, '2027-01-05 10:00');
  const soon = await clinic.book(ayla, '16:00');
  const phone = await open(clinic.me, `/appointments/${missed.id}`);

  await phone.tap('Mark no-show');
  await phone.tap('Undo');
  await phone.tap('Mark no-show');
  await expect(tracker(phone, 'No-show')).toBeVisible();
  await phone.tap('Waive');
  await stored(clinic, missed).toMatchObject({ feeWaived: true });

  await phone.restart(`/appointments/${soon.id}`);
  await phone.tap('Cancel session');
  await expect(phone.text('3 h of notice. Your policy asks for 24 h.')).toBeVisible();
  await phone.tap(radio(phone, 'Illness'));
  await phone.expectAccessible();
  await phone.tap('Late cancellation');
  await expect(latestChange(phone)).toContainText(
    /Late cancellation“Illness”You · 7 Jan.*Scheduled → No-show/,
  );
  await expect(phone.text(/^Came to 1 of 3 sessions; the last fee was waived$/)).toBeVisible();
  await phone.tap('Bill no-show');
  await expect(phone.text('€700 owing')).toBeVisible();
});

test('a cancellation records who cancelled, and can be undone or reopened later', async ({
  clinic,
  open,
}) => {
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '2027-01-12 10:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);
  const sheet = phone.page.getByRole('dialog', { name: 'Cancel session' });

  for (const [who, wayBack] of [
    ['practice', 'Undo'],
    ['client', 'Reopen'],
  ]) {
    await phone.tap('Cancel session');
    await expect(sheet).toContainText('4 days of notice. That meets your 24 h policy.');
    await phone.tap(radio(phone, `The ${who}`));
    await phone.tap(sheet.getByRole('button', { name: 'Cancel session' }));
    await expect(latestChange(phone)).toContainText(`Cancelled by the ${who}`);
    await phone.tap(wayBack);
    await expect(tracker(phone, 'Scheduled')).toBeVisible();
  }
});

test('when two people act on one appointment, the second learns who was first, and that change stands', async ({
  clinic,
  open,
}) => {
  const session = await clinic.book(await clinic.addClient('Ayla Demir'), '10:00');
  const phone = await open(clinic.me, `/appointments/${session.id}`);
  await phone.tap('More actions');
  await phone.tap('Cancel session');
  await expect(phone.button('Cancel without a fee')).toBeVisible();

  await clinic.run('complete', { id: session.id }, { as: clinic.manager });
  await expect(phone.page.getByText('Marked completed')).toBeAttached();
  await phone.tap('Cancel without a fee');
  await expect(
    phone.text(/Ruth Adler changed this appointment first. It is now completed/),
  ).toBeVisible();
  await stored(clinic, session).toMatchObject({ status: 'completed' });
});

test('the List view groups sessions by date and filters them by status, with counts', async ({
  clinic,
  open,
}) => {
  const ayla = await clinic.addClient('Ayla Demir');
  await clinic.complete(await clinic.book(ayla, '2027-01-04 10:00'));
  await clinic.book(ayla, '16:00');
  await clinic.request('Mina Okafor', '2027-01-11 10:00');
  const phone = await open(clinic.me);
  const days = phone.page.getByRole('heading', { level: 2 });

  await phone.tap(radio(phone, 'List'));
  await expect(days).toHaveText(['Today', 'Mon 11 Jan']);
  await phone.tap(radio(phone, 'Pending 1'));
  await expect(days).toHaveText(['Mon 11 Jan']);
  await phone.expectAccessible();
  await phone.tap(radio(phone, 'Past'));
  await phone.tap('Show all');
  await phone.tap(/^Ayla Demir, 10:00–11:00.*Completed, Not invoiced/);
  await expect(tracker(phone, 'Completed')).toBeVisible();
});
