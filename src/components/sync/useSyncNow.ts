import { useState } from 'react';
import { useAccount } from '@/stores/useAccount';

/** For a button that skips the back-off, and whether its try is still under way. */
export function useSyncNow(): [syncing: boolean, syncNow: () => void] {
  const { sync } = useAccount();
  const [syncing, setSyncing] = useState(false);

  function syncNow(): void {
    setSyncing(true);
    void sync.now().finally(() => setSyncing(false));
  }
  return [syncing, syncNow];
}
