import { percentagesOf, type Ending, type Report, type Status } from '@hourwell/core';
import { slicesOf, type Sweep } from './pieGeometry';

/** How strongly the status's colour fills its first, second and third kind. */
const KIND_STRENGTHS = [1, 0.66, 0.36];

export interface KindShare extends Sweep {
  ending: Ending;
  count: number;
  strength: number;
}

export interface StatusShare extends Sweep {
  status: Status;
  count: number;
  percent: number;
  kinds: KindShare[];
}

/** The pie's slices, largest first, each with the kinds that it splits into. */
export function statusShares({
  byStatus,
  byEnding,
}: Pick<Report, 'byStatus' | 'byEnding'>): StatusShare[] {
  const slices = slicesOf([...byStatus].sort((a, b) => b.count - a.count));
  const percents = percentagesOf(slices.map(({ count }) => count));
  return slices.map((slice, index) => ({
    ...slice,
    percent: percents[index] ?? 0,
    kinds: slicesOf(
      byEnding.filter(({ status }) => status === slice.status),
      slice,
    ).map((kind, order) => ({ ...kind, strength: KIND_STRENGTHS[order] ?? 1 })),
  }));
}

export function appointmentCount({ byStatus }: Report): number {
  return byStatus.reduce((sum, { count }) => sum + count, 0);
}
