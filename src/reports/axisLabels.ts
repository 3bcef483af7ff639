import { startOfMonth, type Day, type DayRange } from '@hourwell/core';
import { formatDay } from '@/lib/formatDays';
import { getWeekX, type Plot } from './lineGeometry';

export interface AxisLabel {
  /** The label's centre. */
  x: number;
  width: number;
  text: string;
}

interface Tick {
  weekIndex: number;
  /** A tick is labelled when this is a multiple of the interval. */
  ordinal: number;
  text: string;
}

/** How far a label may extend past either side of the plot. */
export const LABEL_OVERHANG = 16;
const LABEL_GAP = 8;
/** A longer period is labelled by month. */
const MAX_WEEK_TICKS = 15;
/** As months, these fall on quarters, half-years and years. */
const INTERVALS = [1, 2, 3, 6, 12, 24];

function getWeekTicks(weeks: DayRange[]): Tick[] {
  return weeks.map(({ from }, weekIndex) => ({
    weekIndex,
    ordinal: weekIndex,
    text: formatDay(from, 'date'),
  }));
}

/** January is labelled with its year. */
function createMonthTick(firstDay: Day, weekIndex: number): Tick {
  const year = Number(firstDay.slice(0, 4));
  const monthIndex = Number(firstDay.slice(5, 7)) - 1;
  return {
    weekIndex,
    ordinal: year * 12 + monthIndex,
    text: monthIndex === 0 ? String(year) : formatDay(firstDay, 'shortMonth'),
  };
}

/** One tick for each week that contains the first day of a month. */
function getMonthTicks(weeks: DayRange[]): Tick[] {
  return weeks.flatMap(({ from, to }, weekIndex) => {
    const firstDay = startOfMonth(to);
    return firstDay >= from ? [createMonthTick(firstDay, weekIndex)] : [];
  });
}

function hasOverlap(labels: AxisLabel[]): boolean {
  return labels.some(({ x, width }, index) => {
    const next = labels[index + 1];
    return next !== undefined && next.x - x < (width + next.width) / 2 + LABEL_GAP;
  });
}

/** The labels of the time axis, at the smallest interval at which none overlap. */
export function getTimeAxisLabels(
  weeks: DayRange[],
  plot: Plot,
  measureText: (text: string) => number,
): AxisLabel[] {
  const ticks = weeks.length > MAX_WEEK_TICKS ? getMonthTicks(weeks) : getWeekTicks(weeks);

  function positionLabel({ weekIndex, text }: Tick): AxisLabel {
    const width = measureText(text);
    const inset = width / 2 - LABEL_OVERHANG;
    const x = getWeekX(weekIndex, weeks.length, plot);
    return { text, width, x: Math.max(plot.left + inset, Math.min(plot.right - inset, x)) };
  }

  for (const interval of INTERVALS) {
    const labels = ticks.filter(({ ordinal }) => ordinal % interval === 0).map(positionLabel);
    if (!hasOverlap(labels)) return labels;
  }
  return [];
}
