import {
  asSeen,
  comingSpan,
  dayAt,
  newClashes,
  spanOfDay,
  type Appointment,
  type Desk,
  type Instant,
  type Intent,
  type RowReader,
} from '@hourwell/core';
import { moveOf, undoOfMove } from '@/booking/moves';
import { t } from '@/i18n';

/** What happens to a booking in closed time. One without a decision is kept. */
export type Decision = { booking: Appointment } & (
  { kind: 'move'; start: Instant } | { kind: 'cancel' }
);

export type Choice = Decision['kind'] | 'keep';

/** The bookings that a change strands. Those of earlier days need an outcome, not another time. */
export function strandedBookings(
  before: RowReader,
  after: RowReader,
  { practitionerId, branch }: Desk,
  now: number,
): Appointment[] {
  const { start } = spanOfDay(dayAt(now, branch.timezone), branch.timezone);
  return newClashes(before, after, practitionerId, { ...comingSpan(now), start });
}

export function intentOf(decision: Decision): Intent {
  const { booking } = decision;
  if (decision.kind === 'move') return moveOf(booking, decision.start);
  const input = { ...asSeen(booking), reason: t('clashes.reason') };
  return booking.status === 'pending'
    ? { type: 'decline', input }
    : { type: 'cancel', input: { ...input, by: 'practice' } };
}

/**
 * Takes the decisions back, once their time is open again. The last goes first, since it may have
 * taken time that an earlier one gave up. A declined request stays declined.
 */
export function undoOfDecisions(decisions: readonly Decision[]): Intent[] {
  return [...decisions].reverse().flatMap((decision): Intent[] => {
    const { booking } = decision;
    if (decision.kind === 'move') return [undoOfMove(booking, decision.start)];
    return booking.status === 'pending'
      ? []
      : [{ type: 'reopen', input: asSeen({ ...booking, status: 'cancelled' }) }];
  });
}
