import { recordReminders, registerForEvent, toInstant } from '@hourwell/core';
import { expect, test, vi } from 'vitest';
import { checkInBackground } from '@/notifications/backgroundCheck';
import { inboxOf, unreadOf } from '@/notifications/inbox';
import { sharedSessionOf } from '@/stores/sharedSession';
import { FakeServer, makeFakeServices, signInOn } from '../fake';
import { TestPhone, offlinePhone, signedInPhone } from './TestPhone';

const wordsOf = ({ title, body }) => `${title} | ${body}`;

async function shownOn(phone) {
  await phone.sync();
  await phone.account.notifier.rebuild();
  return phone.services.push.shown.map(wordsOf);
}

async function scheduledOn(phone, kind = 'dailySummary') {
  await shownOn(phone);
  return [...phone.services.push.scheduled.values()]
    .filter(({ payload }) => payload.kind === kind)
    .map(({ at, payload }) => `${toInstant(at).slice(5, 16)} ${wordsOf(payload)}`)
    .sort();
}

function addTraining(server, title) {
  const { newId, me } = server.practice;
  const id = newId();
  server.change('trainings', id, { id, practitionerId: me.id, title, approval: 'pending' });
  return id;
}

test('a request, a manager’s change and an event each show once, and name no client', async () => {
  const { practice, phone } = await signedInPhone();
  const { id } = practice.request('2027-01-11 10:00');
  await shownOn(phone);
  practice.run('move', { id, start: practice.at('2027-01-11 14:00') }, { actor: practice.manager });
  await shownOn(phone);
  practice.run('accept', { id });
  const registration = { id: practice.newId(), practitionerId: practice.me.id, title: 'Study day' };
  practice.asPlatform(registerForEvent, registration);

  const shown = [
    'New request | Mon 11 Jan, 10:00 · Riverside',
    'Ruth moved a session | Mon 11 Jan, 14:00 · Riverside',
    'New event registration | Study day',
  ];
  expect(await shownOn(phone)).toEqual(shown);
  await phone.restart();
  expect(await shownOn(phone)).toEqual(shown);
});

test('a first load shows nothing, a later full load only what is new, and every phone hears', async () => {
  const { server, practice, phone } = await signedInPhone();
  practice.request('2027-01-11 10:00');
  const tablet = new TestPhone(makeFakeServices(server));
  await tablet.signIn(practice.me);
  expect(await shownOn(tablet)).toEqual([]);

  await tablet.setOnline(false);
  practice.request('2027-01-11 12:00');
  server.change('practitioners', practice.me.id, { role: 'manager' });
  await tablet.setOnline(true);
  expect(await shownOn(tablet)).toEqual(['New request | Mon 11 Jan, 12:00 · Riverside']);
  expect(await shownOn(phone)).toHaveLength(2);
});

test('catching up leaves out answered requests and makes one alert of many', async () => {
  const { practice, phone } = await offlinePhone();
  const [answered] = [11, 12, 13, 14, 15].map((day) => practice.request(`2027-01-${day} 10:00`));
  practice.run('accept', { id: answered.id });
  await phone.setOnline(true);
  expect(await shownOn(phone)).toEqual(['4 new requests | Tap to see them.']);
  expect(unreadOf(phone.rows, practice.me.id)).toHaveLength(4);
});

test('a switch turned off without signal already holds for what was waiting', async () => {
  const { practice, phone } = await offlinePhone();
  phone.issue('changeSettings', { notifyRequests: false });
  const { id } = practice.request('2027-01-11 10:00');
  await phone.setOnline(true);
  expect(await shownOn(phone)).toEqual([]);
  expect(phone.rows.get('appointments', id).status).toBe('pending');
});

test('each summary has its own day’s figures and follows every change, unsent ones too', async () => {
  const { practice, phone } = await signedInPhone();
  practice.book('2027-01-11 10:00');
  practice.request('2027-01-11 15:00');
  expect((await scheduledOn(phone)).slice(0, 2)).toEqual([
    '01-11T07:00 Your day, Mon 11 Jan | 1 session, at 10:00 · 1 request to answer',
    '01-12T07:00 Your day, Tue 12 Jan | No sessions',
  ]);

  await phone.setOnline(false);
  const scheduling = vi.spyOn(phone.services.push, 'scheduleLocal');
  phone.issue('book', practice.booking('2027-01-11 09:00'));
  await vi.waitUntil(() => scheduling.mock.lastCall, { timeout: 30_000 });
  expect((await scheduledOn(phone))[0]).toContain('2 sessions from 09:00');
  expect(scheduling).toHaveBeenCalledTimes(1);
});

test('a new summary time moves every summary, and drops today’s if it has passed', async () => {
  const { phone } = await signedInPhone();
  phone.issue('changeSettings', { summaryTime: '18:30' });
  expect((await scheduledOn(phone))[0]).toMatch(/^01-10T17:30/);
  phone.issue('changeSettings', { summaryTime: '07:15' });
  const summaries = await scheduledOn(phone);
  expect(summaries[0]).toMatch(/^01-11T06:15/);
  expect(summaries.filter((summary) => !summary.includes('T06:15'))).toEqual([]);
});

test('course reminders follow their setting, stay within iOS’s limit and end with the approval', async () => {
  const { server, phone } = await signedInPhone();
  const id = addTraining(server, 'EMDR');
  expect(await scheduledOn(phone, 'courseReminder')).toEqual([
    '01-11T07:00 Course reminder | Awaiting approval: EMDR',
    '01-18T07:00 Course reminder | Awaiting approval: EMDR',
  ]);
  phone.issue('changeSettings', { courseReminder: 'off' });
  expect(await scheduledOn(phone, 'courseReminder')).toEqual([]);
  phone.issue('changeSettings', { courseReminder: 'daily' });
  expect(await scheduledOn(phone, 'courseReminder')).toHaveLength(14);
  expect(phone.services.push.scheduled.size).toBeLessThan(64);
  server.change('trainings', id, { approval: 'approved' });
  expect(await scheduledOn(phone, 'courseReminder')).toEqual([]);
});

test('the server’s reminders are listed under the phone’s ids, the latest only, and not shown again', async () => {
  const { server, practice, phone } = await signedInPhone();
  addTraining(server, 'EMDR');
  for (const day of ['2027-01-11', '2027-01-12']) {
    await shownOn(phone);
    practice.now = Date.parse(practice.at(`${day} 08:00`));
    practice.asPlatform(recordReminders, [{ practitionerId: practice.me.id, day }]);
  }
  expect(await shownOn(phone)).toEqual([]);
  const listed = inboxOf(phone.rows, practice.me.id);
  expect(listed.map(({ subject }) => subject)).toEqual(['2027-01-12', 'EMDR']);
  expect(phone.services.push.scheduled.get(listed[0].id).at).toBe(practice.now);
});

test('reminders that the system dropped for want of permission return with it', async () => {
  const server = new FakeServer();
  const phone = new TestPhone(makeFakeServices(server));
  phone.services.push.allowed = false;
  await phone.signIn(server.practice.me);
  await phone.account.notifier.askPermission();
  expect(await scheduledOn(phone)).toEqual([]);

  phone.services.push.allowed = true;
  await phone.account.notifier.recheckPermission();
  expect(await scheduledOn(phone)).toHaveLength(14);
});

test.each([
  ['signing out', ({ phone }) => phone.session.signOut()],
  ['an expiry', ({ server }) => server.expireSessions()],
  [
    'a deactivation',
    ({ server, practice }) => server.change('practitioners', practice.me.id, { active: false }),
  ],
])('%s leaves nothing scheduled or on show', async (_name, end) => {
  const setting = await signedInPhone();
  const { practice, phone } = setting;
  practice.request('2027-01-11 10:00');
  expect(await shownOn(phone)).toHaveLength(1);
  await end(setting);
  await phone.sync();
  await phone.session.close();
  expect(phone.services.push.shown).toEqual([]);
  expect(phone.services.push.scheduled.size).toBe(0);
});

async function closedAppWithRequest() {
  const server = new FakeServer();
  const services = makeFakeServices(server);
  await signInOn(services, server.practice.me);
  return { server, services, request: server.practice.request('2027-01-11 10:00') };
}

test('a background check of a closed app announces a request once and renews the summary', async () => {
  const { services } = await closedAppWithRequest();
  await checkInBackground(services);
  await checkInBackground(services);
  expect(services.push.shown.map(wordsOf)).toEqual(['New request | Mon 11 Jan, 10:00 · Riverside']);
  const [monday] = services.push.scheduled.values();
  expect(monday.payload.body).toBe('No sessions · 1 request to answer');
  expect(sharedSessionOf(services).store.getState().account).toBeNull();
});

test('an app opened during a background check shares its connection and outlasts it', async () => {
  const { server, services, request } = await closedAppWithRequest();
  const opening = vi.spyOn(services, 'openDatabase');
  const app = sharedSessionOf(services);
  await Promise.all([checkInBackground(services), app.hold()]);

  const { commands, sync } = app.store.getState().account;
  commands.issue('accept', { id: request.id });
  await sync.now();
  await app.release();
  expect(server.practice.rows.get('appointments', request.id).status).toBe('scheduled');
  expect(opening).toHaveBeenCalledTimes(1);
  expect(services.push.shown).toHaveLength(1);
});
