import {
  sumMoney,
  type Basis,
  type Covered,
  type Day,
  type DayRange,
  type Id,
  type Status,
  type Tally,
} from '@hourwell/core';
import sql, { join, type Sql } from 'sql-template-tag';
import { stretchesOf } from './grains';

/** As the database's `report_entries` functions name them. */
export type Measure =
  | Status
  | Basis
  | `${Basis} by service`
  | 'earned by method'
  | 'outstanding'
  | 'uninvoiced'
  | 'unbilledNoShows';

export interface Question {
  measures: readonly Measure[];
  days: DayRange;
  /** What the answer's keys are, in place of the measure's own. */
  by?: 'practitioner' | 'branch';
  /** Also splits the answer into weeks, counted from this day. */
  weeksFrom?: Day;
}

export interface Total<Name = string> extends Tally {
  question: Name;
  measure: Measure;
  key: string;
  week: number | null;
}

/** The scope as a condition on any table of sessions, money or totals. */
export function covers(scope: readonly Covered[]): Sql {
  const people = scope.map(({ practitionerId }) => practitionerId);
  const isCommon = (id: Id): boolean => scope.every(({ branchIds }) => branchIds.includes(id));
  const further = scope
    .filter(({ branchIds }) => !branchIds.every(isCommon))
    .map(
      ({ practitionerId, branchIds }) =>
        sql`"practitionerId" = ${practitionerId} AND "branchId" = ANY (${branchIds})`,
    );
  const common = sql`"branchId" = ANY (${scope[0]?.branchIds.filter(isCommon) ?? []})`;
  return sql`"practitionerId" = ANY (${people}) AND (${join([common, ...further], ' OR ')})`;
}

/** Selects the `Total`s that answer the questions, reading as few stored totals as it can. */
export function totalsFor(
  scope: readonly Covered[],
  questions: Record<string, Question | null>,
): Sql {
  const asked = Object.entries(questions).flatMap(([name, question]) => {
    if (!question) return [];
    const { measures, days, by = null, weeksFrom = null } = question;
    return stretchesOf(days, weeksFrom ? 'day' : 'year').flatMap((stretch) =>
      measures.map((measure) => ({ name, measure, by, weeksFrom, ...stretch })),
    );
  });
  const each = (field: keyof (typeof asked)[number]): (string | null)[] =>
    asked.map((ask) => ask[field]);
  return sql`
    SELECT asked.question, asked.measure, sums.*
    FROM unnest(
      ${each('name')}::text[], ${each('measure')}::text[], ${each('grain')}::text[],
      ${each('from')}::date[], ${each('to')}::date[], ${each('by')}::text[], ${each('weeksFrom')}::date[]
    ) AS asked (question, measure, grain, "from", "to", "by", "weeksFrom"),
    LATERAL (
      SELECT (day - asked."weeksFrom") / 7 AS week,
        CASE asked."by"
          WHEN 'practitioner' THEN "practitionerId"::text
          WHEN 'branch' THEN "branchId"::text
          ELSE key
        END AS key,
        sum(count) AS count, sum(amount) AS amount
      FROM "reportTotals"
      WHERE ${covers(scope)} AND grain = asked.grain AND measure = asked.measure
        AND day BETWEEN asked."from" AND asked."to"
      GROUP BY 1, 2
    ) sums`;
}

/** A selection as one JSON value, so that a single statement, and snapshot, can hold several. */
export function asList(selection: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(listed), '[]') FROM (${selection}) listed)`;
}

export function sumOf(tallies: readonly Tally[]): Tally {
  return {
    count: tallies.reduce((sum, { count }) => sum + count, 0),
    amount: sumMoney(tallies.map(({ amount }) => amount)),
  };
}
