import { attendanceRate, percentChange, type Earnings, type Report } from '@hourwell/core';
import { t } from '@/i18n';
import { formatMoney, type MoneyStyle } from '@/lib/formatMoney';
import { formatCount, formatPercent, rangeName } from './wording';

export interface Change {
  direction: 'up' | 'down' | 'level';
  /** More is welcome, except of what is outstanding. */
  welcome: boolean;
  size: string;
}

export interface LeadingFigure {
  figure: keyof Earnings | 'attendance';
  label: string;
  value: string;
  /** Null with nothing to compare. */
  change: Change | null;
}

function changeOf(figure: LeadingFigure['figure'], difference: number | null): Change | null {
  if (difference === null) return null;
  const count = Math.abs(difference);
  const moved = difference > 0 ? 'up' : 'down';
  return {
    direction: count === 0 ? 'level' : moved,
    welcome: difference > 0 !== (figure === 'outstanding'),
    size:
      figure === 'attendance'
        ? t('reports.change.points', { count })
        : t('reports.change.percent', { size: formatCount(count) }),
  };
}

/** The report's basis comes first. */
export function leadingFigures(
  report: Report,
  currency: string,
  style: MoneyStyle,
): [LeadingFigure, ...LeadingFigure[]] {
  const { basis, previous } = report;
  const amount = (figure: keyof Earnings): LeadingFigure => ({
    figure,
    label: t(`reports.figures.${figure}`),
    value: formatMoney(report[figure], currency, style),
    change: changeOf(figure, percentChange(report[figure], previous?.[figure])),
  });
  const rate = attendanceRate(report.attendance);
  const rateBefore = previous && attendanceRate(previous.attendance);
  return [
    amount(basis),
    amount(basis === 'earned' ? 'billed' : 'earned'),
    amount('outstanding'),
    {
      figure: 'attendance',
      label: t('reports.figures.attendance'),
      value: rate === null ? t('reports.change.none') : formatPercent(rate),
      change: changeOf(
        'attendance',
        rate === null || rateBefore === null ? null : rate - rateBefore,
      ),
    },
  ];
}

/** "on Nov 2026", or "on 1–7 Dec 2026" while the period runs. */
export function describeCompared({ previous }: Report): string {
  return previous ? t('reports.change.against', { period: rangeName(previous) }) : '';
}

/** "up 12% on Nov 2026". */
export function describeChange(change: Change | null, report: Report): string {
  if (!change) return t('reports.change.nothingToCompare');
  return `${t(`reports.change.${change.direction}`, { size: change.size })} ${describeCompared(report)}`;
}
