import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { turnOf } from '@/agenda/scrolling';
import { timing } from '@/theme';

const STARTS_AT = 16;
const SCROLLS_AT = 12;

interface SideSwipe {
  gesture: PanGesture;
  /** Follows the finger, and eases back to 0 when it lets go. */
  pull: SharedValue<number>;
  swiping: boolean;
}

/** A sideways swipe that turns to the page before (-1) or after (1). */
export function useSideSwipe(
  width: number,
  onTurn: (by: number) => void,
  enabled = true,
): SideSwipe {
  const [swipe, setSwipe] = useState({ swiping: false });
  const pull = useSharedValue(0);

  // The pull eases off only once the next page is drawn, so that the two move as one.
  useEffect(() => {
    if (!swipe.swiping) pull.set(withTiming(0, timing.travel));
  }, [swipe, pull]);

  // The press that ends a swipe arrives just after it, and must still find it going on.
  const settle = (by: number): void => {
    setTimeout(() => {
      if (by !== 0) onTurn(by);
      setSwipe({ swiping: false });
    });
  };

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-SCROLLS_AT, SCROLLS_AT])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setSwipe, { swiping: true });
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      pull.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, released) => {
      'worklet';
      scheduleOnRN(settle, released ? turnOf(translationX, velocityX, width) : 0);
    });
  return { gesture, pull, ...swipe };
}
