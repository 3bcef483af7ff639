import { expect, test } from 'vitest';
import { attendanceOf, endingReasonOf, followUpOf, moneyMarkOf } from '../index';
import { makePractice } from '../test/practice';

test('a declined request keeps its reason and can be neither accepted nor reopened', () => {
  const p = makePractice();
  const { id } = p.request('2027-01-11 10:00');
  const [declined] = p.run('decline', { id, reason: ' Fully  booked ' }).appointments;
  expect([declined.status, endingReasonOf(declined)]).toEqual(['cancelled', 'Fully booked']);
  expect(p.refusalOf('accept', { id })).toBe('wrongStatus');
  expect(p.refusalOf('reopen', { id })).toBe('declinedForGood');
});

test('a cancellation is late only inside the notice period, and is then a no-show', () => {
  const p = makePractice({ now: '2027-01-10T09:00:00Z' });
  const late = { by: 'client', late: true };
  expect(p.refusalOf('cancel', { id: p.book('2027-01-11 10:00').id, ...late })).toBe(
    'noticeWasGiven',
  );
  expect(
    p.run('cancel', { id: p.book('2027-01-11 09:00').id, ...late }).appointments,
  ).toMatchObject([{ status: 'noShow', ending: 'lateCancellation' }]);
});

test('Reopen works on a past day, but not over another booking or under an invoice', () => {
  const p = makePractice();
  const cancelled = p.book('2027-01-11 10:00');
  p.run('cancel', { id: cancelled.id, by: 'practice' });
  const { id } = p.book('2027-01-11 10:30');
  expect(p.refusalOf('reopen', { id: cancelled.id })).toBe('overlap');

  p.now = Date.parse('2027-02-01T09:00:00Z');
  p.run('complete', { id });
  const [invoice] = p.run('issueInvoice', { id: p.newId(), appointmentIds: [id] }).invoices;
  expect(p.refusalOf('reopen', { id })).toBe('alreadyInvoiced');
  p.run('voidInvoice', { id: invoice.id, reason: 'Wrong session' });
  expect(p.run('reopen', { id }).appointments[0].status).toBe('scheduled');
});

test('the client’s record counts outcomes and remembers the last fee', () => {
  const p = makePractice();
  const [came, waived, billed] = ['11', '12', '13'].map((day) => p.book(`2027-01-${day} 10:00`).id);
  const invoiceId = p.newId();
  p.run('complete', { id: came });
  p.run('noShow', { id: waived });
  p.run('waive', { id: waived });
  p.run('noShow', { id: billed });
  p.run('billNoShow', { id: billed, invoiceId });
  expect(attendanceOf(p.rows, p.client.id)).toEqual({ attended: 1, due: 3, lastFee: 'billed' });

  p.run('voidInvoice', { id: invoiceId, reason: 'She did come' });
  p.run('reopen', { id: billed });
  expect(attendanceOf(p.rows, p.client.id)).toEqual({ attended: 1, due: 2, lastFee: 'waived' });
});

test('a session is on one follow-up list at a time until it is paid', () => {
  const p = makePractice();
  const { id, end, clientId } = p.request('2027-01-11 10:00');
  const standing = () => {
    const session = p.rows.get('appointments', id);
    return [followUpOf(p.rows, session, p.now), moneyMarkOf(p.rows, session)?.kind];
  };
  expect(standing()).toEqual(['request', undefined]);
  p.run('accept', { id });
  expect(standing()).toEqual([null, undefined]);
  p.now = Date.parse(end);
  expect(standing()).toEqual(['outcome', undefined]);
  p.run('complete', { id });
  expect(standing()).toEqual(['invoice', 'notInvoiced']);
  p.run('issueInvoice', { id: p.newId(), appointmentIds: [id] });
  expect(standing()).toEqual(['payment', 'owing']);
  p.run('addPayment', { id: p.newId(), clientId, amount: 70000, method: 'cash' });
  expect(standing()).toEqual([null, 'paid']);
});
