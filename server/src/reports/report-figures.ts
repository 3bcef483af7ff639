import {
  addDays,
  bases,
  comparedRange,
  daysBetween,
  endingsOf,
  paymentMethods,
  rangeBefore,
  startOfWeek,
  statuses,
  subtractMoney,
  sumMoney,
  leaveDaysIn,
  weeksBefore,
  weeksOf,
  type Day,
  type DayRange,
  type LeadingFigures,
  type Leave,
  type Money,
  type Report,
  type ReportQuery,
  type Tally,
} from '@hourwell/core';
import { EVER } from './grains';
import { sumOf, type Measure, type Question, type Total } from './totals';

export type QuestionName =
  'period' | 'compared' | 'ever' | 'since' | 'practitioners' | 'branches' | 'weeks' | 'weeksBefore';

/** The days that one report speaks of. */
export interface Outline extends Pick<Report, 'from' | 'to' | 'basis' | 'today'> {
  compared: DayRange | null;
  weeks: DayRange[];
  weeksBefore: DayRange[];
  /** How many days of the first week lie before the period. */
  daysClipped: number;
}

const AFTER_ANY_ROW = '2999-12-31';
const LEADING: Measure[] = ['earned', 'billed', 'outstanding'];

export function outlineOf(
  { from, to, basis }: ReportQuery,
  today: Day,
  weekStartsOn: number,
): Outline {
  const days = { from, to };
  return {
    ...days,
    basis,
    today,
    compared: comparedRange(days, today),
    weeks: weeksOf(days, weekStartsOn),
    weeksBefore: weeksBefore(days, weekStartsOn),
    daysClipped: daysBetween(startOfWeek(from, weekStartsOn), from),
  };
}

export function questionsFor(outline: Outline): Record<QuestionName, Question | null> {
  const { from, to, basis, compared, daysClipped } = outline;
  const days = { from, to };
  const before = rangeBefore(days);
  const unbilled = ['uninvoiced', 'unbilledNoShows'] as const;
  return {
    period: {
      days,
      measures: [...LEADING, ...statuses, ...unbilled, `${basis} by service`, 'earned by method'],
    },
    compared: compared && { days: compared, measures: [...LEADING, 'completed', 'noShow'] },
    ever: { days: EVER, measures: bases },
    since: { days: { from, to: AFTER_ANY_ROW }, measures: bases },
    practitioners: { days, measures: [basis], by: 'practitioner' },
    branches: { days, measures: [basis], by: 'branch' },
    weeks: {
      days,
      measures: [basis, 'cancelled', 'noShow'],
      weeksFrom: addDays(from, -daysClipped),
    },
    weeksBefore: {
      days: { from: before.from, to: outline.weeksBefore.at(-1)?.to ?? before.to },
      measures: [basis],
      weeksFrom: addDays(before.from, -daysClipped),
    },
  };
}

function largestFirst<Item extends { amount: Money }>(items: Item[]): Item[] {
  return items.filter(({ amount }) => amount > 0).sort((a, b) => b.amount - a.amount);
}

export function reportOf(outline: Outline, totals: Total<QuestionName>[], leaves: Leave[]): Report {
  const { from, to, basis, today, compared, weeks } = outline;
  const answers = new Map<string, Total[]>();
  for (const total of totals) {
    const place = `${total.question} ${total.measure} ${total.week}`;
    answers.set(place, [...(answers.get(place) ?? []), total]);
  }

  const parts = (question: QuestionName, measure: Measure, week: number | null = null): Total[] =>
    answers.get(`${question} ${measure} ${week}`) ?? [];
  const sum = (question: QuestionName, measure: Measure, week?: number): Tally =>
    sumOf(parts(question, measure, week));
  const part = (measure: Measure, key: string, question: QuestionName = 'period'): Tally =>
    sumOf(parts(question, measure).filter((total) => total.key === key));
  const ranked = (question: QuestionName, measure: Measure): (Tally & { key: string })[] => {
    const keys = [...new Set(parts(question, measure).map(({ key }) => key))].sort();
    return largestFirst(keys.map((key) => ({ key, ...part(measure, key, question) })));
  };
  const leading = (question: QuestionName, days: DayRange): LeadingFigures => ({
    ...days,
    earned: sum(question, 'earned').amount,
    billed: sum(question, 'billed').amount,
    outstanding: sum(question, 'outstanding').amount,
    attendance: {
      completed: sum(question, 'completed').count,
      noShow: sum(question, 'noShow').count,
    },
  });

  const unpaid = (question: QuestionName): Money =>
    subtractMoney(sum(question, 'billed').amount, sum(question, 'earned').amount);

  const owedBefore = subtractMoney(unpaid('ever'), unpaid('since'));
  return {
    ...leading('period', { from, to }),
    basis,
    today,
    previous: compared && leading('compared', compared),
    byStatus: statuses.map((status) => ({ status, count: sum('period', status).count })),
    byEnding: statuses.flatMap((status) =>
      endingsOf[status].map((ending) => ({ status, ending, count: part(status, ending).count })),
    ),
    byService: ranked('period', `${basis} by service`).map(({ key, amount }) => ({
      serviceId: key,
      amount,
    })),
    byPractitioner: ranked('practitioners', basis).map(({ key, amount }) => ({
      practitionerId: key,
      amount,
    })),
    byBranch: ranked('branches', basis).map(({ key, amount }) => ({ branchId: key, amount })),
    byMethod: largestFirst(
      paymentMethods.map((method) => ({ method, amount: part('earned by method', method).amount })),
    ),
    byWeek: weeks.map((days, week) => ({ ...days, amount: sum('weeks', basis, week).amount })),
    previousByWeek: outline.weeksBefore.map((days, week) => ({
      ...days,
      amount: sum('weeksBefore', basis, week).amount,
    })),
    weekNotes: weeks.map((days, week) => ({
      leaveDays: leaveDaysIn(days, leaves),
      cancelled: sum('weeks', 'cancelled', week).count,
      noShow: sum('weeks', 'noShow', week).count,
    })),
    owedBefore,
    owedAfter: sumMoney([owedBefore, unpaid('period')]),
    uninvoiced: sum('period', 'uninvoiced'),
    unbilledNoShows: {
      ...sum('period', 'unbilledNoShows'),
      undecided: part('unbilledNoShows', 'undecided').count,
    },
  };
}
