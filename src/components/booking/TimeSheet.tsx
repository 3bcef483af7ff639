import {
  bookingWindow,
  comingTimesOn,
  refusal as refusalOf,
  searchFor,
  spanFrom,
  toInstant,
  type Appointment,
  type Instant,
  type Refusal,
  type RowReader,
} from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { checkNewStart } from '@/booking/moves';
import { nearestWithin, slotAt, startOf, suggestedTimes, type Slot } from '@/booking/slots';
import { describeRefusal } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useNow } from '@/lib/useNow';
import { useBusiness, useRowReader } from '@/stores/useRows';
import { Button, type Action } from '../Button';
import { Chip } from '../Chip';
import { Cluster } from '../Cluster';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../sheets/Sheet';
import { ChosenTime } from './ChosenTime';
import { FreeDays } from './FreeDays';
import { StartTimes } from './StartTimes';

const SUGGESTIONS = 4;
const NARROWEST_SUGGESTION = 140;

interface TimeSheetProps {
  /** Saved or not, at the time that it has or was meant to have. */
  session: Appointment;
  title: string;
  confirmLabel: string;
  /** Why it needs another time. */
  refusal?: Refusal | null;
  otherAction?: Action;
  /** The calendar as it will be after changes that are not saved yet. */
  plannedRows?: RowReader;
  onPick: (start: Instant) => void;
  onClose: () => void;
}

/** Picks another time for a session. What then happens is up to the caller. */
export function TimeSheet({
  session,
  title,
  confirmLabel,
  refusal,
  otherAction,
  plannedRows,
  onPick,
  onClose,
}: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const savedRows = useRowReader();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const rows = plannedRows ?? savedRows;
  const search = searchFor(rows, session, business, now);
  const zone = search.branch.timezone;
  const bookable = bookingWindow(now, zone);
  const oldStart = Date.parse(session.start);
  const suggestions = suggestedTimes(rows, search, oldStart, SUGGESTIONS);

  const [slot, setSlot] = useState<Slot>(() => {
    const firstOffer = suggestions.find(({ day }) => day >= session.day);
    return { day: firstOffer?.day ?? nearestWithin(bookable, session.day), clock: null };
  });
  const start = startOf(slot, zone);
  const isNew = start !== null && start !== oldStart;
  const check =
    start === null
      ? { refusal: slot.clock ? refusalOf('notAvailable') : null, warnings: [] }
      : checkNewStart({ rows, business, now }, session, start);
  // Once what refused it is gone, the time first asked for is a fair answer too.
  const answer = start !== null && (isNew || refusal) && !check.refusal ? toInstant(start) : null;

  return (
    <Sheet
      title={title}
      subtitle={dotted(rows.get('clients', session.clientId)?.name, formatMoment(oldStart, zone))}
      onClose={onClose}
      footer={
        <>
          <ChosenTime
            search={search}
            span={start === null ? null : spanFrom(session, start)}
            check={check}
            mayOpenTime={!plannedRows}
          />
          <Cluster>
            {otherAction && <Button grow kind="secondary" {...otherAction} />}
            <Button
              grow
              label={confirmLabel}
              disabled={!answer}
              onPress={() => answer && onPick(answer)}
            />
          </Cluster>
        </>
      }
    >
      {refusal && <Notice tone="error" text={describeRefusal(refusal, business.currency)} />}
      {suggestions.length > 0 && (
        <>
          <SectionLabel flush title={t('timePicker.nearest')} />
          <Cluster role="radiogroup" aria-label={t('timePicker.nearest')}>
            {suggestions.map((time) => (
              <Chip
                key={time.start}
                role="radio"
                label={formatMoment(time.start, zone)}
                checked={time.start === start}
                onPress={() => setSlot(slotAt(time.start, zone))}
                style={[styles.suggestion, { flexBasis: NARROWEST_SUGGESTION * fontScale }]}
              />
            ))}
          </Cluster>
        </>
      )}
      <FreeDays
        value={slot.day}
        bookable={bookable}
        freeCountOn={(day) => comingTimesOn(rows, search, day).length}
        onChange={(day) => setSlot({ day, clock: null })}
      />
      <View style={styles.times}>
        <StartTimes
          times={comingTimesOn(rows, search, slot.day).filter(
            (time) => refusal || time.start !== oldStart,
          )}
          value={slot.clock}
          refused={check.refusal !== null}
          onChange={(clock) => setSlot({ ...slot, clock })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 2 },
  // Room for two lines, so that the sheet seldom jumps under the finger from day to day.
  times: { minHeight: 120 },
});
