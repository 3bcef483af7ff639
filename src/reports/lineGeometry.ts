import { money, weekStateOf, type Money, type Report, type WeekState } from '@hourwell/core';
import { rounded, type Point } from './pieGeometry';

/** The edges of the plot itself. Labels lie outside it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface WeekPoint extends Point {
  state: WeekState;
  /** False where dots would touch, so that only the line is drawn. */
  dotted: boolean;
}

export interface LineGeometry {
  points: WeekPoint[];
  line: string;
  lineWidth: number;
  area: string;
  previousLine: string;
  gridLines: { amount: Money; y: number }[];
}

type Weeks = Pick<Report, 'byWeek' | 'previousByWeek' | 'today'>;

const MOST_STEPS = 4;
const ONE_UNIT = 100;
const DOT_ROOM = 12;
const BOLDEST_LINE = 2.5;
const LONE_DASH = 18;

/** Round values from 0 to the highest week or just above, in steps of 1, 2 or 5 times a power of ten. */
export function axisAmounts({ byWeek, previousByWeek }: Omit<Weeks, 'today'>): Money[] {
  const highest = Math.max(ONE_UNIT, ...[...byWeek, ...previousByWeek].map(({ amount }) => amount));
  for (let unit = ONE_UNIT; ; unit *= 10) {
    const step = [unit, unit * 2, unit * 5].find((size) => size * MOST_STEPS >= highest);
    if (step)
      return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, n) => money(n * step));
  }
}

export function getWeekX(week: number, weeks: number, { left, right }: Plot): number {
  return rounded(left + (right - left) * (weeks > 1 ? week / (weeks - 1) : 0.5));
}

export function weekAt(x: number, weeks: number, { left, right }: Plot): number {
  const week = Math.round(((x - left) / (right - left)) * (weeks - 1));
  return Math.max(0, Math.min(weeks - 1, week));
}

function pathThrough(points: readonly Point[]): string {
  return points.length > 1 ? `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}` : '';
}

export function lineGeometry(report: Weeks, plot: Plot): LineGeometry {
  const { byWeek, previousByWeek, today } = report;
  const amounts = axisAmounts(report);
  const ceiling = Math.max(...amounts);
  const yOf = (amount: Money): number =>
    rounded(plot.bottom - ((plot.bottom - plot.top) * amount) / ceiling);
  const pointOf = ({ amount }: { amount: Money }, week: number): Point => ({
    x: getWeekX(week, byWeek.length, plot),
    y: yOf(amount),
  });

  const pitch = (plot.right - plot.left) / byWeek.length;
  const points = byWeek.map((week, index) => {
    const state = weekStateOf(week, today);
    // A branch that is ahead of the viewer's can already have money in a week that has not begun.
    const shown = state === 'ahead' && week.amount > 0 ? 'partial' : state;
    return {
      ...pointOf(week, index),
      state: shown,
      dotted: pitch >= DOT_ROOM || shown === 'partial',
    };
  });
  const begun = points.filter(({ state }) => state !== 'ahead');
  const line = pathThrough(begun);
  const before = previousByWeek.map(pointOf);
  const dashOf = ({ x, y }: Point): Point[] => [
    { x: Math.max(plot.left, x - LONE_DASH), y },
    { x: x + LONE_DASH, y },
  ];

  return {
    points,
    line,
    lineWidth: Math.min(BOLDEST_LINE, 1 + pitch / 6),
    area: line && `${line}V${plot.bottom}H${plot.left}Z`,
    previousLine: pathThrough(before.length === 1 ? before.flatMap(dashOf) : before),
    gridLines: amounts.map((amount) => ({ amount, y: yOf(amount) })),
  };
}
