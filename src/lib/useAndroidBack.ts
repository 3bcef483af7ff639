import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back gesture while there is a handler. The latest to ask gets it. */
export function useAndroidBack(handler: (() => void) | undefined): void {
  const active = handler !== undefined && Platform.OS === 'android';
  const onBack = useEffectEvent(() => handler?.());
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
