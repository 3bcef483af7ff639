import { MINUTE_MS } from '@hourwell/core';
import { expect, test, vi } from 'vitest';
import { FAKE_PASSWORD, makeFakeServices } from '../fake';
import { TestPhone, signedInPhone } from './TestPhone';

const lockOf = (phone) => phone.account.lock.getState();

async function guardedPhone() {
  const setting = await signedInPhone();
  await lockOf(setting.phone).turnOn();
  return { ...setting, face: vi.spyOn(setting.phone.services.biometrics, 'check') };
}

async function lockedPhone() {
  const setting = await guardedPhone();
  await setting.phone.restart();
  return setting;
}

test('the app starts locked only on the phone where a face has turned it on', async () => {
  const { server, practice, phone } = await lockedPhone();
  const tablet = new TestPhone(makeFakeServices(server));
  await tablet.signIn(practice.me);
  vi.spyOn(tablet.services.biometrics, 'check').mockResolvedValue('failed');
  await lockOf(tablet).turnOn();
  await tablet.restart();
  expect([lockOf(phone).locked, lockOf(tablet).locked]).toEqual([true, false]);

  await phone.setOnline(false);
  await lockOf(phone).tryFace();
  expect(lockOf(phone).locked).toBe(false);
});

test.each([
  [5 * MINUTE_MS - 1, false],
  [5 * MINUTE_MS, true],
  [-60 * MINUTE_MS, true],
])('after %i ms in the background, being locked is %s', async (away, locked) => {
  const { practice, phone } = await guardedPhone();
  lockOf(phone).leave();
  practice.now += away;
  lockOf(phone).comeBack();
  expect(lockOf(phone).locked).toBe(locked);
});

test('three failed faces leave only the password, and cancelling is no failure', async () => {
  const { practice, phone, face } = await lockedPhone();
  const { account } = phone;
  for (const result of ['failed', 'cancelled', 'failed', 'failed', 'passed']) {
    face.mockResolvedValue(result);
    await lockOf(phone).tryFace();
  }
  expect(face).toHaveBeenCalledTimes(4);
  const { refusal } = await lockOf(phone).tryPassword(practice.me.email, 'not the password');
  expect([refusal.code, lockOf(phone).locked]).toEqual(['wrongPassword', true]);

  await lockOf(phone).tryPassword(practice.me.email, FAKE_PASSWORD);
  expect(lockOf(phone)).toMatchObject({ locked: false, triesLeft: 3 });
  expect(phone.account).toBe(account);
});

test('a sensor that is no longer allowed leads straight to the password', async () => {
  const { phone } = await lockedPhone();
  vi.spyOn(phone.services.biometrics, 'support').mockResolvedValue('denied');
  await lockOf(phone).tryFace();
  expect(lockOf(phone)).toMatchObject({ locked: true, triesLeft: 0 });
});

test('a colleague’s password does not unlock', async () => {
  const { practice, phone } = await lockedPhone();
  const { kind } = await lockOf(phone).tryPassword(practice.manager.email, FAKE_PASSWORD);
  expect([kind, lockOf(phone).locked]).toEqual(['refused', true]);
});

test('a password that cannot be checked unlocks nothing, and the face may be tried again', async () => {
  const { practice, phone, face } = await lockedPhone();
  await phone.setOnline(false);
  face.mockResolvedValueOnce('usePassword');
  await lockOf(phone).tryFace();
  await lockOf(phone).tryPassword(practice.me.email, FAKE_PASSWORD);
  expect(lockOf(phone)).toMatchObject({ locked: true, triesLeft: 3 });
});

test('a tap heard before the return to the foreground still waits for the unlocking', async () => {
  const { practice, phone } = await guardedPhone();
  lockOf(phone).leave();
  practice.now += 10 * MINUTE_MS;
  const act = vi.fn();
  const acting = lockOf(phone).whenOpen().then(act);
  await phone.sync();
  expect(act).not.toHaveBeenCalled();

  lockOf(phone).comeBack();
  await lockOf(phone).tryFace();
  await acting;
  expect(act).toHaveBeenCalled();
});

test('leaving the lock for Sign-in keeps unsent changes and the setting; signing out does not', async () => {
  const { practice, phone } = await guardedPhone();
  await phone.setOnline(false);
  const [{ id }] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  await phone.session.endSignIn();
  await phone.restart();
  expect(phone.session.phase).toBe('signedOut');

  await phone.setOnline(true);
  await phone.signIn(practice.me);
  expect(practice.rows.get('appointments', id)).toBeDefined();
  expect(lockOf(phone)).toMatchObject({ enabled: true, locked: false });

  await phone.session.signOut();
  await phone.signIn(practice.me);
  expect(lockOf(phone).enabled).toBe(false);
});
