import { tables, type Changes, type Id, type Instant, type TableRow } from '@hourwell/core';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { businessColumnOf, perTable, type StoredTable } from '../database/row-models';
import { announce, type Announcement } from '../live/announcements';

/** What marks a write as one practitioner's command. */
export interface Receipt {
  practitionerId: Id;
  key: string;
  fingerprint: string;
}

export interface Saving {
  businessId: Id;
  version: number;
  savedAt: Instant;
  changes: Changes;
  /** Rows as they were before they were removed or changed hands. */
  departed: TableRow[];
  counterUpdates: Sql[];
  announcement: Announcement;
  receipt?: Receipt;
}

export interface SaveResult {
  /** False if an id belongs to another business, whose row is left as it is. */
  allWritten: boolean;
  /** False if the practitioner has used the command's key before. */
  logged: boolean;
}

const storedTables = tables.filter((table) => table !== 'busy');

const onConflict = perTable((table, columns) => {
  const owner = businessColumnOf(table);
  const updates = Object.keys(columns)
    .filter((column) => column !== 'id' && column !== 'businessId')
    .map((column) => `"${column}" = excluded."${column}"`);
  return raw(`ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}
    WHERE "${table}".${owner} = excluded.${owner}`);
});

function upsert(table: StoredTable, { businessId, changes }: Saving): Sql {
  const name = raw(`"${table}"`);
  const rows = JSON.stringify(changes[table]?.map((row) => ({ ...row, businessId })));
  return sql`${raw(`"put ${table}"`)} AS (
    INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, ${rows})
    ${onConflict[table]} RETURNING 1)`;
}

function deletion(table: StoredTable, { businessId, changes }: Saving): Sql {
  const ids = changes.removed?.filter((gone) => gone.table === table).map(({ id }) => id);
  return sql`${raw(`"remove ${table}"`)} AS (
    DELETE FROM ${raw(`"${table}"`)} WHERE id = ANY (${ids}) AND "businessId" = ${businessId})`;
}

function burial({ businessId, version, savedAt, departed, receipt }: Saving): Sql {
  return sql`buried AS (
    INSERT INTO tombstones ("businessId", version, "table", id, "row", "removedBy", "removedAt")
    SELECT ${businessId}, ${version}, "table", ("row" ->> 'id')::uuid, "row",
      ${receipt?.practitionerId ?? null}, ${savedAt}
    FROM json_to_recordset(${JSON.stringify(departed)}) AS departed ("table" text, "row" jsonb))`;
}

function counterUpdate({ businessId, counterUpdates }: Saving): Sql {
  return sql`counted AS (
    UPDATE counters SET ${join(counterUpdates)} WHERE "businessId" = ${businessId})`;
}

function logEntry(saving: Saving, touched: StoredTable[], rowCount: number): Sql {
  const { businessId, version, savedAt, changes, receipt } = saving;
  const command = receipt
    ? [receipt.practitionerId, receipt.key, receipt.fingerprint, JSON.stringify(changes)]
    : [null, null, null, null];
  return sql`logged AS (
    INSERT INTO writes ("businessId", version, "savedAt", tables, "rowCount",
      "practitionerId", key, fingerprint, reply)
    VALUES (${join([businessId, version, savedAt, touched, rowCount, ...command])})
    ON CONFLICT ("practitionerId", key) DO NOTHING RETURNING 1)`;
}

/** All that a write stores, as one statement, since the business is locked while it runs. */
export function saveStatement(saving: Saving): Sql {
  const { changes, departed, counterUpdates, announcement } = saving;
  const written = storedTables.filter((table) => changes[table]?.length);
  const thinned = storedTables.filter((table) =>
    changes.removed?.some((gone) => gone.table === table),
  );
  const rowCount = written.reduce((sum, table) => sum + (changes[table]?.length ?? 0), 0);
  const steps = [
    ...written.map((table) => upsert(table, saving)),
    ...thinned.map((table) => deletion(table, saving)),
    ...(departed.length > 0 ? [burial(saving)] : []),
    ...(counterUpdates.length > 0 ? [counterUpdate(saving)] : []),
    logEntry(saving, written, rowCount + departed.length),
  ];
  const counts = written.map((table) => `(SELECT count(*) FROM "put ${table}")`);
  return sql`WITH ${join(steps)}
    SELECT ${raw(counts.join(' + ') || '0')} = ${rowCount} AS "allWritten",
      EXISTS (SELECT FROM logged) AS logged, ${announce(announcement)}`;
}
