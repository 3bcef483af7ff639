import { expect, test } from 'vitest';
import { dotted, initialsOf } from './phrases';

test('missing parts leave no stray dots', () => {
  expect(dotted('3 sessions', false, '', null, '3 h free')).toBe('3 sessions · 3 h free');
});

test.each([
  ['Ayla Demir', 'AD'],
  [' İpek  van der çağlar ', 'İÇ'],
  ['Noor', 'N'],
  ['𠮷田 花', '𠮷花'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
