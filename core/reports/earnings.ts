import { balanceOf } from '../billing/invoices';
import { sumMoney } from '../money/money';
import type { RowReader } from '../rows/reader';
import type { Invoice, Tables } from '../rows/tables';
import { includesDay, type DayRange } from '../time/days';
import { placeInList, type Earnings } from './answers';
import type { Covered } from './scope';

function datedIn<T extends 'invoices' | 'payments'>(
  rows: RowReader,
  table: T,
  scope: readonly Covered[],
  range: DayRange,
): Tables[T][] {
  return scope.flatMap(({ practitionerId, branchIds }) =>
    rows
      .where(table, 'practitionerId', practitionerId)
      .filter(({ day, branchId }) => includesDay(range, day) && branchIds.includes(branchId)),
  );
}

export function placeOfInvoice({ day, issuedAt, id }: Invoice): string {
  return placeInList({ day, at: issuedAt, id });
}

/** The period's invoices among these rows, newest first, voided ones too. */
export function invoicesIn(rows: RowReader, scope: readonly Covered[], range: DayRange): Invoice[] {
  return datedIn(rows, 'invoices', scope, range)
    .map((invoice) => ({ invoice, sortKey: placeOfInvoice(invoice) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? 1 : -1))
    .map(({ invoice }) => invoice);
}

/** The period's totals over these rows. A phone may lack older ones that the server counts. */
export function earningsIn(rows: RowReader, scope: readonly Covered[], range: DayRange): Earnings {
  const live = datedIn(rows, 'invoices', scope, range).filter(({ status }) => status !== 'void');
  return {
    earned: sumMoney(datedIn(rows, 'payments', scope, range).map(({ amount }) => amount)),
    billed: sumMoney(live.map(({ total }) => total)),
    outstanding: sumMoney(live.map(balanceOf)),
  };
}
