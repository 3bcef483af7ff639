import type { Changes } from '@hourwell/core';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Query } from '@/services/backend';
import { watchRead, type ReadRequest, type ReadState } from '@/sync/watchRead';
import { useAccount } from './useAccount';

export interface ServerRead<Body> extends ReadState<Body> {
  reload: () => void;
}

function useRead<Body>(request: ReadRequest): ServerRead<Body> {
  const account = useAccount();
  // As text, an equal query is the same query. Each has its own watch, so no reply can land late.
  const text = JSON.stringify(request);
  const watch = useMemo(
    () => watchRead<Body>(account, JSON.parse(text) as ReadRequest),
    [account, text],
  );
  useEffect(() => watch.start(), [watch]);
  const state = useSyncExternalStore(watch.state.subscribe, watch.state.getState);
  return { ...state, reload: watch.reload };
}

/** A GET whose last answer shows at once, and which is read again quietly after each change. */
export function useServerRead<Body>(path: string | null, query: Query = {}): ServerRead<Body> {
  return useRead({ path, query, holdsRows: false });
}

/** Fetches rows from before the first load's reach, once. From then on `useRows` has them. */
export function useOlderRows<Body extends Changes = Changes>(
  path: string | null,
  query: Query = {},
): ServerRead<Body> {
  return useRead({ path, query, holdsRows: true });
}
