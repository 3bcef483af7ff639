import { expect, test } from 'vitest';
import { describeChange } from '@/sync/describeChange';
import { offlinePhone } from './TestPhone';

test('each unsent change says what it is, for whom, and when or how much', async () => {
  const { practice, phone } = await offlinePhone();
  const { newId, at, client, main, annex, individual } = practice;
  const [{ id }] = phone.issue('book', practice.booking('2027-01-11 10:00')).appointments;
  phone.issue('move', { id, start: at('2027-01-12 11:30') });
  phone.issue('complete', { id });
  phone.issue('issueInvoice', { id: newId(), appointmentIds: [id] });
  phone.issue('addPayment', { id: newId(), clientId: client.id, amount: 12350, method: 'cash' });
  phone.issue('addClient', { id: newId(), name: 'Tomas Berg' });
  phone.issue('setSpecialPrice', { clientId: client.id, serviceId: individual.id, amount: 0 });
  phone.issue('addLeave', { id: newId(), from: '2027-02-05', to: '2027-02-06', reason: 'Course' });
  phone.issue('setWorkingHours', { branchId: annex.id, hours: [] });
  const evening = { start: at('2027-01-13 19:00'), end: at('2027-01-13 20:00') };
  phone.issue('addOverride', { id: newId(), kind: 'available', branchId: main.id, ...evening });

  const lines = phone.account.ledger.queue
    .map((queued) => describeChange(phone.rows, queued, { currency: 'EUR', zone: 'UTC' }))
    .map(({ title, detail }) => `${title}: ${detail}`);
  expect(lines).toEqual([
    'New appointment: Ayla Demir · Mon 11 Jan, 10:00',
    'Moved appointment: Ayla Demir · Tue 12 Jan, 11:30',
    'Completed session: Ayla Demir · Tue 12 Jan, 11:30',
    'Invoice: Ayla Demir · €700.00',
    'Payment: Ayla Demir · €123.50',
    'New client: Tomas Berg',
    'Special price: Ayla Demir · €0.00',
    'Leave: 5–6 Feb',
    'Working hours: Annex',
    'Time made available: Riverside · Wed 13 Jan, 19:00',
  ]);
});
