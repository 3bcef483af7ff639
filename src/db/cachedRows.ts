import { RowStore, tables, type Changes, type Id, type Table, type Tables } from '@hourwell/core';
import type { SqlConnection } from '@/services/device';

// Rows cross to SQLite and back as a few long JSON texts. One call per row is many times slower.
const ROWS_PER_READ = 2000;
// Smaller, because a first load is saved while the agenda is in use, and `stringify` blocks input.
const ROWS_PER_WRITE = 250;

interface Batch {
  kind: Table;
  last: number;
  json: string;
}

// NOT INDEXED walks the file from front to back, so each page is decrypted once.
const READ_BATCH = `
  SELECT kind, max(seq) AS last, '[' || group_concat(json) || ']' AS json
  FROM (SELECT seq, kind, json FROM cached_rows NOT INDEXED
        WHERE seq > ? AND account_id = ? ORDER BY seq LIMIT ${ROWS_PER_READ})
  GROUP BY kind`;

const WRITE_BATCH = `
  INSERT INTO cached_rows (account_id, kind, id, json)
  SELECT ?, ?, value ->> 'id', value FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET json = excluded.json`;

const REMOVE = `
  DELETE FROM cached_rows
  WHERE (account_id, kind, id) IN (SELECT ?, value ->> 'table', value ->> 'id' FROM json_each(?))`;

export async function readRows(sql: SqlConnection, accountId: Id): Promise<RowStore> {
  const store = new RowStore();
  const readAfter = (seq: number): Promise<Batch[]> =>
    sql.getAllAsync(READ_BATCH, [seq, accountId]);
  let batches = await readAfter(0);
  while (batches.length > 0) {
    // SQLite reads on in its own thread while this one parses.
    const next = readAfter(Math.max(...batches.map(({ last }) => last)));
    for (const { kind, json } of batches) {
      for (const row of JSON.parse(json) as Tables[Table][]) store.put(kind, row);
    }
    batches = await next;
  }
  return store;
}

export async function writeRows(
  sql: SqlConnection,
  accountId: Id,
  changes: Changes,
): Promise<void> {
  if (changes.removed?.length) {
    await sql.runAsync(REMOVE, [accountId, JSON.stringify(changes.removed)]);
  }
  for (const table of tables) {
    const rows = changes[table] ?? [];
    for (let first = 0; first < rows.length; first += ROWS_PER_WRITE) {
      const json = JSON.stringify(rows.slice(first, first + ROWS_PER_WRITE));
      await sql.runAsync(WRITE_BATCH, [accountId, table, json]);
    }
  }
}
