import { limits, sumMoney, type ReportRowsPage } from '@hourwell/core';
import type { Reply } from '@/services/backend';

export type AskForPage = (paging: {
  after?: string;
  limit: number;
}) => Promise<Reply<ReportRowsPage>>;

const MOST_ATTEMPTS = 4;

function continues(held: ReportRowsPage, { rows, count, amount, next }: ReportRowsPage): boolean {
  if (count !== held.count || amount !== held.amount) return false;
  return (
    next !== null || (rows.length === count && sumMoney(rows.map((row) => row.amount)) === amount)
  );
}

/**
 * Joins pages, after any that are held already, until it has the wanted number of rows or all of
 * them. If the figure changes between pages it starts over, so that the rows always add up to
 * their total. Null means that they could not be read.
 */
export async function readRows(
  ask: AskForPage,
  wanted: number,
  start?: ReportRowsPage,
): Promise<ReportRowsPage | null> {
  let held = start;
  for (let attempt = 1; attempt <= MOST_ATTEMPTS;) {
    const rows = held?.rows ?? [];
    if (held && (held.next === null || rows.length >= wanted)) return held;
    const limit = Math.min(wanted - rows.length, limits.reportRows.max);
    const reply = await ask({ after: held?.next ?? undefined, limit });
    if (reply.kind !== 'ok') return null;
    const joined = { ...reply.body, rows: [...rows, ...reply.body.rows] };
    held = !held || continues(held, joined) ? joined : undefined;
    if (!held) attempt++;
  }
  return null;
}
