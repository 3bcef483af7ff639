import {
  listRows,
  type Day,
  type Id,
  type Invoice,
  type RowReader,
  type TableRow,
} from '@hourwell/core';

/** A client with all that a phone keeps beside them. */
export function clientWithTerms(rows: RowReader, clientId: Id): TableRow[] {
  const client = rows.get('clients', clientId);
  return listRows({
    clients: client ? [client] : [],
    specialPrices: rows.where('specialPrices', 'clientId', clientId),
    packages: rows.where('packages', 'clientId', clientId),
    attendance: rows.where('attendance', 'clientId', clientId),
  });
}

/** An invoice's payments, and those of its sessions that are too old to be loaded by their day. */
export function restOfInvoice(rows: RowReader, { id, lines }: Invoice, firstDay: Day): TableRow[] {
  return listRows({
    payments: rows.where('payments', 'invoiceId', id),
    appointments: lines
      .filter(({ day }) => day < firstDay)
      .flatMap(({ appointmentId }) => rows.get('appointments', appointmentId) ?? []),
  });
}
