import { NO_MONEY, includesDay, weekStateOf, type DayRange, type Report } from '@hourwell/core';
import { t } from '@/i18n';
import { formatMoney } from '@/lib/formatMoney';
import { daysName, describeWeekNotes } from './wording';

/** One week of the line chart, in words. */
export interface WeekReading {
  range: DayRange;
  days: string;
  state: string;
  amount: string;
  before: string;
  notes: string;
}

/** The running week, or else the last whole one. */
export function firstWeekToRead({ byWeek, today }: Report): number {
  const running = byWeek.findIndex(({ to }) => to >= today);
  const lastWhole = byWeek.map((week) => weekStateOf(week, today)).lastIndexOf('whole');
  return running >= 0 ? running : Math.max(0, lastWhole);
}

export function weekReading(report: Report, week: number, currency: string): WeekReading {
  const { today } = report;
  const { from, to, amount } = report.byWeek[week] ?? { ...report, amount: NO_MONEY };
  const before = report.previousByWeek[week];
  return {
    range: { from, to },
    days: daysName({ from, to }, today),
    state: t(
      `reports.line.${includesDay({ from, to }, today) ? 'running' : weekStateOf({ from, to }, today)}`,
    ),
    amount: formatMoney(amount, currency, 'whole'),
    before: before
      ? t('reports.line.against', {
          amount: formatMoney(before.amount, currency, 'whole'),
          days: daysName(before, from),
        })
      : '',
    notes: describeWeekNotes(report.weekNotes[week]) || t('reports.line.uneventful'),
  };
}
