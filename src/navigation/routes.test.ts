import { expect, test } from 'vitest';
import { activeBarRoute, placeBehind, stackFor } from './routes';

const agenda = { name: 'index', key: 'a' };
const clients = { name: 'clients/index', key: 'b' };
const client = { name: 'clients/[id]/index', key: 'c' };

test('a tab replaces everything above the Agenda, which stays as it is', () => {
  expect(stackFor('billing', [agenda, clients, client])).toEqual([agenda, { name: 'billing' }]);
  expect(stackFor('index', [agenda, clients, client])).toEqual([agenda]);
});

test('the tab that is open already returns to its own first screen', () => {
  expect(stackFor('clients/index', [agenda, clients, client])).toEqual([agenda, clients]);
});

test('a detail screen keeps the mark on the tab from which it was opened', () => {
  expect(activeBarRoute(['index', 'billing', 'invoices/[id]', client.name])).toBe('billing');
  expect(activeBarRoute(['index', 'appointments/[id]'])).toBe('index');
});

test.each([
  [['index'], null],
  [['index', 'billing'], null],
  [['sign-in'], null],
  [['index', 'profile'], 'agenda'],
  [['appointments/[id]'], 'agenda'],
  [['set-password'], 'signIn'],
  [['index', 'billing', 'invoices/[id]'], 'billing'],
  [['index', 'follow-ups', 'requests'], 'followUps'],
])('the way back from %j leads to %s', (stack, place) => {
  expect(placeBehind(stack)).toBe(place);
});
