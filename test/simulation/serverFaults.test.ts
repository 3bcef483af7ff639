import { MINUTE_MS, RowStore } from '@hourwell/core';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { Dice as SeededRandom } from '../../dev/sample/Dice';
import { makeCaller } from '../../server/test/support/caller';
import { makeClinic } from '../../server/test/support/clinic';
import { createDatabase } from '../../server/test/support/database';
import { importServer } from '../../server/test/support/server';
import { ServerProcess } from '../../server/test/support/server-process';
import { startSmtpServer } from '../../server/test/support/smtp-server';
import { FaultInjector } from './FaultInjector';
import { LoadGenerator } from './LoadGenerator';

const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? 1);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const IS_LONG_RUN = ROUND_COUNT > 1;
const DISCONNECTS_PER_ROUND = 4;
const ROUND_TIMEOUT_MS = 3 * MINUTE_MS;
const MAIL_TIMEOUT_MS = 4 * MINUTE_MS;
const LIVE_TIMEOUT_MS = 20_000;

let database;
let smtp;
let processes = [];
let clinic;
let load;
let faults;

const startProcesses = () => Promise.all(processes.map((serverProcess) => serverProcess.start()));

async function startCluster() {
  database = await createDatabase();
  smtp = await startSmtpServer();
  const program = join(inject('serverBuild'), 'main.js');
  const environment = { DATABASE_URL: database.url, SMTP_URL: smtp.url, DATABASE_POOL_SIZE: '4' };
  processes = [0, 1].map(() => new ServerProcess([program], environment));
  const [{ openAdmin }] = await Promise.all([importServer(), startProcesses()]);
  const admin = await openAdmin({ databaseUrl: database.url, clock: Date.now });
  clinic = await makeClinic({ url: processes[0].url, admin });
  await admin.close();
}

async function runFaultRound(random) {
  const waitForProgress = () => load.waitForWrites(random.between(10, 30));
  const [first, second] = random.pick([processes, processes.toReversed()]);

  await waitForProgress();
  await faults.killDuringWrite(first);
  await waitForProgress();
  await faults.killDuringMail(second);
  await startProcesses();
  await faults.interruptSmtp(waitForProgress);
  for (let count = 0; count < DISCONNECTS_PER_ROUND; count++) {
    await faults.terminateDatabaseConnections();
    await waitForProgress();
  }
}

/** Simulates the minutes until stale locks are released. The long run waits for them instead. */
async function skipLockTimeout() {
  await database.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'`,
  );
  await database.query(`SELECT graphile_worker.add_job('releaseStaleLocks')`);
}

beforeAll(async () => {
  await startCluster();
  load = new LoadGenerator(clinic, processes, SEED);
  faults = new FaultInjector({ database, smtp, processes, clinic, load });
  const random = new SeededRandom(SEED);

  load.start();
  try {
    for (let round = 0; round < ROUND_COUNT; round++) await runFaultRound(random);
  } finally {
    await load.stop();
  }
}, ROUND_COUNT * ROUND_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await smtp?.close();
  await database?.drop();
});

describe(`two server processes after ${ROUND_COUNT} round(s) of faults (seed ${SEED})`, () => {
  test('the load met failed requests and booking conflicts', async ({ annotate }) => {
    const { acknowledgedChanges, failedRequestCount, conflictCount } = load;
    const writeCount = acknowledgedChanges.length;
    await annotate(JSON.stringify({ writeCount, failedRequestCount, conflictCount }));

    expect(failedRequestCount).toBeGreaterThan(0);
    expect(conflictCount).toBeGreaterThan(0);
  });

  test.each(['appointments', 'invoices', 'payments'])(
    'the stored %s are exactly the acknowledged ones',
    async (table) => {
      const acknowledgedRows = new RowStore();
      for (const changes of load.acknowledgedChanges) acknowledgedRows.merge(changes);
      const storedRows = await database.query(`SELECT id, version::int FROM ${table}`);
      const indexVersions = (rows) => new Map(rows.map(({ id, version }) => [id, version]));

      expect(storedRows).not.toEqual([]);
      expect(indexVersions(storedRows)).toEqual(indexVersions(acknowledgedRows.all(table)));
    },
  );

  test('each payment is counted once', async () => {
    expect(await database.query('SELECT id FROM invoices WHERE paid * 2 <> total')).toEqual([]);
  });

  test('no two scheduled appointments overlap', async () => {
    const overlaps = await database.query(`
      SELECT a.id, b.id AS other FROM appointments a JOIN appointments b USING ("practitionerId", status)
      WHERE status = 'scheduled' AND a.id < b.id AND a.start < b."end" AND b.start < a."end"`);

    expect(overlaps).toEqual([]);
  });

  test('invoice numbers run from 1 without a gap', async () => {
    const invoices = await database.query('SELECT number FROM invoices');
    const numbers = invoices.map(({ number }) => Number(/\d+$/.exec(number)[0]));

    expect(numbers.toSorted((a, b) => a - b)).toEqual(numbers.map((_, index) => index + 1));
  });

  test('each process announces on /live a write made through the other', async () => {
    const callers = processes.map((serverProcess) => makeCaller(serverProcess, clinic.maya.token));

    for (const [listener, writer] of [callers, callers.toReversed()]) {
      const { versions } = await listener.listen();
      const { clients } = await writer.run('addClient', { id: crypto.randomUUID(), name: 'Ben' });
      await expect.poll(() => versions, { timeout: LIVE_TIMEOUT_MS }).toContain(clients[0].version);
    }
  });

  test(
    'all mail queued during a fault is delivered',
    { timeout: MAIL_TIMEOUT_MS + MINUTE_MS },
    async () => {
      if (!IS_LONG_RUN) await skipLockTimeout();
      const listUndelivered = () =>
        faults.invitedEmails.filter((email) => !smtp.inbox.some(({ to }) => to === email));

      await expect.poll(listUndelivered, { timeout: MAIL_TIMEOUT_MS }).toEqual([]);
    },
  );

  test('the logs of the faults hold no personal data or credential', () => {
    const log = processes.flatMap(({ logLines }) => logLines).join('\n');
    const { client, maya, platform } = clinic;
    const secrets = [
      client.name,
      client.phone,
      maya.token,
      platform.token,
      ...faults.invitedEmails,
    ];

    expect(log).toContain('sendMail');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  test('no process exited unless it was killed', () => {
    for (const { exitReasons, logLines } of processes) {
      expect(exitReasons, logLines.slice(-30).join('\n')).toEqual(
        Array(ROUND_COUNT).fill('SIGKILL'),
      );
    }
  });

  test('both processes still shut down cleanly', async () => {
    const exitCodes = await Promise.all(processes.map((serverProcess) => serverProcess.stop()));

    expect(exitCodes).toEqual([0, 0]);
  });
});
