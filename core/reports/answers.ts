import type { Id } from '../ids';
import type { Money } from '../money/money';
import type {
  Ending,
  Invoice,
  InvoiceStatus,
  Payment,
  PaymentMethod,
  Placed,
  Status,
} from '../rows/tables';
import type { Instant } from '../time/clock';
import type { Day, DayRange } from '../time/days';
import type { Turnout } from './percentages';
import type { Basis } from './queries';

export interface Earnings {
  earned: Money;
  billed: Money;
  /** What the period's invoices still owe today. */
  outstanding: Money;
}

export interface LeadingFigures extends DayRange, Earnings {
  attendance: Turnout;
}

export interface Tally {
  count: number;
  amount: Money;
}

export interface ServiceAmount {
  serviceId: Id;
  amount: Money;
}

export interface WeekAmount extends DayRange {
  amount: Money;
}

/** What may explain a week's dip. */
export interface WeekNotes {
  leaveDays: number;
  cancelled: number;
  noShow: number;
}

/** The answer of `GET /reports`. Lists of amounts come largest first, without zeros. */
export interface Report extends LeadingFigures {
  basis: Basis;
  today: Day;
  previous: LeadingFigures | null;
  byStatus: { status: Status; count: number }[];
  byEnding: { status: Status; ending: Ending; count: number }[];
  byService: ServiceAmount[];
  byPractitioner: { practitionerId: Id; amount: Money }[];
  byBranch: { branchId: Id; amount: Money }[];
  /** Adds up to `earned` on either basis, since only payments have a method. */
  byMethod: { method: PaymentMethod; amount: Money }[];
  byWeek: WeekAmount[];
  /** These two run beside `byWeek`. The first stops where the period before ends. */
  previousByWeek: WeekAmount[];
  weekNotes: WeekNotes[];
  /** Billed minus paid, over all time: before the first day, and through the last. */
  owedBefore: Money;
  owedAfter: Money;
  uninvoiced: Tally;
  unbilledNoShows: Tally & { undecided: number };
}

interface RowBasics extends Placed {
  id: Id;
  at: Instant;
  day: Day;
  clientName: string;
  serviceIds: Id[];
  invoiceId: Id | null;
  invoiceNumber: string | null;
  /** What this row adds to the figure. Under a count, it is the session's charge. */
  amount: Money;
  /** `amount` by service, for earned and billed. */
  shares: ServiceAmount[] | null;
}

export type ReportRow = RowBasics &
  (
    | { kind: 'appointment'; status: Status; ending: Ending | null }
    | { kind: 'invoice'; status: InvoiceStatus }
    | { kind: 'payment'; method: PaymentMethod }
  );

export interface Paged {
  /** Send it as `after` for the next page. Null on the last. */
  next: string | null;
}

/** The answer of `GET /reports/rows`, newest first. `count` and `amount` cover all pages. */
export interface ReportRowsPage extends Tally, Paged {
  rows: ReportRow[];
}

/** The answer of `GET /invoices`: newest first, voided ones too, each with its payments. */
export interface InvoicesPage extends Paged {
  invoices: Invoice[];
  payments: Payment[];
}

/** A row's place in a list. Lists run from the greatest to the least. */
export function placeInList({ day, at, id }: Pick<ReportRow, 'day' | 'at' | 'id'>): string {
  return `${day}_${at}_${id}`;
}
