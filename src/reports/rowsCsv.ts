import { decimalText, type ReportRow } from '@hourwell/core';
import Papa from 'papaparse';
import { t } from '@/i18n';
import { dotted } from '@/lib/phrases';
import { nameOf, type Names } from './names';
import { describeRow } from './wording';

/** What a spreadsheet would run as a formula. A negative amount has to stay a number. */
const FORMULA = /^(?!-\d+\.\d\d$)[=+\-@\t\r\n＝＋－＠]/;

/** A spreadsheet set to split at semicolons starts a cell there, even inside quotes. */
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@＝＋－＠])/g;

/** Oldest first. A payment or invoice for several services takes a line for each. */
export function rowsCsv(rows: readonly ReportRow[], names: Names, currency: string): string {
  const detail = rows[0]?.kind === 'payment' ? 'method' : 'status';
  const columns = [
    'date',
    'invoice',
    'client',
    'service',
    'practitioner',
    'branch',
    detail,
    'amount',
    'currency',
  ] as const;
  const lines = [...rows].reverse().flatMap((row) => {
    const parts = row.shares?.map(({ serviceId, amount }) => ({
      serviceIds: [serviceId],
      amount,
    })) ?? [row];
    return parts.map(({ serviceIds, amount }) =>
      [
        row.day,
        row.invoiceNumber ?? '',
        row.clientName,
        dotted(...serviceIds.map((id) => nameOf(names, id))),
        nameOf(names, row.practitionerId),
        nameOf(names, row.branchId),
        describeRow(row),
        decimalText(amount),
        currency,
      ].map((cell) => cell.replace(FORMULA_AFTER_SEMICOLON, ";'")),
    );
  });
  const header = columns.map((column) => t(`reports.csv.${column}`));
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...lines], { escapeFormulae: FORMULA });
}
