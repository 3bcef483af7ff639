import { searchFor, toInstant } from '@hourwell/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makePractice } from '../../core/test/practice';
import { checkNewStart, moveOf } from './moves';
import { nextFreeDay, suggestedTimes } from './slots';

describe('picking another time', () => {
  it('foretells exactly what the move rule says, price changes included', () => {
    fc.assert(
      fc.property(fc.integer({ min: -8, max: 70 }), (halfHours) => {
        const practice = makePractice();
        practice.run('setSpecialPrice', {
          clientId: practice.client.id,
          serviceId: practice.individual.id,
          amount: 50000,
          endDate: '2027-01-31',
        });
        const session = practice.book('2027-01-31 12:00');
        practice.book('2027-02-01 12:00');
        const start = Date.parse(session.start) + halfHours * 30 * 60_000;

        const foretold = checkNewStart(practice, session, start);
        const outcome = practice.attempt('move', moveOf(session, toInstant(start)).input);
        expect(foretold).toEqual({
          refusal: outcome.refusal ?? null,
          warnings: outcome.changes?.warnings ?? [],
        });
      }),
    );
  });

  it('suggests one time on each of the nearest open days', () => {
    const practice = makePractice();
    const session = practice.book('2027-01-10 15:00');
    practice.run('addLeave', {
      id: practice.newId(),
      from: '2027-01-10',
      to: '2027-01-12',
      reason: 'Away',
    });
    const search = searchFor(practice.rows, session, practice.business, practice.now);

    const starts = suggestedTimes(practice.rows, search, Date.parse(session.start), 2).map(
      ({ start }) => toInstant(start),
    );
    expect(starts).toEqual([practice.at('2027-01-13 15:00'), practice.at('2027-01-14 15:00')]);
    expect(nextFreeDay(practice.rows, search, '2027-01-10')).toBe('2027-01-13');
    expect(nextFreeDay(practice.rows, search, '2027-04-10')).toBeUndefined();
  });
});
