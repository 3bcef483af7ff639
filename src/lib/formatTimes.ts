import { DAY_MINUTES, MINUTE_MS, clockAt, dayAt, daysBetween, type Instant } from '@hourwell/core';
import { t } from '@/i18n';
import { formatDay, type DayStyle } from './formatDays';

/** As a row stores it, or in epoch milliseconds. */
type Moment = Instant | number;

const MAX_EXACT_MINUTES = 6 * 60;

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

/**
 * Like `formatRelative`, but consistent with the clock and calendar in `zone`: "in 1 h 45" for a
 * near moment, and "in 7 days" for any time on this weekday next week.
 */
export function formatRelativeInZone(moment: Moment, now: number, zone: string): string {
  const time = timeOf(moment);
  const minuteCount = Math.abs(Math.floor(time / MINUTE_MS) - Math.floor(now / MINUTE_MS));
  const dayCount = Math.abs(daysBetween(dayAt(now, zone), dayAt(time, zone)));
  const key = time > now ? 'dates.ahead' : 'dates.ago';
  if (dayCount >= 2) return t(key, { span: t('dates.days', { count: dayCount }) });
  if (minuteCount === 0 || minuteCount > MAX_EXACT_MINUTES) return formatRelative(time, now);
  return t(key, { span: formatDuration(minuteCount) });
}

/** "Vancouver time" for America/Vancouver. */
export function formatZone(zone: string): string {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return t('dates.zone', { city });
}
