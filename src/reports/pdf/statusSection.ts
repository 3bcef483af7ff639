import type { Report } from '@hourwell/core';
import { t } from '@/i18n';
import { markup, type Markup } from '@/lib/markup';
import { dotted } from '@/lib/phrases';
import { lightPalette } from '@/theme/palette';
import { slicePath } from '../pieGeometry';
import { appointmentCount, statusShares } from '../statusShares';
import { formatCount, formatPercent } from '../wording';

const RADIUS = 78;

export function statusSection(report: Report): Markup {
  const shares = statusShares(report);
  const heading = markup`<h2>${t('reports.pie.title')}</h2>`;
  if (shares.length === 0)
    return markup`<section>${heading}<p>${t('reports.pdf.nothing')}</p></section>`;

  const slices = shares.map(
    (share) =>
      markup`<path d="${slicePath(share, RADIUS)}" fill="${lightPalette.status[share.status].mark}"/>`,
  );
  const rows = shares.map(({ status, count, percent, kinds }) => {
    const split = kinds.map(
      (kind) => `${t(`reports.endings.${kind.ending}`)} ${formatCount(kind.count)}`,
    );
    return markup`<tr>
      <td>
        <i class="swatch" style="background: ${lightPalette.status[status].mark}"></i>
        ${t(`status.${status}`)} <small class="soft">${dotted(...split)}</small>
      </td>
      <td class="number">${formatCount(count)}</td>
      <td class="number">${formatPercent(percent)}</td>
    </tr>`;
  });

  return markup`<section class="whole">
    ${heading}
    <div class="pie">
      <svg viewBox="-80 -80 160 160" stroke="white" stroke-width="1.5" stroke-linejoin="round">
        ${slices}
      </svg>
      <table>
        ${rows}
        <tr class="total">
          <td>${t('reports.total')}</td>
          <td class="number">${formatCount(appointmentCount(report))}</td>
          <td class="number">${formatPercent(100)}</td>
        </tr>
      </table>
    </div>
  </section>`;
}
