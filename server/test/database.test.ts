import sql, { raw } from 'sql-template-tag';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createBatchedLookup } from '../src/database/batched-lookup';
import { Database } from '../src/database/database';
import { createDatabase } from './support/database';

let testDatabase;
let database: Database;

beforeAll(async () => {
  testDatabase = await createDatabase();
  await testDatabase.query(
    `CREATE TABLE items (key, value) AS VALUES ('a', 1), ('b', 2), ('c', 3)`,
  );
});
beforeEach(() => {
  database = new Database(testDatabase.url, 1);
});
afterEach(() => database.sequelize.close());
afterAll(() => testDatabase.drop());

const listPreparedStatements = () => database.query(sql`SELECT name FROM pg_prepared_statements`);

const createItemLookup = () =>
  createBatchedLookup<{ value: number }>(
    database,
    (key) => sql`SELECT value FROM items WHERE key = ${key}`,
  );

test('a statement is prepared once and executed with the values of each call', async () => {
  for (const value of [1, 2]) {
    expect(await database.queryPrepared(sql`SELECT ${value}::int AS value`)).toEqual([{ value }]);
  }
  expect(await listPreparedStatements()).toHaveLength(1);
});

test('a prepared statement is usable after an execution that failed', async () => {
  const divideBy = (divisor) => database.queryPrepared(sql`SELECT 6 / ${divisor}::int AS quotient`);
  await expect(divideBy(0)).rejects.toThrow('division by zero');
  expect(await divideBy(2)).toEqual([{ quotient: 3 }]);
});

test('a connection prepares 200 statements and executes further ones unprepared', async () => {
  for (let value = 0; value < 205; value++) {
    expect(await database.queryPrepared(raw(`SELECT ${value} AS value`))).toEqual([{ value }]);
  }
  expect(await listPreparedStatements()).toHaveLength(200);
});

test('each look-up in a batch gets the row of its own key', async () => {
  const lookup = createItemLookup();
  const rows = await Promise.all(['b', 'unknown', 'a', 'b'].map((key) => lookup.load(key)));
  expect(rows.map((row) => row?.value)).toEqual([2, undefined, 1, 2]);
});

test('simultaneous look-ups share one statement', async () => {
  const lookup = createItemLookup();
  const querySpy = vi.spyOn(database, 'query');
  await Promise.all([lookup.load('a'), lookup.load('b')]);
  expect(querySpy).toHaveBeenCalledTimes(1);
});

test('a look-up does not return a row that was deleted after an earlier look-up', async () => {
  const lookup = createItemLookup();
  expect(await lookup.load('c')).toMatchObject({ value: 3 });
  await testDatabase.query(`DELETE FROM items WHERE key = 'c'`);
  expect(await lookup.load('c')).toBeUndefined();
});
