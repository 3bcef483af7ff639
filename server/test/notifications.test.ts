import { MINUTE_MS } from '@hourwell/core';
import { expect, test } from 'vitest';
import { at, makeClinic } from './support/clinic';
import { eventually, serveForTests } from './support/server';

const server = serveForTests();

/** Runs a task now, as its minute would, and waits for it and for the mail that it queues. */
async function runTask(task) {
  await server.database.query('SELECT graphile_worker.add_job($1)', [task]);
  const unfinished =
    'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE run_at <= now()';
  await eventually(async () => expect(await server.database.query(unfinished)).toEqual([]));
}

async function mailAfter(milliseconds, { email }) {
  server.now += milliseconds;
  await runTask('mailMissedNotifications');
  return server.inbox.filter(
    ({ to, text }) => to === email && text.includes('news in your agenda'),
  );
}

async function listAt(wallClock, person) {
  server.now = Date.parse(at(wallClock));
  await runTask('recordReminders');
  await person.pull();
  return person.rows
    .all('notifications')
    .map(({ kind, subject }) => `${kind} ${subject}`)
    .sort();
}

test('what no phone has pulled within a minute is e-mailed once, without the client', async () => {
  const { maya, ruth, book, requested } = await makeClinic(server);
  const { id } = await book('2027-01-12 10:00');
  await requested('2027-01-11 10:00');
  await ruth.run('move', { id, start: at('2027-01-12 14:00') });
  await ruth.pull();

  expect(await mailAfter(MINUTE_MS - 1, maya)).toEqual([]);
  const [{ subject, text }] = await mailAfter(1, maya);
  expect(subject).toBe('New appointment request');
  expect(text).toMatch(/11 January 2027 at 10:00, Riverside: New request\n/);
  expect(text).toMatch(/12 January 2027 at 14:00, Riverside: Moved to this time by Ruth\n/);
  expect(text).not.toMatch(/Noor|Haddad|Ayla|Demir/);
  expect(await mailAfter(MINUTE_MS, maya)).toHaveLength(1);
});

test('nothing is e-mailed that a first load or a later pull has brought to a phone', async () => {
  const { maya, requested } = await makeClinic(server);
  await requested('2027-01-11 10:00');
  await maya.pull();
  await requested('2027-01-11 12:00');
  await maya.pull();
  expect(await mailAfter(MINUTE_MS, maya)).toEqual([]);
});

test('a request that a manager has answered is e-mailed as that answer alone', async () => {
  const { maya, ruth, requested } = await makeClinic(server);
  await ruth.run('accept', { id: (await requested('2027-01-11 10:00')).id });
  const [{ subject, text }] = await mailAfter(MINUTE_MS, maya);
  expect(subject).toBe('Your agenda has changed');
  expect(text).toContain('Request accepted by Ruth');
  expect(text).not.toContain('New request');
});

test('someone who has turned requests off gets no e-mail about one', async () => {
  const { maya, requested } = await makeClinic(server);
  await maya.run('changeSettings', { notifyRequests: false });
  await requested('2027-01-11 10:00');
  expect(await mailAfter(MINUTE_MS, maya)).toEqual([]);
});

test('the summary and the course reminder join the list at each reader’s own time, once', async () => {
  const { maya, jonas, change } = await makeClinic(server);
  await change(({ practitioners }) => {
    practitioners[0].trainings = [{ title: 'EMDR', approval: 'pending' }];
  });
  await maya.run('changeSettings', { summaryTime: '07:15' });

  expect(await listAt('2027-01-11 07:14', maya)).toEqual([]);
  const monday = ['courseReminder EMDR', 'dailySummary 2027-01-11'];
  expect(await listAt('2027-01-11 07:15', maya)).toEqual(monday);
  expect(await listAt('2027-01-11 07:16', jonas)).toEqual([]);
  expect(await listAt('2027-01-12 09:00', maya)).toEqual([...monday, 'dailySummary 2027-01-12']);
});
