import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The y coordinate of the keyboard's top edge in the window, or undefined while it is hidden. */
export function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState<number>();
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboardTop(endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // With "Prefer Cross-Fade Transitions" on, iOS reports 0 instead of the position.
  return keyboardTop || undefined;
}
