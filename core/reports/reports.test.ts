import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  attendanceRate,
  earningsIn,
  invoicesIn,
  leaveDaysIn,
  leaveInScope,
  percentChange,
  percentagesOf,
  reportQuerySchema,
  reportRowsQuerySchema,
  reportScope,
  reportToday,
} from '../index';
import { makePractice } from '../test/practice';

const january = { from: '2027-01-01', to: '2027-01-31' };

test('percentages add up to 100 and each is within one of its exact share', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5000), { maxLength: 8 }), (counts) => {
      const total = counts.reduce((sum, count) => sum + count, 0);
      const shares = percentagesOf(counts);
      expect(shares.reduce((sum, share) => sum + share, 0)).toBe(total ? 100 : 0);
      counts.forEach((count, index) =>
        expect(Math.abs(shares[index] - (count * 100) / (total || 1))).toBeLessThan(1),
      );
    }),
  );
  expect(percentagesOf([1, 0, 1, 1])).toEqual([34, 0, 33, 33]);
});

test('a change needs something to compare with', () => {
  expect([percentChange(112, 100), percentChange(0, 80), percentChange(999, 1000)]).toEqual([
    12, -100, 0,
  ]);
  expect([percentChange(50, 0), percentChange(50, undefined)]).toEqual([null, null]);
});

test('attendance is completed out of completed and no-show, and reads 100 only if nobody missed', () => {
  const rate = (completed, noShow) => attendanceRate({ completed, noShow });
  expect([rate(11, 1), rate(0, 2), rate(4, 0), rate(999, 1), rate(0, 0)]).toEqual([
    92,
    0,
    100,
    99,
    null,
  ]);
});

test.each([
  ['2022-01-01', '2026-12-31', undefined],
  ['2027-01-07', '2027-01-07', undefined],
  ['2022-01-01', '2027-01-01', 'This range is too long: use at most 5 years'],
  ['2027-01-07', '2027-01-06', 'The end must come after the start'],
  ['2027-02-30', '2027-03-06', 'Use a date like 2027-01-31'],
  ['soon', 'later', 'Use a date like 2027-01-31'],
])('a report from %s to %s is checked', (from, to, problem) => {
  expect(reportQuerySchema.safeParse({ from, to }).error?.issues[0].message).toBe(problem);
});

test.each([
  [{ figure: 'earned', by: 'method', key: 'card' }, true],
  [{ figure: 'cancelled', by: 'ending', key: 'declined' }, true],
  [{ figure: 'billed', by: 'method', key: 'card' }, false],
  [{ figure: 'noShow', by: 'ending', key: 'declined' }, false],
  [{ figure: 'earned', by: 'branch', key: 'main' }, false],
  [{ figure: 'earned', by: 'service' }, false],
  [{ figure: 'earned', key: 'card' }, false],
  [{ figure: 'earned', after: 'yesterday' }, false],
])('rows may be asked for as %o: %s', (query, allowed) => {
  expect(reportRowsQuerySchema.safeParse({ ...january, ...query }).success).toBe(allowed);
});

test('a report covers oneself everywhere, and for a manager others at their branches', () => {
  const { rows, me, colleague, manager, main, annex } = makePractice();
  const covered = (person, ...branches) => ({
    practitionerId: person.id,
    branchIds: branches.map(({ id }) => id),
  });
  expect(reportScope(rows, me, {})).toEqual([covered(me, main, annex)]);
  expect(reportScope(rows, manager, { practitionerId: me.id })).toEqual([covered(me, main)]);
  expect(reportScope(rows, manager, { practitionerId: 'all' })).toEqual([
    covered(me, main),
    covered(colleague, main),
    covered(manager, main, annex),
  ]);
  for (const [viewer, filter] of [
    [me, { practitionerId: 'all' }],
    [me, { practitionerId: colleague.id }],
    [manager, { practitionerId: me.id, branchId: annex.id }],
  ])
    expect(() => reportScope(rows, viewer, filter)).toThrow('You cannot act for');
});

test('today is the day at the branch, or at the one furthest ahead', () => {
  const { rows, me, main, annex } = makePractice();
  rows.put('branches', { ...annex, timezone: 'Europe/Istanbul' });
  const today = (branchId) => reportToday(rows, me, branchId, Date.parse('2027-01-31T21:15:00Z'));
  expect([today(main.id), today(undefined)]).toEqual(['2027-01-31', '2027-02-01']);
});

test('overlapping leave counts each day once, and not at a branch that is out of sight', () => {
  const p = makePractice();
  const away = (from, to, branchId) =>
    p.run('addLeave', { id: p.newId(), from, to, branchId, reason: 'Away' });
  away('2027-01-28', '2027-02-03');
  away('2027-01-27', '2027-01-29');
  away('2027-01-12', '2027-01-12', p.annex.id);
  const daysSeenBy = (viewer) => {
    const scope = reportScope(p.rows, viewer, { practitionerId: p.me.id });
    return leaveDaysIn(january, leaveInScope(p.rows, viewer, scope, p.rows.all('leaves')));
  };
  expect([daysSeenBy(p.me), daysSeenBy(p.manager)]).toEqual([6, 5]);
});

test('a voided invoice stays in the list and leaves every total', () => {
  const p = makePractice({ now: '2027-01-10T16:00:00Z' });
  const [kept, voided] = ['10:00', '12:00'].map((clock) => {
    const { id } = p.book(`2027-01-10 ${clock}`);
    p.run('complete', { id });
    p.now += 1000;
    return p.run('issueInvoice', { id: p.newId(), appointmentIds: [id] }).invoices[0];
  });
  p.run('voidInvoice', { id: voided.id, reason: 'Slip' });
  p.run('addPayment', { id: p.newId(), clientId: p.client.id, amount: 69999, method: 'card' });
  const scope = reportScope(p.rows, p.me, {});
  expect(earningsIn(p.rows, scope, january)).toEqual({
    earned: 69999,
    billed: 70000,
    outstanding: 1,
  });
  expect(invoicesIn(p.rows, scope, january).map(({ id }) => id)).toEqual([voided.id, kept.id]);
});
