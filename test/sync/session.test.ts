import { expect, test, vi } from 'vitest';
import { currentDesk } from '@/stores/currentDesk';
import { FakeServer, makeFakeServices } from '../fake';
import { TestPhone, offlinePhone, signedInPhone } from './TestPhone';

async function storedCounts({ database }) {
  const counts = ['accounts', 'cached_rows', 'queue', 'answers'].map(
    (table) => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );
  return (await database.getAllAsync(`SELECT ${counts.join()}`))[0];
}

const NOTHING = { accounts: 0, cached_rows: 0, queue: 0, answers: 0 };

async function expiredWithQueue() {
  const { server, practice, phone } = await offlinePhone();
  phone.issue('book', practice.booking('2027-01-11 10:00'));
  server.expireSessions();
  await phone.setOnline(true);
  await vi.waitFor(() => expect(phone.session.phase).toBe('signedOut'));
  return { server, practice, phone };
}

test('an expired sign-in returns to Sign-in, and the queue is sent after the next one', async () => {
  const { server, practice, phone } = await expiredWithQueue();
  await phone.restart();
  expect(phone.session).toMatchObject({
    phase: 'signedOut',
    ended: 'expired',
    email: practice.me.email,
  });

  await phone.signIn(practice.me);
  expect(server.applied).toHaveLength(1);
});

test('another account neither sees, sends nor destroys what the first one left', async () => {
  const { server, practice, phone } = await expiredWithQueue();
  await phone.signIn(practice.colleague);
  expect(phone.queue).toEqual([]);
  expect(phone.rows.get('clients', practice.client.id)).toBeUndefined();
  await phone.session.signOut();
  expect(server.applied).toEqual([]);

  await phone.signIn(practice.me);
  expect(server.applied).toMatchObject([{ actorId: practice.me.id }]);
});

test('signing out wipes the phone, with or without network', async () => {
  const { practice, phone } = await offlinePhone();
  phone.issue('book', practice.booking('2027-01-11 10:00'));
  phone.account.reads.remember('/reports', { earned: 1 });

  await phone.session.signOut();
  expect(await storedCounts(phone)).toEqual(NOTHING);
  expect(phone.services.secrets.values.size).toBe(0);
  expect(Buffer.from(phone.database.sqlite.export()).includes('Ayla')).toBe(false);
});

test('a reply that arrives after signing out is not stored', async () => {
  const { practice, phone } = await signedInPhone();
  const answer = phone.network.delay('pull');
  practice.book('2027-01-11 10:00');
  const pulling = phone.sync();
  await phone.session.signOut();
  answer();
  await pulling;
  expect(await storedCounts(phone)).toEqual(NOTHING);
});

test('a deactivation reaches an open app and wipes it', async () => {
  const { server, practice, phone } = await signedInPhone();
  server.change('practitioners', practice.me.id, { active: false });
  await vi.waitFor(async () => expect(await storedCounts(phone)).toEqual(NOTHING));
  expect(phone.session).toMatchObject({ phase: 'signedOut', ended: 'deactivated' });
});

test('an address that the server no longer knows loses its cache but not its unsent changes', async () => {
  const { server, practice, phone } = await expiredWithQueue();
  server.change('practitioners', practice.me.id, { email: 'new@example.test' });
  expect((await phone.signIn(practice.me)).refusal.code).toBe('accountUnknown');
  expect(await storedCounts(phone)).toMatchObject({ cached_rows: 0, queue: 1 });

  await phone.signIn({ email: 'new@example.test' });
  expect(server.applied).toHaveLength(1);
  expect(phone.rows.get('clients', practice.client.id)).toBeDefined();
});

test('a token that outlived the app in the keychain signs nobody in', async () => {
  const { server, phone } = await signedInPhone();
  const reinstalled = new TestPhone(makeFakeServices(server, { secrets: phone.services.secrets }));
  await reinstalled.restart();
  expect(reinstalled.session.phase).toBe('signedOut');
});

test('storage that cannot be opened is reported, and can be tried again', async () => {
  const services = makeFakeServices(new FakeServer());
  const openDatabase = vi.fn(services.openDatabase).mockRejectedValueOnce(new Error('locked'));
  const phone = new TestPhone({ ...services, openDatabase });

  await phone.session.restore();
  expect(phone.session.phase).toBe('failed');
  await phone.session.restore();
  expect(phone.session.phase).toBe('signedOut');
});

test('the chosen branch is remembered, and a choice that is no longer allowed gives way', async () => {
  const { server, practice, phone } = await signedInPhone();
  const { me, colleague, annex } = practice;
  const shown = () => {
    const desk = currentDesk(phone.rows, me.id, phone.account.selection.getState());
    return `${desk.practitioner.name} at ${desk.branch.name}`;
  };
  phone.account.selection.getState().chooseBranch(annex.id);
  await phone.restart();
  phone.account.selection.getState().choosePractitioner(colleague.id);
  expect(shown()).toBe('Maya at Annex');

  server.change('practitioners', me.id, { role: 'manager' });
  await phone.sync();
  expect(shown()).toBe('Jonas at Riverside');

  server.change('practitioners', me.id, { role: 'practitioner', branchIds: colleague.branchIds });
  await phone.sync();
  expect(shown()).toBe('Maya at Riverside');
});
