import { daysBetween, type Report } from '@hourwell/core';
import { formatDay } from '@/lib/formatDays';
import { formatMoney } from '@/lib/formatMoney';
import {
  LABEL_OVERHANG,
  axisAmounts,
  dayLabels,
  lineGeometry,
  type LineGeometry,
  type Plot,
} from './lineGeometry';
import type { Point } from './pieGeometry';

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface WeekChart extends ChartSize, LineGeometry {
  plot: Plot;
  labels: (Point & { text: string; anchor: 'start' | 'middle' })[];
}

/** A generous width for one character, as a share of the font's size. */
const CHARACTER = 0.62;
const EDGE = 10;
const MOST_DAYS_WITHOUT_YEARS = 366;

/** Everything that the line chart draws, for the screen and for the PDF. */
export function weekChart(report: Report, currency: string, size: ChartSize): WeekChart {
  const { width, height, fontSize } = size;
  const widthOf = (text: string): number => Math.ceil(text.length * fontSize * CHARACTER);
  const axisWidths = axisAmounts(report).map((amount) =>
    widthOf(formatMoney(amount, currency, 'short')),
  );
  const plot = {
    left: Math.max(...axisWidths) + EDGE,
    right: width - LABEL_OVERHANG,
    top: EDGE,
    bottom: height - fontSize - EDGE - 4,
  };
  const geometry = lineGeometry(report, plot);
  const style =
    daysBetween(report.from, report.to) < MOST_DAYS_WITHOUT_YEARS ? 'date' : 'shortMonthYear';
  const room = widthOf(formatDay(report.to, style));

  const amounts = geometry.gridLines.map(({ amount, y }) => ({
    x: 0,
    y: y + fontSize / 3,
    text: formatMoney(amount, currency, 'short'),
    anchor: 'start' as const,
  }));
  const days = dayLabels(report.byWeek, plot, room).map(({ x, day }) => ({
    x,
    y: height - 4,
    text: formatDay(day, style),
    anchor: 'middle' as const,
  }));
  return { ...size, ...geometry, plot, labels: [...amounts, ...days] };
}
