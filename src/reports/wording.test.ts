import { expect, test } from 'vitest';
import { describeNoRevenue } from './wording';

test.each([
  { basis: 'earned', billed: 0, uninvoiced: 0, expectedText: /^No payments/ },
  { basis: 'billed', billed: 0, uninvoiced: 0, expectedText: /^Nothing was billed/ },
  { basis: 'earned', billed: 700, uninvoiced: 700, expectedText: /^Invoices were issued/ },
  { basis: 'billed', billed: 0, uninvoiced: 700, expectedText: /not invoiced yet/ },
] as const)(
  'an empty $basis chart with $billed billed and $uninvoiced uninvoiced says $expectedText',
  ({ basis, billed, uninvoiced, expectedText }) => {
    expect(describeNoRevenue({ billed, uninvoiced: { amount: uninvoiced } }, basis)).toMatch(
      expectedText,
    );
  },
);
