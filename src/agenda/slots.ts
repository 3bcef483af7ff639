import {
  MINUTE_MS,
  SLOT_MINUTES,
  minuteAt,
  spanOfDay,
  timeAt,
  type Day,
  type Span,
} from '@hourwell/core';

export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export interface Slot extends Span {
  index: number;
  /** On the wall clock. */
  minute: number;
  /** The clocks have gone back, and show this time for the second time. */
  repeated: boolean;
  /** Set on the first slot after the clocks change. */
  clockChange: 'forward' | 'back' | null;
}

/** The half hours that really pass on a day: 48, or fewer or more when the clocks change. */
export function slotsOf(day: Day, zone: string): Slot[] {
  const span = spanOfDay(day, zone);
  return Array.from({ length: Math.ceil((span.end - span.start) / SLOT_MS) }, (_, index) => {
    const { start, end } = slotSpan(span, index);
    const minute = minuteAt(start, zone);
    const expected = index === 0 ? 0 : minuteAt(start - SLOT_MS, zone) + SLOT_MINUTES;
    const direction = minute > expected ? 'forward' : 'back';
    return {
      index,
      start,
      end,
      minute,
      repeated: timeAt(day, minute, zone) !== start,
      clockChange: minute === expected ? null : direction,
    };
  });
}

/** The slot with this index, or the nearest one that the day has. */
export function slotSpan(day: Span, index: number): Span {
  const start = Math.max(day.start, Math.min(day.start + index * SLOT_MS, day.end - SLOT_MS));
  return { start, end: start + SLOT_MS };
}

/** How many slots below the top of the day a moment lies. */
export function depthOf(day: Span, time: number): number {
  return (Math.max(day.start, Math.min(time, day.end)) - day.start) / SLOT_MS;
}

/** How a day is drawn: its span, and the height of each half hour. */
export interface Scale extends Span {
  slotHeight: number;
}

/** Where on the grid the day's part of a span lies. */
export function frameOf(scale: Scale, span: Span): { top: number; height: number } {
  const top = depthOf(scale, span.start) * scale.slotHeight;
  return { top, height: depthOf(scale, span.end) * scale.slotHeight - top };
}
