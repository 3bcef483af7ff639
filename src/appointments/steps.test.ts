import { expect, test } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { isBookedAgain, nextSessionAfter } from './nextSession';
import { stepsFor } from './steps';
import { stationsOf } from './tracker';

test('the main button walks a session from request to paid', () => {
  const p = makePractice();
  const { id, clientId } = p.request('2027-01-11 10:00');
  const mains = [
    ['accept', { id }],
    ['complete', { id }],
    ['issueInvoice', { id: p.newId(), appointmentIds: [id] }],
    ['addPayment', { id: p.newId(), clientId, amount: 70000, method: 'cash' }],
  ].map(([type, input]) => {
    const { main } = stepsFor(p, p.rows.get('appointments', id));
    p.run(type, input);
    return main;
  });
  expect(mains).toEqual(['accept', 'complete', 'invoice', 'pay']);
  expect(stepsFor(p, p.rows.get('appointments', id))).toEqual({
    main: 'bookAgain',
    beside: [],
    more: ['openInvoice'],
  });
});

test('no button reopens a declined request or adds a payment that the business forbids', () => {
  const p = makePractice({ canAddPayment: false });
  const [declined] = p.run('decline', {
    id: p.request('2027-01-11 10:00').id,
    reason: 'Full',
  }).appointments;
  expect(stepsFor(p, declined)).toEqual({ main: 'bookAgain', beside: [], more: [] });

  const [{ id }] = p.run('noShow', p.book('2027-01-11 10:00')).appointments;
  const [billed] = p.run('billNoShow', { id, invoiceId: p.newId() }).appointments;
  expect(stepsFor(p, billed)).toEqual({ main: 'openInvoice', beside: [], more: ['bookAgain'] });
});

test.each([
  ['pending', 'request', null, 'pending current, scheduled ahead, completed ahead'],
  ['completed', 'app', null, 'pending skipped, scheduled passed, completed current'],
  ['cancelled', 'request', 'declined', 'pending passed, scheduled skipped, cancelled current'],
  ['noShow', 'request', 'missed', 'pending passed, scheduled passed, noShow current'],
])('the tracker of a %s session from the %s (%s) reads: %s', (status, source, ending, line) => {
  expect(
    stationsOf({ status, source, ending })
      .map((stop) => `${stop.status} ${stop.state}`)
      .join(', '),
  ).toBe(line);
});

test('next week keeps the clock time across a clock change, or gives way to the nearest free time', () => {
  const p = makePractice({ now: '2027-03-25T12:00:00Z' });
  const session = p.book('2027-03-25 10:00');
  const offered = () => new Date(nextSessionAfter(p, session).offer.start).toISOString();
  expect([offered(), isBookedAgain(p.rows, session, p.now)]).toEqual([
    p.at('2027-04-01 10:00'),
    false,
  ]);

  p.run('addLeave', { id: p.newId(), from: '2027-04-01', to: '2027-04-01', reason: 'Away' });
  expect(offered()).toBe(p.at('2027-04-02 10:00'));

  p.run('removeLeave', p.rows.all('leaves')[0]);
  p.book('2027-04-01 15:00');
  expect([offered(), isBookedAgain(p.rows, session, p.now)]).toEqual([
    p.at('2027-04-08 10:00'),
    true,
  ]);

  p.now = Date.parse('2027-04-10T12:00:00Z');
  expect([offered(), nextSessionAfter(p, session).isNextWeek]).toEqual([
    p.at('2027-04-15 10:00'),
    false,
  ]);
});
