import type { z } from 'zod';
import { limits } from '../limits';
import type { RowReader } from '../rows/reader';
import type { Instant } from '../time/clock';
import { DAY_MS } from '../time/days';
import { commands, type CommandSpec } from './catalog';
import { parseOrRefuse } from './refuse';
import { decide, type Occasion, type Outcome } from './rule';

export type CommandType = keyof typeof commands;
export type CommandInput<T extends CommandType> = z.input<(typeof commands)[T]['schema']>;

/** What a screen asks for. */
export type Intent = { [T in CommandType]: { type: T; input: CommandInput<T> } }[CommandType];

/** An intent as it is queued and sent. Its `key` travels as the Idempotency-Key. */
export type Command = Intent & { key: string; madeAt?: Instant };

/** A queued command counts from when it was made, unless that is in the future or too long ago. */
function effectiveTime(madeAt: Instant | undefined, receivedAt: number): number {
  const made = madeAt ? Date.parse(madeAt) : receivedAt;
  return made <= receivedAt && receivedAt - made <= limits.queuedDays * DAY_MS ? made : receivedAt;
}

/** Decides a practitioner's command, the same way on the phone and on the server. */
export function runCommand(
  rows: RowReader,
  { business, actor, receivedAt }: Pick<Occasion, 'business' | 'actor' | 'receivedAt'>,
  command: Command,
): Outcome {
  const { schema, rule } = commands[command.type] as CommandSpec;
  const now = effectiveTime(command.madeAt, receivedAt);
  const occasion = { business, actor, now, receivedAt, seed: `${actor.id} ${command.key}` };
  return decide(rows, occasion, (context) => rule(context, parseOrRefuse(schema, command.input)));
}

export interface CommandRequest {
  method: CommandSpec['method'];
  path: string;
  body: Record<string, unknown>;
}

/** The HTTP request that carries a command. */
export function requestFor({ type, input, madeAt }: Intent & { madeAt?: Instant }): CommandRequest {
  const body: Record<string, unknown> = { ...input, madeAt };
  const path = commands[type].path.replace(/:(\w+)/g, (_, field: string) => {
    const value = encodeURIComponent(String(body[field]));
    delete body[field];
    return value;
  });
  return { method: commands[type].method, path, body };
}
