import { listRows, type Appointment, type Id, type Table } from '@hourwell/core';
import { placementOf } from './mending';
import type { Replay, Step } from './replay';

export type UnsentMark = 'pending' | 'failed';
export type SyncState = 'synced' | UnsentMark;

/** A booking or move as the user made it, which the rules no longer admit. It holds no time. */
export interface Unplaced {
  appointment: Appointment;
  mark: UnsentMark;
  /** The command to look at. */
  key: string;
}

export function markKey(table: Table, id: Id): string {
  return `${table} ${id}`;
}

/** The rows that unsent commands change, by `markKey`. */
export function marksOf(steps: Step[]): Map<string, UnsentMark> {
  const marks = new Map<string, UnsentMark>();
  for (const { queued, outcome } of steps) {
    for (const { table, row } of listRows(outcome.ok ? outcome.changes : queued.made)) {
      const key = markKey(table, row.id);
      if (marks.get(key) !== 'failed') marks.set(key, queued.refusal ? 'failed' : 'pending');
    }
  }
  return marks;
}

export function unplacedOf({ rows, steps }: Replay): Unplaced[] {
  const unplaced = new Map<Id, Unplaced>();
  for (const { queued, outcome } of steps) {
    if (outcome.ok) continue;
    for (const appointment of queued.made.appointments ?? []) {
      const earlier = unplaced.get(appointment.id);
      if (!earlier && !placementOf(queued.command)?.start) continue;
      const mark = queued.refusal ? 'failed' : 'pending';
      unplaced.set(appointment.id, { mark, key: queued.command.key, ...earlier, appointment });
    }
  }
  // A command whose reply was lost stops passing once its own effect is among the rows.
  return Array.from(unplaced.values()).filter(
    ({ appointment }) => rows.get('appointments', appointment.id)?.start !== appointment.start,
  );
}
