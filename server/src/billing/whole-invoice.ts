import { existing, type HistoryReply, type Invoice, type RowReader } from '@hourwell/core';

/** An invoice with its payments, its sessions and its client. */
export function wholeInvoice(rows: RowReader, invoice: Invoice): HistoryReply {
  return {
    invoices: [invoice],
    payments: rows.where('payments', 'invoiceId', invoice.id),
    appointments: rows.where('appointments', 'invoiceId', invoice.id),
    clients: [existing(rows, 'clients', invoice.clientId)],
  };
}
