import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createDatabase } from './database';
import { START, importServer } from './server';

/** Rejects unless the program exits with 0. */
export const runProgram = promisify(execFile);

/** Creates an empty database that is dropped when the test ends. */
export async function createTestDatabase() {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  return database;
}

/** Migrates and serves `database`, with the clock at START, until `close` or the test's end. */
export async function serveDatabase(database, port = 0) {
  const { createServer, openAdmin } = await importServer();
  const clock = () => START;
  const server = await createServer({
    settings: { databaseUrl: database.url, port, poolSize: 2 },
    clock,
    mailer: { send: async () => undefined },
    log: false,
  });
  const admin = await openAdmin({ databaseUrl: database.url, clock });
  let closing;
  const close = () => (closing ??= Promise.all([server.close(), admin.close()]));
  onTestFinished(close);
  return { url: server.url, admin, close };
}
