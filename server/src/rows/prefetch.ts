import type { Id, Table } from '@hourwell/core';
import sql, { raw } from 'sql-template-tag';
import type { StoredTable } from '../database/row-models';
import type { Selection } from './row-source';

/** The rows of `table` whose `field` equals the `sourceField` of another row. */
interface Relation {
  sourceField: string;
  table: StoredTable;
  field: string;
}

/** What rules nearly always read next after reading one row by its id. */
const relations: Partial<Record<Table, Relation>> = {
  appointments: { sourceField: 'clientId', table: 'attendance', field: 'clientId' },
  invoices: { sourceField: 'id', table: 'payments', field: 'invoiceId' },
  payments: { sourceField: 'invoiceId', table: 'invoices', field: 'id' },
};

/** Loads related rows in the same statement as their source row, which saves a round trip. */
export interface Prefetch extends Relation, Selection {
  sourceTable: StoredTable;
  sourceId: Id;
}

export function createPrefetch(sourceTable: StoredTable, ids: Id[]): Prefetch | undefined {
  const relation = relations[sourceTable];
  const [sourceId] = ids;
  if (!relation || !sourceId || ids.length > 1) return undefined;
  const source = raw(`SELECT "${relation.sourceField}" FROM "${sourceTable}"`);
  const where = sql`${raw(`"${relation.field}"`)} = (${source} WHERE id = ${sourceId})`;
  return { sourceTable, sourceId, where, ...relation };
}
