import { addNetworkStateListener } from 'expo-network';
import type { Connectivity } from '@/services/device';

export const connectivity: Connectivity = {
  onChange(listener) {
    // An unknown state counts as connected: only a request can tell.
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
