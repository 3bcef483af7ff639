import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { paletteStyles, space, timing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressLockContext } from './Touchable';

const DELETES_AT = 80;
const SLOP = 12;

interface SwipeToDeleteProps {
  /** Names what goes: "Delete payment of €60.00". */
  label: string;
  /** Asks first, if it should: the row slides back either way. */
  onDelete: () => void;
  children: ReactNode;
}

/** A row that is deleted by a swipe to the left, or by the button at its end. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, success) => {
      if (success && translationX <= -DELETES_AT) scheduleOnRN(onDelete);
      offset.set(withTiming(0, timing.brief, () => scheduleOnRN(setSwiping, false)));
    });

  return (
    <View style={styles.frame}>
      {swiping && (
        <View aria-hidden style={styles.beneath}>
          <AppText kind="strong" tone="danger">
            {t('common.delete')}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, slid]}>
          <PressLockContext value={swiping}>
            <View style={styles.content}>{children}</View>
            <IconButton kind="plain" icon="trash-outline" label={label} onPress={onDelete} />
          </PressLockContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { overflow: 'hidden' },
  beneath: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    backgroundColor: palette.tone.error.fill,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: palette.card,
  },
  content: { flex: 1 },
}));
