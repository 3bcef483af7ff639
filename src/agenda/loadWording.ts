import { t } from '@/i18n';
import { formatDay } from '@/lib/formatDays';
import { formatDuration } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import type { DayLoad } from './dayLoad';

/** "3 sessions" and "1 request", over any number of days. */
export function countPhrases(loads: DayLoad[]): string[] {
  return (['sessions', 'requests'] as const).flatMap((kind) => {
    const count = loads.reduce((sum, load) => sum + load[kind], 0);
    return count > 0 ? [t(`agenda.load.${kind}`, { count })] : [];
  });
}

export function loadPhrases(load: DayLoad): string[] {
  const counts = countPhrases([load]);
  if (load.standing !== 'open') {
    if (load.elsewhere > 0) counts.push(t('agenda.load.elsewhere', { count: load.elsewhere }));
    return [t(`agenda.load.${load.standing}`), ...counts];
  }
  if (counts.length === 0) counts.push(t('agenda.load.none'));
  if (load.fullness === 1) counts.push(t('agenda.load.full'));
  if (load.freeMinutes === 0) return counts;
  return [...counts, t('agenda.load.free', { length: formatDuration(load.freeMinutes) })];
}

export function spokenLoad(load: DayLoad, isToday: boolean): string {
  return spoken(
    formatDay(load.day, 'long'),
    isToday && t('dates.today'),
    ...loadPhrases(load),
    load.clashes > 0 && t('agenda.load.clashes', { count: load.clashes }),
  );
}
