import { describe, expect, it } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { intentsOfPlan, planBooking, repeatOf, whyDayIsOut } from './bookingPlan';

function planningOf({ rows, business, me, now, main, individual }) {
  return {
    rows,
    business,
    actor: me,
    now,
    desk: { practitionerId: me.id, branch: main },
    service: individual,
  };
}

function wishOf(practice, wallClock, fields) {
  const [day, clock] = wallClock.split(' ');
  return {
    id: practice.newId(),
    clientId: practice.client.id,
    day,
    clock,
    everyWeeks: 0,
    until: null,
    opens: null,
    otherStarts: {},
    ...fields,
  };
}

const plan = (practice, wallClock, fields) =>
  planBooking(planningOf(practice), wishOf(practice, wallClock, fields));
const verdicts = (dates) => dates.map(({ refusal }) => refusal?.code ?? 'fits');

function save(practice, dates) {
  return intentsOfPlan(dates).flatMap(
    ({ type, input }) => practice.run(type, input).appointments ?? [],
  );
}

describe('planning a booking', () => {
  it('rules out a leave day and a day past the limit before any time is picked', () => {
    const practice = makePractice();
    practice.run('addLeave', {
      id: practice.newId(),
      from: '2027-02-05',
      to: '2027-02-06',
      reason: 'Away',
    });
    const codes = ['2027-02-04', '2027-02-05', '2027-02-07', '2027-04-10', '2027-04-11'].map(
      (day) => whyDayIsOut(planningOf(practice), day)?.code,
    );
    expect(codes).toEqual([undefined, 'onLeave', undefined, undefined, 'tooFarAhead']);
  });

  it('ends a repeat after six sessions, or at the booking limit', () => {
    const practice = makePractice();
    const until = (wallClock, fields) =>
      repeatOf(planningOf(practice), wishOf(practice, wallClock, fields)).until;
    expect(until('2027-01-11 10:00', { everyWeeks: 1 })).toBe('2027-02-15');
    expect(until('2027-03-01 10:00', { everyWeeks: 2 })).toBe('2027-04-10');
    expect(until('2027-03-01 10:00', { everyWeeks: 1, until: '2027-02-01' })).toBe('2027-03-01');
  });

  it('prices each repeat on its own day', () => {
    const practice = makePractice();
    practice.run('setSpecialPrice', {
      clientId: practice.client.id,
      serviceId: practice.individual.id,
      amount: 50000,
      endDate: '2027-01-31',
    });
    const dates = plan(practice, '2027-01-18 10:00', { everyWeeks: 2, until: '2027-02-14' });
    expect(dates.map(({ session }) => session.price)).toEqual([50000, 70000]);
    expect(save(practice, dates).map(({ price }) => price)).toEqual([50000, 70000]);
  });

  it('leaves out a clock time that is skipped, and keeps the clock time after it', () => {
    const practice = makePractice({ zone: 'America/New_York' });
    practice.openEveryDay('00:00', '24:00');
    const dates = plan(practice, '2027-03-07 02:30', { everyWeeks: 1, until: '2027-03-21' });
    expect(verdicts(dates)).toEqual(['fits', 'notAvailable', 'fits']);
    expect(save(practice, dates).map(({ start }) => start)).toEqual([
      '2027-03-07T07:30:00.000Z',
      '2027-03-21T06:30:00.000Z',
    ]);
  });

  it('opens evenings as agreed, but frees no block and opens nothing for a date that is left out', () => {
    const practice = makePractice();
    const range = (day) => ({
      start: practice.at(`${day} 19:00`),
      end: practice.at(`${day} 20:00`),
    });
    practice.run('addOverride', {
      id: practice.newId(),
      kind: 'blocked',
      branchId: practice.main.id,
      ...range('2027-01-18'),
    });
    practice.openEveryDay('09:00', '21:00', practice.annex.id);
    practice.book('2027-01-25 19:30', { branchId: practice.annex.id });

    const dates = plan(practice, '2027-01-11 19:00', {
      everyWeeks: 1,
      until: '2027-02-01',
      opens: 'outsideHours',
    });
    expect(verdicts(dates)).toEqual(['fits', 'blocked', 'overlap', 'fits']);
    expect(save(practice, dates)).toHaveLength(2);
    expect(
      practice.rows
        .all('slotOverrides')
        .map(({ kind, start }) => `${start.slice(0, 10)} ${kind}`)
        .sort(),
    ).toEqual(['2027-01-11 available', '2027-01-18 blocked', '2027-02-01 available']);
  });

  it('does not let a repeat put elsewhere overlap a later one', () => {
    const practice = makePractice();
    const otherStarts = { '2027-01-18': practice.at('2027-01-25 10:30') };
    const dates = plan(practice, '2027-01-11 10:00', {
      everyWeeks: 1,
      until: '2027-01-25',
      otherStarts,
    });
    expect(verdicts(dates)).toEqual(['fits', 'fits', 'overlap']);
  });
});
