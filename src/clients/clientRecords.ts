import {
  byStart,
  type Appointment,
  type Id,
  type Invoice,
  type Package,
  type Payment,
  type RowReader,
  type SpecialPrice,
} from '@hourwell/core';

export const recordLists = [
  'appointments',
  'invoices',
  'payments',
  'packages',
  'special-prices',
] as const;
export type RecordList = (typeof recordLists)[number];

export interface ClientRecords {
  appointments: Appointment[];
  invoices: Invoice[];
  payments: Payment[];
  packages: Package[];
  'special-prices': SpecialPrice[];
}

const NEVER = '9999';

function latestFirst<Row>(rows: Row[], timeOf: (row: Row) => string | null): Row[] {
  return rows.sort((a, b) => byStart({ start: timeOf(b) ?? NEVER }, { start: timeOf(a) ?? NEVER }));
}

/** All that the phone holds about a client, each list with its latest first. */
export function recordsOf(rows: RowReader, clientId: Id): ClientRecords {
  return {
    appointments: latestFirst(
      rows.where('appointments', 'clientId', clientId),
      ({ start }) => start,
    ),
    invoices: latestFirst(rows.where('invoices', 'clientId', clientId), ({ issuedAt }) => issuedAt),
    payments: latestFirst(rows.where('payments', 'clientId', clientId), ({ paidAt }) => paidAt),
    packages: latestFirst(
      rows.where('packages', 'clientId', clientId),
      ({ expiresAt }) => expiresAt,
    ),
    'special-prices': latestFirst(
      rows.where('specialPrices', 'clientId', clientId),
      ({ endDate }) => endDate,
    ),
  };
}
