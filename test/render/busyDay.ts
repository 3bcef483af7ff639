import { weeksOf } from '@hourwell/core';
import { FakeServer } from '../fake';

const TODAY = '2027-01-10';

function reportOf({ from, to, basis }, { me, main, individual }) {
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
    byStatus: ['pending', 'scheduled', 'completed', 'noShow', 'cancelled'].map((status) => ({
      status,
      count: 1,
    })),
    byEnding: [],
    byService: [{ serviceId: individual.id, amount }],
    byPractitioner: [{ practitionerId: me.id, amount }],
    byBranch: [{ branchId: main.id, amount }],
    byMethod: [{ method: 'card', amount }],
    byWeek: weeks.map((week) => ({ ...week, amount: week.to === TODAY ? amount : 0 })),
    previousByWeek: [],
    weekNotes: weeks.map(() => ({ leaveDays: 0, cancelled: 0, noShow: 0 })),
    owedBefore: 0,
    owedAfter: 30000,
    uninvoiced: { count: 0, amount: 0 },
    unbilledNoShows: { count: 1, amount: 70000, undecided: 1 },
  };
}

/** A day with a session in each status, a block, a special price and a part-paid invoice. */
export function aBusyDay() {
  const server = new FakeServer();
  const { book, run, newId, at, request, client, individual } = server.practice;
  const [completed, missed, cancelled] = ['09:00', '10:00', '11:00', '14:00'].map((clock) =>
    book(`${TODAY} ${clock}`),
  );
  request(`${TODAY} 16:00`);
  run('complete', { id: completed.id });
  run('noShow', { id: missed.id });
  run('cancel', { id: cancelled.id, by: 'client' });
  run('addOverride', {
    id: newId(),
    kind: 'blocked',
    start: at(`${TODAY} 12:00`),
    end: at(`${TODAY} 13:00`),
  });
  run('setSpecialPrice', { clientId: client.id, serviceId: individual.id, amount: 50000 });
  const [invoice] = run('issueInvoice', { id: newId(), appointmentIds: [completed.id] }).invoices;
  run('addPayment', { id: newId(), clientId: client.id, amount: 40000, method: 'card' });
  server.answers.set('/reports', (query) => reportOf(query, server.practice));

  const examples = {
    'appointments/[id]': `appointments/${completed.id}`,
    'clients/[id]': `clients/${client.id}`,
    'invoices/[id]': `invoices/${invoice.id}`,
    '[list]': 'payments',
    '+not-found': 'nowhere',
  };
  const addressOf = (file) =>
    Object.entries(examples).reduce(
      (address, [pattern, example]) => address.replace(pattern, example),
      file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/',
    );
  return { server, addressOf };
}
