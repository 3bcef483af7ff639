import { listRows, groupRows } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { vi } from 'vitest';
import { makeCaller } from './caller';
import { at, makeClinic } from './clinic';
import { createTestDatabase, runProgram, serveDatabase } from './installation';

export const SAMPLE_PERIOD = { from: '2027-01-01', to: '2027-01-31' };

/** Leaves at least one row in every table. */
async function populateDatabase(server, database) {
  const clinic = await makeClinic(server);
  const { maya, client, ids, file } = clinic;
  await clinic.change(({ practitioners: [first] }) => {
    first.trainings = [{ title: 'EMDR level 1', approval: 'pending' }];
    first.badges = [{ name: 'Founder', iconKey: 'star' }];
  });
  await maya.run('setSpecialPrice', {
    clientId: client.id,
    serviceId: ids.individual,
    amount: 50_000,
  });
  const terms = { key: 'p-1', client: client.id, service: 'couples', totalSessions: 5 };
  await server.admin.grantPackage(file.key, terms);
  await clinic.requested('2027-01-12 10:00');

  const invoice = await clinic.invoice('2027-01-10 10:00');
  const deletedPayment = clinic.payment(invoice, 100);
  await maya.run('addPayment', clinic.payment(invoice, 40_000));
  await maya.run('addPayment', deletedPayment);
  await maya.run('deletePayment', { id: deletedPayment.id });

  await maya.run('addLeave', {
    id: randomUUID(),
    from: '2027-02-05',
    to: '2027-02-06',
    reason: 'Course',
  });
  const range = { start: at('2027-01-13 12:00'), end: at('2027-01-13 13:00') };
  await maya.run('addOverride', { id: randomUUID(), kind: 'blocked', ...range });

  await makeCaller(server).post('/auth/codes', { email: maya.email });
  await vi.waitUntil(async () => (await database.query('TABLE codes')).length > 0, {
    timeout: 30_000,
  });
  return clinic;
}

/** Dumps a small clinic to `basePath`.sql, and what its server returned to `basePath`.json. */
export async function writeSample(basePath) {
  const database = await createTestDatabase();
  const server = await serveDatabase(database);
  const { maya } = await populateDatabase(server, database);
  const expected = {
    email: maya.email,
    rows: groupRows((await maya.pull()).flatMap(listRows)),
    report: await maya.read('/reports', SAMPLE_PERIOD),
  };
  await server.close();

  const { stdout } = await runProgram('pg_dump', ['--no-owner', '--no-privileges', database.url]);
  // Drops comments, and the `\restrict` commands that older versions of psql reject.
  const dump = stdout.replace(/^(--|\\(un)?restrict ).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
  writeFileSync(`${basePath}.sql`, `${dump.trim()}\n`);
  const filepath = `${basePath}.json`;
  writeFileSync(
    filepath,
    await format(JSON.stringify(expected), { ...(await resolveConfig(filepath)), filepath }),
  );
}
