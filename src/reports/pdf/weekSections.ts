import { rangeBefore, type Report } from '@hourwell/core';
import { t } from '@/i18n';
import { formatDayRange } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import { markup, type Markup } from '@/lib/markup';
import { dotted } from '@/lib/phrases';
import { lightPalette } from '@/theme/palette';
import { buildWeekChart } from '../weekChart';
import { describeWeekNotes, rangeName } from '../wording';

const SIZE = { width: 672, height: 170, fontSize: 10 };

export function renderLineSection(report: Report, currency: string): Markup {
  const { accent, inkFaint, line } = lightPalette;
  const chart = buildWeekChart(report, currency, SIZE);
  const grid = chart.gridLines.map(({ y }) => `M${chart.plot.left} ${y}H${chart.plot.right}`);
  const labels = chart.labels.map(
    ({ x, y, anchor, text }) =>
      markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  const dots = chart.points
    .filter(({ dotted: drawn, state }) => drawn && state !== 'ahead')
    .map(
      ({ x, y, state }) =>
        markup`<circle cx="${x}" cy="${y}" r="3" fill="${state === 'whole' ? accent : 'white'}"/>`,
    );
  const hasPartialWeek = chart.points.some(({ state }) => state === 'partial');

  return markup`<section class="whole">
    <h2>${dotted(t('reports.line.title'), t(`reports.figures.${report.basis}`))}</h2>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" fill="none" stroke-linejoin="round">
      <path d="${grid}" stroke="${line}"/>
      <g fill="${inkFaint}" font-size="${SIZE.fontSize}">${labels}</g>
      <path d="${chart.previousLine}" stroke="${inkFaint}" stroke-dasharray="4 4"/>
      <path d="${chart.line}" stroke="${accent}" stroke-width="${chart.lineWidth}"/>
      <g stroke="${accent}" stroke-width="1.5">${dots}</g>
    </svg>
    <p class="key soft">
      <span><i class="solid"></i>${rangeName(report)}</span>
      <span><i class="dashed"></i>${rangeName(rangeBefore(report))}</span>
      ${hasPartialWeek && markup`<span><i class="hollow"></i>${t('reports.line.partial')}</span>`}
    </p>
  </section>`;
}

export function renderWeekTable(report: Report, currency: string): Markup {
  const rows = report.byWeek.map((week, index) => {
    const before = report.previousByWeek[index];
    const notes = dotted(
      week.from > report.today && t('reports.line.ahead'),
      describeWeekNotes(report.weekNotes[index]),
    );
    return markup`<tr>
      <td class="days">${formatDayRange(week, 'dateYear')}</td>
      <td class="soft">${notes}</td>
      <td class="number soft">${before && formatMoney(before.amount, currency)}</td>
      <td class="number">${formatMoney(week.amount, currency)}</td>
    </tr>`;
  });
  return markup`<section>
    <table>
      <thead>
        <tr>
          <th>${t('reports.pdf.week')}</th>
          <th>${t('reports.pdf.notes')}</th>
          <th class="number">${t('reports.pdf.before')}</th>
          <th class="number">${t(`reports.figures.${report.basis}`)}</th>
        </tr>
      </thead>
      ${rows}
      <tr class="total">
        <td colspan="3">${t('reports.total')}</td>
        <td class="number">${formatMoney(report[report.basis], currency)}</td>
      </tr>
    </table>
  </section>`;
}
