import { DAY_MS, MINUTE_MS } from '@hourwell/core';
import { describe, expect, test } from 'vitest';
import { makeCaller, verdictOf } from './support/caller';
import { PASSWORD, businessFile, makeClinic, signIn } from './support/clinic';
import { START, serveForTests } from './support/server';

const server = serveForTests({ trustProxy: true });
const visitor = makeCaller(server);

const NEW_PASSWORD = 'an entirely new password';

const trySignIn = async (email, password = PASSWORD, through = visitor) =>
  verdictOf(await through.post('/auth/sign-in', { email, password }));
const tryCode = async (email, code) =>
  verdictOf(await visitor.post('/auth/password', { email, code, password: NEW_PASSWORD }));
const standing = async (person) => verdictOf(await person.get('/clients'));
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const otherThan = (code) => code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);

async function codeFor(email) {
  await visitor.post('/auth/codes', { email });
  return /\d{8}/.exec((await server.takeMail(email, /code/)).text)[0];
}

test('a new practitioner is invited, sets a password with a mailed code and signs in', async () => {
  const [{ email }] = (await server.admin.apply(businessFile())).practitioners;
  expect((await server.takeMail(email, /account/)).text).toContain('Set a password');
  expect(await trySignIn(email)).toBe('401 passwordNotSet');

  const code = await codeFor(email);
  expect(await tryCode(email, `${code.slice(0, 4)} ${code.slice(4)}`)).toBe('200');

  expect(await standing(await signIn(server, ` ${email.toUpperCase()}`, NEW_PASSWORD))).toBe('200');
});

test('an unknown or deactivated account and a wrong password each get their words', async () => {
  const { maya, jonas, change } = await makeClinic(server);
  await change((file) => file.practitioners.splice(1, 1));

  for (const email of ['nobody@example.test', jonas.email]) {
    const { body } = await visitor.post('/auth/sign-in', { email, password: PASSWORD });
    expect(body.message).toBe('Account not defined in your business');
  }
  expect(await standing(jonas)).toBe('401 accountUnknown');
  expect(await trySignIn(maya.email, 'not the password')).toBe('401 wrongPassword');
});

test('passwords, codes, tokens and keys are stored only as hashes', async () => {
  const { maya, platform } = await makeClinic(server);
  const code = await codeFor(maya.email);
  const tables = ['passwords', 'codes', 'sessions', '"platformKeys"'];
  const stored = await Promise.all(tables.map((table) => server.database.query(`TABLE ${table}`)));

  for (const secret of [PASSWORD, code, maya.token, platform.token]) {
    expect(JSON.stringify(stored)).not.toContain(secret);
  }
  expect(stored[0][0].hash).toMatch(/^\$argon2id\$/);
});

describe('a code', () => {
  test('works once, also when sent twice at the same moment', async () => {
    const { email } = (await makeClinic(server)).maya;
    const code = await codeFor(email);
    expect((await times(2, () => tryCode(email, code))).sort()).toEqual(['200', '400 codeInvalid']);
  });

  test('lasts ten minutes, for its own account, until a newer one is sent', async () => {
    const { maya, jonas } = await makeClinic(server);
    const stale = await codeFor(maya.email);
    server.now += 10 * MINUTE_MS;
    expect(await tryCode(maya.email, stale)).toBe('400 codeInvalid');

    const [replaced, fresh] = [await codeFor(maya.email), await codeFor(maya.email)];
    server.now += 10 * MINUTE_MS - 1;
    expect(await tryCode(maya.email, replaced)).toBe('400 codeInvalid');
    expect(await tryCode(jonas.email, fresh)).toBe('400 codeInvalid');
    expect(await tryCode(maya.email, fresh)).toBe('200');
  });

  test.each([
    [4, '200'],
    [5, '400 codeInvalid'],
  ])('after %i wrong guesses gets the answer %s', async (guesses, verdict) => {
    const { email } = (await makeClinic(server)).maya;
    const code = await codeFor(email);
    await times(guesses, () => tryCode(email, otherThan(code)));
    expect(await tryCode(email, code)).toBe(verdict);
  });

  test('can be asked for five times in 15 minutes, across servers', async () => {
    const { email } = (await makeClinic(server)).maya;
    const callers = [visitor, makeCaller(await server.another())];
    const replies = await times(6, (index) => callers[index % 2].post('/auth/codes', { email }));
    expect(replies.map(verdictOf).sort()).toEqual([...Array(5).fill('200'), '429 tooFast']);
  });
});

describe('a sign-in', () => {
  test('ends after 14 idle days, and after 90 however much it is used', async () => {
    const { maya, jonas } = await makeClinic(server);
    const onDay = (day, person) => {
      server.now = START + day * DAY_MS;
      return standing(person);
    };
    expect(await onDay(14, jonas)).toBe('401 notSignedIn');
    for (const day of [13, 26, 39, 52, 65, 78, 89]) expect(await onDay(day, maya)).toBe('200');
    expect(await onDay(90, maya)).toBe('401 notSignedIn');
  });

  test('ends by itself on sign-out, and with all others on a password reset', async () => {
    const { maya, jonas } = await makeClinic(server);
    const tablet = await signIn(server, maya.email);
    await tablet.request('POST', '/auth/sign-out');
    expect([await standing(tablet), await standing(maya)]).toEqual(['401 notSignedIn', '200']);

    await tryCode(maya.email, await codeFor(maya.email));

    expect([await standing(maya), await standing(jonas)]).toEqual(['401 notSignedIn', '200']);
    expect(await trySignIn(maya.email)).toBe('401 wrongPassword');
  });

  test('does not revive when its account does', async () => {
    const { maya, change } = await makeClinic(server);
    await change((file) => (file.practitioners[0].active = false));
    await change((file) => (file.practitioners[0].active = true));
    expect([await standing(maya), await trySignIn(maya.email)]).toEqual(['401 notSignedIn', '200']);
  });

  test('and its password end when the account moves to another address', async () => {
    const { maya, change } = await makeClinic(server);
    const email = `new.${maya.email}`;
    const { invited } = await change((file) => (file.practitioners[0].email = email));
    expect(invited).toEqual([email]);
    expect([await standing(maya), await trySignIn(email)]).toEqual([
      '401 notSignedIn',
      '401 passwordNotSet',
    ]);
  });
});

describe('guessing', () => {
  test('passwords stops after ten across servers, until time passes or a reset', async () => {
    const { maya, jonas, ruth } = await makeClinic(server);
    const doors = [visitor, makeCaller(await server.another())];
    for (const { email } of [maya, jonas]) {
      const verdicts = await times(16, (index) => trySignIn(email, 'a guess', doors[index % 2]));
      expect(verdicts.filter((verdict) => verdict === '401 wrongPassword')).toHaveLength(10);
      expect(await trySignIn(email)).toBe('429 tooFast');
    }
    expect([await trySignIn(ruth.email), await standing(maya)]).toEqual(['200', '200']);

    await tryCode(maya.email, await codeFor(maya.email));
    expect(await trySignIn(maya.email, NEW_PASSWORD)).toBe('200');
    server.now += 15 * MINUTE_MS;
    expect(await trySignIn(jonas.email)).toBe('200');
  });

  test('accounts stops after 30, while real ones at that address still sign in', async () => {
    const { maya } = await makeClinic(server);
    const from = async (address, email) =>
      verdictOf(
        await visitor.request(
          'POST',
          '/auth/sign-in',
          { email, password: PASSWORD },
          { 'x-forwarded-for': address },
        ),
      );
    await times(30, (index) => from('192.0.2.1', `guess${index}@example.test`));

    expect(await from('192.0.2.1', 'more@example.test')).toBe('429 tooFast');
    expect(await from('192.0.2.1', maya.email)).toBe('200');
    expect(await from('192.0.2.2', 'more@example.test')).toBe('401 accountUnknown');
  });
});
