import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app comes to the front, or each time it goes to the background. */
export function useAppState(state: 'active' | 'background', onEntered: () => void): void {
  const entered = useEffectEvent(onEntered);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) => {
      if (next === state) entered();
    });
    return () => subscription.remove();
  }, [state]);
}
