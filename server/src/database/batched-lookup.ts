import DataLoader from 'dataloader';
import sql, { type Sql } from 'sql-template-tag';
import type { Database } from './database';
import { bindOpaque } from './prepared-statements';

export type BatchedLookup<Row> = DataLoader<string, Row | undefined>;

/**
 * Looks up one row per key. The look-ups of one event loop iteration share a statement. Nothing is
 * cached, so a result is never older than the call that asked for it.
 */
export function createBatchedLookup<Row extends object>(
  database: Database,
  selectByKey: (key: Sql) => Sql,
): BatchedLookup<Row> {
  const selection = selectByKey(sql`"lookupKey"`);

  async function loadBatch(keys: readonly string[]): Promise<(Row | undefined)[]> {
    const rows = await database.queryPrepared<Row & { lookupKey: string }>(
      sql`SELECT * FROM unnest(${bindOpaque([...new Set(keys)], 'text[]')}) AS "lookupKey",
        LATERAL (${selection} LIMIT 1) found`,
    );
    const rowsByKey = new Map(rows.map((row) => [row.lookupKey, row]));
    return keys.map((key) => rowsByKey.get(key));
  }

  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
}
