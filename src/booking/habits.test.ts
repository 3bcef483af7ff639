import { grantPackage } from '@hourwell/core';
import { describe, expect, it } from 'vitest';
import { makePractice } from '../../core/test/practice';
import {
  bookableServices,
  findArrangedServiceId,
  lastServiceId,
  recentClients,
  usualService,
} from './habits';

describe('what a new booking starts from', () => {
  it('offers whoever was seen or added last first, and no passive client', () => {
    const practice = makePractice();
    const add = (name) => practice.run('addClient', { id: practice.newId(), name }).clients[0].id;
    const passive = add('Passive');
    practice.book('2027-01-11 09:00');
    practice.book('2027-01-11 11:00', { clientId: add('Seen last') });
    practice.book('2027-01-11 13:00', { clientId: passive });
    practice.run('editClient', { id: passive, status: 'passive' });
    practice.now = Date.parse(practice.at('2027-01-12 08:00'));
    add('Just added');

    const names = (count) =>
      recentClients(practice.rows, practice.me, practice.now, count).map(({ name }) => name);
    expect(names(6)).toEqual(['Just added', 'Seen last', 'Ayla Demir']);
    expect(names(2)).toEqual(['Just added', 'Seen last']);
  });

  it('fills in the client’s last service that is still in use, or else the most booked one', () => {
    const practice = makePractice();
    const { rows, client, me, individual, couples, business, now } = practice;
    expect(lastServiceId(rows, client.id, me.id)).toBeUndefined();
    practice.book('2027-01-13 09:00', { serviceId: couples.id });
    practice.book('2027-01-11 09:00');
    practice.book('2027-01-12 09:00');
    expect(lastServiceId(rows, client.id, me.id)).toBe(couples.id);
    expect(usualService(rows, bookableServices(rows, business.id), me.id, now)).toBe(individual);

    rows.put('services', { ...couples, active: false });
    expect(lastServiceId(rows, client.id, me.id)).toBe(individual.id);
  });
});

describe('findArrangedServiceId', () => {
  function createPracticeWithSpecialPrice() {
    const practice = makePractice();
    const price = { clientId: practice.client.id, serviceId: practice.couples.id, amount: 50000 };
    practice.run('setSpecialPrice', { ...price, endDate: '2027-01-31' });
    return practice;
  }

  it('returns the service of a special price until its end date', () => {
    const { rows, client, couples } = createPracticeWithSpecialPrice();
    expect(findArrangedServiceId(rows, client.id, '2027-01-31')).toBe(couples.id);
    expect(findArrangedServiceId(rows, client.id, '2027-02-01')).toBeUndefined();
  });

  it('prefers the service of a package', () => {
    const { rows, client, individual, newId, asPlatform } = createPracticeWithSpecialPrice();
    asPlatform(grantPackage, {
      id: newId(),
      clientId: client.id,
      serviceId: individual.id,
      totalSessions: 2,
      expiresAt: null,
    });
    expect(findArrangedServiceId(rows, client.id, '2027-01-31')).toBe(individual.id);
  });
});
