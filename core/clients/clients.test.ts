import { expect, test } from 'vitest';
import { foldText, isSamePerson, isSamePhone } from '../index';
import { makePractice } from '../test/practice';

test('a client’s details are tidied as they are saved', () => {
  const p = makePractice();
  const typed = {
    id: p.newId(),
    name: '  Noor   Haddad ',
    email: ' Noor@Example.TEST ',
    notes: 'One\r\nTwo ',
  };
  expect(p.run('addClient', typed).clients).toMatchObject([
    { name: 'Noor Haddad', phone: '', email: 'noor@example.test', notes: 'One\nTwo' },
  ]);
});

test.each([
  [{ name: '   ' }, 'name: This cannot be empty'],
  [{ name: 'A\0' }, 'name: This holds characters that cannot be saved'],
  [{ name: 'A', email: 'a@b' }, 'email: Enter an e-mail address like name@example.com'],
])('the client %j is refused with "%s"', (fields, message) => {
  const p = makePractice();
  expect(p.attempt('addClient', { id: p.newId(), ...fields }).refusal.message).toBe(message);
});

test('an edit changes only the fields that it sends', () => {
  const p = makePractice();
  const { id } = p.client;
  p.run('editClient', {
    id,
    phone: '030 555 0142',
    email: 'ayla@example.test',
    notes: 'Mornings 🌅',
  });
  expect(p.run('editClient', { id, email: '', status: 'passive' }).clients).toMatchObject([
    {
      name: 'Ayla Demir',
      phone: '030 555 0142',
      email: null,
      notes: 'Mornings 🌅',
      status: 'passive',
    },
  ]);
});

test('folding removes case and accents, Turkish ones too', () => {
  expect(['Işık', 'IŞIK', ' İpek  Çağlar'].map(foldText)).toEqual(['isik', 'isik', 'ipek caglar']);
});

test.each([
  ['(202) 555-0142', '+1 202 555 0142', true],
  ['030 5550142', '+49 (0)30 555 01 42', true],
  ['(202) 555-0142', '(202) 555-0143', false],
  ['', '', false],
])('whether %j and %j are one number is %s', (a, b, same) => {
  expect(isSamePhone(a, b)).toBe(same);
});

test('relatives who share a number are different people', () => {
  const ayla = { name: 'Ayla Demir', phone: '202 555 0142', email: null };
  expect(isSamePerson(ayla, { ...ayla, name: 'AYLA DEMİR', phone: '+12025550142' })).toBe(true);
  expect(isSamePerson(ayla, { ...ayla, name: 'Can Demir' })).toBe(false);
  expect(isSamePerson(ayla, { ...ayla, phone: '' })).toBe(false);
});
