import {
  Draft,
  derivedId,
  toInstant,
  type Changes,
  type CommandInput,
  type CommandType,
  type Id,
  type Intent,
  type Outcome,
  type Refusal,
  type RowReader,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import type { Services } from '@/services/services';
import type { Ledger } from './Ledger';
import { runAs, type Step } from './replay';

export type BatchOutcome =
  { ok: true; changes: Changes[] } | { ok: false; refusal: Refusal; index: number };

export interface Preview {
  outcomes: Outcome[];
  /** The rows after those of the intents that pass. */
  rows: RowReader;
}

/** The only way in which a screen changes anything. */
export interface Commands {
  /** Decides at once. A change that passes is shown, saved and sent. */
  issue<T extends CommandType>(type: T, input: CommandInput<T>): Outcome;
  /** All or none, each seeing those before it. */
  issueAll(intents: Intent[]): BatchOutcome;
  /** What would happen. Nothing is queued. */
  preview(intents: Intent[], over?: RowReader): Preview;
  currentRows(): RowReader;
}

export function createCommands(
  ledger: Ledger,
  { clock, newId }: Pick<Services, 'clock' | 'newId'>,
  send: () => void,
): Commands {
  const currentRows = (): RowReader => ledger.view.getState().rows;

  function carryOut(
    rows: Draft,
    intent: Intent,
    key: Id,
  ): { command: Queued['command']; outcome: Outcome } {
    const command = { ...intent, key, madeAt: toInstant(clock()) };
    const outcome = runAs(ledger.accountId, rows, command);
    if (outcome.ok) rows.apply(outcome.changes);
    return { command, outcome };
  }

  function issueAll(intents: Intent[]): BatchOutcome {
    const rows = new Draft(currentRows());
    const lastPlace = ledger.steps.at(-1)?.queued.place ?? 0;
    const steps: Step[] = [];
    for (const [index, intent] of intents.entries()) {
      const { command, outcome } = carryOut(rows, intent, newId());
      if (!outcome.ok) return { ...outcome, index };
      const place = lastPlace + index + 1;
      const queued = { place, command, made: outcome.changes, refusal: null, asked: false };
      steps.push({ queued, outcome, waitsFor: [] });
    }
    ledger.append(steps);
    send();
    return { ok: true, changes: steps.map(({ queued }) => queued.made) };
  }

  return {
    currentRows,
    issueAll,
    issue(type, input) {
      const outcome = issueAll([{ type, input } as Intent]);
      return outcome.ok
        ? { ok: true, changes: outcome.changes[0] ?? {} }
        : { ok: false, refusal: outcome.refusal };
    },
    preview(intents, over = currentRows()) {
      const rows = new Draft(over);
      const outcomes = intents.map(
        (intent, index) => carryOut(rows, intent, derivedId('preview', index)).outcome,
      );
      return { outcomes, rows };
    },
  };
}
