import {
  addDays,
  earlierDay,
  statuses,
  type Covered,
  type Day,
  type FigurePart,
  type ReportRowsQuery,
} from '@hourwell/core';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { ListedTable } from './paging';
import { covers, totalsFor, type Measure } from './totals';

/** Where the rows behind a figure come from. */
export interface FigureSource {
  table: ListedTable;
  /** Selects rows of the table, at least those of the page, each with the amount it `adds`. */
  found: Sql;
  /** Selects tallies that add up to the figure. It may read `found`. */
  tallies: Sql;
}

type Summed = Exclude<FigurePart['figure'], 'owedBefore' | 'owedAfter'>;

function measuresOf(figure: Summed, by: FigurePart['by']): readonly Measure[] {
  if (figure === 'appointments') return statuses;
  if (figure === 'attendance') return ['completed', 'noShow'];
  if (by === 'service' && (figure === 'earned' || figure === 'billed'))
    return [`${figure} by service`];
  return [by === 'method' ? 'earned by method' : figure];
}

function tableOf(figure: Summed): ListedTable {
  if (figure === 'earned') return 'payments';
  return figure === 'billed' || figure === 'outstanding' ? 'invoices' : 'appointments';
}

function narrowed(scope: Covered[], { by, key }: FigurePart): Covered[] {
  return scope
    .filter(({ practitionerId }) => by !== 'practitioner' || practitionerId === key)
    .map(({ practitionerId, branchIds }) => ({
      practitionerId,
      branchIds: branchIds.filter((id) => by !== 'branch' || id === key),
    }));
}

function summedSource(scope: Covered[], figure: Summed, query: ReportRowsQuery): FigureSource {
  const { from, to, by, key, after, limit } = query;
  const table = tableOf(figure);
  const measures = measuresOf(figure, by);
  const keyed = by && by !== 'practitioner' && by !== 'branch' ? sql`AND key = ${key}` : empty;
  const entered = sql`measure = ANY (${measures}) ${keyed}`;
  const firstDay = earlierDay(after?.[0] ?? to, to);
  // The daily counts tell which days fill the page, so a long period is never read whole.
  const pageDays = sql`
    SELECT day FROM (
      SELECT day, sum(sum(count)) FILTER (WHERE day < ${firstDay})
        OVER (ORDER BY day DESC ROWS UNBOUNDED PRECEDING EXCLUDE CURRENT ROW) AS newer
      FROM "reportTotals"
      WHERE ${covers(scope)} AND grain = 'day' AND ${entered}
        AND day BETWEEN ${from} AND ${firstDay} AND count > 0
      GROUP BY day
    ) days WHERE coalesce(newer, 0) <= ${limit}`;
  return {
    table,
    found: sql`
      SELECT stored.*, entry.amount AS adds
      FROM ${raw(table)} stored, report_entries(ROW(stored.*)::${raw(table)}) entry
      WHERE ${covers(scope)} AND day = ANY (ARRAY(${pageDays})) AND ${entered}`,
    tallies: sql`
      SELECT count, amount FROM (${totalsFor(scope, { rows: { measures, days: { from, to } } })}) totals
      WHERE ${entered}`,
  };
}

/** Works back from what invoices owe today, so that no history before the day is read. */
function owedSource(scope: Covered[], day: Day): FigureSource {
  return {
    table: 'invoices',
    found: sql`
      SELECT invoices.*, adds FROM (
        SELECT id, sum(owed) AS adds FROM (
          SELECT id, total - paid AS owed FROM invoices
          WHERE ${covers(scope)} AND status IN ('unpaid', 'partial')
          UNION ALL
          SELECT id, -total FROM invoices WHERE ${covers(scope)} AND day > ${day} AND status <> 'void'
          UNION ALL
          SELECT "invoiceId", amount FROM payments WHERE ${covers(scope)} AND day > ${day}
        ) since GROUP BY id HAVING sum(owed) <> 0
      ) owing JOIN invoices USING (id)`,
    tallies: sql`SELECT count(*), coalesce(sum(adds), 0) AS amount FROM found`,
  };
}

export function sourceOf(wholeScope: Covered[], query: ReportRowsQuery): FigureSource {
  const { figure, from, to } = query;
  const scope = narrowed(wholeScope, query);
  if (figure === 'owedBefore') return owedSource(scope, addDays(from, -1));
  return figure === 'owedAfter' ? owedSource(scope, to) : summedSource(scope, figure, query);
}
