import { describe, expect, test } from 'vitest';
import { asSeen, freeTimesOn, nearestFreeTimes, requestAppointment, toInstant } from '../index';
import { makePractice } from '../test/practice';

const codesOf = (changes) => (changes.warnings ?? []).map(({ code }) => code);
const searchIn = (p) => ({
  practitionerId: p.me.id,
  branch: p.main,
  durationMin: 60,
  bufferMinutes: 15,
  now: p.now,
});

function setSpecialPrice(p, amount, endDate) {
  p.run('setSpecialPrice', { clientId: p.client.id, serviceId: p.individual.id, amount, endDate });
}

describe('booking', () => {
  test('a session takes its length and price from the service, and is Scheduled', () => {
    const p = makePractice();
    expect(p.book('2027-01-11 10:00', { serviceId: p.couples.id })).toMatchObject({
      end: p.at('2027-01-11 11:30'),
      price: 100000,
      status: 'scheduled',
      history: [{ action: 'book', by: p.me.id, from: null, to: 'scheduled' }],
    });
  });

  test.each([
    ['2027-04-10 10:00', undefined],
    ['2027-04-11 10:00', 'tooFarAhead'],
    ['2027-01-10 09:00', undefined],
    ['2027-01-09 17:00', 'beforeToday'],
    ['2027-01-11 10:15', 'notOnHalfHour'],
    ['2027-01-11 17:00', undefined],
    ['2027-01-11 17:30', 'outsideHours'],
    ['2027-01-11 08:30', 'outsideHours'],
  ])('at noon on 10 January, booking %s gives %s', (start, code) => {
    const p = makePractice({ now: '2027-01-10T11:00:00Z' });
    expect(p.refusalOf('book', p.booking(start))).toBe(code);
  });

  test('leave closes both of its end days and names its reason', () => {
    const p = makePractice();
    p.run('addLeave', {
      id: p.newId(),
      from: '2027-02-05',
      to: '2027-02-06',
      reason: 'Conference',
    });
    expect(p.attempt('book', p.booking('2027-02-05 09:00')).refusal.message).toBe(
      '2027-02-05 is a leave day (Conference).',
    );
    expect(p.refusalOf('book', p.booking('2027-02-06 17:00', { branchId: p.annex.id }))).toBe(
      'onLeave',
    );
    expect(p.refusalOf('book', p.booking('2027-02-07 09:00'))).toBeUndefined();
  });

  test('Scheduled and Pending sessions keep others out, across branches', () => {
    const p = makePractice();
    p.book('2027-01-11 10:00');
    p.request('2027-01-11 14:00');
    expect(p.refusalOf('book', p.booking('2027-01-11 10:30', { branchId: p.annex.id }))).toBe(
      'overlap',
    );
    expect(p.refusalOf('book', p.booking('2027-01-11 13:30'))).toBe('overlap');
  });

  test.each([
    ['complete', ['overlapsCompleted']],
    ['noShow', []],
    ['cancel', []],
  ])('after %s the time can be booked again, with the warnings %j', (action, warnings) => {
    const p = makePractice();
    p.run(action, { id: p.book('2027-01-11 10:00').id, by: 'client' });
    expect(codesOf(p.run('book', p.booking('2027-01-11 10:00')))).toEqual(warnings);
  });

  test.each([
    [15, '11:00', ['buffer']],
    [15, '09:00', ['buffer']],
    [30, '11:30', []],
    [31, '11:30', ['buffer']],
    [0, '11:00', []],
  ])(
    'with a %i minute buffer, %s beside 10:00–11:00 warns of %j',
    (bufferMinutes, start, warnings) => {
      const p = makePractice({ bufferMinutes });
      p.book('2027-01-11 10:00');
      expect(codesOf(p.run('book', p.booking(`2027-01-11 ${start}`)))).toEqual(warnings);
    },
  );

  test('a special price holds until the end of its last day at the branch', () => {
    const p = makePractice({ zone: 'America/Los_Angeles' });
    setSpecialPrice(p, 50000, '2027-01-31');
    expect(p.book('2027-01-31 17:00')).toMatchObject({ price: 50000, priceSource: 'special' });
    expect(p.book('2027-02-01 09:00')).toMatchObject({ price: 70000, priceSource: 'service' });
  });

  test('a special price of zero is a price', () => {
    const p = makePractice();
    setSpecialPrice(p, 0);
    expect(p.book('2027-01-11 10:00').price).toBe(0);
  });

  test('a queued booking is judged by the day on which it was made, within 90 days', () => {
    const p = makePractice({ now: '2027-02-01T08:00:00Z' });
    expect(
      p.refusalOf('book', p.booking('2027-01-31 16:00'), { madeAt: p.at('2027-01-31 15:00') }),
    ).toBeUndefined();
    expect(
      p.refusalOf('book', p.booking('2026-10-01 16:00'), { madeAt: p.at('2026-10-01 15:00') }),
    ).toBe('beforeToday');
    expect(
      p.refusalOf('book', p.booking('2027-06-01 16:00'), { madeAt: p.at('2027-05-01 15:00') }),
    ).toBe('tooFarAhead');
  });

  test('a malformed booking names the field', () => {
    const p = makePractice();
    const { refusal } = p.attempt(
      'book',
      p.booking('2027-01-11 10:00', { start: '2027-01-11 10:00' }),
    );
    expect(refusal.message).toMatch(/^start: Use a date and time with an offset/);
  });
});

describe('moving', () => {
  test('a session keeps its booked length and may overlap its own old time', () => {
    const p = makePractice();
    const { id } = p.book('2027-01-11 10:00');
    p.rows.put('services', { ...p.individual, durationMin: 120, price: 1 });
    const changes = p.run('move', { id, start: p.at('2027-01-11 10:30') });
    expect(changes.appointments[0]).toMatchObject({ end: p.at('2027-01-11 11:30'), price: 70000 });
    expect(changes.appointments[0].history[1].movedFrom).toBe(p.at('2027-01-11 10:00'));
    expect(codesOf(changes)).toEqual([]);
  });

  test('the price changes only across the end of a special price, and both amounts are given', () => {
    const p = makePractice();
    setSpecialPrice(p, 50000, '2027-01-31');
    const { id } = p.book('2027-01-29 10:00');
    expect(p.run('move', { id, start: p.at('2027-02-01 10:00') }).warnings).toMatchObject([
      { message: 'The price changes from 500.00 to 700.00.' },
    ]);
    expect(p.run('move', { id, start: p.at('2027-01-31 10:00') }).appointments[0].price).toBe(
      50000,
    );
  });

  test('the second of two people is told who changed what, and the first change stands', () => {
    const p = makePractice();
    const seen = p.book('2027-01-11 10:00');
    p.run('move', { ...asSeen(seen), start: p.at('2027-01-12 13:30') }, { actor: p.manager });
    expect(p.attempt('complete', asSeen(seen)).refusal.message).toBe(
      'Ruth changed this appointment first. It is now scheduled, on 2027-01-12 at 13:30.',
    );
    expect(p.rows.all('notifications')).toMatchObject([
      { practitionerId: p.me.id, kind: 'appointmentChange', actorId: p.manager.id },
    ]);
  });
});

describe('requests', () => {
  test('a request that a manager accepts for another time is notified as accepted', () => {
    const practice = makePractice();
    const { id } = practice.request('2027-01-11 10:00');
    const input = { id, start: practice.at('2027-01-12 13:30') };
    const { notifications } = practice.run('accept', input, { actor: practice.manager });
    expect(notifications).toMatchObject([{ kind: 'appointmentChange', subject: 'accept' }]);
  });

  test('Accept reruns the checks, and can take another time', () => {
    const p = makePractice();
    const { id, start, end } = p.request('2027-01-11 10:00');
    p.run('addOverride', { id: p.newId(), kind: 'blocked', start, end });
    expect(p.refusalOf('accept', { id })).toBe('blocked');
    const [accepted] = p.run('accept', { id, start: end }).appointments;
    expect(accepted).toMatchObject({ status: 'scheduled', start: end });
    expect(accepted.history.map(({ action }) => action)).toEqual(['request', 'move', 'accept']);
  });

  test('the platform is refused a time that has passed, and is not told the reason for leave', () => {
    const p = makePractice({ now: '2027-01-10T11:00:00Z' });
    p.run('addLeave', { id: p.newId(), from: '2027-01-12', to: '2027-01-12', reason: 'Surgery' });
    const ask = (start) =>
      p.asPlatform(requestAppointment, {
        ...p.booking(start),
        practitionerId: p.me.id,
        client: p.client,
      }).refusal;
    expect(ask('2027-01-10 09:00').code).toBe('timePassed');
    expect(ask('2027-01-12 09:00')).toEqual({
      code: 'notAvailable',
      message: 'That time is not available.',
      params: {},
    });
  });
});

describe('free times', () => {
  test('a clock time that is skipped is not offered', () => {
    const p = makePractice({ zone: 'America/New_York' });
    p.openEveryDay('01:00', '05:00');
    expect(freeTimesOn(p.rows, searchIn(p), '2027-03-14').map(({ minute }) => minute / 60)).toEqual(
      [1, 1.5, 3, 3.5, 4],
    );
  });

  test('the nearest free times stay close in day and hour, and skip closed days', () => {
    const p = makePractice({ now: '2027-01-11T06:00:00Z' });
    p.run('addLeave', { id: p.newId(), from: '2027-01-11', to: '2027-01-12', reason: 'Ill' });
    const nearest = nearestFreeTimes(p.rows, searchIn(p), Date.parse(p.at('2027-01-11 10:00')), 3);
    expect(nearest.map(({ start }) => toInstant(start))).toEqual(
      ['10:00', '09:30', '10:30'].map((clock) => p.at(`2027-01-13 ${clock}`)),
    );
  });
});
