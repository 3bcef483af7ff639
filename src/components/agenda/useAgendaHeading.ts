import type { Day } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { monthAround } from '@/agenda/calendarPages';
import { countPhrases, loadPhrases } from '@/agenda/loadWording';
import { formatDay } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import type { AgendaView } from '@/stores/selectionStore';
import { useDayLoads } from './useDayLoads';

/** The header's margins and its two buttons. */
const RESERVED_WIDTH = 136;
const PHRASE_WIDTH = 78;

/** The title of a view, and its summary line. */
export function useAgendaHeading(
  view: AgendaView,
  day: Day,
  today: Day,
): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const loads = useDayLoads(view === 'month' ? monthAround(day) : { from: day, to: day });
  // The subtitle is cut to one line, since a second line would move the controls between taps.
  const maxPhrases = Math.max(1, Math.floor((width - RESERVED_WIDTH) / (PHRASE_WIDTH * fontScale)));

  function formatSubtitle(phrases: string[]): string {
    const year = day.slice(0, 4);
    return dotted(...(today.startsWith(year) ? phrases : [year, ...phrases]).slice(0, maxPhrases));
  }

  if (view === 'list') {
    return {
      title: t('places.agenda'),
      subtitle: formatDay(today, maxPhrases > 1 ? 'long' : 'short'),
    };
  }
  if (view === 'day') {
    return { title: formatDay(day), subtitle: formatSubtitle(loads.flatMap(loadPhrases)) };
  }
  const counts = countPhrases(loads);
  return {
    title: formatDay(day, 'month'),
    subtitle: formatSubtitle(counts.length > 0 ? counts : [t('agenda.load.none')]),
  };
}
