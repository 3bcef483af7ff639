import {
  bases,
  placeInList,
  reportScope,
  sumMoney,
  toInstant,
  type FigurePart,
  type ReportRow,
  type ReportRowsPage,
  type ReportRowsQuery,
  type ServiceAmount,
  type Tally,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { Database } from '../database/database';
import { sourceOf } from './figure-sources';
import { instantOf, newestFirst, pageOf, type ListedTable } from './paging';
import { asList, sumOf } from './totals';

/** As selected, a row's `shares` are all its lines or its whole split. */
type SelectedRow = ReportRow & { shares: ServiceAmount[] };

const itsInvoice = sql`"invoiceId",
  (SELECT number FROM invoices WHERE id = page."invoiceId") AS "invoiceNumber"`;

const particulars: Record<ListedTable, Sql> = {
  appointments: sql`'appointment' AS kind, status, ending, ${itsInvoice},
    json_build_array(json_build_object('serviceId', "serviceId", 'amount', adds)) AS shares`,
  invoices: sql`'invoice' AS kind, status, id AS "invoiceId", number AS "invoiceNumber", lines AS shares`,
  payments: sql`'payment' AS kind, method, ${itsInvoice}, split AS shares`,
};

function finished(row: SelectedRow, { figure, by, key }: FigurePart): ReportRow {
  const lines = row.shares.filter(({ serviceId }) => by !== 'service' || serviceId === key);
  const serviceIds = [...new Set(lines.map(({ serviceId }) => serviceId))];
  const shares = serviceIds.map((serviceId) => ({
    serviceId,
    amount: sumMoney(
      lines.filter((line) => line.serviceId === serviceId).map(({ amount }) => amount),
    ),
  }));
  const isRevenue = bases.some((basis) => basis === figure);
  return {
    ...row,
    at: toInstant(Date.parse(row.at)),
    serviceIds,
    shares: isRevenue ? shares : null,
  };
}

@Injectable()
export class ReportRowsService {
  constructor(private readonly database: Database) {}

  async page({ setup, actor }: SignedIn, query: ReportRowsQuery): Promise<ReportRowsPage> {
    const source = sourceOf(reportScope(setup, actor, query), query);
    const page = sql`
      SELECT id, day, ${instantOf(source.table)} AS at, "practitionerId", "branchId", adds AS amount,
        (SELECT name FROM clients WHERE id = page."clientId") AS "clientName",
        ${particulars[source.table]}
      FROM (SELECT * FROM found WHERE true ${newestFirst(source.table, query)}) page`;
    const [answer] = await this.database.query<{ rows: SelectedRow[]; tallies: Tally[] }>(
      sql`WITH found AS (${source.found})
        SELECT ${asList(page)} AS rows, ${asList(source.tallies)} AS tallies`,
    );
    const { rows = [], tallies = [] } = answer ?? {};
    return {
      ...sumOf(tallies),
      ...pageOf(
        rows.map((row) => finished(row, query)),
        query,
        placeInList,
      ),
    };
  }
}
