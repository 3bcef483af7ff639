import { asSeen, type Appointment, type Instant } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/formatTimes';
import { useAct } from '../sync/useAct';
import { useSessionNames } from './useSessionNames';

/** Accepts a request for another time than it asked for, and says whether that went through. */
export function useAcceptAt(request: Appointment): (start: Instant) => boolean {
  const { t } = useTranslation();
  const act = useAct();
  const { zone } = useSessionNames(request);
  return (start) =>
    act(
      { type: 'accept', input: { ...asSeen(request), start } },
      { done: t('tracking.done.acceptedFor', { when: formatMoment(start, zone) }) },
    );
}
