import { overlaps, type Span } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { withEdgeAt, type Edge } from '@/agenda/dragging';
import { wallRangeOf } from '@/agenda/ranges';
import { depthOf } from '@/agenda/slots';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { useGridMeasures } from '../agenda/gridMeasures';
import { useGridDrag } from '../agenda/useGridDrag';
import type { GridParts } from '../agenda/useGridHold';

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Renders a drag handle for each edge of the selection that is within the displayed day. */
export function SelectionHandles(parts: GridParts): ReactNode {
  const styles = useStyles();
  const { gutter } = useGridMeasures();
  const { store, plan } = parts;
  const span = useStore(store, ({ draft }) => draft?.span);
  if (!span || !overlaps(span, plan)) return null;
  return (
    <View style={[styles.layer, { left: gutter }]}>
      {span.start >= plan.start && <Handle edge="start" span={span} {...parts} />}
      {span.end <= plan.end && <Handle edge="end" span={span} {...parts} />}
    </View>
  );
}

interface HandleProps extends GridParts {
  edge: Edge;
  span: Span;
}

function Handle({ edge, span, store, plan, scale, scroll, width }: HandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const haptic = useHaptic();
  const slotOffset = depthOf(plan, span[edge]);
  const top = slotOffset * scale.slotHeight;

  function moveEdge(lineIndex: number): void {
    if (store.getState().setSpan(withEdgeAt(plan, span, edge, lineIndex))) haptic('tick');
  }

  const dragGesture = useGridDrag({
    scroll,
    scale,
    width,
    top,
    onStart: () => haptic('lift'),
    onReach: ({ line }) => moveEdge(line),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`blocking.handles.${edge}`)}
        aria-valuemin={0}
        aria-valuemax={plan.slots.length}
        aria-valuenow={Math.round(slotOffset)}
        aria-valuetext={wallRangeOf(span, plan.zone)[edge]}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveEdge(Math.round(slotOffset) + (nativeEvent.actionName === 'increment' ? 1 : -1))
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
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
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
