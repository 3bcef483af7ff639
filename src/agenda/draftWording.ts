import {
  MINUTE_MS,
  daysOfSpan,
  spanOfDays,
  weekdayOf,
  type Day,
  type Repeat,
  type Span,
} from '@hourwell/core';
import { weekdaysFrom } from '@/hours/week';
import { t } from '@/i18n';
import { formatDay, formatDayRange, weekdayName } from '@/lib/formatDays';
import { formatClockRange, formatDuration } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { sameSpan, type TimeDraft } from './timeDraft';

function everyWeekday(weekday: number): string {
  return t('blocking.everyWeekday').split(' ')[weekday] ?? '';
}

function coversWholeDays(span: Span, zone: string): boolean {
  return sameSpan(span, spanOfDays(daysOfSpan(span, zone), zone));
}

/** "14:00–15:30", "the whole day" or "7–9 Jan", to go within a sentence. */
export function describeSpan(span: Span, zone: string): string {
  const days = daysOfSpan(span, zone);
  if (days.from !== days.to) return formatDayRange(days);
  return coversWholeDays(span, zone) ? t('blocking.what.wholeDay') : formatClockRange(span, zone);
}

/** "14:00–15:30 · 1 h 30", "Whole day" or "7–9 Jan". */
export function captionOfSpan(span: Span, zone: string): string {
  const days = daysOfSpan(span, zone);
  if (days.from !== days.to) return formatDayRange(days);
  if (coversWholeDays(span, zone)) return t('blocking.shortcuts.wholeDay');
  return dotted(formatClockRange(span, zone), formatDuration((span.end - span.start) / MINUTE_MS));
}

/** "8 Thursdays", or "24 days" when they fall on several weekdays. */
export function describeDays(days: Day[]): string {
  const [weekday, another] = Array.from(new Set(days.map(weekdayOf)));
  const count = days.length;
  if (weekday === undefined || another !== undefined || count === 1)
    return t('dates.days', { count });
  return t('blocking.what.weekdays', { count, weekdays: everyWeekday(weekday) });
}

function describeWeekdays(weekdays: number[], weekStartsOn: number): string {
  const week = weekdaysFrom(weekStartsOn);
  const chosen = week.filter((weekday) => weekdays.includes(weekday));
  if (chosen.length === week.length) return t('blocking.repeat.everyDay');
  if (chosen.length === 1) return chosen.map(everyWeekday).join();
  const names = chosen.map((weekday) => weekdayName(weekday, 'short'));
  const inARow = chosen.length > 2 && week.join().includes(chosen.join());
  return inARow ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** "Thursdays until 25 Feb" or "Mon–Fri, fortnightly until 7 Jan 2028". */
export function describeRepeat(repeat: Repeat | null, first: Day, weekStartsOn: number): string {
  if (!repeat) return t('blocking.repeat.never');
  const sameYear = repeat.until.slice(0, 4) === first.slice(0, 4);
  return t(`blocking.repeat.${repeat.everyWeeks === 1 ? 'weekly' : 'fortnightly'}Until`, {
    days: describeWeekdays(repeat.weekdays ?? [weekdayOf(first)], weekStartsOn),
    until: formatDay(repeat.until, sameYear ? 'date' : 'dateYear'),
  });
}

/** "12:00–13:00 on 40 days". Without its times it would read as 40 whole days. */
function describeOccurrences(span: Span, days: Day[], zone: string): string {
  if (coversWholeDays(span, zone)) return describeDays(days);
  return t('blocking.what.timesOnDays', {
    times: formatClockRange(span, zone),
    days: describeDays(days),
  });
}

/** What a draft changes, for its button and its toast. */
export function describeDraft({ span, following }: TimeDraft, days: Day[], zone: string): string {
  if (days.length > 1) return describeOccurrences(span, days, zone);
  const what = describeSpan(span, zone);
  return following ? t('blocking.what.andFollowing', { what }) : what;
}

export function readyLabels(): string[] {
  const names = ['lunch', 'supervision', 'admin', 'travel'] as const;
  return names.map((name) => t(`blocking.labels.${name}`));
}
