import { z } from 'zod';
import { dayField, fieldMessages, idField, instantField } from '../fields';
import { limits } from '../limits';
import { paymentMethods, statuses, type Ending, type Status } from '../rows/tables';
import type { DayRange } from '../time/days';
import { lastReportDay } from './periods';

/** In place of a practitioner's id: everyone whom the manager oversees. */
export const EVERYONE = 'all';

export const bases = ['earned', 'billed'] as const;
export type Basis = (typeof bases)[number];

export const endingsOf: Record<Status, readonly Ending[]> = {
  pending: [],
  scheduled: [],
  completed: [],
  noShow: ['missed', 'lateCancellation'],
  cancelled: ['byClient', 'byPractice', 'declined'],
};

const moneyFigures = [
  ...bases,
  'outstanding',
  'owedBefore',
  'owedAfter',
  'uninvoiced',
  'unbilledNoShows',
] as const;

/** Every figure of a report that has rows behind it. Those that are not money count sessions. */
export const figures = [...moneyFigures, 'appointments', 'attendance', ...statuses] as const;
export type Figure = (typeof figures)[number];

export function isMoneyFigure(figure: Figure): boolean {
  return moneyFigures.some((name) => name === figure);
}

export const splits = ['service', 'practitioner', 'branch', 'method', 'ending'] as const;
export type Split = (typeof splits)[number];

function checkRange({ from, to }: DayRange, context: z.RefinementCtx): void {
  const tooLong = `${fieldMessages.rangeTooLong}: use at most ${limits.reportYears} years`;
  if (to < from)
    context.addIssue({ code: 'custom', path: ['to'], message: fieldMessages.endBeforeStart });
  else if (to > lastReportDay(from))
    context.addIssue({ code: 'custom', path: ['to'], message: tooLong });
}

const range = { from: dayField, to: dayField };

const filter = {
  ...range,
  branchId: idField.optional(),
  practitionerId: z
    .union([idField, z.literal(EVERYONE)], `Give a practitioner's id, or "${EVERYONE}"`)
    .optional(),
};

const paging = {
  /** The `next` of the page before: its last row's day, instant and id. */
  after: z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([dayField, instantField, idField], 'Give the `next` of the page before'))
    .optional(),
  limit: z.coerce.number().int().min(1).max(limits.reportRows.max).default(limits.reportRows.usual),
};

/** Whether a figure has a bar or slice under this key. */
function hasPart(figure: Figure, by: Split | undefined, key = ''): boolean {
  const isId = idField.safeParse(key).success;
  switch (by) {
    case undefined:
      return key === '';
    case 'service':
      return isId && bases.some((basis) => basis === figure);
    case 'method':
      return figure === 'earned' && paymentMethods.some((method) => method === key);
    case 'ending':
      return statuses.some((s) => s === figure && endingsOf[s].some((ending) => ending === key));
    default:
      return isId;
  }
}

export const reportRangeSchema = z.object(range).superRefine(checkRange);

export const reportQuerySchema = z
  .object({ ...filter, basis: z.enum(bases).default('earned') })
  .superRefine(checkRange);

export const invoicesQuerySchema = z.object({ ...filter, ...paging }).superRefine(checkRange);

export const reportRowsQuerySchema = z
  .object({
    ...filter,
    ...paging,
    figure: z.enum(figures),
    by: z.enum(splits).optional(),
    key: z.union([idField, z.string()]).optional(),
  })
  .superRefine(checkRange)
  .refine(({ figure, by, key }) => hasPart(figure, by, key), {
    path: ['key'],
    error: 'With `by`, this must name a part of the figure',
  });

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ReportFilter = Omit<ReportQuery, 'basis'>;
export type InvoicesQuery = z.output<typeof invoicesQuerySchema>;
export type ReportRowsQuery = z.output<typeof reportRowsQuerySchema>;

/** A figure, or one bar or slice of it. */
export type FigurePart = Pick<ReportRowsQuery, 'figure' | 'by' | 'key'>;
