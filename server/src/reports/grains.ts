import { addDays, monthsAround, type DayRange } from '@hourwell/core';

type Grain = 'year' | 'month' | 'day';

export interface Stretch extends DayRange {
  grain: Grain | 'ever';
}

export const EVER: Stretch = { grain: 'ever', from: '-infinity', to: 'infinity' };

/** Cuts a range into whole years, then whole months, then the days left at its ends. */
export function stretchesOf({ from, to }: DayRange, grain: Grain = 'year'): Stretch[] {
  if (to < from) return [];
  if (grain === 'day') return [{ from, to, grain }];
  const finer = grain === 'year' ? 'month' : 'day';
  const headEnd = monthsAround(grain, addDays(from, -1)).to;
  const tailStart = monthsAround(grain, addDays(to, 1)).from;
  const whole = { from: addDays(headEnd, 1), to: addDays(tailStart, -1), grain };
  if (whole.to < whole.from) return stretchesOf({ from, to }, finer);
  return [
    ...stretchesOf({ from, to: headEnd }, finer),
    whole,
    ...stretchesOf({ from: tailStart, to }, finer),
  ];
}
