import { expect, test } from 'vitest';
import { reportPage } from '@/reports/pdf/reportPage';
import { aReport } from './aReport';

function renderPage(name: string) {
  return reportPage(aReport({ serviceId: 'individual' }), {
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
