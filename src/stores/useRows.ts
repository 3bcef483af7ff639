import type { Business, Id, Practitioner, RowReader, Table, Tables } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useAccount } from './useAccount';

/**
 * Reads the rows, unsent changes included, and draws again only when the result differs.
 * The selector returns data, never the reader itself.
 */
export function useRows<Result>(selector: (rows: RowReader) => Result): Result {
  return useStoreWithEqualityFn(useAccount().ledger.view, ({ rows }) => selector(rows), equal);
}

/** The reader itself, with a new identity after every change. `useRows` draws less often. */
export function useRowReader(): RowReader {
  return useStore(useAccount().ledger.view, ({ rows }) => rows);
}

export function useRow<T extends Table>(
  table: T,
  id: Id | null | undefined,
): Tables[T] | undefined {
  return useRows((rows) => (id ? rows.get(table, id) : undefined));
}

function loaded<Row>(row: Row | undefined): Row {
  if (!row) throw new Error('This component belongs below AccountGate');
  return row;
}

export function useMe(): Practitioner {
  return loaded(useRow('practitioners', useAccount().id));
}

export function useBusiness(): Business {
  return loaded(useRow('businesses', useMe().businessId));
}
