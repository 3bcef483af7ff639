import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Session } from './sessionStore';

export const SessionContext = createContext<StoreApi<Session> | null>(null);

export function useSessionStore(): StoreApi<Session> {
  const store = use(SessionContext);
  if (!store) throw new Error('The session needs StoresProvider above it');
  return store;
}

export function useSession<Slice>(selector: (session: Session) => Slice): Slice {
  return useStore(useSessionStore(), selector);
}

export function useSignedIn(): boolean {
  return useSession(({ phase }) => phase === 'signedIn');
}
