import {
  earlierDay,
  groupRows,
  placeOfInvoice,
  reportScope,
  type InvoicesPage,
  type InvoicesQuery,
} from '@hourwell/core';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import type { SignedIn } from '../auth/callers';
import { Readers } from '../rows/readers.service';
import { newestFirst, pageOf } from './paging';

@Injectable()
export class InvoiceListService {
  constructor(private readonly readers: Readers) {}

  async page(caller: SignedIn, query: InvoicesQuery): Promise<InvoicesPage> {
    const { from, to, after } = query;
    const scope = reportScope(caller.setup, caller.actor, query).map(
      ({ practitionerId, branchIds }) => sql`(${practitionerId}::uuid, ${branchIds}::uuid[])`,
    );
    // Each practitioner's invoices are indexed by day, so a page of each is enough to pick from.
    const ids = sql`ARRAY(
      SELECT id FROM (VALUES ${join(scope)}) AS covered (practitioner, branches), LATERAL (
        SELECT id, day, "issuedAt" FROM invoices
        WHERE "practitionerId" = practitioner AND "branchId" = ANY (branches)
          AND day BETWEEN ${from} AND ${earlierDay(after?.[0] ?? to, to)}
          ${newestFirst('invoices', query)}
      ) theirs WHERE true ${newestFirst('invoices', query)})`;
    const { invoices = [], payments = [] } = groupRows(
      await this.readers.open(caller).load([
        { table: 'invoices', where: sql`id = ANY (${ids})` },
        { table: 'payments', where: sql`"invoiceId" = ANY (${ids})` },
      ]),
    );
    const { rows, next } = pageOf(invoices, query, placeOfInvoice);
    const listed = new Set(rows.map(({ id }) => id));
    return {
      invoices: rows,
      payments: payments.filter(({ invoiceId }) => listed.has(invoiceId)),
      next,
    };
  }
}
