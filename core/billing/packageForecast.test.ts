import { expect, it } from 'vitest';
import { expectedPackage, grantPackage } from '../index';
import { makePractice } from '../test/practice';

it('promises a package only for as many booked sessions as it has left', () => {
  const practice = makePractice();
  practice.asPlatform(grantPackage, {
    id: practice.newId(),
    clientId: practice.client.id,
    serviceId: practice.individual.id,
    totalSessions: 2,
    expiresAt: null,
  });
  practice.book('2027-01-10 09:00', { serviceId: practice.couples.id });
  const sessions = ['11', '12', '13'].map((date) => practice.book(`2027-01-${date} 09:00`));
  expect(sessions.map((session) => expectedPackage(practice.rows, session)?.usedSessions)).toEqual([
    0,
    1,
    undefined,
  ]);
});
