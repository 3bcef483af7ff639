import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import { sharedSessionOf } from './sharedSession';
import { SessionContext } from './useSession';

/** Makes this app instance's stores, and keeps them running while it is mounted. */
export function StoresProvider({ children }: { children: ReactNode }): ReactElement {
  const session = sharedSessionOf(useServices());

  useEffect(() => {
    void session.hold();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void session.store.getState().account?.sync.resume();
    });
    return () => {
      appState.remove();
      void session.release();
    };
  }, [session]);

  return <SessionContext value={session.store}>{children}</SessionContext>;
}
