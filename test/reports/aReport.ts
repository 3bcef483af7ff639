import { statuses, weeksBefore, weeksOf } from '@hourwell/core';

const TODAY = '2027-01-10';

/** An answer of `GET /reports`: a session in each status, and 400 paid in the week to 10 January. */
export function aReport({
  from = '2027-01-01',
  to = '2027-01-31',
  basis = 'earned',
  serviceId,
  practitionerId,
  branchId,
}) {
  const amount = 40000;
  const weeks = weeksOf({ from, to }, 1);
  return {
    from,
    to,
    basis,
    today: TODAY,
    earned: amount,
    billed: 70000,
    outstanding: 30000,
    attendance: { completed: 1, noShow: 1 },
    previous: null,
    byStatus: statuses.map((status) => ({ status, count: 1 })),
    byEnding: [
      { status: 'noShow', ending: 'missed', count: 1 },
      { status: 'cancelled', ending: 'byClient', count: 1 },
    ],
    byService: [{ serviceId, amount }],
    byPractitioner: [{ practitionerId, amount }],
    byBranch: [{ branchId, amount }],
    byMethod: [{ method: 'card', amount }],
    byWeek: weeks.map((week) => ({ ...week, amount: week.to === TODAY ? amount : 0 })),
    previousByWeek: weeksBefore({ from, to }, 1).map((week) => ({ ...week, amount: 0 })),
    weekNotes: weeks.map(() => ({ leaveDays: 0, cancelled: 0, noShow: 0 })),
    owedBefore: 0,
    owedAfter: 30000,
    uninvoiced: { count: 0, amount: 0 },
    unbilledNoShows: { count: 1, amount: 70000, undecided: 1 },
  };
}
