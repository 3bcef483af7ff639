import {
  toInstant,
  type Changes,
  type CommandInput,
  type Id,
  type Instant,
  type Intent,
} from '@hourwell/core';
import type { Queued } from '@/db/AccountCache';
import { names } from './replay';

type Input = Intent['input'];

/** The appointment that a command puts on the agenda, and the time if the command names one. */
export function placementOf({ type, input }: Intent): { id: Id; start?: Instant } | null {
  if (type !== 'book' && type !== 'move' && type !== 'accept') return null;
  return { id: input.id, start: input.start ? toInstant(Date.parse(input.start)) : undefined };
}

/** What the command's author saw, if the command says so. */
export function expectationOf({ input }: Intent): CommandInput<'complete'>['expect'] {
  return 'expect' in input ? input.expect : undefined;
}

export function withInput(queued: Queued, fields: Partial<Input>): Queued {
  const input = { ...queued.command.input, ...fields };
  return { ...queued, command: { ...queued.command, input } as Queued['command'] };
}

/** Where the user last put an appointment, among these commands. */
export function lastStartOf(id: Id, queue: Queued[]): Instant | undefined {
  return queue
    .map(({ command }) => placementOf(command))
    .filter((placement) => placement?.id === id && placement.start)
    .pop()?.start;
}

/**
 * Brings a waiting command into line with the mended one that it follows. It expected the time or
 * total that the user has just replaced, and a later move would undo the time just chosen.
 */
export function followMend(waiting: Queued, mended: Intent, changes: Changes): Queued {
  const placed = changes.appointments?.find(({ id }) => id === placementOf(mended)?.id);
  const start = placed && names(waiting, placed.id) ? placed.start : undefined;
  const total = changes.invoices?.find(({ id }) => names(waiting, id))?.total;
  const expect = expectationOf(waiting.command);
  return withInput(waiting, {
    ...(start && placementOf(waiting.command)?.start && { start }),
    ...(expect && {
      expect: {
        ...expect,
        ...(start && expect.start && { start }),
        ...(total !== undefined && expect.total !== undefined && { total }),
      },
    }),
  });
}
