import {
  proposeTimes,
  toInstant,
  type Appointment,
  type Intent,
  type Outcome,
  type RowReader,
} from '@hourwell/core';
import { useState } from 'react';
import { intentOf, type Choice, type Decision } from '@/clashes/decisions';
import { useNow } from '@/lib/useNow';
import { useCommands, usePreview } from '@/stores/useCommands';
import { useBusiness } from '@/stores/useRows';

export interface Decisions {
  /** In the order in which they are issued. */
  decisions: Decision[];
  /** What the rules say of each decision. */
  outcomes: Outcome[];
  /** How many found no free time when all were to move. */
  unplaced: number;
  decideAll: (choice: Choice) => void;
  /** Null keeps the booking. */
  decide: (booking: Appointment, decision: Decision | null) => void;
  /** The calendar after the change and every decision but this booking's. */
  rowsAround: (booking: Appointment) => RowReader;
}

export function useDecisions(
  change: Intent[],
  bookings: Appointment[],
  atFirst: Choice,
): Decisions {
  const { preview } = useCommands();
  const business = useBusiness();
  const now = useNow();

  function forAll(choice: Choice): Decision[] {
    if (choice === 'keep') return [];
    if (choice === 'cancel') return bookings.map((booking) => ({ booking, kind: 'cancel' }));
    const proposals = proposeTimes(preview(change).rows, bookings, business, now);
    return bookings.flatMap((booking) => {
      const time = proposals.get(booking.id);
      return time ? { booking, kind: 'move', start: toInstant(time.start) } : [];
    });
  }

  const [made, setMade] = useState(() => ({
    decisions: forAll(atFirst),
    allToMove: atFirst === 'move',
  }));
  // Someone else may have moved or cancelled a booking since.
  const decisions = made.decisions.filter(({ booking }) =>
    bookings.some(({ id }) => id === booking.id),
  );
  const { outcomes } = usePreview([...change, ...decisions.map(intentOf)]);
  const others = ({ id }: Appointment): Decision[] =>
    decisions.filter(({ booking }) => booking.id !== id);

  return {
    decisions,
    outcomes: outcomes.slice(change.length),
    unplaced: made.allToMove ? bookings.length - decisions.length : 0,
    decideAll: (choice) => setMade({ decisions: forAll(choice), allToMove: choice === 'move' }),
    decide: (booking, decision) =>
      setMade({ decisions: others(booking).concat(decision ?? []), allToMove: false }),
    rowsAround: (booking) => preview([...change, ...others(booking).map(intentOf)]).rows,
  };
}
