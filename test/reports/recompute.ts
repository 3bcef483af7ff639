import { eachDay } from '@hourwell/core';

export const sum = (items, field = 'amount') =>
  items.reduce((total, item) => total + item[field], 0);

/** `{ key: amount }`, without zeros. */
export function sumsBy(items, field) {
  const sums = {};
  for (const item of items)
    if (item.amount) sums[item[field]] = (sums[item[field]] ?? 0) + item.amount;
  return sums;
}

/** A report's figures straight from the rows, by the plainest means and with none of its code. */
export function recompute(rows, viewer, { from, to, basis, branchId, practitionerId = viewer.id }) {
  const counts = (row) =>
    (!branchId || row.branchId === branchId) &&
    (practitionerId === 'all' || row.practitionerId === practitionerId) &&
    (row.practitionerId === viewer.id || viewer.branchIds.includes(row.branchId));
  const within = (list, days) => list.filter(({ day }) => days.from <= day && day <= days.to);
  const sessions = rows.all('appointments').filter(counts);
  const payments = rows.all('payments').filter(counts);
  const invoices = rows
    .all('invoices')
    .filter((invoice) => counts(invoice) && invoice.status !== 'void')
    .map((invoice) => ({ ...invoice, amount: invoice.total, split: invoice.lines }));
  const revenue = basis === 'billed' ? invoices : payments;
  const period = { from, to };
  const withStatus = (status, days) =>
    within(sessions, days).filter((row) => row.status === status);
  const unbilled = (status) => withStatus(status, period).filter(({ invoiceId }) => !invoiceId);
  const tally = (list) => ({
    count: list.length,
    amount: sum(
      list.filter(({ packageUseId }) => !packageUseId),
      'price',
    ),
  });
  const owed = (reached) => sum(invoices.filter(reached)) - sum(payments.filter(reached));
  const isAway = (person, day) =>
    rows
      .where('leaves', 'practitionerId', person.id)
      .some(
        (leave) =>
          leave.from <= day &&
          day <= leave.to &&
          person.branchIds.some(
            (id) => (leave.branchId ?? id) === id && counts({ ...leave, branchId: id }),
          ),
      );

  return {
    leading: (days) => ({
      earned: sum(within(payments, days)),
      billed: sum(within(invoices, days)),
      outstanding: sum(within(invoices, days)) - sum(within(invoices, days), 'paid'),
      attendance: {
        completed: withStatus('completed', days).length,
        noShow: withStatus('noShow', days).length,
      },
    }),
    week: (days) => ({ from: days.from, to: days.to, amount: sum(within(revenue, days)) }),
    weekNotes: (days) => ({
      leaveDays: eachDay(days).flatMap((day) =>
        rows.all('practitioners').filter((person) => isAway(person, day)),
      ).length,
      cancelled: withStatus('cancelled', days).length,
      noShow: withStatus('noShow', days).length,
    }),
    count: (status, ending) =>
      withStatus(status, period).filter((row) => !ending || row.ending === ending).length,
    bars: {
      service: sumsBy(
        within(revenue, period).flatMap(({ split }) => split),
        'serviceId',
      ),
      practitioner: sumsBy(within(revenue, period), 'practitionerId'),
      branch: sumsBy(within(revenue, period), 'branchId'),
      method: sumsBy(within(payments, period), 'method'),
    },
    invoiceIds: within(rows.all('invoices').filter(counts), period).map(({ id }) => id),
    rest: {
      owedBefore: owed(({ day }) => day < from),
      owedAfter: owed(({ day }) => day <= to),
      uninvoiced: tally(unbilled('completed')),
      unbilledNoShows: {
        ...tally(unbilled('noShow')),
        undecided: unbilled('noShow').filter(({ feeWaived }) => !feeWaived).length,
      },
    },
  };
}
