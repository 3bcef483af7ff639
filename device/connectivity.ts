import { addNetworkStateListener, type NetworkState } from 'expo-network';
import equal from 'fast-deep-equal/es6';
import type { Connectivity } from '@/services/device';

export const connectivity: Connectivity = {
  onChange(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state when the signal strength changes, and each call restarts the sync.
      if (equal(state, previousState)) return;
      previousState = state;
      // An unknown state counts as connected: only a request can tell.
      listener(state.isConnected ?? true);
    });
    return () => subscription.remove();
  },
};
