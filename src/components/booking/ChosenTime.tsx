import { dayAt, undoOfOverrides, type Span, type TimeCheck, type TimeSearch } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canBeOpened, openingOf } from '@/booking/openings';
import { describeRefusal, describeWarning } from '@/lib/describe';
import { formatDay } from '@/lib/formatDays';
import { formatClockRange, formatDuration } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useServices } from '@/services/services';
import { useBusiness } from '@/stores/useRows';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { Notice } from '../Notice';
import { useAct } from '../sync/useAct';

interface ChosenTimeProps {
  search: TimeSearch;
  span: Span | null;
  check: TimeCheck;
  mayOpenTime: boolean;
}

/** What confirming a time would mean: when it ends, and what is in its way or worth a look. */
export function ChosenTime({
  search,
  span,
  check: { refusal, warnings },
  mayOpenTime,
}: ChosenTimeProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { newId } = useServices();
  const act = useAct();
  const zone = search.branch.timezone;
  const when = span
    ? dotted(formatDay(dayAt(span.start, zone)), formatClockRange(span, zone))
    : t('timePicker.unchosen');

  function makeAvailable(closed: Span): void {
    act(openingOf(newId(), search, closed), {
      done: t('timePicker.madeAvailable', { when }),
      undo: ([changes = {}], before) => ({
        type: 'restoreOverrides',
        input: undoOfOverrides(before, changes),
      }),
    });
  }

  return (
    <>
      {refusal && (
        <Notice
          tone="error"
          text={describeRefusal(refusal, currency)}
          action={
            span && mayOpenTime && canBeOpened(refusal)
              ? { label: t('timePicker.makeAvailable'), onPress: () => makeAvailable(span) }
              : undefined
          }
        />
      )}
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          text={warnings.map((warning) => describeWarning(warning, currency)).join('\n')}
        />
      )}
      <Cluster spread aria-live="polite">
        <AppText kind="strong" tone={span ? 'strong' : 'soft'}>
          {when}
        </AppText>
        <AppText kind="caption" tone="soft">
          {formatDuration(search.durationMin)}
        </AppText>
      </Cluster>
    </>
  );
}
