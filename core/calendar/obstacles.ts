import type { MessageParams, Refusal, Warning } from '../commands/refusals';
import { refusal, warning } from '../commands/refuse';
import type { Id } from '../ids';
import { limits } from '../limits';
import { MINUTE_MS, addMonths, type Day, type DayRange } from '../time/days';
import { contains, overlaps, widen, type Span } from '../time/spans';
import { clockAt, dayAt } from '../time/zones';
import type { Diary, OpenTime, Taken } from './diary';

/** The days that can be booked now: today until three calendar months ahead, at the branch. */
export function bookingWindow(now: number, zone: string): DayRange {
  const today = dayAt(now, zone);
  return { from: today, to: addMonths(today, limits.bookingMonths) };
}

export function whyDayIsRefused(day: Day, now: number, zone: string): Refusal | null {
  const { from, to } = bookingWindow(now, zone);
  if (day < from) return refusal('beforeToday');
  return day > to ? refusal('tooFarAhead', { day: to }) : null;
}

function clockRange({ start, end }: Span, zone: string): MessageParams {
  return { start: clockAt(start, zone), end: clockAt(end, zone).replace('00:00', '24:00') };
}

export function isOpen(diary: OpenTime, span: Span): boolean {
  return diary.open.some((open) => contains(open, span));
}

export function whyClosed(diary: OpenTime, span: Span): Refusal | null {
  if (isOpen(diary, span)) return null;
  const leave = diary.leaves.find((closed) => overlaps(closed, span));
  if (leave) {
    const day = dayAt(Math.max(span.start, leave.start), diary.zone);
    return refusal('onLeave', { day, reason: leave.row.reason });
  }
  const block = diary.blocks.find((closed) => overlaps(closed, span));
  return block ? refusal('blocked', clockRange(block, diary.zone)) : refusal('outsideHours');
}

/** The booking that already holds part of the span, other than the one being placed. */
export function holderOf(diary: Diary, span: Span, movingId?: Id): Taken | undefined {
  return diary.taken.find(
    (other) => other.id !== movingId && !other.completed && overlaps(other, span),
  );
}

export function whyTaken(diary: Diary, span: Span, movingId?: Id): Refusal | null {
  const holder = holderOf(diary, span, movingId);
  return holder ? refusal('overlap', clockRange(holder, diary.zone)) : null;
}

/** The other bookings that overlap the span or leave less than the buffer to it. */
export function closeNeighbours(
  diary: Diary,
  span: Span,
  bufferMinutes: number,
  movingId?: Id,
): Taken[] {
  const reach = widen(span, bufferMinutes * MINUTE_MS);
  return diary.taken.filter((other) => other.id !== movingId && overlaps(other, reach));
}

export function neighbourWarnings(
  diary: Diary,
  span: Span,
  bufferMinutes: number,
  movingId?: Id,
): Warning[] {
  const neighbours = closeNeighbours(diary, span, bufferMinutes, movingId);
  const overlapped = neighbours.find((other) => overlaps(other, span));
  const near = neighbours.find((other) => !overlaps(other, span));
  const warnings: Warning[] = [];
  if (overlapped) warnings.push(warning('overlapsCompleted', clockRange(overlapped, diary.zone)));
  if (near)
    warnings.push(warning('buffer', { minutes: bufferMinutes, ...clockRange(near, diary.zone) }));
  return warnings;
}
