import { timeConflicts, type Clock, type Command, type Refusal } from '@hourwell/core';
import { backOff } from './backOff';
import type { Connection } from './Connection';
import type { Ledger } from './Ledger';
import { LiveLink } from './LiveLink';
import { oneAtATime } from './oneAtATime';
import { Puller } from './Puller';
import type { Refusals } from './Refusals';
import { standingOf } from './replay';

/** A socket can die without saying so, which only a pull brings to light. */
const IDLE_PULL_MS = 60_000;

/** Sends the queue in order and then pulls, with one request under way at a time. */
export class SyncLoop {
  private readonly puller: Puller;
  private readonly live: LiveLink;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private round: Promise<void> = Promise.resolve();
  private readonly runRound = oneAtATime(() => this.sendAndPull());

  constructor(
    private readonly connection: Connection,
    private readonly ledger: Ledger,
    private readonly refusals: Refusals,
    clock: Clock,
  ) {
    this.puller = new Puller(connection, ledger, clock);
    this.live = new LiveLink(connection, {
      onVersion: (version) => void this.catchUpTo(version),
      onLost: () => void this.now(),
    });
  }

  /** Syncs without waiting for a back-off. Ends when it has got through or has failed once more. */
  now(): Promise<void> {
    return (this.round = this.runRound());
  }

  /** For a return to the foreground or a change of network, which the socket may not have survived. */
  resume(): Promise<void> {
    this.live.close();
    this.failures = 0;
    return this.now();
  }

  stop(): void {
    this.connection.closed = true;
    clearTimeout(this.timer);
    this.live.close();
  }

  private async catchUpTo(version: number): Promise<void> {
    // Most often the news is of this phone's own write, which the round under way will pull.
    await this.round;
    if (version > this.ledger.status.getState().version) await this.now();
  }

  private async sendAndPull(): Promise<void> {
    const { status } = this.connection;
    this.nextRoundIn(IDLE_PULL_MS);
    const unanswered = await this.sendQueue();
    // On a dead signal the user should not have to sit through the pull's time-out as well.
    if (unanswered && this.failures === 0) status.setState({ offline: true });
    const pulled = await this.puller.pull();
    if (this.connection.closed) return;

    // The pull may have shown that the command did arrive, or have freed one that was waiting.
    const next = this.nextToSend();
    if (next && next !== unanswered) void this.now();
    const done = pulled === 'ok' && next !== unanswered;
    this.failures = done ? 0 : this.failures + 1;
    status.setState({ offline: pulled === 'unreachable', retrying: !done });
    if (pulled === 'ok') this.live.open();
    this.nextRoundIn(done ? IDLE_PULL_MS : backOff(this.failures));
  }

  private nextRoundIn(delay: number): void {
    clearTimeout(this.timer);
    if (!this.connection.closed) this.timer = setTimeout(() => void this.now(), delay);
  }

  private nextToSend(): Command | undefined {
    return this.ledger.steps.find((step) => standingOf(step) === 'pending')?.queued.command;
  }

  /** Stops at the first command that gets no verdict, so that none overtakes it, and returns it. */
  private async sendQueue(): Promise<Command | null> {
    for (;;) {
      const command = this.nextToSend();
      // Saved first, so that a restart sends it again under the same key.
      await this.ledger.save();
      if (!command) return null;
      const reply = await this.connection.call((backend, token) => backend.send(token, command));
      if (reply.kind === 'ok') {
        this.puller.noteReply(reply.body);
        this.ledger.confirm(command.key, reply.body);
      } else if (reply.kind === 'refused' && reply.status !== 429) {
        await this.recordRefusal(command, reply.refusal);
      } else return command;
    }
  }

  private async recordRefusal({ key }: Command, refusal: Refusal): Promise<void> {
    // A time conflict prompts for a new time at once, and stale rows would offer the taken one.
    if (timeConflicts.includes(refusal.code)) await this.puller.pull();
    if (!this.connection.closed) this.refusals.record(key, refusal);
  }
}
