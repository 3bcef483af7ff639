import { expect, test } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { summariesOf } from './recordWording';

test('the last payment is shown whole when it was spread over two invoices', () => {
  const practice = makePractice();
  const clientId = practice.client.id;
  for (const start of ['2027-01-11 09:00', '2027-01-11 11:00']) {
    const { id } = practice.book(start);
    practice.run('complete', { id });
    practice.run('issueInvoice', { id: practice.newId(), appointmentIds: [id] });
  }
  practice.run('addPayment', { id: practice.newId(), clientId, amount: 10000, method: 'card' });
  practice.now = Date.parse(practice.at('2027-01-12 08:00'));
  practice.run('addPayment', { id: practice.newId(), clientId, amount: 90000, method: 'card' });

  expect(summariesOf(practice, clientId, '2027-01-12')).toContainEqual(
    expect.objectContaining({ list: 'payments', lines: ['Last: €900.00 on 12 Jan 2027'] }),
  );
});
