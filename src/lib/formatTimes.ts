import { DAY_MINUTES, MINUTE_MS, clockAt, dayAt, type Instant } from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay, type DayStyle } from './formatDays';

/** As a row stores it, or in epoch milliseconds. */
type Moment = Instant | number;

function timeOf(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function formatClock(moment: Moment, zone: string): string {
  return clockAt(timeOf(moment), zone);
}

/** "10:30–12:00". A range that ends at midnight ends at 24:00. */
export function formatClockRange(
  { start, end }: { start: Moment; end: Moment },
  zone: string,
): string {
  const until = formatClock(end, zone);
  return `${formatClock(start, zone)}–${until === '00:00' ? '24:00' : until}`;
}

/** "Thu 7 Jan, 10:30". */
export function formatMoment(moment: Moment, zone: string, style: DayStyle = 'short'): string {
  const day = formatDay(dayAt(timeOf(moment), zone), style);
  return t('dates.dayAndClock', { day, clock: formatClock(moment, zone) });
}

/** "30 min", "2 h" or "1 h 30". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('dates.minutes', { minutes });
  if (minutes === 0) return t('dates.hours', { hours });
  return t('dates.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** A length of time in its largest whole unit: "5 min", "26 h", "3 days". */
export function formatRoughly(milliseconds: number): string {
  const minutes = Math.floor(Math.abs(milliseconds) / MINUTE_MS);
  if (minutes < 60) return t('dates.minutes', { minutes });
  if (minutes < 2 * DAY_MINUTES) return t('dates.hours', { hours: Math.floor(minutes / 60) });
  return t('dates.days', { count: Math.floor(minutes / DAY_MINUTES) });
}

/** "5 min ago", "just now" or "in 3 days". */
export function formatRelative(moment: Moment, now: number): string {
  const ahead = timeOf(moment) - now;
  if (Math.abs(ahead) < MINUTE_MS) return t('dates.justNow');
  return t(ahead > 0 ? 'dates.ahead' : 'dates.ago', { span: formatRoughly(ahead) });
}
