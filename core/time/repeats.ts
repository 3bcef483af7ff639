import { z } from 'zod';
import { dayField, makeOmittable, weekdayField } from '../fields';
import { DAY_MINUTES } from './clock';
import { daysBetween, eachDay, startOfWeek, weekdayOf, type Day } from './days';
import type { Span } from './spans';
import { dayAt, edgeAt, minuteAt } from './zones';

export const repeatSchema = z.object({
  everyWeeks: z.literal([1, 2]),
  until: dayField,
  /** The first day's own weekday when left out. */
  weekdays: makeOmittable(z.array(weekdayField).min(1).max(7)),
});
export type Repeat = z.output<typeof repeatSchema>;

/** The days on which something repeats. The first day is always one of them. */
export function repeatDays(first: Day, repeat: Repeat, weekStartsOn: number): Day[] {
  const weekdays = repeat.weekdays ?? [weekdayOf(first)];
  const firstWeek = startOfWeek(first, weekStartsOn);
  return eachDay({ from: first, to: repeat.until }).filter((day) => {
    const week = Math.floor(daysBetween(firstWeek, day) / 7);
    return day === first || (week % repeat.everyWeeks === 0 && weekdays.includes(weekdayOf(day)));
  });
}

/** The same clock times, starting on another day. Empty if a clock change skips all of them. */
export function sameClockOn(day: Day, span: Span, zone: string): Span {
  const firstDay = dayAt(span.start, zone);
  if (day === firstDay) return span;
  const nights = daysBetween(firstDay, dayAt(span.end, zone));
  return {
    start: edgeAt(day, minuteAt(span.start, zone), zone),
    end: edgeAt(day, nights * DAY_MINUTES + minuteAt(span.end, zone), zone),
  };
}
