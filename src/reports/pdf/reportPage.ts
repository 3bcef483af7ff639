import type { Business, Report } from '@hourwell/core';
import { t } from '@/i18n';
import { formatMoney } from '@/lib/formatMoney';
import { markup, type Markup } from '@/lib/markup';
import { dotted } from '@/lib/phrases';
import { printedPage } from '@/lib/printedPage';
import { lightPalette } from '@/theme/palette';
import { describeChange, leadingFigures } from '../leadingFigures';
import type { Names } from '../names';
import { owedSteps } from '../owedSteps';
import type { Grouping } from '../revenueBars';
import { figureName, rangeName } from '../wording';
import { barsSection } from './barsSection';
import { statusSection } from './statusSection';
import { renderLineSection, renderWeekTable } from './weekSections';

const { accent, inkFaint, line } = lightPalette;

const styles = `
header { padding-bottom: 12px; border-bottom: 2px solid ${accent}; }
header strong { color: ${accent}; font-size: 13px; }
section { margin-top: 22px; }
h2 { margin-bottom: 6px; }
small { font-size: 10px; }
svg { display: block; }
i { display: inline-block; margin-right: 5px; vertical-align: middle; }
.whole { break-inside: avoid; }
.total { break-before: avoid; }
.tiles { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.tiles div { flex: 1 0 auto; padding: 9px 12px; border: 1px solid ${line}; border-radius: 8px; }
.tiles b { display: block; font-size: 17px; white-space: nowrap; }
.pie { display: flex; align-items: center; gap: 32px; }
.pie svg { flex: none; width: 160px; height: 160px; }
.pie small { margin-left: 6px; }
.swatch { width: 9px; height: 9px; border-radius: 3px; }
.name { width: 36%; }
.amount { width: 16%; }
.bar { height: 9px; border-radius: 3px; background: ${accent}; }
.days { white-space: nowrap; }
.key { display: flex; justify-content: center; gap: 18px; margin-top: 4px; font-size: 10px; }
.solid { width: 16px; border-top: 2px solid ${accent}; }
.dashed { width: 16px; border-top: 1px dashed ${inkFaint}; }
.hollow { width: 8px; height: 8px; border: 1.5px solid ${accent}; border-radius: 50%; }
`;

export interface ReportSetting {
  business: Pick<Business, 'name' | 'currency'>;
  names: Names;
  /** Whose figures these are, and when they were read, in words. */
  scope: string;
  moment: string;
}

function owedSections(report: Report, currency: string): Markup {
  const steps = owedSteps(report).map(
    ({ sign, name, amount, figure }) => markup`<tr class="${figure === 'owedAfter' && 'total'}">
      <td>${sign} ${name}</td>
      <td class="number">${formatMoney(amount, currency)}</td>
    </tr>`,
  );
  const unbilled = (['uninvoiced', 'unbilledNoShows'] as const).map(
    (figure) => markup`<tr>
      <td>${figureName(figure, report)}</td>
      <td class="soft">${t('reports.unbilled.sessions', { count: report[figure].count })}</td>
      <td class="number">${formatMoney(report[figure].amount, currency)}</td>
    </tr>`,
  );
  return markup`<section class="whole">
    <h2>${t('reports.owed.title')}</h2>
    <table>${steps}</table>
    <small class="soft">${t('reports.owed.note')}</small>
  </section>
  <section class="whole">
    <h2>${t('reports.unbilled.title')}</h2>
    <table>${unbilled}</table>
  </section>`;
}

/** The report as a page to print. It names no client. */
export function reportPage(
  report: Report,
  { business, names, scope, moment }: ReportSetting,
): string {
  const { currency } = business;
  const title = t('reports.pdf.title', { period: rangeName(report) });
  const bars = (grouping: Grouping): Markup => barsSection(report, grouping, names, currency);
  const tiles = leadingFigures(report, currency, 'full').map(
    ({ label, value, change }) => markup`<div>
      <span class="soft">${label}</span>
      <b>${value}</b>
      <small class="soft">${change ? describeChange(change, report) : t('reports.change.none')}</small>
    </div>`,
  );

  const body = markup`<header>
    <strong>${business.name}</strong>
    <h1>${title}</h1>
    <p class="soft">${dotted(scope, t('reports.pdf.asOf', { moment }))}</p>
  </header>
  <div class="tiles">${tiles}</div>
  ${statusSection(report)}
  ${renderLineSection(report, currency)}
  ${bars('service')}
  ${report.byPractitioner.length > 1 && bars('practitioner')}
  ${report.byBranch.length > 1 && bars('branch')}
  ${report.byMethod.length > 0 && bars('method')}
  ${owedSections(report, currency)}
  ${renderWeekTable(report, currency)}`;
  return printedPage({ title, styles, body });
}
