import type { Day } from '@hourwell/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { planDay } from '@/agenda/dayPlan';
import { sheetIsUp, type GridStore } from '@/agenda/gridStore';
import { formatDayRange } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import { useUnplacedAppointments } from '@/stores/useQueue';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { paletteStyles, readingColumn } from '@/theme';
import { BlockSheet } from '../blocking/BlockSheet';
import { Strip } from '../Strip';
import { DayGrid } from './DayGrid';
import { GridOverlay } from './GridOverlay';
import { useGridMeasures } from './gridMeasures';
import { GridPrompts } from './GridPrompts';
import { Hatching } from './Hatching';
import { useGridScroll } from './useGridScroll';
import { useInitialScroll } from './useInitialScroll';

/** Lets the day's last slot be scrolled clear of the button that floats over it. */
const FOOT_ROOM = 72;

export function DayView({ day, store }: { day: Day; store: GridStore }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useSafeAreaFrame();
  const { desk } = useDesk();
  const { slotHeight } = useGridMeasures();
  const unplaced = useUnplacedAppointments(desk.practitionerId);
  const plan = useRows((rows) => planDay(rows, desk, day, unplaced));
  const scale = { start: plan.start, end: plan.end, slotHeight };
  const underSheet = useStore(store, sheetIsUp);

  const frame = useRef<View>(null);
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? Math.min(window.width, readingColumn.maxWidth);
  const scroll = useGridScroll();
  const { view, offset, height, covered } = scroll;
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    offset.set(contentOffset.y);
  });

  useInitialScroll({ store, plan, scale, scroll }, measuredWidth !== undefined);

  useEffect(() => {
    if (!underSheet) covered.set(0);
  }, [underSheet, covered]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    height.set(layout.height);
    setMeasuredWidth(layout.width || undefined);
  }

  function onSheetHeight(sheetHeight: number): void {
    frame.current?.measureInWindow((_x, y, _width, frameHeight) =>
      covered.set(Math.max(0, y + frameHeight - (window.height - sheetHeight))),
    );
  }

  return (
    <>
      {plan.leaves.map((leave) => (
        <Strip
          key={leave.id}
          tone="warning"
          icon="airplane-outline"
          text={dotted(t('agenda.time.leave'), leave.reason, formatDayRange(leave))}
          onPress={() => store.setState({ prompt: { kind: 'leave' } })}
        />
      ))}
      <View
        ref={frame}
        role="region"
        aria-label={t('agenda.schedule')}
        collapsable={false}
        onLayout={onLayout}
        style={styles.frame}
      >
        <Hatching width={width} />
        <Animated.ScrollView
          ref={view}
          onScroll={onScroll}
          bounces={false}
          keyboardShouldPersistTaps="handled"
        >
          <DayGrid store={store} plan={plan} scale={scale} scroll={scroll} width={width} />
          <View style={[styles.foot, { height: underSheet ? window.height * 0.75 : FOOT_ROOM }]} />
        </Animated.ScrollView>
        <GridOverlay store={store} plan={plan} />
      </View>
      {underSheet && <BlockSheet store={store} day={day} onHeight={onSheetHeight} />}
      <GridPrompts store={store} plan={plan} />
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: palette.line },
  foot: { borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.page },
}));
