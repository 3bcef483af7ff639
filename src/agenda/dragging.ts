import {
  MINUTE_MS,
  allows,
  deskOf,
  extentOf,
  freeTimesOn,
  subtractSpans,
  type Appointment,
  type RowReader,
  type SlotOverride,
  type Span,
  type Spanning,
} from '@hourwell/core';
import type { DayPlan, Session } from './dayPlan';
import type { Lane } from './lanes';
import { SLOT_MS, slotSpan } from './slots';

/** A place on the grid: slots from its top, and the share of its width from its left. */
export interface GridPoint {
  depth: number;
  across: number;
}

export function sessionAt(plan: DayPlan, { depth, across }: GridPoint): (Session & Lane) | null {
  const time = plan.start + depth * SLOT_MS;
  const card = plan.cards.find(
    ({ start, end, left, width }) =>
      start <= time && time < end && left <= across && across <= left + width,
  );
  return card?.kind === 'session' ? card : null;
}

/** The block, or else the opening, that covers a moment. */
export function overrideAt(plan: DayPlan, time: number): Spanning<SlotOverride> | undefined {
  return [...plan.blocks, ...plan.openings].find(({ start, end }) => start <= time && time < end);
}

/** From the slot that was held to the one under the finger, in either direction. */
export function stretchedSpan(day: Span, heldSlot: number, reachedSlot: number): Span {
  return extentOf([slotSpan(day, heldSlot), slotSpan(day, reachedSlot)]);
}

export type Edge = keyof Span;

/** Puts one edge on a line of the grid. It stays on the day, and half an hour from the other. */
export function withEdgeAt(day: Span, span: Span, edge: Edge, line: number): Span {
  return edge === 'start'
    ? { start: Math.min(slotSpan(day, line).start, span.end - SLOT_MS), end: span.end }
    : { start: span.start, end: Math.max(slotSpan(day, line - 1).end, span.start + SLOT_MS) };
}

/** Where a card starts after moving some slots. One from the night before may stay above the top. */
export function droppedSlot(plan: DayPlan, fromSlot: number, steps: number): number {
  return Math.max(Math.min(0, fromSlot), Math.min(fromSlot + steps, plan.slots.length - 1));
}

/** Each place on a day to which an appointment can be moved. */
export function fittingTimes(
  rows: RowReader,
  plan: DayPlan,
  appointment: Appointment,
  now: number,
): Span[] {
  const search = {
    ...deskOf(rows, appointment),
    durationMin: (Date.parse(appointment.end) - Date.parse(appointment.start)) / MINUTE_MS,
    bufferMinutes: 0,
    now,
    movingId: appointment.id,
  };
  return allows(appointment, 'move') ? freeTimesOn(rows, search, plan.day) : [];
}

/** The parts of a day that an appointment cannot be moved into, gaps too short for it included. */
export function barredSpans(
  rows: RowReader,
  plan: DayPlan,
  appointment: Appointment,
  now: number,
): Span[] {
  return subtractSpans([plan], fittingTimes(rows, plan, appointment, now));
}
