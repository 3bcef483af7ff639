import { useState } from 'react';
import type { Account } from './sessionStore';
import { useSessionStore } from './useSession';

/**
 * The account that was signed in when the component appeared. It stays the same, so a screen or
 * sheet that is still sliding away after a sign-out has something to draw.
 */
export function useAccount(): Account {
  const session = useSessionStore();
  const [account] = useState(() => session.getState().account);
  if (!account) throw new Error('This component belongs below AccountGate');
  return account;
}
