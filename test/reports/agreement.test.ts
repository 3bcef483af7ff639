import { addDays, bases, earningsIn, invoicesIn, periodAround, reportScope } from '@hourwell/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { namesIn } from '@/reports/names';
import { readRows } from '@/reports/readRows';
import { barsOf, basisOf } from '@/reports/revenueBars';
import { rowsCsv } from '@/reports/rowsCsv';
import { businessFile, makeClinic } from '../../server/test/support/clinic';
import { serveForTests } from '../../server/test/support/server';
import { FIRST_DAY, anyStep, makeHistory } from './randomHistory';
import { recompute, sum, sumsBy } from './recompute';

const server = serveForTests();
const PAGE = 9;

const anyDay = fc.nat(480).map((days) => addDays(FIRST_DAY, days));
const anyRange = fc.oneof(
  fc
    .tuple(fc.constantFrom('week', 'month', 'quarter', 'year'), anyDay)
    .map(([kind, day]) => periodAround(kind, day, 1)),
  fc
    .tuple(anyDay, fc.nat(400), fc.nat(400))
    .map(([day, back, on]) => ({ from: addDays(day, -back), to: addDays(day, on) })),
);
const anyAsking = fc.record({
  range: anyRange,
  asker: fc.constantFrom(
    'maya',
    'maya at annex',
    'ruth for all',
    'ruth for all at main',
    'ruth for maya',
  ),
});
const anyCase = fc.record({
  weekStartsOn: fc.nat(6),
  saves: fc.array(fc.array(anyStep, { minLength: 8, maxLength: 12 }), {
    minLength: 16,
    maxLength: 16,
  }),
  askings: fc.array(anyAsking, { minLength: 4, maxLength: 4 }),
});

/** Follows a figure to its rows as the app does, in small pages. */
async function rowsBehind(caller, filter, part) {
  const ask = async ({ after }) => ({
    kind: 'ok',
    body: await caller.read('/reports/rows', {
      ...filter,
      ...part,
      ...(after && { after }),
      limit: PAGE,
    }),
  });
  const { rows, count, amount } = await readRows(ask, Infinity);
  expect({ count: new Set(rows.map(({ id }) => id)).size, amount: sum(rows) }).toEqual({
    count,
    amount,
  });
  return rows;
}

async function expectRevenueToAgree(report, plain, behind, names) {
  const { basis } = report;
  expect(report.byWeek).toEqual(report.byWeek.map(plain.week));
  expect(report.previousByWeek).toEqual(report.previousByWeek.map(plain.week));
  expect(sum(report.byWeek)).toBe(report[basis]);
  for (const { from, to, amount } of report.byWeek.filter((week) => week.amount).slice(0, 2))
    expect(sum(await behind({ figure: basis, from, to }))).toBe(amount);

  for (const [by, amounts] of Object.entries(plain.bars)) {
    const [bars, figure] = [barsOf(report, by, names), basisOf(report, by)];
    expect(sumsBy(bars, 'key')).toEqual(amounts);
    expect(bars.map(({ amount }) => amount)).toEqual(Object.values(amounts).sort((a, b) => b - a));
    expect(sum(bars)).toBe(report[figure]);
    for (const { key, amount } of bars) expect(sum(await behind({ figure, by, key }))).toBe(amount);
  }

  const csv = rowsCsv(await behind({ figure: basis }), names, 'EUR');
  const lines = Papa.parse(csv, { header: true }).data.map((line) => ({
    ...line,
    amount: Math.round(line.Amount * 100),
  }));
  expect(sum(lines)).toBe(report[basis]);
  for (const column of ['Service', 'Practitioner', 'Branch'])
    expect(sumsBy(lines, column)).toEqual(
      sumsBy(barsOf(report, column.toLowerCase(), names), 'name'),
    );
}

async function expectTheRestToAgree(report, plain, behind) {
  expect(report.weekNotes).toEqual(report.byWeek.map(plain.weekNotes));
  for (const figure of ['outstanding', 'owedBefore', 'owedAfter'])
    expect(sum(await behind({ figure })), figure).toBe(report[figure]);
  for (const figure of ['uninvoiced', 'unbilledNoShows']) {
    const rows = await behind({ figure });
    expect(report[figure]).toMatchObject({ count: rows.length, amount: sum(rows) });
  }
  for (const { status, ending, count } of [...report.byStatus, ...report.byEnding]) {
    expect(count).toBe(plain.count(status, ending));
    expect(
      await behind({ figure: status, ...(ending && { by: 'ending', key: ending }) }),
    ).toHaveLength(count);
  }
  const { completed, noShow } = report.attendance;
  expect(await behind({ figure: 'attendance' })).toHaveLength(completed + noShow);
  expect(await behind({ figure: 'appointments' })).toHaveLength(sum(report.byStatus, 'count'));
}

async function listedInvoiceIds(caller, filter, after?) {
  const { invoices, payments, next } = await caller.read('/invoices', {
    ...filter,
    ...(after && { after }),
    limit: PAGE,
  });
  expect(sum(payments)).toBe(sum(invoices, 'paid'));
  return [
    ...invoices.map(({ id }) => id),
    ...(next ? await listedInvoiceIds(caller, filter, next) : []),
  ];
}

test('over random histories, headline, bars, line, rows and CSV agree with each other and with a plain recomputation', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(anyCase), async ({ weekStartsOn, saves, askings }) => {
      const [main, annex] = businessFile().branches;
      const clinic = await makeClinic(server, {
        weekStartsOn,
        branches: [main, { ...annex, timezone: 'America/Los_Angeles' }],
      });
      const { rows, advance } = makeHistory(await server.admin.findSetup(clinic.file.key));
      for (const { written, deletedPayments } of saves.map(advance)) {
        for (const { id, practitionerId } of deletedPayments)
          await clinic[rows.get('practitioners', practitionerId).key].run('deletePayment', { id });
        await server.admin.importRows(clinic.file.key, written);
      }
      const names = namesIn(rows, clinic.business.id);

      for (const {
        range: { from, to },
        asker,
      } of askings) {
        const [, who, whose, where] = /^(\w+)(?: for (\w+))?(?: at (\w+))?$/.exec(asker);
        const [caller, viewer] = [clinic[who], rows.get('practitioners', clinic[who].id)];
        const filter = {
          from,
          to,
          ...(whose && { practitionerId: clinic[whose]?.id ?? whose }),
          ...(where && { branchId: clinic.ids[where] }),
        };
        const behind = (part) => rowsBehind(caller, filter, part);
        const scope = reportScope(rows, viewer, filter);
        const listed = await listedInvoiceIds(caller, filter);
        expect(listed).toEqual(invoicesIn(rows, scope, filter).map(({ id }) => id));

        for (const basis of bases) {
          const report = await caller.read('/reports', { ...filter, basis });
          const plain = recompute(rows, viewer, { ...filter, basis });
          expect(report).toMatchObject({ ...plain.leading(filter), ...plain.rest });
          expect(report).toMatchObject(earningsIn(rows, scope, filter));
          if (report.previous)
            expect(report.previous).toMatchObject(plain.leading(report.previous));
          expect(new Set(listed)).toEqual(new Set(plain.invoiceIds));
          await expectRevenueToAgree(report, plain, behind, names);
          if (basis === 'earned') await expectTheRestToAgree(report, plain, behind);

          for (const { status, ending, count } of [...report.byStatus, ...report.byEnding])
            if (count) seen.add(ending ?? status);
          for (const figure of ['earned', 'outstanding', 'owedBefore'])
            if (report[figure]) seen.add(figure);
          if (listed.length > PAGE) seen.add('several pages');
          if (sum(report.weekNotes, 'leaveDays')) seen.add('leave');
        }
      }
    }),
    { numRuns: 6, endOnFailure: true },
  );
  expect(seen.size, `The histories held only ${[...seen]}`).toBe(15);
});
