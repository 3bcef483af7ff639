import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LONGEST_BACK_OFF_MS } from '@/sync/backOff';
import { RELOAD_AFTER_MS } from '@/sync/Puller';
import { FAKE_PASSWORD, FakeServer, makeFakeServices } from '../fake';
import { TestPhone, signedInPhone } from './TestPhone';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

const tried = (phone, route) => phone.network.requests.filter((request) => request.route === route);

test("a colleague's change arrives by itself, and listeners hear only what is new", async () => {
  const { practice, phone } = await signedInPhone();
  const heard = vi.fn();
  phone.account.ledger.onPulled(heard);
  phone.issue('book', practice.booking('2027-01-11 09:00'));
  await phone.sync();

  const request = practice.request('2027-01-11 12:00');
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.rows.get('appointments', request.id)).toEqual(request);
  expect(heard.mock.calls).toMatchObject([[{ appointments: [request] }, false]]);
});

test('a dropped socket is opened again, and what it missed is pulled', async () => {
  const { practice, phone } = await signedInPhone();
  phone.network.dropSockets();
  const missed = practice.request('2027-01-11 10:00');
  await vi.advanceTimersByTimeAsync(1000);
  expect(phone.rows.get('appointments', missed.id)).toBeDefined();

  const next = practice.request('2027-01-11 12:00');
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.rows.get('appointments', next.id)).toBeDefined();
});

test('a server that is down is tried less and less often, and found again unasked', async () => {
  const { practice, phone } = await signedInPhone();
  phone.network.weather = () => 'networkFailure';
  phone.issue('book', practice.booking('2027-01-11 10:00'));
  await vi.advanceTimersByTimeAsync(3000);
  expect(tried(phone, 'send')).toHaveLength(3);
  await vi.advanceTimersByTimeAsync(57_000);
  expect(tried(phone, 'send').length).toBeLessThan(10);

  phone.network.weather = () => 'success';
  await vi.advanceTimersByTimeAsync(LONGEST_BACK_OFF_MS);
  expect(phone.queue).toEqual([]);
  expect(phone.account.connection.status.getState().offline).toBe(false);
});

test('an interrupted first load shows its progress and goes on where it stopped', async () => {
  const server = new FakeServer();
  server.pageSize = 3;
  const phone = new TestPhone(makeFakeServices(server));
  phone.network.plan('pull', 'success', 'success');
  phone.network.weather = (route) => (route === 'pull' ? 'networkFailure' : 'success');
  await phone.signIn(server.practice.me);
  expect(phone.account.ledger.status.getState().loadedAt).toBeNull();
  expect(phone.account.connection.status.getState()).toMatchObject({
    retrying: true,
    progress: 1 / 3,
  });

  phone.network.weather = () => 'success';
  await phone.sync();
  expect(phone.rows.get('clients', server.practice.client.id)).toBeDefined();
  expect(tried(phone, 'pull').filter(({ args }) => args[1] === null)).toHaveLength(1);
});

test("a manager who loses the role loses their colleagues' rows, and keeps the queue", async () => {
  const server = new FakeServer();
  const { manager, client, newId, book } = server.practice;
  book('2027-01-11 10:00');
  const phone = new TestPhone(makeFakeServices(server));
  await phone.signIn(manager);
  expect(phone.rows.get('clients', client.id)).toBeDefined();
  phone.network.weather = (route) => (route === 'send' ? 'networkFailure' : 'success');
  phone.issue('addClient', { id: newId(), name: 'Tomas Berg' });

  server.change('practitioners', manager.id, { role: 'practitioner' });
  await phone.sync();
  await phone.setOnline(false);
  await phone.restart();
  expect(phone.rows.where('clients', 'businessId', manager.businessId)).toMatchObject([
    { name: 'Tomas Berg' },
  ]);
});

test('a removed row stays removed after a restart', async () => {
  const { practice, phone } = await signedInPhone();
  const id = practice.newId();
  practice.run('addLeave', { id, from: '2027-02-05', to: '2027-02-06', reason: 'Course' });
  await phone.sync();
  practice.run('removeLeave', { id });
  await phone.sync();
  await phone.setOnline(false);
  await phone.restart();
  expect(phone.rows.get('leaves', id)).toBeUndefined();
});

test('a cache that has only grown for a month is loaded afresh', async () => {
  const { practice, phone } = await signedInPhone();
  practice.now += RELOAD_AFTER_MS;
  await phone.sync();
  await phone.sync();
  expect(phone.account.ledger.status.getState()).toMatchObject({
    loads: 2,
    loadedAt: practice.now,
  });
});

test('a phone that is ahead of a restored server goes back with it, and sends its queue', async () => {
  const { practice, phone } = await signedInPhone();
  phone.issue('editClient', { id: practice.client.id, name: 'Ayla Kaya' });
  const [forgotten] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  await phone.sync();
  await phone.setOnline(false);
  phone.issue('complete', { id: forgotten.id });
  const [unsent] = phone.issue('book', practice.booking('2027-01-11 12:00')).appointments;

  const restored = new FakeServer();
  restored.epoch++;
  restored.signIn(practice.me.email, FAKE_PASSWORD);
  phone.services.backend = makeFakeServices(restored).backend;
  await phone.restart();
  await phone.sync();

  expect(phone.rows.get('clients', practice.client.id).name).toBe('Ayla Demir');
  expect(phone.rows.get('appointments', forgotten.id)).toBeUndefined();
  expect(restored.practice.rows.get('appointments', unsent.id)).toBeDefined();
  expect(phone.queue).toEqual(['complete failed']);
});
