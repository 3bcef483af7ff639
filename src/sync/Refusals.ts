import {
  timeConflicts,
  toInstant,
  type Instant,
  type Intent,
  type Outcome,
  type Refusal,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import type { Services } from '@/services/services';
import type { Ledger } from './Ledger';
import { followMend, lastStartOf, placementOf, withInput } from './mending';
import { waitingFor } from './replay';

/** What becomes of the commands that the server refuses. They stay until the user decides. */
export class Refusals {
  constructor(
    private readonly ledger: Ledger,
    private readonly services: Pick<Services, 'clock' | 'newId'>,
    private readonly send: () => void,
  ) {}

  record(key: string, refusal: Refusal): void {
    const queued = this.ledger.queue.find(({ command }) => command.key === key);
    if (!queued) return;
    this.ledger.replace([{ ...queued, refusal, asked: false }]);
    if (this.isUndoneBooking(queued)) return this.discard(key);

    // If the user has moved the appointment on since, they have already chosen its new time.
    const placement = timeConflicts.includes(refusal.code) && placementOf(queued.command);
    const start = placement && lastStartOf(placement.id, this.waitingFor(key));
    if (start && start !== placement.start) this.mend(key, { start });
  }

  waitingFor(key: string): Queued[] {
    return waitingFor(this.ledger.steps, key);
  }

  /**
   * Changes fields of a refused command, if it then passes. It keeps its row ids and its place,
   * gets a new key, and takes the commands that waited for it along.
   */
  mend(key: string, fields: Partial<Intent['input']>, madeAt?: Instant): Outcome {
    const failed = this.failed(key);
    // A pull may have shown meanwhile that an earlier try had got through.
    if (!failed) return { ok: true, changes: {} };
    const command = {
      ...withInput(failed, fields).command,
      key: this.services.newId(),
      madeAt: madeAt ?? failed.command.madeAt,
    };
    const mended = { ...failed, command, refusal: null };
    const [outcome] = this.outcomesOf([mended]);
    if (!outcome?.ok) return outcome ?? { ok: true, changes: {} };

    const followers = this.waitingFor(key).map((next) =>
      followMend(next, command, outcome.changes),
    );
    const renewed = [mended, ...followers];
    const outcomes = this.outcomesOf(renewed);
    this.ledger.replace(
      renewed.map((queued, index) => {
        const now = outcomes[index];
        return now?.ok ? { ...queued, made: now.changes } : queued;
      }),
    );
    this.send();
    return outcome;
  }

  /** Mends a time conflict. The new time is chosen today, so today's booking window applies. */
  reschedule(key: string, start: Instant): Outcome {
    return this.mend(key, { start }, toInstant(this.services.clock()));
  }

  /** Sends it again as it is. The server stores only successes, so the key is still good. */
  retry(key: string): void {
    const failed = this.failed(key);
    if (failed) this.ledger.replace([{ ...failed, refusal: null }]);
    this.send();
  }

  /** Gives it up, with all that wait for it. */
  discard(key: string): void {
    const failed = this.failed(key);
    if (failed) this.ledger.drop([failed, ...this.waitingFor(key)]);
  }

  /** The user wants to decide later, so none of the present refusals prompts again by itself. */
  letWait(): void {
    const unasked = this.ledger.queue.filter(({ refusal, asked }) => refusal && !asked);
    this.ledger.replace(unasked.map((queued) => ({ ...queued, asked: true })));
  }

  askAgain(key: string): void {
    const failed = this.failed(key);
    if (failed) this.ledger.replace([{ ...failed, asked: false }]);
  }

  private isUndoneBooking({ command }: Queued): boolean {
    return (
      command.type === 'book' &&
      this.waitingFor(command.key).some(
        ({ command: next }) => next.type === 'undoBooking' && next.input.id === command.input.id,
      )
    );
  }

  private failed(key: string): Queued | undefined {
    return this.ledger.queue.find(({ command, refusal }) => command.key === key && refusal);
  }

  /** How commands would fare in the places of those they replace. */
  private outcomesOf(renewed: Queued[]): Outcome[] {
    const { steps } = this.ledger.rehearse(this.ledger.queueWith(renewed));
    return steps.filter(({ queued }) => renewed.includes(queued)).map(({ outcome }) => outcome);
  }
}
