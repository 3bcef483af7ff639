import type { Changes, Refusal } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Query } from '@/services/backend';
import { oneAtATime } from './oneAtATime';
import type { Replica } from './replica';

export interface ReadState<Body> {
  /** The latest answer to this very request, from the cache unless the status is `fresh`. */
  body: Body | undefined;
  readAt: number | null;
  status: 'loading' | 'fresh' | 'offline' | 'failed';
  refusal: Refusal | null;
}

export interface ReadRequest {
  /** Null asks nothing. */
  path: string | null;
  query: Query;
  /** The answer holds rows. They join the cache, where pulls keep them current. */
  holdsRows: boolean;
}

export interface ReadWatch<Body> {
  state: StoreApi<ReadState<Body>>;
  /** Reads, and reads again whenever the answer may have changed. Returns the way to stop. */
  start(): () => void;
  reload(): void;
}

export function watchRead<Body>(
  { reads, ledger, connection }: Replica,
  { path, query, holdsRows }: ReadRequest,
): ReadWatch<Body> {
  const request = `${path} ${JSON.stringify(query, Object.keys(query).sort())}`;
  const isOffline = (): boolean => connection.status.getState().offline;
  const state = createStore<ReadState<Body>>(() => ({
    body: undefined,
    readAt: null,
    ...reads.peek<Body>(request),
    status: isOffline() ? 'offline' : 'loading',
    refusal: null,
  }));
  if (path === null) {
    state.setState({ status: 'fresh' });
    return { state, start: () => () => undefined, reload: () => undefined };
  }

  const refresh = oneAtATime(async () => {
    const reply = await (holdsRows
      ? reads.fetchRows<Body & Changes>(path, query)
      : reads.fetch<Body>(path, query));
    if (reply.kind === 'ok') {
      // An unchanged answer keeps its identity, so that nothing is drawn again.
      const { body } = state.getState();
      const answer = reads.remember(request, equal(body, reply.body) ? body : reply.body);
      state.setState({ ...answer, status: 'fresh', refusal: null });
    } else if (reply.kind === 'refused') {
      state.setState({ body: undefined, readAt: null, status: 'failed', refusal: reply.refusal });
    } else state.setState({ status: isOffline() ? 'offline' : 'failed', refusal: null });
  });

  function start(): () => void {
    void reads.recall<Body>(request).then((answer) => {
      const { readAt, refusal } = state.getState();
      if (answer && readAt === null && !refusal) state.setState(answer);
    });
    void refresh();
    const stops = [
      ledger.status.subscribe(({ version, loads }, before) => {
        if (loads !== before.loads || (version !== before.version && !holdsRows)) void refresh();
      }),
      connection.status.subscribe(({ offline }, before) => {
        if (offline && !before.offline) state.setState({ status: 'offline' });
        if (!offline && before.offline) void refresh();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  function reload(): void {
    state.setState({ status: 'loading' });
    void refresh();
  }

  return { state, start, reload };
}
