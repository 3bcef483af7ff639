import {
  dayField,
  idField,
  money,
  nameField,
  refusal,
  refusals,
  typedAmountField,
  warning,
  type RefusalCode,
} from '@hourwell/core';
import { expect, test } from 'vitest';
import {
  describeFieldError,
  describeMoneyMark,
  describeRefusal,
  describeWarning,
} from './describe';

test('days, statuses and amounts in a refusal or warning are put into words', () => {
  expect(describeRefusal(refusal('onLeave', { day: '2027-02-05', reason: 'R&R <abroad>' }))).toBe(
    'Fri 5 Feb is a leave day (R&R <abroad>).',
  );
  expect(describeRefusal(refusal('wrongStatus', { status: 'noShow' }))).toContain('is a no-show');
  expect(describeWarning(warning('priceChanged', { oldAmount: 0, amount: 70000 }), 'EUR')).toBe(
    'The price changes from €0.00 to €700.00.',
  );
});

test('what a user typed is never read as a template', () => {
  const reason = '{{day}} $t(common.save) $&';
  expect(describeRefusal(refusal('onLeave', { day: '2027-02-05', reason }))).toContain(reason);
});

test('a refusal without details reads as it does from the server', () => {
  for (const [code, [, words]] of Object.entries(refusals)) {
    if (words.includes('{{')) continue;
    expect(describeRefusal({ code: code as RefusalCode, message: '', params: {} })).toBe(words);
  }
});

test('a refusal that only a newer server knows keeps the words of that server', () => {
  const unknown = { code: 'roomTaken' as RefusalCode, message: 'The room is taken.', params: {} };
  expect(describeRefusal(unknown)).toBe('The room is taken.');
});

test('a money mark names the balance or the place in the package', () => {
  expect(describeMoneyMark({ kind: 'owing', balance: money(1) }, 'EUR')).toBe('€0.01 owing');
  expect(describeMoneyMark({ kind: 'package', session: 4, of: 10 }, 'EUR')).toBe('Package 4 of 10');
});

test.each([
  ['a day that was not picked', 'This cannot be empty', dayField, undefined],
  ['an option that was not picked', 'This cannot be empty', idField, ''],
  ['an empty amount', 'Enter an amount', typedAmountField, ''],
  ['a long name', 'This is too long: use at most 120 characters', nameField, 'a'.repeat(121)],
])('%s is answered with "%s"', (_, text, field, value) => {
  expect(describeFieldError(field.safeParse(value).error?.issues[0]?.message, value)).toBe(text);
});
