import {
  appliesOn,
  balanceOf,
  existing,
  holdsTime,
  isUsableOn,
  sumMoney,
  type Day,
  type Id,
  type Money,
  type Package,
  type Payment,
  type SpecialPrice,
} from '@hourwell/core';
import type { Situation } from '@/appointments/steps';
import { t } from '@/i18n';
import { formatDay } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { recordLists, recordsOf, type RecordList } from './clientRecords';

export function describePriceEnd(price: SpecialPrice, today: Day): string {
  if (!price.endDate) return t('clients.price.lasting');
  return t(appliesOn(price, today) ? 'clients.price.ends' : 'clients.price.ended', {
    day: formatDay(price.endDate, 'dateYear'),
  });
}

export function describePackage(
  { usedSessions: used, totalSessions: total, expiresAt }: Package,
  today: Day,
): string {
  const expiry = expiresAt
    ? t(expiresAt < today ? 'clients.package.expired' : 'clients.package.expires', {
        day: formatDay(expiresAt, 'dateYear'),
      })
    : t('clients.package.lasting');
  return dotted(t('clients.package.used', { used, total }), expiry);
}

/** `payments` is sorted newest first. An amount spread over several invoices has a row for each. */
function describeLastPayment(payments: readonly Payment[], currency: string): string[] {
  const [latest] = payments;
  if (!latest) return [];
  const parts = payments.filter(
    ({ paidAt, method }) => paidAt === latest.paidAt && method === latest.method,
  );
  const amount = formatMoney(sumMoney(parts.map((part) => part.amount)), currency);
  return [t('clients.lastPayment', { amount, day: formatDay(latest.day, 'dateYear') })];
}

export interface RecordSummary {
  list: RecordList;
  count: number;
  lines: string[];
}

/** What each of the five cards on a client's profile says. */
export function summariesOf(
  { rows, business, now }: Situation,
  clientId: Id,
  today: Day,
): RecordSummary[] {
  const records = recordsOf(rows, clientId);
  const money = (amount: Money): string => formatMoney(amount, business.currency);
  const serviceOf = ({ serviceId }: { serviceId: Id }): string =>
    existing(rows, 'services', serviceId).name;
  const next = records.appointments
    .filter(({ status, end }) => holdsTime(status) && Date.parse(end) > now)
    .pop();
  const owed = sumMoney(records.invoices.map(balanceOf));
  const usable = records.packages.filter((bought) => isUsableOn(bought, today));

  const lines: Record<RecordList, string[]> = {
    appointments: [
      next
        ? t('clients.next', {
            when: formatMoment(next.start, existing(rows, 'branches', next.branchId).timezone),
          })
        : t('clients.nothingAhead'),
    ],
    invoices: [owed > 0 ? t('clients.owes', { amount: money(owed) }) : t('clients.allPaid')],
    payments: describeLastPayment(records.payments, business.currency),
    packages:
      usable.length > 0
        ? usable.map((bought) => dotted(serviceOf(bought), describePackage(bought, today)))
        : [t('clients.package.noneUsable')],
    'special-prices': records['special-prices'].map((price) =>
      dotted(serviceOf(price), money(price.amount), describePriceEnd(price, today)),
    ),
  };
  return recordLists.map((list) => {
    const count = records[list].length;
    return { list, count, lines: count > 0 ? lines[list] : [t(`clients.empty.${list}`)] };
  });
}
