import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllGlobals());

test('plurals work with only the parts of Intl that Hermes has', async () => {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  vi.stubGlobal('Intl', { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales });
  const { t } = await import('./index');

  expect(Intl).toHaveProperty('PluralRules.polyfilled', true);
  expect([0, 1, 2].map((count) => t('dates.days', { count }))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});
