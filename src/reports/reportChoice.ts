import {
  EVERYONE,
  existing,
  monthsAround,
  reportScope,
  reportToday,
  type Covered,
  type Basis,
  type Branch,
  type Day,
  type Id,
  type Period,
  type Practitioner,
  type ReportFilter,
  type RowReader,
} from '@hourwell/core';
import { currentDesk } from '@/stores/currentDesk';

/** The filter as the user set it. Left alone, it is their own earnings this month. */
export interface ReportChoice {
  period?: Period;
  basis?: Basis;
  branchId?: Id;
  practitionerId?: Id;
}

export interface ChoiceInForce {
  filter: ReportFilter;
  scope: Covered[];
  period: Period;
  basis: Basis;
  today: Day;
  /** What else the user may choose. */
  manages: boolean;
  colleagues: Practitioner[];
  branches: Branch[];
}

/** Drops what a change of role or branches has put out of the user's reach. */
export function choiceInForce(
  rows: RowReader,
  accountId: Id,
  choice: ReportChoice,
  now: number,
): ChoiceInForce {
  const me = existing(rows, 'practitioners', accountId);
  const desk = currentDesk(rows, me.id, {
    practitionerId: choice.practitionerId ?? null,
    branchId: null,
  });
  const colleagues = desk.practitioners.slice(1);
  const manages = me.role === 'manager';
  const everyone = manages && choice.practitionerId === EVERYONE;
  const practitionerId = everyone
    ? EVERYONE
    : colleagues.find(({ id }) => id === choice.practitionerId)?.id;
  const branches = desk.branches.length > 1 ? desk.branches : [];
  const branchId = branches.find(({ id }) => id === choice.branchId)?.id;
  const today = reportToday(rows, me, branchId, now);
  const period = choice.period ?? monthsAround('month', today);
  return {
    filter: {
      from: period.from,
      to: period.to,
      ...(branchId && { branchId }),
      ...(practitionerId && { practitionerId }),
    },
    scope: reportScope(rows, me, { branchId, practitionerId }),
    period,
    basis: choice.basis ?? 'earned',
    today,
    manages,
    colleagues,
    branches,
  };
}
