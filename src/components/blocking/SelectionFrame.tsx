import { overlaps, type Span } from '@hourwell/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { scrollTo, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { captionOfSpan } from '@/agenda/draftWording';
import { overrideAt } from '@/agenda/dragging';
import { getOffsetToShow } from '@/agenda/scrolling';
import { frameOf } from '@/agenda/slots';
import { corner, paletteStyles, space } from '@/theme';
import { LANE_MARGIN, NARROW_TEXT_SCALE } from '../agenda/gridMeasures';
import type { GridParts } from '../agenda/useGridHold';
import { AppText } from '../AppText';

/** Outlines the selected span on the grid and labels it with its time range. */
export function SelectionFrame(parts: GridParts): ReactNode {
  const span = useStore(parts.store, ({ draft }) => draft?.span);
  return span && overlaps(span, parts.plan) && <Outline span={span} {...parts} />;
}

function Outline({ span, plan, scale, scroll }: GridParts & { span: Span }): ReactNode {
  const styles = useStyles();
  const { view, offset, height: windowHeight, covered, dragging } = scroll;
  const { top, height } = frameOf(scale, span);
  const { slotHeight } = scale;
  // A block or opening has its own label in the first slot, so the caption moves onto the border.
  const captionTop = overrideAt(plan, span.start) ? -space.md : space.xs;

  // Whenever the sheet or one of its fields would hide the selection, the grid brings it back.
  useAnimatedReaction(
    () => {
      'worklet';
      return covered.get() > 0 && !dragging.get() ? windowHeight.get() - covered.get() : 0;
    },
    (shown) => {
      'worklet';
      if (shown <= 0) return;
      const targetOffset = getOffsetToShow({ top, height }, offset.get(), shown);
      if (targetOffset !== offset.get()) scrollTo(view, 0, targetOffset, true);
    },
  );
  const inView = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: Math.max(
          0,
          Math.min(offset.get() + space.xs - captionTop - top, height - slotHeight),
        ),
      },
    ],
  }));

  return (
    <View style={[styles.outline, { top, height: height + 1 }]}>
      <Animated.View style={[styles.caption, { marginTop: captionTop }, inView]}>
        <AppText kind="mono" tone="onAccent" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {captionOfSpan(span, plan.zone)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  outline: {
    position: 'absolute',
    left: LANE_MARGIN - 2,
    right: LANE_MARGIN - 2,
    alignItems: 'flex-start',
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: corner.sm + 2,
    backgroundColor: `${palette.accent}24`,
  },
  caption: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    marginLeft: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
