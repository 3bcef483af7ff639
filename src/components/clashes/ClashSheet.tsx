import type { Appointment, RowReader } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/clashes/decisions';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';
import { ClashRow } from './ClashRow';
import { DecisionSheet } from './DecisionSheet';
import { useDecisions } from './useDecisions';
import { useSaveDecisions, type ClosingChange } from './useSaveDecisions';

const CHOICES = ['keep', 'move', 'cancel'] as const;

interface ClashSheetProps {
  change: ClosingChange;
  bookings: Appointment[];
  atFirst: Choice;
  onClose: () => void;
}

/** The bookings that a change would strand, each to be kept, moved or cancelled as it is saved. */
export function ClashSheet({ change, bookings, atFirst, onClose }: ClashSheetProps): ReactNode {
  const { t } = useTranslation();
  const { decisions, outcomes, unplaced, decide, decideAll, rowsAround } = useDecisions(
    change.intents,
    bookings,
    atFirst,
  );
  const save = useSaveDecisions(change);
  const [opened, setOpened] = useState<{ booking: Appointment; rows: RowReader } | null>(null);

  const count = bookings.length;
  const moved = decisions.filter(({ kind }) => kind === 'move').length;
  const cancelled = decisions.length - moved;
  const counts = { keep: count - decisions.length, move: moved, cancel: cancelled };
  const saving = moved > 0 && cancelled > 0 ? 'both' : (decisions[0]?.kind ?? 'keep');
  const placeOf = ({ id }: Appointment): number =>
    decisions.findIndex(({ booking }) => booking.id === id);

  return (
    <>
      <Sheet
        title={t('clashes.title', { count })}
        subtitle={t('clashes.subtitle')}
        onClose={onClose}
        footer={
          <Button
            label={t(`clashes.save.${saving}`, { count, moved, cancelled })}
            disabled={outcomes.some(({ ok }) => !ok)}
            onPress={() => save(decisions)}
          />
        }
      >
        <Segments
          label={t('clashes.forAll')}
          options={CHOICES.map((value) => ({ value, label: t(`clashes.all.${value}`, { count }) }))}
          value={CHOICES.find((choice) => counts[choice] === count)}
          onChange={decideAll}
        />
        {unplaced > 0 && <Notice tone="warning" text={t('clashes.noRoom', { count: unplaced })} />}
        <RowGroup bare>
          {bookings.map((booking) => (
            <ClashRow
              key={booking.id}
              booking={booking}
              decision={decisions[placeOf(booking)]}
              outcome={outcomes[placeOf(booking)]}
              onPress={() => setOpened({ booking, rows: rowsAround(booking) })}
            />
          ))}
        </RowGroup>
      </Sheet>
      {opened && (
        <DecisionSheet
          {...opened}
          decision={decisions[placeOf(opened.booking)]}
          onClose={() => setOpened(null)}
          onDecide={(decision) => {
            decide(opened.booking, decision);
            setOpened(null);
          }}
        />
      )}
    </>
  );
}
