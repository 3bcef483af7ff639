import type { InvoicesQuery, Paged } from '@hourwell/core';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

export type Paging = Pick<InvoicesQuery, 'after' | 'limit'>;

const instants = { appointments: 'start', invoices: '"issuedAt"', payments: '"paidAt"' } as const;

export type ListedTable = keyof typeof instants;

export function instantOf(table: ListedTable): Sql {
  return raw(instants[table]);
}

/** Follows a WHERE clause. It takes one row more than the page, to learn whether there are more. */
export function newestFirst(table: ListedTable, { after, limit }: Paging): Sql {
  const at = instantOf(table);
  const older = after ? sql`AND (day, ${at}, id) < (${after[0]}, ${after[1]}, ${after[2]})` : empty;
  return sql`${older} ORDER BY day DESC, ${at} DESC, id DESC LIMIT ${limit + 1}`;
}

export function pageOf<Row>(
  found: Row[],
  { limit }: Paging,
  placeOf: (row: Row) => string,
): Paged & { rows: Row[] } {
  const rows = found.toSorted((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1)).slice(0, limit);
  const last = rows.at(-1);
  return { rows, next: last && found.length > limit ? placeOf(last) : null };
}
