import type { Changes, Command, Id, Instant, Refusal, RowStore } from '@hourwell/core';
import type { SqlConnection } from '@/services/device';
import { readRows, writeRows } from './cachedRows';
import type { Database } from './Database';

/** A command that the server has not confirmed. */
export interface Queued {
  /** Its turn in the queue, which it keeps when it is mended. */
  place: number;
  command: Command & { madeAt: Instant };
  /** What it changed when the user made it. */
  made: Changes;
  /** Why the server refused it. */
  refusal: Refusal | null;
  /** The user has been asked what to do about the refusal. */
  asked: boolean;
}

/** How far the cached rows have followed the server. */
export interface Position {
  cursor: string | null;
  version: number;
  /** When the last full load arrived. Null before the first. */
  loadedAt: number | null;
}

const UNLOADED: Position = { cursor: null, version: 0, loadedAt: null };

export interface CacheContents {
  position: Position;
  rows: RowStore;
  queue: Queued[];
}

/** Saved whole or not at all. */
export interface CacheWrite {
  /** Drops every row and answer first. */
  reset?: boolean;
  changes?: Changes;
  position?: Position;
  queued?: Queued[];
  dropped?: Queued[];
}

/** One account's rows and queue on the phone. */
export class AccountCache {
  private readonly unsaved: CacheWrite[] = [];

  constructor(
    private readonly database: Database,
    private readonly accountId: Id,
  ) {}

  load(): Promise<CacheContents> {
    return this.database.run(async (sql) => {
      const [position = UNLOADED] = await sql.getAllAsync<Position>(
        'SELECT cursor, version, loaded_at AS loadedAt FROM accounts WHERE id = ?',
        [this.accountId],
      );
      const queue = await sql.getAllAsync<{ json: string }>(
        'SELECT json FROM queue WHERE account_id = ? ORDER BY place',
        [this.accountId],
      );
      return {
        position,
        queue: queue.map(({ json }) => JSON.parse(json) as Queued),
        rows: await readRows(sql, this.accountId),
      };
    });
  }

  /**
   * Saves all that is still unsaved in one transaction. A write that fails is kept for the next
   * call, so the stored cursor never gets ahead of the stored rows.
   */
  save(write?: CacheWrite): Promise<void> {
    if (write) this.unsaved.push(write);
    return this.database.run(async (sql) => {
      const batch = [...this.unsaved];
      if (batch.length === 0) return;
      await sql.withTransactionAsync(async () => {
        for (const next of batch) await this.apply(sql, next);
      });
      this.unsaved.splice(0, batch.length);
    });
  }

  private async apply(sql: SqlConnection, write: CacheWrite): Promise<void> {
    const { accountId } = this;
    if (write.reset) {
      await sql.runAsync('DELETE FROM cached_rows WHERE account_id = ?', [accountId]);
      await sql.runAsync('DELETE FROM answers WHERE account_id = ?', [accountId]);
    }
    if (write.changes) await writeRows(sql, accountId, write.changes);
    for (const { place } of write.dropped ?? []) {
      await sql.runAsync('DELETE FROM queue WHERE account_id = ? AND place = ?', [
        accountId,
        place,
      ]);
    }
    for (const queued of write.queued ?? []) {
      await sql.runAsync('REPLACE INTO queue (account_id, place, json) VALUES (?, ?, ?)', [
        accountId,
        queued.place,
        JSON.stringify(queued),
      ]);
    }
    if (write.position) {
      const { cursor, version, loadedAt } = write.position;
      await sql.runAsync(
        'UPDATE accounts SET cursor = ?, version = ?, loaded_at = ? WHERE id = ?',
        [cursor, version, loadedAt, accountId],
      );
    }
  }
}
