import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import type { Database } from '../database/database';

export interface Job {
  task: string;
  payload: object;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** How long it waits before its first try. */
  delayMs?: number;
  /** Failed tries are repeated at growing intervals: 10 span three hours, and 25 four days. */
  tries?: number;
}

/** Queues work for whichever server process is free. In a transaction, only if that commits. */
export async function addJob(
  database: Database,
  { task, payload, key, delayMs = 0, tries = 25 }: Job,
  transaction?: Transaction,
): Promise<void> {
  // The queue compares with the database's clock, so the delay counts from that one.
  await database.query(
    sql`SELECT FROM graphile_worker.add_job(${task}, ${JSON.stringify(payload)},
      job_key => ${key ?? null}, max_attempts => ${tries},
      run_at => now() + ${delayMs} * interval '1 millisecond')`,
    transaction,
  );
}
