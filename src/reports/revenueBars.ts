import type { Basis, Money, Report, Split } from '@hourwell/core';
import { partName, type Names } from './names';
import { rounded } from './pieGeometry';

export type Grouping = Exclude<Split, 'ending'>;

export interface Bar {
  key: string;
  name: string;
  amount: Money;
  /** As a percentage of the longest bar. */
  length: number;
}

/** Keeps a cent visible beside millions. */
const SHORTEST_BAR = 1;

export function barsOf(report: Report, grouping: Grouping, names: Names): Bar[] {
  const amounts = {
    service: report.byService.map(({ serviceId: key, amount }) => ({ key, amount })),
    practitioner: report.byPractitioner.map(({ practitionerId: key, amount }) => ({ key, amount })),
    branch: report.byBranch.map(({ branchId: key, amount }) => ({ key, amount })),
    method: report.byMethod.map(({ method: key, amount }) => ({ key, amount })),
  }[grouping];
  const largest = Math.max(...amounts.map(({ amount }) => amount));
  return amounts.map(({ key, amount }) => ({
    key,
    amount,
    name: partName(names, grouping, key),
    length: Math.max(SHORTEST_BAR, rounded((amount * 100) / largest)),
  }));
}

export function basisOf(report: Report, grouping: Grouping): Basis {
  return grouping === 'method' ? 'earned' : report.basis;
}
