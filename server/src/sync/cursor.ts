import type { Id } from '@hourwell/core';

/** How far a first load has come: its step, and the last id sent of that step. */
export interface LoadPosition {
  step: number;
  after?: Id;
}

export interface Cursor {
  epoch: string;
  /** The phone has everything up to this counter, or will have when its load ends. */
  version: number;
  load?: LoadPosition;
}

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const CURSOR = new RegExp(`^(${UUID})_(\\d{1,15})(?:_(\\d{1,6})_(${UUID})?)?$`);

export function writeCursor({ epoch, version, load }: Cursor): string {
  return [epoch, version, ...(load ? [load.step, load.after] : [])].join('_');
}

export function readCursor(text = ''): Cursor | undefined {
  const [, epoch, version, step, after] = CURSOR.exec(text) ?? [];
  if (!epoch) return undefined;
  return { epoch, version: Number(version), ...(step && { load: { step: Number(step), after } }) };
}
