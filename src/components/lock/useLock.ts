import { useStore } from 'zustand';
import type { Lock } from '@/stores/lockStore';
import { useAccount } from '@/stores/useAccount';

export function useLock<Slice>(selector: (lock: Lock) => Slice): Slice {
  return useStore(useAccount().lock, selector);
}
