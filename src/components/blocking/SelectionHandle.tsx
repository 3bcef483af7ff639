import type { Span } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { withEdgeAt, type Edge } from '@/agenda/dragging';
import { wallRangeOf } from '@/agenda/ranges';
import { depthOf } from '@/agenda/slots';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { useGridDrag } from '../agenda/useGridDrag';
import type { GridParts } from '../agenda/useGridHold';

const adjustments = [{ name: 'increment' }, { name: 'decrement' }];

interface SelectionHandleProps extends GridParts {
  edge: Edge;
  span: Span;
}

export function SelectionHandle({
  edge,
  span,
  store,
  plan,
  scale,
  scroll,
  width,
}: SelectionHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const haptic = useHaptic();
  const depth = depthOf(plan, span[edge]);
  const top = depth * scale.slotHeight;

  function moveTo(line: number): void {
    if (store.getState().setSpan(withEdgeAt(plan, span, edge, line))) haptic('tick');
  }

  const drag = useGridDrag({
    scroll,
    scale,
    width,
    top,
    onStart: () => haptic('lift'),
    onReach: ({ line }) => moveTo(line),
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`blocking.handles.${edge}`)}
        aria-valuemin={0}
        aria-valuemax={plan.slots.length}
        aria-valuenow={Math.round(depth)}
        aria-valuetext={wallRangeOf(span, plan.zone)[edge]}
        accessibilityActions={adjustments}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(Math.round(depth) + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        collapsable={false}
        style={[styles.handle, styles[edge], { top: top - TOUCH_TARGET / 2 }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles((palette) => ({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET + space.lg,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { right: space.lg },
  end: { left: space.lg },
  knob: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: palette.accent,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
}));
