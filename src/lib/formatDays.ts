import { daysBetween, weekdayOf, type Day, type DayRange } from '@hourwell/core';
import { i18n, t } from '@/i18n';
import type { dates } from '@/i18n/en/dates';

export type DayStyle = keyof typeof dates.styles;
type NameLength = 'long' | 'short';

/** 0 is Sunday. */
export function weekdayName(weekday: number, length: NameLength = 'long'): string {
  return t(`dates.weekdays.${length}`).split(' ')[weekday] ?? '';
}

function monthName(day: Day, length: NameLength): string {
  return t(`dates.months.${length}`).split(' ')[Number(day.slice(5, 7)) - 1] ?? '';
}

function yearOf(day: Day): string {
  return day.slice(0, 4);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

function translateDay(day: Day, style: DayStyle): string {
  const weekday = weekdayOf(day);
  return t(`dates.styles.${style}`, {
    wd: weekdayName(weekday, 'short'),
    weekday: weekdayName(weekday),
    date: dayOfMonth(day),
    mon: monthName(day, 'short'),
    month: monthName(day, 'long'),
    year: yearOf(day),
  });
}

// A day takes five i18next look-ups, and the Month view formats three months of days.
const formattedDays = new Map<string, string>();

/** "Thu 7 Jan" unless another style is named. */
export function formatDay(day: Day, style: DayStyle = 'short'): string {
  const cacheKey = `${i18n.language} ${style} ${day}`;
  const text = formattedDays.get(cacheKey) ?? translateDay(day, style);
  formattedDays.set(cacheKey, text);
  return text;
}

/** "Today", "Tomorrow" or "Yesterday"; otherwise the day, with its year if that is another. */
export function formatNearDay(day: Day, today: Day): string {
  const name = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, day) + 1];
  if (name) return t(`dates.${name}`);
  return formatDay(day, yearOf(day) === yearOf(today) ? 'short' : 'shortYear');
}

/** "14–20 Dec" or "25 Jan – 3 Feb". A range across New Year always names both years. */
export function formatDayRange(
  { from, to }: DayRange,
  style: 'date' | 'dateYear' = 'date',
): string {
  if (yearOf(from) !== yearOf(to))
    return `${formatDay(from, 'dateYear')} – ${formatDay(to, 'dateYear')}`;
  const last = formatDay(to, style);
  if (from === to) return last;
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return sameMonth ? `${dayOfMonth(from)}–${last}` : `${formatDay(from, 'date')} – ${last}`;
}
