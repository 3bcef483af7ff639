import type { Day } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { monthAround } from '@/agenda/calendarPages';
import { countPhrases, loadPhrases } from '@/agenda/loadWording';
import { formatDay } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import type { AgendaView } from '@/stores/selectionStore';
import { useDayLoads } from './useDayLoads';

/** On a narrow screen the line breaks between its phrases, not within one. */
function unbroken(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}

/** The title of a view, and the line that sums it up. */
export function useAgendaHeading(
  view: AgendaView,
  day: Day,
  today: Day,
): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const loads = useDayLoads(view === 'month' ? monthAround(day) : { from: day, to: day });
  if (view === 'list') return { title: t('places.agenda'), subtitle: formatDay(today, 'long') };

  const year = day.slice(0, 4);
  const otherYear = !today.startsWith(year) && year;
  if (view === 'day')
    return {
      title: formatDay(day),
      subtitle: dotted(otherYear, ...loads.flatMap(loadPhrases).map(unbroken)),
    };
  const counts = dotted(...countPhrases(loads)) || t('agenda.load.none');
  return { title: formatDay(day, 'month'), subtitle: dotted(otherYear, counts) };
}
