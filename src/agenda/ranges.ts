import {
  DAY_MINUTES,
  addDays,
  clockAt,
  daysOfSpan,
  edgeAt,
  minuteAt,
  minuteOfClock,
  clockOfMinute,
  sameClockOn,
  spanOfDay,
  spanOfDays,
  type ClockTime,
  type Day,
  type Span,
} from '@hourwell/core';
import { MORNING, type DayPlan, type PlannedSlot } from './dayPlan';
import { SLOT_MS, depthOf, slotSpan } from './slots';

export type Shortcut = 'restOfToday' | 'wholeDay' | 'severalDays';

export function shortcutsOn(day: Day, zone: string, now: number): [Shortcut, Span][] {
  const whole = spanOfDay(day, zone);
  const always: [Shortcut, Span][] = [
    ['wholeDay', whole],
    ['severalDays', spanOfDays({ from: day, to: addDays(day, 1) }, zone)],
  ];
  if (now < whole.start || now >= whole.end) return always;
  const { start } = slotSpan(whole, Math.floor(depthOf(whole, now)));
  return [['restOfToday', { start, end: whole.end }], ...always];
}

/** A span as its fields show it. One that ends at midnight ends at 24:00 of the day before. */
export interface WallRange {
  from: Day;
  start: ClockTime;
  to: Day;
  end: ClockTime;
}

export function wallRangeOf(span: Span, zone: string): WallRange {
  const days = daysOfSpan(span, zone);
  const endsDay = span.end === spanOfDays(days, zone).end;
  const end = clockOfMinute(endsDay ? DAY_MINUTES : minuteAt(span.end, zone));
  return { ...days, start: clockAt(span.start, zone), end };
}

/** Changes fields of a span. A start that passes the end takes the end along. */
export function withWallRange(span: Span, change: Partial<WallRange>, zone: string): Span {
  const wall = { ...wallRangeOf(span, zone), ...change };
  // An edge that was not touched stays exact, even within an hour that comes twice.
  const movesStart = Boolean(change.from ?? change.start);
  const start = movesStart ? edgeAt(wall.from, minuteOfClock(wall.start), zone) : span.start;
  const end = movesStart ? span.end : edgeAt(wall.to, minuteOfClock(wall.end), zone);
  if (start < end) return { start, end };
  if (change.from) return sameClockOn(change.from, span, zone);
  return { start, end: Math.min(start + span.end - span.start, spanOfDay(wall.from, zone).end) };
}

/** An hour from a slot, or half of one where time of another kind follows. */
export function hourFrom(plan: DayPlan, { index, state, start, end }: PlannedSlot): Span {
  return { start, end: plan.slots[index + 1]?.state === state ? end + SLOT_MS : end };
}

/** What the button selects for a start: the next free hour, a blocked day, or a daytime hour. */
export function suggestedSpan(plan: DayPlan, now: number): Span {
  if (plan.open.length === 0 && plan.blocks.length > 0) return plan;
  const free = plan.slots.filter(({ state }) => state === 'free');
  const daytime = plan.slots.filter(
    ({ state, minute }) => state === 'outside' && minute >= MORNING,
  );
  const slots = [...free, ...daytime];
  const slot = slots.find(({ start }) => start >= now) ?? slots[0];
  return slot ? hourFrom(plan, slot) : plan;
}
