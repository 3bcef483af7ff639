import { expect, test } from 'vitest';
import { markup } from './markup';

test('text stays text, in elements and in attributes', () => {
  const name = `<b onclick="x">O'Neil & Co`;
  const escaped = '&lt;b onclick=&quot;x&quot;&gt;O&#39;Neil &amp; Co';
  expect(markup`<p title="${name}">${name}</p>`.markup).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('nested markup and lists are escaped once, and nothing is written for what is absent', () => {
  const items = ['a&b', 0].map((item) => markup`<li>${item}</li>`);
  expect(markup`<ul>${items}${null}${false}</ul>`.markup).toBe(
    '<ul><li>a&amp;b</li><li>0</li></ul>',
  );
});
