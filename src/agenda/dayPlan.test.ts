import { clockAt, clockOfMinute, freeTimesOn, overlaps } from '@hourwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { loadsOf } from './dayLoad';
import { openingTime, planDay } from './dayPlan';
import { layOut } from './lanes';
import { loadPhrases } from './loadWording';
import { slotsOf } from './slots';

const DAY = '2027-01-11';
const deskOf = ({ me, main }) => ({ practitionerId: me.id, branch: main });
const planOf = (practice, day = DAY) => planDay(practice.rows, deskOf(practice), day);
const override = (practice, kind, start, end) =>
  practice.run('addOverride', {
    id: practice.newId(),
    kind,
    branchId: practice.main.id,
    start: practice.at(start),
    end: practice.at(end),
  });

test.each([
  ['Europe/Berlin', '2027-01-11', 48, [], []],
  ['Asia/Kathmandu', '2027-01-11', 48, [], []],
  ['America/New_York', '2027-03-14', 46, ['03:00 forward'], []],
  ['America/New_York', '2027-11-07', 50, ['01:00 back'], ['01:00', '01:30']],
  ['Australia/Lord_Howe', '2027-04-04', 49, ['01:30 back'], ['01:30']],
  ['America/Havana', '2027-03-14', 46, ['01:00 forward'], []],
])('in %s, %s has %i half hours', (zone, day, count, changes, repeated) => {
  const slots = slotsOf(day, zone);
  expect(slots).toHaveLength(count);
  expect(
    slots.flatMap(({ minute, clockChange }) =>
      clockChange ? `${clockOfMinute(minute)} ${clockChange}` : [],
    ),
  ).toEqual(changes);
  expect(slots.filter((slot) => slot.repeated).map(({ minute }) => clockOfMinute(minute))).toEqual(
    repeated,
  );
});

test('the slots drawn as free are exactly those that the booking rule accepts', () => {
  const places = fc.constantFrom(
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Pacific/Chatham', '2027-09-26'],
    ['Asia/Kathmandu', '2027-01-11'],
  );
  const step = fc.tuple(
    fc.constantFrom('blocked', 'available', 'here', 'annex'),
    fc.nat(44),
    fc.integer({ min: 1, max: 12 }),
  );
  fc.assert(
    fc.property(places, fc.array(step, { maxLength: 10 }), ([zone, day], steps) => {
      const slots = slotsOf(day, zone);
      const instant = (index) => new Date(slots[Math.min(index, 45)].start).toISOString();
      const practice = makePractice({ zone, now: instant(0) });
      for (const [kind, first, length] of steps) {
        const branchId = (kind === 'annex' ? practice.annex : practice.main).id;
        const range = { branchId, start: instant(first), end: instant(first + length) };
        if (kind === 'here' || kind === 'annex')
          practice.attempt('book', practice.booking(`${day} 12:00`, range));
        else practice.run('addOverride', { id: practice.newId(), kind, ...range });
      }
      const search = { ...deskOf(practice), durationMin: 30, bufferMinutes: 0, now: practice.now };
      const drawn = planOf(practice, day).slots.filter(
        ({ state }) => state === 'free' || state === 'opened',
      );
      expect(drawn.map(({ start }) => start)).toEqual(
        freeTimesOn(practice.rows, search, day).map(({ start }) => start),
      );
    }),
  );
});

test('a cancelled session leaves a trace beside the one booked in its place', () => {
  const practice = makePractice();
  practice.run('cancel', { id: practice.book(`${DAY} 10:00`).id, by: 'client' });
  expect(planOf(practice).slots[20].state).toBe('free');
  practice.book(`${DAY} 10:00`);
  expect(planOf(practice)).toMatchObject({
    cards: [{ left: 0, width: 0.73 }],
    traces: [{ left: 0.73, width: 0.27 }],
  });
});

test('a refused booking is drawn beside the one that took its time', () => {
  const practice = makePractice();
  const taken = practice.book(`${DAY} 10:00`);
  const refused = {
    appointment: { ...taken, id: practice.newId() },
    mark: 'failed',
    key: 'queued',
  } as const;
  expect(planDay(practice.rows, deskOf(practice), DAY, [refused]).cards).toMatchObject([
    { key: taken.id, left: 0, width: 0.5 },
    { key: 'queued', left: 0.5, width: 0.5 },
  ]);
});

test('nothing on the grid ever covers anything else', () => {
  const span = fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 5 }))
    .map(([start, length]) => ({ start, end: start + length }));
  fc.assert(
    fc.property(fc.array(span), fc.array(span), (cards, traces) => {
      const placed = Object.values(layOut(cards, traces)).flat();
      const across = ({ left, width }) => ({ start: left + 1e-9, end: left + width - 1e-9 });
      expect(placed).toHaveLength(cards.length + traces.length);
      for (const one of placed) {
        expect(across(one).start > 0 && across(one).end < 1).toBe(true);
        expect(
          placed.filter((other) => overlaps(one, other) && overlaps(across(one), across(other))),
        ).toEqual([one]);
      }
    }),
  );
});

test('today opens at the hour before this one, and another day just before work starts', () => {
  const practice = makePractice();
  const now = Date.parse(practice.at(`${DAY} 15:40`));
  const opensAt = (day) => clockAt(openingTime(planOf(practice, day), now), 'Europe/Berlin');
  override(practice, 'blocked', '2027-01-13 00:00', '2027-01-14 00:00');
  override(practice, 'available', '2027-01-14 07:00', '2027-01-14 08:00');
  expect([DAY, '2027-01-12', '2027-01-13', '2027-01-14'].map(opensAt)).toEqual([
    '14:00',
    '08:30',
    '08:30',
    '06:30',
  ]);
});

test('a day’s summary counts requests apart, and only the free time that is still to come', () => {
  const practice = makePractice();
  practice.book(`${DAY} 09:00`);
  practice.request(`${DAY} 16:00`);
  practice.book(`${DAY} 17:00`, { branchId: practice.annex.id });
  practice.run('cancel', { id: practice.book(`${DAY} 14:00`).id, by: 'client' });
  practice.book('2027-01-12 10:00');
  override(practice, 'blocked', '2027-01-12 09:00', '2027-01-12 18:00');
  practice.run('addLeave', {
    id: practice.newId(),
    from: '2027-01-13',
    to: '2027-01-13',
    reason: 'Course',
  });

  const now = Date.parse(practice.at(`${DAY} 13:10`));
  const loads = loadsOf(
    practice.rows,
    deskOf(practice),
    { from: '2027-01-10', to: '2027-01-13' },
    now,
  );
  expect(loads.map(loadPhrases)).toEqual([
    ['No sessions'],
    ['1 session', '1 request', '2 h 30 free'],
    ['Blocked all day', '1 session'],
    ['On leave'],
  ]);
  expect(loads[1].fullness).toBeCloseTo(3 / 9);
});

test.each([
  ['08:00', 1],
  ['11:00', 0],
])('at %s, a partly blocked 10:00 session counts as %i clashes', (clock, expectedCount) => {
  const practice = makePractice();
  practice.book(`${DAY} 10:00`);
  practice.book(`${DAY} 12:00`);
  override(practice, 'blocked', `${DAY} 10:30`, `${DAY} 12:00`);
  const now = Date.parse(practice.at(`${DAY} ${clock}`));
  const [load] = loadsOf(practice.rows, deskOf(practice), { from: DAY, to: DAY }, now);
  expect(load.clashes).toBe(expectedCount);
});
