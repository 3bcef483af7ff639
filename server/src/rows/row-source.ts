import { toInstant, type Id, type TableRow } from '@hourwell/core';
import { DataTypes, type Transaction } from 'sequelize';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Database } from '../database/database';
import { businessColumnOf, perTable, type StoredTable } from '../database/row-models';

export interface Selection {
  table: StoredTable;
  /** It must lead to an index by itself. */
  where: Sql;
  /** Takes only this many, in the order of their ids. */
  limit?: number;
}

export function ofBusiness(table: StoredTable, businessId: Id): Sql {
  return sql`${raw(businessColumnOf(table))} = ${businessId}`;
}

type StoredRow = Record<string, unknown>;

const NAMING_THEIR_BUSINESS: StoredTable[] = ['branches', 'services', 'practitioners', 'clients'];

/** From PostgreSQL's JSON, where amounts are numbers and days are text, to core's rows. */
const decoders = perTable((table, columns) => {
  const fields = Object.keys(columns).filter(
    (field) => field !== 'businessId' || NAMING_THEIR_BUSINESS.includes(table),
  );
  const instants = fields.filter((field) => columns[field] === DataTypes.DATE);
  return (stored: StoredRow): unknown => {
    const row: StoredRow = {};
    for (const field of fields) row[field] = stored[field];
    for (const field of instants) row[field] &&= toInstant(Date.parse(String(row[field])));
    return row;
  };
});

/** Reads one business's rows, and can read no other's. */
export class RowSource {
  constructor(
    private readonly database: Database,
    readonly businessId: Id,
    private readonly transaction?: Transaction,
  ) {}

  /** Answers all the selections with one statement. */
  async select(selections: Selection[]): Promise<TableRow[]> {
    if (selections.length === 0) return [];
    const statement = join(
      selections.map((selection) => this.queryFor(selection)),
      ' UNION ALL ',
    );
    const lists = await this.database.query<{ table: StoredTable; rows: StoredRow[] | null }>(
      statement,
      this.transaction,
    );
    return lists.flatMap(({ table, rows }) =>
      (rows ?? []).map((row) => ({ table, row: decoders[table](row) }) as TableRow),
    );
  }

  private queryFor({ table, where, limit }: Selection): Sql {
    // Unlike `=`, this test cannot tempt the planner into scanning all of a business's rows.
    const ours = sql`${raw(businessColumnOf(table))} IS NOT DISTINCT FROM ${this.businessId}`;
    const head = raw(`SELECT '${table}' AS "table", json_agg(found) AS rows`);
    const rest = sql`FROM ${raw(`"${table}"`)} found WHERE ${ours} AND (${where})`;
    if (limit === undefined) return sql`${head} ${rest}`;
    // OFFSET 0 makes it filter first. For a small limit it would walk the whole table by id.
    const first = sql`SELECT * FROM (SELECT * ${rest} OFFSET 0) matches ORDER BY id LIMIT ${limit}`;
    return sql`${head} FROM (${first}) found`;
  }
}
