import {
  Draft,
  listRows,
  refusal,
  runCommand,
  type Id,
  type Outcome,
  type RowReader,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';

/** A queued command, and how it fares over the rows as they are now. */
export interface Step {
  queued: Queued;
  /** A refusal here fails nothing: only the server does that, in `queued.refusal`. */
  outcome: Outcome;
  /** The keys of the refused commands without which this one cannot go on. */
  waitsFor: string[];
}

export interface Replay {
  rows: RowReader;
  steps: Step[];
}

export type Standing = 'pending' | 'waiting' | 'failed';

export function standingOf({ queued, waitsFor }: Step): Standing {
  if (queued.refusal) return 'failed';
  return waitsFor.length > 0 ? 'waiting' : 'pending';
}

export function countOf(steps: Step[], standing: Standing): number {
  return steps.filter((step) => standingOf(step) === standing).length;
}

export function waitingFor(steps: Step[], key: string): Queued[] {
  return steps.filter(({ waitsFor }) => waitsFor.includes(key)).map(({ queued }) => queued);
}

/** Decides a command as of the moment it was made. */
export function runAs(accountId: Id, rows: RowReader, command: Queued['command']): Outcome {
  const actor = rows.get('practitioners', accountId);
  const business = actor && rows.get('businesses', actor.businessId);
  // A queue can outlive its cache. Until the next load has arrived, nothing passes.
  if (!business) return { ok: false, refusal: refusal('notFound', { thing: 'business' }) };
  return runCommand(rows, { business, actor, receivedAt: Date.parse(command.madeAt) }, command);
}

/** The rows as they would be had these commands gone through the way the user made them. */
export function asMade(rows: RowReader, queue: Queued[]): RowReader {
  const hoped = new Draft(rows);
  for (const { made } of queue) hoped.apply(made);
  return hoped;
}

/** Whether a command's input names the row. */
export function names({ command }: Queued, id: Id): boolean {
  return Object.values(command.input).flat().includes(id);
}

/**
 * The refused commands that keep this one from passing: it names a row of theirs, or it would pass
 * had they gone through. If there are none, its trouble is its own, and the server will judge it.
 */
function blockersOf(accountId: Id, rows: RowReader, earlier: Step[], queued: Queued): string[] {
  const chains = earlier
    .filter((step) => step.queued.refusal)
    .map(({ queued: failed }) => ({
      key: failed.command.key,
      held: [failed, ...waitingFor(earlier, failed.command.key)],
    }));
  const dependsOn = (held: Queued[]): boolean => {
    const theirRows = held.flatMap(({ made }) => listRows(made));
    if (theirRows.some(({ row }) => names(queued, row.id))) return true;
    return runAs(accountId, asMade(rows, held), queued.command).ok;
  };

  const singly = chains.filter(({ held }) => dependsOn(held));
  const needsSeveral =
    singly.length === 0 && chains.length > 1 && dependsOn(chains.flatMap(({ held }) => held));
  return (needsSeveral ? chains : singly).map(({ key }) => key);
}

/**
 * Lays the queue over the confirmed rows. The steps in `settled` are taken as they are, which keeps
 * a tap at the end of a long offline day as quick as the first.
 */
export function replay(
  accountId: Id,
  confirmed: RowReader,
  queue: Queued[],
  settled: Step[] = [],
): Replay {
  const known = new Map(settled.map((step) => [step.queued, step]));
  const rows = new Draft(confirmed);
  const steps: Step[] = [];

  function judge(queued: Queued): Step {
    if (queued.refusal) {
      return { queued, outcome: { ok: false, refusal: queued.refusal }, waitsFor: [] };
    }
    const outcome = runAs(accountId, rows, queued.command);
    const waitsFor = outcome.ok ? [] : blockersOf(accountId, rows, steps, queued);
    return { queued, outcome, waitsFor };
  }

  for (const queued of queue) {
    const step = known.get(queued) ?? judge(queued);
    if (step.outcome.ok) rows.apply(step.outcome.changes);
    steps.push(step);
  }
  return { rows, steps };
}
