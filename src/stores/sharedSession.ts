import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { createSessionStore, type Session } from './sessionStore';

/** A session that is open for as long as anyone holds it. */
export interface SharedSession {
  store: StoreApi<Session>;
  hold(): Promise<void>;
  release(): Promise<void>;
}

const sessions = new WeakMap<Services, SharedSession>();

function share(store: StoreApi<Session>): SharedSession {
  let holders = 0;
  let restored = Promise.resolve();
  return {
    store,
    hold() {
      if (++holders === 1) restored = store.getState().restore();
      return restored;
    },
    async release() {
      if (--holders === 0) await store.getState().close();
    },
  };
}

/** The screens and a background check may overlap, and must use one connection and one queue. */
export function sharedSessionOf(services: Services): SharedSession {
  const session = sessions.get(services) ?? share(createSessionStore(services));
  sessions.set(services, session);
  return session;
}
