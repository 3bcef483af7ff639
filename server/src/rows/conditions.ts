import { DAY_MS, timedOf, utcDayAt, type DayRange, type Id, type Span } from '@hourwell/core';
import sql, { raw, type Sql } from 'sql-template-tag';
import { bindOpaque } from '../database/prepared-statements';
import type { StoredTable } from '../database/row-models';

/** The plan for a single id is reused. The best plan for several depends on their number. */
export function matchIds(field: string, ids: Id[]): Sql {
  const column = raw(`"${field}"`);
  if (ids.length === 1) return sql`${column} = ${bindOpaque(ids[0], 'uuid')}`;
  return sql`${column} = ANY (${ids})`;
}

/** A practitioner's rows whose `day` column is within the range. */
export function matchDays(practitionerId: Id, { from, to }: DayRange): Sql {
  return sql`${matchIds('practitionerId', [practitionerId])}
    AND day BETWEEN ${bindOpaque(from, 'date')} AND ${bindOpaque(to, 'date')}`;
}

/** A practitioner's rows that overlap `span`. The days of a leave count as UTC days. */
export function matchSpan(table: StoredTable, practitionerId: Id, span: Span): Sql {
  if (table === 'leaves') {
    return sql`${matchIds('practitionerId', [practitionerId])}
      AND "to" >= ${bindOpaque(utcDayAt(span.start), 'date')}
      AND "from" <= ${bindOpaque(utcDayAt(span.end - 1), 'date')}`;
  }
  const { start, end } = timedOf(span);
  const overlap = sql`start < ${bindOpaque(end, 'timestamptz')}
    AND "end" > ${bindOpaque(start, 'timestamptz')}`;
  if (table !== 'appointments') {
    return sql`${matchIds('practitionerId', [practitionerId])} AND ${overlap}`;
  }
  // They are indexed by the branch's day, which is within a day of UTC's, and last a day at most.
  const days = { from: utcDayAt(span.start - 2 * DAY_MS), to: utcDayAt(span.end + DAY_MS) };
  return sql`${matchDays(practitionerId, days)} AND ${overlap}`;
}
