import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, clashOf, clockAt, proposeTimes, timeAt, toInstant } from '../index';
import { awkwardZones } from '../test/awkwardZones';
import { makePractice } from '../test/practice';

function newClient(practice) {
  return {
    clientId: practice.run('addClient', { id: practice.newId(), name: 'Client' }).clients[0].id,
  };
}

function takeLeave(practice, from, to = from) {
  practice.run('addLeave', { id: practice.newId(), from, to, reason: 'Sick' });
}

function proposed({ rows, business, now, main }, bookings) {
  return Array.from(
    proposeTimes(rows, bookings, business, now).values(),
    ({ day, start }) => `${day} ${clockAt(start, main.timezone)}`,
  );
}

describe('proposing new times', () => {
  it('keeps each time of day on the next day when that is free', () => {
    const practice = makePractice();
    const bookings = ['09:00', '11:00', '15:30'].map((clock) =>
      practice.book(`2027-01-13 ${clock}`, newClient(practice)),
    );
    takeLeave(practice, '2027-01-13');
    expect(proposed(practice, bookings)).toEqual([
      '2027-01-14 09:00',
      '2027-01-14 11:00',
      '2027-01-14 15:30',
    ]);
  });

  it('leaves the buffer between two proposals where half an hour buys it', () => {
    const practice = makePractice();
    const bookings = ['09:00', '10:00'].map((clock) =>
      practice.book(`2027-01-10 ${clock}`, newClient(practice)),
    );
    takeLeave(practice, '2027-01-10');
    expect(proposed(practice, bookings)).toEqual(['2027-01-11 09:00', '2027-01-11 10:30']);
  });

  it('does not bring a session forward to within a day of now', () => {
    const practice = makePractice();
    const booking = practice.book('2027-01-11 10:00');
    takeLeave(practice, '2027-01-11', '2027-01-15');
    expect(proposed(practice, [booking])).toEqual(['2027-01-16 10:00']);
  });

  it('avoids a day on which the client comes anyway', () => {
    const practice = makePractice();
    const booking = practice.book('2027-01-10 10:00');
    practice.book('2027-01-11 16:00');
    takeLeave(practice, '2027-01-10');
    expect(proposed(practice, [booking])).toEqual(['2027-01-12 10:00']);
  });

  it('proposes nothing when every bookable day is closed', () => {
    const practice = makePractice();
    const booking = practice.book('2027-01-11 10:00');
    takeLeave(practice, '2027-01-10', '2027-04-10');
    expect(proposed(practice, [booking])).toEqual([]);
  });

  it('gives every covered booking a coming time that the move rule accepts', () => {
    const wishes = fc.array(
      fc.record({
        offset: fc.nat(3),
        slot: fc.integer({ min: 18, max: 34 }),
        long: fc.boolean(),
        annex: fc.boolean(),
        regular: fc.boolean(),
      }),
      { minLength: 4, maxLength: 24 },
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...awkwardZones),
        wishes,
        fc.nat(1),
        ({ zone, day }, wanted, extraDays) => {
          const first = addDays(day, -1);
          const practice = makePractice({ zone, now: toInstant(timeAt(first, 8 * 60, zone)) });
          for (const { offset, slot, long, annex, regular } of wanted) {
            practice.attempt(
              'book',
              practice.booking(`${first} 09:00`, {
                start: toInstant(timeAt(addDays(first, offset), slot * 30, zone)),
                serviceId: (long ? practice.couples : practice.individual).id,
                branchId: (annex ? practice.annex : practice.main).id,
                ...(!regular && newClient(practice)),
              }),
            );
          }
          takeLeave(practice, first, addDays(first, extraDays));
          const { rows, business, now } = practice;
          const clashing = () =>
            rows.all('appointments').filter((booking) => clashOf(rows, booking));

          for (const [id, time] of proposeTimes(rows, clashing(), business, now)) {
            expect(time.start).toBeGreaterThan(now);
            const [moved] = practice.run('move', { id, start: toInstant(time.start) }).appointments;
            expect(moved.end).toBe(toInstant(time.end));
          }
          expect(clashing()).toEqual([]);
        },
      ),
    );
  });
});
