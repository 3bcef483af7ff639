import { expect, test } from 'vitest';
import { reportPage } from '@/reports/pdf/reportPage';
import { aReport } from './aReport';

function renderPage(name: string, range = {}) {
  return reportPage(aReport({ serviceId: 'individual', ...range }), {
    business: { name, currency: 'EUR' },
    names: { individual: name },
    scope: name,
    moment: '10 Jan 2027, 12:00',
  });
}

test('the PDF escapes HTML in the business, service and scope names', () => {
  const html = renderPage('</title><img src=x>');
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;\/title&gt;&lt;img src=x&gt;/g)).toHaveLength(3);
});

test('the PDF prints no missing value when there is no previous period', () => {
  expect(renderPage('Riverside')).not.toMatch(/NaN|undefined|null/);
});

test('the PDF marks the weeks that have not begun', () => {
  expect(renderPage('Riverside').match(/Still to come/g)).toHaveLength(3);
});

test('the PDF explains hollow dots only when it draws one', () => {
  const fullWeeks = { from: '2026-12-07', to: '2026-12-20' };
  expect(renderPage('Riverside')).toContain('Part of a week');
  expect(renderPage('Riverside', fullWeeks)).not.toContain('Part of a week');
});
