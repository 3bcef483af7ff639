import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { timing } from '@/theme';
import { PressLockContext } from '../Touchable';
import { useSideSwipe } from './useSideSwipe';

interface PagerProps {
  page: number;
  onTurn: (by: number) => void;
  /** The pages on either side are drawn too, to be pulled into view. */
  renderPage: (page: number, current: boolean) => ReactNode;
}

/** Numbered pages without an end, turned by a sideways swipe. */
export function Pager({ page, onTurn, renderPage }: PagerProps): ReactNode {
  const [width, setWidth] = useState(0);
  const { gesture, pull, swiping } = useSideSwipe(width, onTurn);
  const position = useSharedValue(page);

  // The adjacent pages are off screen, so they mount and update after the frame that answers a tap.
  const deferredPage = useDeferredValue(width > 0 ? page : null);
  const deferredRenderPage = useDeferredValue(renderPage);
  const pageNumbers = [page - 1, page, page + 1].filter(
    (number) => number === page || (deferredPage !== null && Math.abs(number - deferredPage) <= 1),
  );

  useEffect(() => {
    position.set(Math.max(page - 1, Math.min(position.get(), page + 1)));
    position.set(withTiming(page, timing.travel));
  }, [page, position]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        // A hidden pager has width 0. Keeping the last width keeps its adjacent pages mounted.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={styles.window}
      >
        <PressLockContext value={swiping}>
          {pageNumbers.map((number) => (
            <Sliding
              key={number}
              current={number === page}
              renderPage={number === page ? renderPage : deferredRenderPage}
              {...{ number, width, position, pull }}
            />
          ))}
        </PressLockContext>
      </View>
    </GestureDetector>
  );
}

interface SlidingProps extends Pick<PagerProps, 'renderPage'> {
  number: number;
  current: boolean;
  width: number;
  position: SharedValue<number>;
  pull: SharedValue<number>;
}

function Sliding({ number, current, width, position, pull, renderPage }: SlidingProps): ReactNode {
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: (number - position.get()) * width + pull.get() }],
  }));
  return (
    <Animated.View aria-hidden={!current} style={[!current && styles.beside, slid]}>
      {renderPage(number, current)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  beside: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
