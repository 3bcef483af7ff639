import { deskOf } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { strandedBookings } from '@/clashes/decisions';
import { formatDay } from '@/lib/formatDays';
import { formatClock } from '@/lib/formatTimes';
import { useNow } from '@/lib/useNow';
import { usePreview } from '@/stores/useCommands';
import { useRowReader } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Notice } from '../Notice';
import { ClashSheet } from './ClashSheet';
import type { ClosingChange } from './useSaveDecisions';

interface ClashNoticeProps extends ClosingChange {
  /** What a repeating change covers: "8 Thursdays". */
  lead?: string;
}

/** Warns of the bookings that a change would strand. Saving without opening it keeps them all. */
export function ClashNotice({ lead, onSaved, ...change }: ClashNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [reviewing, setReviewing] = useState(false);
  const rows = useRowReader();
  const bookings = strandedBookings(
    rows,
    usePreview(change.intents).rows,
    useDesk().desk,
    useNow(),
  );
  const [first] = bookings;
  if (!first) return null;

  const count = bookings.length;
  const single = count === 1;
  const words = {
    count,
    day: formatDay(first.day, 'date'),
    clock: formatClock(first.start, deskOf(rows, first).branch.timezone),
  };

  function finish(): void {
    setReviewing(false);
    onSaved();
  }

  return (
    <>
      <Notice
        tone="warning"
        text={
          lead
            ? t('clashes.notice.inSeries', { ...words, lead })
            : t(`clashes.notice.${single ? 'single' : 'several'}`, words)
        }
        action={{
          label: t(`clashes.notice.${single ? 'move' : 'review'}`),
          onPress: () => setReviewing(true),
        }}
      />
      {reviewing && (
        <ClashSheet
          change={{ ...change, onSaved: finish }}
          bookings={bookings}
          atFirst={single ? 'move' : 'keep'}
          onClose={() => setReviewing(false)}
        />
      )}
    </>
  );
}
