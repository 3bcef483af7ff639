import {
  canSee,
  listRows,
  visibleChanges,
  type Changes,
  type Id,
  type Practitioner,
  type RowReader,
  type TableRow,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { Database } from '../database/database';
import type { StoredTable } from '../database/row-models';
import { Readers, withoutRepeats } from '../rows/readers.service';
import { ofBusiness } from '../rows/row-source';
import { clientWithTerms } from './companions';
import { getRemovals, revokesClientAccess, type Tombstone } from './removals';

const PAGE_ROWS = 1000;
const PAGE_WRITES = 500;

interface LoggedWrite {
  version: number;
  tables: StoredTable[];
  rowCount: number;
  practitionerId: Id | null;
  key: string;
}

export interface ChangesPage {
  /** Null if the caller has lost access to a client, which requires a full reload. */
  changes: Changes | null;
  version: number;
  more: boolean;
  applied: string[];
}

/** Whole writes, until the page is full. */
function fillPage(waiting: LoggedWrite[]): LoggedWrite[] {
  let rowCount = 0;
  const last = waiting.findIndex((write) => (rowCount += write.rowCount) >= PAGE_ROWS);
  return waiting.slice(0, Math.min(last < 0 ? Infinity : last + 1, PAGE_WRITES));
}

function changesFor(
  rows: RowReader,
  actor: Practitioner,
  written: TableRow[],
  tombstones: Tombstone[],
): Changes {
  // An attendance row is what makes a client visible, and the client may be much older than it.
  const introduced = written.flatMap((entry) =>
    entry.table === 'attendance' && canSee(rows, actor, entry)
      ? clientWithTerms(rows, entry.row.clientId)
      : [],
  );
  const shown = visibleChanges(rows, actor, withoutRepeats([...written, ...introduced]));
  const present = new Set(listRows(shown).map(({ table, row }) => table + row.id));
  const removals = tombstones
    .flatMap((tombstone) => getRemovals(rows, actor, tombstone))
    .filter(({ table, id }) => !present.has(table + id));
  if (removals.length === 0) return shown;
  return { ...shown, removed: [...(shown.removed ?? []), ...removals] };
}

/** What has been written since a counter, as one caller may see it. */
@Injectable()
export class LaterChanges {
  constructor(
    private readonly database: Database,
    private readonly readers: Readers,
  ) {}

  /** Reads from one snapshot, so that a command's rows and its key arrive together. */
  page(caller: SignedIn, since: number): Promise<ChangesPage> {
    return this.database.snapshot(async (transaction) => {
      const waiting = await this.database.queryPrepared<LoggedWrite>(
        sql`SELECT version::float8, tables, "rowCount", "practitionerId", key FROM writes
          WHERE "businessId" = ${caller.businessId} AND version > ${since}
          ORDER BY writes.version LIMIT ${PAGE_WRITES + 1}`,
        transaction,
      );
      const writes = fillPage(waiting);
      const version = writes.at(-1)?.version ?? since;
      const tables = Array.from(new Set(writes.flatMap((write) => write.tables)));
      const own = writes.filter(({ practitionerId }) => practitionerId === caller.actor.id);
      return {
        changes: await this.read(caller, { tables, since, version }, transaction),
        version,
        more: writes.length < waiting.length,
        applied: own.map(({ key }) => key),
      };
    });
  }

  private async read(
    caller: SignedIn,
    { tables, since, version }: { tables: StoredTable[]; since: number; version: number },
    transaction: Transaction,
  ): Promise<Changes | null> {
    const { businessId } = caller;
    const inPage = sql`version > ${since} AND version <= ${version}`;
    const reader = this.readers.open(caller, transaction);
    const written = await reader.load(
      tables.map((table) => ({
        table,
        where: sql`${ofBusiness(table, businessId)} AND ${inPage}`,
      })),
      { prepared: true },
    );
    const tombstones = await this.database.queryPrepared<Tombstone>(
      sql`SELECT "table", "row", version::float8 FROM tombstones
        WHERE "businessId" = ${businessId} AND ${inPage}`,
      transaction,
    );
    return reader.settle((rows) =>
      tombstones.some((tombstone) => revokesClientAccess(rows, caller.actor, tombstone))
        ? null
        : changesFor(rows, caller.actor, written, tombstones),
    );
  }
}
