import { expect, test } from 'vitest';
import { describeDraft } from './draftWording';

test.each([
  ['2027-01-07T12:00+01:00', '2027-01-07T13:00+01:00', '12:00–13:00 on 2 Thursdays'],
  ['2027-01-07T00:00+01:00', '2027-01-08T00:00+01:00', '2 Thursdays'],
])('a weekly draft from %s to %s reads %s', (start, end, expectedText) => {
  const draft = { span: { start: Date.parse(start), end: Date.parse(end) } };
  expect(describeDraft(draft, ['2027-01-07', '2027-01-14'], 'Europe/Berlin')).toBe(expectedText);
});
