import { FakeServer } from '../fake';
import { aReport } from '../reports/aReport';

const TODAY = '2027-01-10';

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
  server.answers.set('/reports', (query) => aReport({ ...completed, ...query }));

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
