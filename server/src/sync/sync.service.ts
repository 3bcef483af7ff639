import { firstLoadedDay, type Clock, type SyncPage } from '@hourwell/core';
import { Inject, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { Database } from '../database/database';
import { Readers } from '../rows/readers.service';
import { CLOCK } from '../tokens';
import { readCursor, writeCursor, type Cursor } from './cursor';
import { loadPage } from './first-load';
import { LaterChanges } from './later-changes.service';

// A command from before these is simply sent again, and answered from its receipt.
const WRITES_SEARCHED_FOR_KEYS = 2000;

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly readers: Readers,
    private readonly laterChanges: LaterChanges,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  pull(caller: SignedIn, sentCursor?: string): Promise<SyncPage> {
    const cursor = readCursor(sentCursor);
    const holds = cursor?.epoch === caller.epoch && cursor.version <= caller.version;
    if (!holds) return this.startLoad(caller);
    return cursor.load ? this.load(caller, cursor) : this.catchUp(caller, cursor);
  }

  private async startLoad(caller: SignedIn): Promise<SyncPage> {
    const { businessId, actor, epoch, version } = caller;
    const applied = await this.database.query<{ key: string }>(
      sql`SELECT key FROM writes
        WHERE "businessId" = ${businessId} AND "practitionerId" = ${actor.id}
          AND version BETWEEN ${version - WRITES_SEARCHED_FOR_KEYS} AND ${version}`,
    );
    const page = await this.load(caller, { epoch, version });
    return { ...page, reset: true, applied: applied.map(({ key }) => key) };
  }

  /** Writes go on during a load, so it ends by catching up from the counter at which it began. */
  private async load(caller: SignedIn, { epoch, version, load }: Cursor): Promise<SyncPage> {
    const reader = this.readers.open(caller);
    const firstDay = firstLoadedDay(this.clock());
    const { rows, next, progress } = await loadPage(reader, caller, firstDay, load);
    const more = !!next || (await this.hasWritesAfter(caller, version));
    const cursor = writeCursor({ epoch, version, load: next });
    return { ...rows, cursor, more, reset: false, progress, version, applied: [] };
  }

  private async catchUp(caller: SignedIn, { epoch, version }: Cursor): Promise<SyncPage> {
    const { changes, ...page } =
      version < caller.version
        ? await this.laterChanges.page(caller, version)
        : { changes: {}, version, more: false, applied: [] };
    if (!changes) return this.startLoad(caller);
    const cursor = writeCursor({ epoch, version: page.version });
    return { ...changes, ...page, cursor, reset: false };
  }

  private async hasWritesAfter({ businessId }: SignedIn, version: number): Promise<boolean> {
    const moved = await this.database.query(
      sql`SELECT FROM counters WHERE "businessId" = ${businessId} AND version > ${version}`,
    );
    return moved.length > 0;
  }
}
