import {
  monthsAround,
  statuses,
  type Basis,
  type Day,
  type DayRange,
  type Figure,
  type Report,
  type ReportRow,
  type Status,
  type WeekNotes,
} from '@hourwell/core';
import { i18n, t } from '@/i18n';
import { formatDay, formatDayRange } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';

/** "Dec 2026", "Q4 2026" or "2026" where the days are exactly that, and otherwise the days. */
export function rangeName(range: DayRange): string {
  const is = (kind: 'month' | 'quarter' | 'year'): boolean => {
    const { from, to } = monthsAround(kind, range.from);
    return from === range.from && to === range.to;
  };
  const year = range.from.slice(0, 4);
  const quarter = Math.ceil(Number(range.from.slice(5, 7)) / 3);
  if (is('month')) return formatDay(range.from, 'shortMonthYear');
  if (is('quarter')) return t('reports.filter.quarter', { quarter, year });
  return is('year') ? year : formatDayRange(range, 'dateYear');
}

/** The days, with their year unless it is that of `beside`. */
export function daysName(range: DayRange, beside: Day): string {
  return formatDayRange(range, range.from.slice(0, 4) === beside.slice(0, 4) ? 'date' : 'dateYear');
}

function isStatus(figure: Figure): figure is Status {
  return statuses.some((status) => status === figure);
}

export function figureName(figure: Figure, { from, to }: DayRange): string {
  if (isStatus(figure)) return t(`status.${figure}`);
  return t(`reports.figures.${figure}`, {
    from: formatDay(from, 'dateYear'),
    to: formatDay(to, 'dateYear'),
  });
}

export function figureMeaning(figure: Figure): string | undefined {
  return isStatus(figure) || figure === 'appointments'
    ? undefined
    : t(`reports.meanings.${figure}`);
}

/** The empty state of a revenue chart. It says whether payments or invoices are missing. */
export function describeNoRevenue(
  { billed, uninvoiced }: Pick<Report, 'billed' | 'uninvoiced'>,
  basis: Basis,
): string {
  if (billed > 0) return t('reports.bars.none.unpaid');
  return t(`reports.bars.none.${uninvoiced.amount > 0 ? 'uninvoiced' : basis}`);
}

export function formatCount(count: number): string {
  return count.toLocaleString(i18n.language);
}

export function formatPercent(percent: number): string {
  return t('reports.percent', { percent });
}

/** "2 days of leave · 1 no-show", or nothing. */
export function describeWeekNotes(notes: WeekNotes | undefined): string {
  const kinds = ['leaveDays', 'cancelled', 'noShow'] as const;
  return dotted(
    ...kinds.map((kind) => !!notes?.[kind] && t(`reports.line.${kind}`, { count: notes[kind] })),
  );
}

/** A payment's method, or the status of an invoice or appointment. */
export function describeRow(row: ReportRow): string {
  if (row.kind === 'payment') return t(`method.${row.method}`);
  if (row.kind === 'invoice') return t(`invoiceStatus.${row.status}`);
  return dotted(t(`status.${row.status}`), row.ending && t(`reports.endings.${row.ending}`));
}
