import { addDays } from '@hourwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { sheetIsUp } from '@/agenda/gridStore';
import { frameOf } from '@/agenda/slots';
import { useSelection } from '@/stores/useSelection';
import { SelectionFrame } from '../blocking/SelectionFrame';
import { SelectionHandles } from '../blocking/SelectionHandles';
import { PressLockContext } from '../Touchable';
import { BlockedBand } from './BlockedBand';
import { GridCards } from './GridCards';
import { GridGround } from './GridGround';
import { LANE_MARGIN, useGridMeasures } from './gridMeasures';
import { LiftedSession } from './LiftedSession';
import { NowLine } from './NowLine';
import { SlotButtons } from './SlotButtons';
import { useGridActions } from './useGridActions';
import { useGridHold, type GridParts } from './useGridHold';
import { useSideSwipe } from './useSideSwipe';

/** The cards follow a sideways swipe by this share of its way. */
const SWIPE_GIVE = 0.35;
const FADES_OUT_AT = 320;

/** The half hours of one day, layer upon layer, under the gestures that act on them. */
export function DayGrid(parts: GridParts): ReactNode {
  const { store, plan, scale, scroll, width } = parts;
  const { gutter } = useGridMeasures();
  const setDay = useSelection((selection) => selection.setDay);
  const underSheet = useStore(store, sheetIsUp);
  const actions = useGridActions(store, plan);
  const hold = useGridHold(parts);
  const {
    gesture: swipe,
    pull,
    swiping,
  } = useSideSwipe(width, (by) => setDay(addDays(plan.day, by)), !underSheet);
  const pulled = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(pull.get()) / FADES_OUT_AT),
    transform: [{ translateX: pull.get() * SWIPE_GIVE }],
  }));
  const lanesWidth = width - gutter - 2 * LANE_MARGIN;

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(hold, swipe)} touchAction="pan-y">
        <View collapsable={false} style={{ height: frameOf(scale, plan).height }}>
          <GridGround plan={plan} scale={scale} />
          <Animated.View style={[styles.time, { marginLeft: gutter }, pulled]}>
            <PressLockContext value={swiping}>
              <SlotButtons slots={plan.slots} scale={scale} actions={actions} />
              {plan.blocks.map((block) => (
                <BlockedBand
                  key={block.row.id}
                  block={block}
                  plan={plan}
                  scale={scale}
                  offset={scroll.offset}
                  actions={actions}
                />
              ))}
              <NowLine plan={plan} scale={scale} />

              <GridCards
                store={store}
                plan={plan}
                scale={scale}
                width={lanesWidth}
                actions={actions}
              />
            </PressLockContext>
            <LiftedSession store={store} plan={plan} scale={scale} width={lanesWidth} />
            <SelectionFrame {...parts} />
          </Animated.View>
        </View>
      </GestureDetector>
      {/* Outside the GestureDetector, so that a long press on a handle starts no new selection. */}
      <SelectionHandles {...parts} />
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
