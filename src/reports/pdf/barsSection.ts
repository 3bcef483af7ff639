import type { Report } from '@hourwell/core';
import { t } from '@/i18n';
import { formatMoney } from '@/lib/formatMoney';
import { markup, type Markup } from '@/lib/markup';
import { dotted } from '@/lib/phrases';
import type { Names } from '../names';
import { barsOf, basisOf, type Grouping } from '../revenueBars';

/** A longer chart may run over a page's end. */
const MOST_BARS_KEPT_TOGETHER = 12;

export function barsSection(
  report: Report,
  grouping: Grouping,
  names: Names,
  currency: string,
): Markup {
  const basis = basisOf(report, grouping);
  const rows = barsOf(report, grouping, names).map(
    ({ name, amount, length }) => markup`<tr>
      <td class="name">${name}</td>
      <td><div class="bar" style="width: ${length}%"></div></td>
      <td class="number amount">${formatMoney(amount, currency)}</td>
    </tr>`,
  );
  return markup`<section class="${rows.length <= MOST_BARS_KEPT_TOGETHER && 'whole'}">
    <h2>${dotted(t(`reports.bars.title.${grouping}`), t(`reports.figures.${basis}`))}</h2>
    <table>
      ${rows}
      <tr class="total">
        <td colspan="2">${t('reports.total')}</td>
        <td class="number">${formatMoney(report[basis], currency)}</td>
      </tr>
    </table>
  </section>`;
}
