import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, inject, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createHttpBackend } from '@/services/httpBackend';
import { verdictOf } from '../../server/test/support/caller';
import { PASSWORD, makeClinic, signIn } from '../../server/test/support/clinic';
import {
  createTestDatabase,
  runProgram,
  serveDatabase,
} from '../../server/test/support/installation';
import { START } from '../../server/test/support/server';
import { makeFakeServices } from '../fake';
import { TestPhone } from '../sync/TestPhone';

// Node 20 has no WebSocket of its own.
vi.stubGlobal('WebSocket', WebSocket);

const backupDirectory = mkdtempSync(join(tmpdir(), 'hourwell-backup-'));
afterAll(() => rmSync(backupDirectory, { recursive: true }));

/** A served clinic, with the backup and restore steps of docs/server.md. */
async function createInstallation() {
  const database = await createTestDatabase();
  const server = await serveDatabase(database);
  const backupPath = join(backupDirectory, `${randomUUID()}.dump`);

  const createBackup = () =>
    runProgram('pg_dump', ['--format=custom', `--file=${backupPath}`, database.url]);

  async function restoreBackup() {
    const restoredDatabase = await createTestDatabase();
    const options = ['--no-owner', '--no-privileges', '--single-transaction'];
    await runProgram('pg_restore', [...options, `--dbname=${restoredDatabase.url}`, backupPath]);
    await runProgram(process.execPath, [join(inject('serverBuild'), 'admin.js'), 'restored'], {
      env: { DATABASE_URL: restoredDatabase.url },
    });
    // Closed last, so that its port is free for as short a time as possible.
    await server.close();
    await serveDatabase(restoredDatabase, Number(new URL(server.url).port));
  }

  return { server, clinic: await makeClinic(server), createBackup, restoreBackup };
}

/** Returns an offline phone that holds one booking from before the backup and one from after it. */
async function createPhoneAheadOfBackup() {
  const installation = await createInstallation();
  const { server, clinic, createBackup } = installation;
  const clock = () => START;
  const phone = new TestPhone(makeFakeServices(createHttpBackend(server.url), { clock }));
  const keptBooking = await clinic.book('2027-01-11 10:00');
  await createBackup();
  const lostBooking = await clinic.book('2027-01-11 12:00');
  await phone.signIn(clinic.maya, PASSWORD);
  expect(phone.rows.get('appointments', lostBooking.id)).toEqual(lostBooking);
  await phone.setOnline(false);
  return { ...installation, phone, keptBooking, lostBooking };
}

async function reconnectPhone(phone, account) {
  await phone.setOnline(true);
  await vi.waitUntil(() => phone.session.phase === 'signedOut', { timeout: 30_000 });
  await phone.signIn(account, PASSWORD);
}

test('a restored database serves the rows and reports that it had at the backup', async () => {
  const { server, clinic, createBackup, restoreBackup } = await createInstallation();
  const readEverything = async (caller) => ({
    rows: { ...(await caller.read('/sync')), cursor: undefined },
    report: await caller.read('/reports', { from: '2027-01-01', to: '2027-01-31' }),
  });
  await clinic.maya.run(
    'addPayment',
    clinic.payment(await clinic.invoice('2027-01-11 10:00'), 400),
  );
  const expected = await readEverything(clinic.maya);
  await createBackup();
  await clinic.invoice('2027-01-11 12:00');

  await restoreBackup();

  expect(expected.report).toMatchObject({ billed: 70_000, earned: 400 });
  expect(await readEverything(await signIn(server, clinic.maya.email))).toEqual(expected);
});

test('a token that was revoked after the backup stays invalid', async () => {
  const { clinic, createBackup, restoreBackup } = await createInstallation();
  await createBackup();
  await clinic.maya.post('/auth/sign-out');

  await restoreBackup();

  expect(verdictOf(await clinic.maya.get('/clients'))).toBe('401 notSignedIn');
});

describe('a phone that is ahead of the restored database', () => {
  test('reloads, even if the restored counter has overtaken its cursor', async () => {
    const { server, clinic, phone, keptBooking, lostBooking, restoreBackup } =
      await createPhoneAheadOfBackup();
    await restoreBackup();
    const tablet = await signIn(server, clinic.maya.email);
    const expectedBookings = [keptBooking];
    for (const start of ['2027-01-12 10:00', '2027-01-12 12:00']) {
      expectedBookings.push(...(await tablet.run('book', clinic.booking(start))).appointments);
    }

    await reconnectPhone(phone, clinic.maya);

    expect(expectedBookings.at(-1).version).toBeGreaterThan(lostBooking.version);
    expect(expectedBookings.map(({ id }) => phone.rows.get('appointments', id))).toEqual(
      expectedBookings,
    );
    expect(phone.rows.get('appointments', lostBooking.id)).toBeUndefined();
  });

  test('sends its queue, and keeps a command on a lost row as failed', async () => {
    const { server, clinic, phone, lostBooking, restoreBackup } = await createPhoneAheadOfBackup();
    phone.issue('complete', { id: lostBooking.id });
    const [{ id }] = phone.issue('book', clinic.booking('2027-01-11 15:00')).appointments;
    await restoreBackup();

    await reconnectPhone(phone, clinic.maya);

    const tablet = await signIn(server, clinic.maya.email);
    expect(verdictOf(await tablet.get(`/appointments/${id}`))).toBe('200');
    expect(phone.queue).toEqual(['complete failed']);
  });
});
