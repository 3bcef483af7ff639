import type { Id } from '../ids';
import { sumMoney, type Money } from '../money/money';
import type { RowReader } from '../rows/reader';
import { paymentMethods, type PaymentMethod } from '../rows/tables';
import type { Day } from '../time/days';

export interface Takings {
  total: Money;
  byMethod: { method: PaymentMethod; count: number; amount: Money }[];
}

/** What was paid on a day for a practitioner's sessions, whoever typed it in. */
export function takingsOn(rows: RowReader, practitionerId: Id, day: Day): Takings {
  const payments = rows
    .where('payments', 'practitionerId', practitionerId)
    .filter((payment) => payment.day === day);
  const byMethod = paymentMethods.map((method) => {
    const amounts = payments
      .filter((payment) => payment.method === method)
      .map(({ amount }) => amount);
    return { method, count: amounts.length, amount: sumMoney(amounts) };
  });
  return { total: sumMoney(byMethod.map(({ amount }) => amount)), byMethod };
}
