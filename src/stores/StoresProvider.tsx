import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import { createSessionStore } from './sessionStore';
import { SessionContext } from './useSession';

/** Makes this app instance's stores, and keeps them running while it is mounted. */
export function StoresProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSessionStore(services));

  useEffect(() => {
    void session.getState().restore();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void session.getState().account?.sync.resume();
    });
    return () => {
      appState.remove();
      void session.getState().close();
    };
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
