import { expect, onTestFinished, test, vi } from 'vitest';
import { MOST_ANSWERS } from '@/db/AnswerCache';
import { watchRead } from '@/sync/watchRead';
import { signedInPhone } from './TestPhone';

function watch(phone, request) {
  const { state, start } = watchRead(phone.account, { query: {}, holdsRows: false, ...request });
  onTestFinished(start());
  return (expected) => vi.waitFor(() => expect(state.getState()).toMatchObject(expected));
}

async function phoneWithReport() {
  const setting = await signedInPhone();
  const count = () => setting.practice.rows.all('appointments').length;
  setting.server.answers.set('/reports', ({ from }) => ({ from, count: count() }));
  return setting;
}

const january = { path: '/reports', query: { from: '2027-01-01' } };

test('an open report follows new changes', async () => {
  const { practice, phone } = await phoneWithReport();
  const shows = watch(phone, january);
  await shows({ status: 'fresh', body: { count: 0 } });
  practice.book('2027-01-11 10:00');
  await shows({ status: 'fresh', body: { count: 1 } });
});

test('offline, a report shows its last answer with its time, and never that of another query', async () => {
  const { practice, phone } = await phoneWithReport();
  const readAt = practice.now;
  await watch(phone, january)({ status: 'fresh' });
  await phone.setOnline(false);
  practice.now += 5000;
  await phone.restart();

  await watch(phone, january)({ status: 'offline', body: { count: 0 }, readAt });
  const february = watch(phone, { path: '/reports', query: { from: '2027-02-01' } });
  await february({ status: 'offline', body: undefined });
  await phone.setOnline(true);
  await february({ status: 'fresh', body: { from: '2027-02-01' }, readAt: practice.now });
});

test('a refused read says why', async () => {
  const { phone } = await signedInPhone();
  await watch(phone, { path: '/unknown' })({ status: 'failed', refusal: { code: 'notFound' } });
});

test('only the latest answers are kept, and none after a change of role', async () => {
  const { server, practice, phone } = await signedInPhone();
  const { reads } = phone.account;
  for (let page = 0; page <= MOST_ANSWERS; page++) reads.remember(`page ${page}`, page);
  expect(await reads.recall('page 0')).toBeUndefined();
  expect(await reads.recall('page 1')).toMatchObject({ body: 1 });

  server.change('practitioners', practice.me.id, { role: 'manager' });
  await phone.sync();
  expect([reads.peek('page 1'), await reads.recall('page 1')]).toEqual([undefined, undefined]);
});

test('older rows join the cache and are there offline', async () => {
  const { server, practice, phone } = await signedInPhone();
  const old = { ...practice.book('2027-01-11 10:00'), id: practice.newId(), version: 1 };
  server.answers.set('/appointments', () => ({ appointments: [old] }));
  await watch(phone, { path: '/appointments', holdsRows: true })({ status: 'fresh' });

  await phone.setOnline(false);
  await phone.restart();
  expect(phone.rows.get('appointments', old.id)).toEqual(old);
});
