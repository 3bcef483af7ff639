import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/stores/useAccount';
import { useSession } from '@/stores/useSession';
import { ConflictPrompt } from './ConflictPrompt';
import { FirstLoadScreen } from './FirstLoadScreen';

interface GateProps {
  children: ReactNode;
}

/** Shows its children while an account is signed in and its first load has arrived. */
export function AccountGate({ children }: GateProps): ReactNode {
  const opening = useSession(({ account, openings }) => (account ? openings : null));
  return opening !== null && <LoadGate key={opening}>{children}</LoadGate>;
}

function LoadGate({ children }: GateProps): ReactNode {
  const loaded = useStore(useAccount().ledger.status, ({ loadedAt }) => loadedAt !== null);
  if (!loaded) return <FirstLoadScreen />;
  return (
    <>
      {children}
      <ConflictPrompt />
    </>
  );
}
