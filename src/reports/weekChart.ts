import type { Report } from '@hourwell/core';
import { formatMoney } from '@/lib/formatMoney';
import { LABEL_OVERHANG, getTimeAxisLabels } from './axisLabels';
import { axisAmounts, lineGeometry, type LineGeometry, type Plot } from './lineGeometry';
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

/** Everything that the line chart draws, for the screen and for the PDF. */
export function buildWeekChart(report: Report, currency: string, size: ChartSize): WeekChart {
  const { width, height, fontSize } = size;
  const measureText = (text: string): number => Math.ceil(text.length * fontSize * CHARACTER);
  const axisWidths = axisAmounts(report).map((amount) =>
    measureText(formatMoney(amount, currency, 'short')),
  );
  const plot = {
    left: Math.max(...axisWidths) + EDGE,
    right: width - LABEL_OVERHANG,
    top: EDGE,
    bottom: height - fontSize - EDGE - 4,
  };
  const geometry = lineGeometry(report, plot);

  const amountLabels = geometry.gridLines.map(({ amount, y }) => ({
    x: 0,
    y: y + fontSize / 3,
    text: formatMoney(amount, currency, 'short'),
    anchor: 'start' as const,
  }));
  const timeLabels = getTimeAxisLabels(report.byWeek, plot, measureText).map(({ x, text }) => ({
    x,
    y: height - 4,
    text,
    anchor: 'middle' as const,
  }));
  return { ...size, ...geometry, plot, labels: [...amountLabels, ...timeLabels] };
}
