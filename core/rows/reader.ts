import type { Id } from '../ids';
import type { DayRange } from '../time/days';
import type { Span } from '../time/spans';
import type { Leave, Table, Tables } from './tables';

export type TimedTable = 'appointments' | 'busy' | 'slotOverrides';

export type LinkField<T extends Table> = keyof Tables[T] &
  ('businessId' | 'practitionerId' | 'clientId' | 'invoiceId' | 'seriesId');

/**
 * The questions that rules and screens may ask of one business's rows. The phone answers
 * from memory and the server from PostgreSQL. Lists come in no particular order.
 */
export interface RowReader {
  get<T extends Table>(table: T, id: Id): Tables[T] | undefined;
  where<T extends Table>(table: T, field: LinkField<T>, id: Id): Tables[T][];
  /** A practitioner's rows, at any branch, that overlap the span. */
  during<T extends TimedTable>(table: T, practitionerId: Id, span: Span): Tables[T][];
  /** A practitioner's leaves, at any branch, that include at least one of `days`. */
  getLeaves(practitionerId: Id, days: DayRange): Leave[];
}
