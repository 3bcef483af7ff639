import {
  Draft,
  Refused,
  RowStore,
  addDays,
  dayAt,
  decide,
  edgeAt,
  minuteOfClock,
  runCommand,
  startOfWeek,
  type Branch,
  type ClockTime,
  type Command,
  type CommandInput,
  type CommandType,
  type Day,
  type Id,
  type Outcome,
  type Practitioner,
  type RuleContext,
  type Service,
} from '@hourwell/core';
import type { BusinessSetup } from '../../server/src/index';
import { Dice } from './Dice';

function byKey<Row extends { key: string }>(rows: Row[], key: string): Row {
  const row = rows.find((candidate) => candidate.key === key);
  if (!row) throw new Error(`The business file has nothing with the key "${key}"`);
  return row;
}

/** A business in memory that lives through planned events in time order, under the real rules. */
export class Simulation {
  readonly rows: Draft;
  readonly dice: Dice;
  readonly today: Day;
  /** The time of the event that is being played. */
  now = 0;
  /** Latest first. */
  private readonly events: { time: number; play: () => void }[] = [];

  constructor(
    readonly setup: BusinessSetup,
    readonly zone: string,
    readonly present: number,
    seed: number,
  ) {
    const { business, branches, services, practitioners } = setup;
    const defined = new RowStore();
    defined.merge({ businesses: [business], branches, services, practitioners });
    this.rows = new Draft(defined);
    this.dice = new Dice(seed);
    this.today = dayAt(present, zone);
  }

  branch(key: string): Branch {
    return byKey(this.setup.branches, key);
  }

  service(key: string): Service {
    return byKey(this.setup.services, key);
  }

  practitioner(key: string): Practitioner {
    return byKey(this.setup.practitioners, key);
  }

  newId(): Id {
    return this.dice.uuid();
  }

  /** Week 0 is this week. Its days run from 1, Monday, to 7. */
  dayOf(week: number, weekday: number): Day {
    return addDays(startOfWeek(this.today, 1), week * 7 + weekday - 1);
  }

  timeOf(day: Day, clock: ClockTime): number {
    return edgeAt(day, minuteOfClock(clock), this.zone);
  }

  /** Plans an event. One that would come after the present has not happened yet, and is dropped. */
  at(planned: number, play: () => void): void {
    const time = Math.max(planned, this.now);
    if (time > this.present) return;
    const place = this.events.findLastIndex((event) => event.time > time) + 1;
    this.events.splice(place, 0, { time, play });
  }

  playToPresent(): void {
    for (let event = this.events.pop(); event; event = this.events.pop()) {
      this.now = event.time;
      event.play();
    }
    this.now = this.present;
  }

  run<T extends CommandType>(actor: Practitioner, type: T, input: CommandInput<T>): void {
    const command = { type, input, key: this.newId() } as Command;
    const occasion = { business: this.setup.business, actor, receivedAt: this.now };
    this.keep(runCommand(this.rows, occasion, command));
  }

  asPlatform<Input>(rule: (context: RuleContext<null>, input: Input) => void, input: Input): void {
    const { now } = this;
    const seed = this.newId();
    const occasion = { business: this.setup.business, actor: null, now, receivedAt: now, seed };
    this.keep(decide(this.rows, occasion, (context) => rule(context, input)));
  }

  private keep(outcome: Outcome): void {
    if (!outcome.ok) throw new Refused(outcome.refusal);
    this.rows.apply(outcome.changes);
  }
}
