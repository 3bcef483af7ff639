import { LIVE_NOT_SIGNED_IN } from '@hourwell/core';
import { expect, test } from 'vitest';
import { makeCaller } from './support/caller';
import { makeClinic, signIn } from './support/clinic';
import { eventually, serveForTests } from './support/server';

const server = serveForTests();

test('a socket hears the counter at once, and after a write through another process', async () => {
  const { maya, client, requested } = await makeClinic(server);
  const { versions } = await makeCaller(await server.another(), maya.token).listen();
  expect(versions).toEqual([client.version]);

  const { version } = await requested('2027-01-11 10:00');

  await eventually(() => expect(versions).toEqual([client.version, version]));
});

test('a socket hears nothing of another business or of a refused write', async () => {
  const ours = await makeClinic(server);
  const theirs = await makeClinic(server);
  const { versions } = await ours.maya.listen();

  await theirs.invoice('2027-01-11 10:00');
  await ours.maya.attempt('book', ours.booking('2027-01-11 03:00'));
  const { version } = await ours.book('2027-01-11 10:00');

  await eventually(() => expect(versions).toEqual([version - 1, version]));
});

test('a hello without a valid token closes the socket', async () => {
  const { platform } = await makeClinic(server);
  for (const hello of ['{"token":"wrong"}', '{"token":7}', 'null', 'not JSON', undefined]) {
    const { versions, closed } = await platform.listen(hello);
    expect(await closed).toBe(LIVE_NOT_SIGNED_IN);
    expect(versions).toEqual([]);
  }
});

test('an oversized hello closes the socket as too big', async () => {
  const { closed } = await makeCaller(server).listen('x'.repeat(5000));
  expect(await closed).toBe(1009);
});

test("signing out closes that device's socket and no other", async () => {
  const { maya, book } = await makeClinic(server);
  const phone = await maya.listen();
  const tablet = await (await signIn(server, maya.email)).listen();
  const leaving = await signIn(server, maya.email);
  const { closed } = await leaving.listen();

  await leaving.post('/auth/sign-out');

  expect(await closed).toBe(LIVE_NOT_SIGNED_IN);
  const { version } = await book('2027-01-11 10:00');
  await eventually(() =>
    expect([phone.versions[1], tablet.versions[1]]).toEqual([version, version]),
  );
});

test('deactivation and a new password close the sockets of that account', async () => {
  const { maya, jonas, ruth, change } = await makeClinic(server);
  const [mayas, jonass, ruths] = await Promise.all([maya.listen(), jonas.listen(), ruth.listen()]);

  await change((file) => (file.practitioners[0].active = false));
  await server.admin.setPassword(jonas.email, 'a different password');

  expect(await mayas.closed).toBe(LIVE_NOT_SIGNED_IN);
  expect(await jonass.closed).toBe(LIVE_NOT_SIGNED_IN);
  await eventually(() => expect(ruths.versions).toHaveLength(2));
});

test('a write made while the server was not listening reaches sockets when it is again', async () => {
  const { maya, book } = await makeClinic(server);
  const { versions } = await maya.listen();

  const cut = await server.database.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'hourwell live'`);
  const { version } = await book('2027-01-11 10:00');

  expect(cut).not.toEqual([]);
  await eventually(() => expect(versions).toContain(version));
});
