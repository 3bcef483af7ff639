import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, beforeEach, inject, onTestFinished, vi } from 'vitest';
import { createDatabase } from './database';

/** A Sunday, at 08:00 in Berlin. */
export const START = Date.parse('2027-01-10T07:00:00Z');

export function importServer() {
  return import(pathToFileURL(`${inject('serverBuild')}/index.js`).href);
}

export function eventually(check) {
  return vi.waitFor(check, { timeout: 30_000, interval: 20 });
}

/** One server and database for the calling test file. Each test starts with the clock at START. */
export function serveForTests(settings = {}) {
  const server = {
    now: START,
    url: '',
    database: undefined,
    admin: undefined,
    inbox: [],
    logLines: [],
    deliver: async (mail) => void server.inbox.push(mail),

    /** Waits for a mail, and takes it out of the inbox. */
    takeMail: (to, subject) =>
      eventually(() => {
        const index = server.inbox.findIndex(
          (mail) => mail.to === to && subject.test(mail.subject),
        );
        if (index < 0) throw new Error(`No mail to ${to} matches ${subject}`);
        return server.inbox.splice(index, 1)[0];
      }),

    /** A second server on the same database, until the test ends. */
    async another() {
      const other = await start();
      onTestFinished(() => other.close());
      return other;
    },
  };
  const clock = () => server.now;

  async function start() {
    return (await importServer()).createServer({
      settings: { databaseUrl: server.database.url, port: 0, poolSize: 4, ...settings },
      clock,
      mailer: { send: (mail) => server.deliver(mail) },
      log: { write: (line) => server.logLines.push(line) },
    });
  }

  let running;
  beforeAll(async () => {
    server.database = await createDatabase();
    running = await start();
    server.url = running.url;
    server.admin = await (
      await importServer()
    ).openAdmin({ databaseUrl: server.database.url, clock });
  });
  beforeEach(() => {
    server.now = START;
  });
  afterAll(async () => {
    await server.admin?.close();
    await running?.close();
    await server.database?.drop();
  });
  return server;
}
