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
import { EVER, stretchesOf } from './grains';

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
  /** Splits the answer into weeks, counted from this day, and not by key. */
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
  // IS TRUE makes it a filter. As an index condition it would repeat the scan once per branch.
  const branchFilter = sql`(${join([common, ...further], ' OR ')}) IS TRUE`;
  return sql`"practitionerId" = ANY (${people}) AND ${branchFilter}`;
}

type Named = Question & { name: string };

/** One look-up for each measure and stretch, under a single plan however many there are. */
function overallTotals(scope: readonly Covered[], questions: Named[]): Sql {
  const asked = questions.flatMap(({ name, measures, days, by = null }) =>
    (days === EVER ? [EVER] : stretchesOf(days)).flatMap((stretch) =>
      measures.map((measure) => ({ name, measure, by, ...stretch })),
    ),
  );
  const each = (field: keyof (typeof asked)[number]): (string | null)[] =>
    asked.map((ask) => ask[field]);
  return sql`
    SELECT asked.question, asked.measure, NULL::integer AS week, sums.*
    FROM unnest(
      ${each('name')}::text[], ${each('measure')}::text[], ${each('grain')}::text[],
      ${each('from')}::date[], ${each('to')}::date[], ${each('by')}::text[]
    ) AS asked (question, measure, grain, "from", "to", "by"),
    LATERAL (
      SELECT CASE asked."by"
          WHEN 'practitioner' THEN "practitionerId"::text
          WHEN 'branch' THEN "branchId"::text
          ELSE key
        END AS key,
        sum(count) AS count, sum(amount) AS amount
      FROM "reportTotals"
      WHERE ${covers(scope)} AND grain = asked.grain AND measure = asked.measure
        AND day BETWEEN asked."from" AND asked."to"
      GROUP BY 1
    ) sums`;
}

/** Weeks read every day's totals, so each gets a plan that knows how many days there are. */
function weeklyTotals(scope: readonly Covered[], { name, measures, days, weeksFrom }: Named): Sql {
  return sql`
    SELECT ${name}::text, measure, (day - ${weeksFrom}::date) / 7, '', sum(count), sum(amount)
    FROM "reportTotals"
    WHERE ${covers(scope)} AND grain = 'day' AND measure = ANY (${measures})
      AND day BETWEEN ${days.from} AND ${days.to}
    GROUP BY 2, 3`;
}

/** Selects the `Total`s that answer the questions. */
export function totalsFor(
  scope: readonly Covered[],
  questions: Record<string, Question | null>,
): Sql {
  const named = Object.entries(questions).flatMap(([name, asked]) =>
    asked ? { name, ...asked } : [],
  );
  const overall = named.filter(({ weeksFrom }) => !weeksFrom);
  const weekly = named.filter(({ weeksFrom }) => weeksFrom);
  return join(
    [overallTotals(scope, overall), ...weekly.map((asked) => weeklyTotals(scope, asked))],
    ' UNION ALL ',
  );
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
