import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/services/services';

/** Longer than the entry animations, since an off-screen or transparent view cannot take focus. */
const FOCUS_DELAY_MS = 400;

/** Moves the screen reader's focus to the view with the returned ref whenever `active` turns true. */
export function useScreenReaderFocus(active = true): RefObject<View | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!active) return undefined;
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.focusView(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [active, screenReader]);
  return viewRef;
}
