import type { Id, Instant, TableRow } from '@hourwell/core';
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

export interface SelectOptions {
  /** Runs the statement through `Database.queryPrepared`. */
  prepared?: boolean;
}

export function ofBusiness(table: StoredTable, businessId: Id): Sql {
  return sql`${raw(businessColumnOf(table))} = ${businessId}`;
}

type StoredRow = Record<string, unknown>;

interface RowList {
  table: StoredTable;
  rows: StoredRow[] | null;
}

const NAMING_THEIR_BUSINESS: StoredTable[] = ['branches', 'services', 'practitioners', 'clients'];

/**
 * Converts `2027-01-09T10:00:00.5+00:00` to `2027-01-09T10:00:00.500Z`, several times faster than a
 * `Date` does. The offset is always zero, because Sequelize sets each connection's zone to UTC.
 */
function normalizeInstant(timestamp: string): Instant {
  const fraction = timestamp.slice(20, -'+00:00'.length);
  return `${timestamp.slice(0, 19)}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

/** The columns that make up core's row. In JSON, amounts are already numbers and days are text. */
const columnLists = perTable((table, columns) =>
  Object.keys(columns)
    .filter((column) => column !== 'businessId' || NAMING_THEIR_BUSINESS.includes(table))
    .map((column) => `"${column}"`)
    .join(),
);

const instantColumns = perTable((_table, columns) =>
  Object.keys(columns).filter((column) => columns[column] === DataTypes.DATE),
);

/** Modifies `row` in place. */
function decodeRow(table: StoredTable, row: StoredRow): TableRow {
  for (const column of instantColumns[table]) {
    row[column] &&= normalizeInstant(row[column] as string);
  }
  return { table, row } as unknown as TableRow;
}

/** Reads one business's rows, and can read no other's. */
export class RowSource {
  constructor(
    private readonly database: Database,
    readonly businessId: Id,
    private readonly transaction?: Transaction,
  ) {}

  /** Answers all the selections with one statement. */
  async select(selections: Selection[], { prepared }: SelectOptions = {}): Promise<TableRow[]> {
    if (selections.length === 0) return [];
    const statement = join(
      selections.map((selection) => this.buildQuery(selection)),
      ' UNION ALL ',
    );
    const lists = prepared
      ? await this.database.queryPrepared<RowList>(statement, this.transaction)
      : await this.database.query<RowList>(statement, this.transaction);
    return lists.flatMap(({ table, rows }) => (rows ?? []).map((row) => decodeRow(table, row)));
  }

  private buildQuery({ table, where, limit }: Selection): Sql {
    // Unlike `=`, this test cannot tempt the planner into scanning all of a business's rows.
    const inBusiness = sql`${raw(businessColumnOf(table))} IS NOT DISTINCT FROM ${this.businessId}`;
    const matches = sql`${raw(`SELECT ${columnLists[table]} FROM "${table}"`)}
      WHERE ${inBusiness} AND (${where})`;
    // OFFSET 0 makes it filter first. For a small limit it would scan the whole table by id.
    const page =
      limit === undefined
        ? matches
        : sql`SELECT * FROM (${matches} OFFSET 0) matches ORDER BY id LIMIT ${limit}`;
    return sql`SELECT ${raw(`'${table}'`)} AS "table", json_agg(found) AS rows FROM (${page}) found`;
  }
}
