type Source = 'appointments' | 'invoices' | 'payments';

function entriesOf(source: Source, rows: string, sign: 1 | -1): string {
  return `SELECT "practitionerId", "branchId", day, entry.*, ${sign} AS sign
    FROM ${rows} stored, report_entries(ROW(stored.*)::${source}) entry`;
}

function addToTotals(...entries: string[]): string {
  return `INSERT INTO "reportTotals" AS totals
    SELECT "practitionerId", grain, measure,
      CASE grain WHEN 'ever' THEN '-infinity' ELSE date_trunc(grain, day::timestamp)::date END,
      "branchId", key, sum(sign), sum(sign * amount)
    FROM (${entries.join(' UNION ALL ')}) entries,
      unnest(ARRAY['day', 'month', 'year', 'ever']) grain
    WHERE grain <> 'ever' OR measure IN ('billed', 'earned')
    GROUP BY 1, 2, 3, 4, 5, 6
    HAVING sum(sign) <> 0 OR sum(sign * amount) <> 0
    ON CONFLICT ON CONSTRAINT one_total DO UPDATE
      SET count = totals.count + excluded.count, amount = totals.amount + excluded.amount`;
}

// Triggers run once a statement, so that an import adds to each total once and not once a row.
function keepTotalsOf(source: Source): string {
  const added = entriesOf(source, 'added', 1);
  const removed = entriesOf(source, 'removed', -1);
  return `
CREATE FUNCTION total_${source}() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  IF TG_OP = 'DELETE' THEN ${addToTotals(removed)};
  ELSIF NOT EXISTS (SELECT FROM added) THEN RETURN NULL;
  ELSIF TG_OP = 'INSERT' THEN ${addToTotals(added)};
  ELSE ${addToTotals(added, removed)};
  END IF;
  RETURN NULL;
END $body$;
CREATE TRIGGER total_inserted AFTER INSERT ON ${source} REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION total_${source}();
CREATE TRIGGER total_updated AFTER UPDATE ON ${source}
  REFERENCING OLD TABLE AS removed NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION total_${source}();
CREATE TRIGGER total_deleted AFTER DELETE ON ${source} REFERENCING OLD TABLE AS removed
  FOR EACH STATEMENT EXECUTE FUNCTION total_${source}();
${addToTotals(entriesOf(source, source, 1))};`;
}

export const reports = `
-- The sum of the entries of a day, of a month and of a year, each dated by its first day.
-- Billed and earned also have a total over all time, from which a balance is worked back.
CREATE TABLE "reportTotals" (
  "practitionerId" uuid NOT NULL,
  grain text COLLATE "C" NOT NULL,
  measure text COLLATE "C" NOT NULL,
  day date NOT NULL,
  "branchId" uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  count integer NOT NULL,
  amount bigint NOT NULL,
  CONSTRAINT one_total PRIMARY KEY ("practitionerId", grain, measure, day, "branchId", key)
) WITH (fillfactor = 90);

-- What one row adds to reports. Totals and the rows behind them both come from these functions.
CREATE TYPE report_entry AS (measure text, key text, amount bigint);

CREATE FUNCTION report_entries(session appointments) RETURNS SETOF report_entry
LANGUAGE sql STABLE AS $body$
  SELECT measure, key, CASE WHEN session."packageUseId" IS NULL THEN session.price ELSE 0 END
  FROM (
    SELECT session.status AS measure, coalesce(session.ending, '') AS key
    UNION ALL
    SELECT 'uninvoiced', '' WHERE session.status = 'completed' AND session."invoiceId" IS NULL
    UNION ALL
    SELECT 'unbilledNoShows', CASE WHEN session."feeWaived" THEN 'waived' ELSE 'undecided' END
    WHERE session.status = 'noShow' AND session."invoiceId" IS NULL
  ) entries
$body$;

CREATE FUNCTION report_entries(invoice invoices) RETURNS SETOF report_entry
LANGUAGE sql STABLE AS $body$
  SELECT * FROM (
    SELECT 'billed', '', invoice.total
    UNION ALL
    SELECT 'outstanding', '', invoice.total - invoice.paid WHERE invoice.paid < invoice.total
    UNION ALL
    SELECT 'billed by service', "serviceId", sum(amount)::bigint
    FROM jsonb_to_recordset(invoice.lines) AS line ("serviceId" text, amount bigint)
    GROUP BY "serviceId"
  ) entries WHERE invoice.status <> 'void'
$body$;

CREATE FUNCTION report_entries(payment payments) RETURNS SETOF report_entry
LANGUAGE sql STABLE AS $body$
  SELECT 'earned', '', payment.amount
  UNION ALL
  SELECT 'earned by method', payment.method, payment.amount
  UNION ALL
  SELECT 'earned by service', "serviceId", sum(amount)::bigint
  FROM jsonb_to_recordset(payment.split) AS share ("serviceId" text, amount bigint)
  GROUP BY "serviceId"
$body$;
${keepTotalsOf('appointments')}
${keepTotalsOf('invoices')}
${keepTotalsOf('payments')}
`;
