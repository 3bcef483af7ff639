import {
  MINUTE_MS,
  clipSpans,
  eachDay,
  holdsTime,
  overlaps,
  readDiary,
  spanOf,
  spanOfDay,
  spanOfDays,
  subtractSpans,
  totalLength,
  type Day,
  type DayRange,
  type Desk,
  type Diary,
  type RowReader,
  type Span,
} from '@hourwell/core';
import { SLOT_MS, depthOf } from './slots';

export type DayStanding = 'open' | 'closed' | 'blocked' | 'leave';

/** How full one day is at one branch. */
export interface DayLoad {
  day: Day;
  standing: DayStanding;
  /** Neither requests nor cancelled sessions are among them. */
  sessions: number;
  requests: number;
  /** Bookings at other branches. */
  elsewhere: number;
  /** Bookings in closed time that have not ended yet. */
  clashes: number;
  /** Open, unbooked and still to come. */
  freeMinutes: number;
  /** The booked share of the open time, from 0 to 1. */
  fullness: number;
}

function standingOf(diary: Diary, day: Span): DayStanding {
  const has = (spans: Span[]): boolean => clipSpans(spans, day).length > 0;
  if (has(diary.leaves)) return 'leave';
  if (has(diary.open)) return 'open';
  const blockedThroughout = subtractSpans([day], diary.blocks).length === 0;
  return blockedThroughout || has(diary.hours) || has(diary.openings) ? 'blocked' : 'closed';
}

export function loadsOf(rows: RowReader, desk: Desk, days: DayRange, now: number): DayLoad[] {
  const { id: here, timezone } = desk.branch;
  const diary = readDiary(rows, desk, days);
  const bookings = rows
    .during('appointments', desk.practitionerId, spanOfDays(days, timezone))
    .filter(({ branchId, status }) => branchId === here && status !== 'cancelled');

  return eachDay(days).map((day) => {
    const span = spanOfDay(day, timezone);
    const booked = bookings.filter((booking) => booking.day === day);
    const requests = booked.filter(({ status }) => status === 'pending').length;
    const open = clipSpans(diary.open, span);
    const closed = subtractSpans([span], open);
    const free = subtractSpans(open, clipSpans(diary.taken, span));
    const coming = { start: span.start + Math.ceil(depthOf(span, now)) * SLOT_MS, end: span.end };
    return {
      day,
      standing: standingOf(diary, span),
      sessions: booked.length - requests,
      requests,
      elsewhere: diary.taken.filter(
        ({ branchId, start }) => branchId !== here && span.start <= start && start < span.end,
      ).length,
      clashes: booked
        .filter(({ status }) => holdsTime(status))
        .map(spanOf)
        .filter((booking) => booking.end > now && closed.some((gap) => overlaps(gap, booking)))
        .length,
      freeMinutes: totalLength(clipSpans(free, coming)) / MINUTE_MS,
      fullness: open.length > 0 ? 1 - totalLength(free) / totalLength(open) : 0,
    };
  });
}
