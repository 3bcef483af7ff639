import { overlaps, spanOf, type Id, type Span, type Table } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { LedgerView } from '@/sync/Ledger';
import { markKey, type SyncState, type Unplaced } from '@/sync/marks';
import { countOf, type Standing } from '@/sync/replay';
import { useAccount } from './useAccount';

export function useQueue<Result>(selector: (view: LedgerView) => Result): Result {
  return useStoreWithEqualityFn(useAccount().ledger.view, selector, equal);
}

export function useSyncMark(table: Table, id: Id): SyncState {
  return useQueue(({ marks }) => marks.get(markKey(table, id)) ?? 'synced');
}

/** Bookings and moves that `useRows` leaves out, because the rules no longer admit them. */
export function useUnplacedAppointments(practitionerId: Id, span?: Span): Unplaced[] {
  return useQueue(({ unplaced }) =>
    unplaced.filter(
      ({ appointment }) =>
        appointment.practitionerId === practitionerId &&
        (!span || overlaps(spanOf(appointment), span)),
    ),
  );
}

export function useStandingCount(standing: Standing): number {
  return useQueue(({ steps }) => countOf(steps, standing));
}

export function useOffline(): boolean {
  return useStore(useAccount().connection.status, ({ offline }) => offline);
}
