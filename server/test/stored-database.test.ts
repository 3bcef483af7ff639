import { listRows } from '@hourwell/core';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { describe, expect, test } from 'vitest';
import { signIn } from './support/clinic';
import { createTestDatabase, runProgram, serveDatabase } from './support/installation';
import { SAMPLE_PERIOD, writeSample } from './support/write-sample';

const samplesDirectory = join(import.meta.dirname, 'samples');
const sampleNames = new Set(readdirSync(samplesDirectory).map((file) => parse(file).name));

// `WRITE_SAMPLE=server-v2 npx vitest run stored-database` stores a sample of the current schema.
const newSampleName = process.env.WRITE_SAMPLE;
if (newSampleName) {
  sampleNames.add(newSampleName);
  test(`the new sample ${newSampleName} has a row in every table`, async () => {
    const basePath = join(samplesDirectory, newSampleName);
    await writeSample(basePath);

    const emptyTables = readFileSync(`${basePath}.sql`, 'utf8').match(/^COPY public\..*\n\\\.$/gm);
    expect(emptyTables).toBeNull();
  });
}

async function serveSample(name) {
  const basePath = join(samplesDirectory, name);
  const expected = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));
  const database = await createTestDatabase();
  const options = ['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1'];
  await runProgram('psql', [...options, `--file=${basePath}.sql`, database.url]);
  const caller = await signIn(await serveDatabase(database), expected.email);
  return { database, caller, expected };
}

async function describeSchema(database) {
  const definitions = await database.query(`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS text
      FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    UNION SELECT prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace`);
  // A dump and restore removes redundant parentheses from expressions.
  return definitions.map(({ text }) => text.replace(/[()]/g, '')).sort();
}

describe.each([...sampleNames])('after the migrations, the stored database %s', (name) => {
  test('has the same schema as a new database', async () => {
    const { database } = await serveSample(name);
    const newDatabase = await createTestDatabase();
    await serveDatabase(newDatabase);

    expect(await describeSchema(database)).toEqual(await describeSchema(newDatabase));
  });

  test('returns every row and figure that it returned when it was stored', async () => {
    const { caller, expected } = await serveSample(name);
    await caller.pull();

    for (const { table, row } of listRows(expected.rows)) {
      expect(caller.rows.get(table, row.id), table).toMatchObject(row);
    }
    expect(await caller.read('/reports', SAMPLE_PERIOD)).toMatchObject(expected.report);
  });

  test('continues its invoice numbers', async () => {
    const { caller, expected } = await serveSample(name);
    const { id } = expected.rows.appointments.find(({ status }) => status === 'pending');
    await caller.run('accept', { id });
    await caller.run('complete', { id });

    const { invoices } = await caller.run('issueInvoice', {
      id: randomUUID(),
      appointmentIds: [id],
    });

    expect(invoices[0].number).toMatch(/\b0*2$/);
  });
});
