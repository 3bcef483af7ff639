import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clientWithPhone, findClients, guessClients, indexClients } from './clientSearch';

const clients = [
  ['Işık Yılmaz', '(202) 555-0142'],
  ['İpek Çağlar', '(202) 555-0143'],
  ['Ayla Demir', '+49 171 2345678'],
  ['Mikaela Strauß', '0160 9871142'],
  ['Elaine O’Brien-Smith', ''],
  ['Özge Kaya', '+90 532 000 11 22'],
].map(([name, phone]) => ({ id: name, name, phone }));
const index = indexClients(clients);
const found = (query) => findClients(index, query).map(({ name }) => name);
const guessed = (query) => guessClients(index, query).map(({ name }) => name);

describe('searching by name', () => {
  it('lists everyone from A to Z, with accented letters among the plain ones', () => {
    expect(found(' ').map((name) => name.split(' ')[0])).toEqual([
      'Ayla',
      'Elaine',
      'İpek',
      'Işık',
      'Mikaela',
      'Özge',
    ]);
  });

  it.each([
    ['isik', 'Işık Yılmaz'],
    ['IŞIK', 'Işık Yılmaz'],
    ['ipek', 'İpek Çağlar'],
    ['caglar', 'İpek Çağlar'],
    ['  demir,  AYLA ', 'Ayla Demir'],
    ['strauss', 'Mikaela Strauß'],
    ['obrien smith', 'Elaine O’Brien-Smith'],
    ["o'brien", 'Elaine O’Brien-Smith'],
  ])('finds the one right client for "%s"', (query, name) => {
    expect(found(query)).toEqual([name]);
  });

  it('puts the start of a word before a match inside one', () => {
    expect(found('ka')).toEqual(['Özge Kaya', 'Mikaela Strauß']);
  });

  it('finds a client by any stretch of their name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...clients), fc.nat(8), fc.nat(12), ({ name }, from, length) => {
        expect(found(name.slice(from, from + length))).toContain(name);
      }),
    );
  });

  it('guesses at a mistyped name, and at nothing far from every name', () => {
    expect(found('mikeala')).toEqual([]);
    expect(guessed('mikeala')).toEqual(['Mikaela Strauß']);
    expect(guessed('Aila Demir')).toEqual(['Ayla Demir']);
    expect(guessed('Bartholomew')).toEqual([]);
  });
});

describe('searching by phone', () => {
  it.each(['2025550142', '555-0142', '+1 202 555 0142', '1 202 555 0142', '0142'])(
    'finds only the first of two close numbers for "%s"',
    (query) => {
      expect(found(query)).toEqual(['Işık Yılmaz']);
    },
  );

  it.each([
    ['0171 234', 'Ayla Demir'],
    ['0049 171 2', 'Ayla Demir'],
    ['+49 (0)171 2345678', 'Ayla Demir'],
    ['+49 160 98', 'Mikaela Strauß'],
  ])('finds "%s" whichever side has the country code', (query, name) => {
    expect(found(query)).toEqual([name]);
  });

  it('never offers a number that differs in a digit or in its country', () => {
    for (const query of ['2025550144', '+44 171 2345678']) {
      expect([...found(query), ...guessed(query)]).toEqual([]);
    }
  });

  it('names who else has a number, however it is written', () => {
    expect(clientWithPhone(clients, '0171/2345678')?.name).toBe('Ayla Demir');
    expect(clientWithPhone(clients, '0171/2345678', 'Ayla Demir')).toBeUndefined();
    expect(clientWithPhone(clients, '5678')).toBeUndefined();
    expect(clientWithPhone(clients, '')).toBeUndefined();
  });
});
