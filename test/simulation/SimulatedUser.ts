import { toInstant } from '@hourwell/core';
import { remedyFor } from '@/sync/remedies';
import { randomIntent, randomTime } from './randomIntent';

/** Works on a phone at random, and keeps its own record of every command that it issues. */
export class SimulatedUser {
  /** One entry a command: the keys that it has had, and whether the user gave it up. */
  issued = [];
  refusedKeys = new Set();
  restarts = 0;
  private byPlace = new Map();

  constructor(phone, dice) {
    this.phone = phone;
    this.dice = dice;
    this.watchQueue();
  }

  async takeTurn(firstMidnight) {
    const { phone, dice } = this;
    const { online } = phone.network;
    if (dice.percent(online ? 5 : 10)) phone.network.setOnline(!online);
    if (dice.percent(30)) this.answerRefusal(firstMidnight);
    this.issueOne(firstMidnight);
    // Otherwise its requests are still under way while the next phone acts, or while it restarts.
    await (dice.percent(35) ? phone.sync() : new Promise(setImmediate));
    if (dice.percent(4)) await this.restart();
  }

  async discardAll() {
    while (this.phone.queue.length > 0) {
      this.discard(this.phone.failedKey);
      await this.phone.sync();
    }
  }

  private discard(key) {
    const { ledger, refusals } = this.phone.account;
    const failed = ledger.queue.find(({ command }) => command.key === key);
    for (const { place } of [failed, ...refusals.waitingFor(key)]) {
      this.byPlace.get(place).discarded = true;
    }
    refusals.discard(key);
  }

  private issueOne(firstMidnight) {
    const { commands, ledger } = this.phone.account;
    let outcome;
    do outcome = commands.issueAll([randomIntent(this.dice, this.phone, firstMidnight)]);
    while (!outcome.ok);
    const { place, command } = ledger.queue.at(-1);
    const entry = { type: command.type, keys: new Set([command.key]), discarded: false };
    this.issued.push(entry);
    this.byPlace.set(place, entry);
  }

  private answerRefusal(firstMidnight) {
    const { ledger, refusals } = this.phone.account;
    const failed = ledger.queue.find(({ refusal }) => refusal);
    if (!failed) return;
    const { key } = failed.command;
    const remedy = remedyFor(this.phone.rows, failed);
    if (remedy.id || this.dice.percent(30)) this.discard(key);
    else if (remedy.kind === 'retry') refusals.retry(key);
    else if (remedy.fields) refusals.mend(key, remedy.fields);
    else refusals.reschedule(key, toInstant(randomTime(this.dice, firstMidnight)));
  }

  private async restart() {
    this.restarts++;
    await this.phone.restart();
    this.watchQueue();
  }

  /** A mended command keeps its place and gets a new key. */
  private watchQueue() {
    this.phone.account.ledger.view.subscribe(({ steps }, before) => {
      const places = new Set(before.steps.map(({ queued }) => queued.place));
      for (const { place, command, refusal } of steps.map(({ queued }) => queued)) {
        if (places.has(place)) this.byPlace.get(place).keys.add(command.key);
        if (refusal) this.refusedKeys.add(command.key);
      }
    });
  }
}
