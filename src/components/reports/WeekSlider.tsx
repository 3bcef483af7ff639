import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { weekAt } from '@/reports/lineGeometry';
import type { WeekChart } from '@/reports/weekChart';
import { TOUCH_TARGET } from '@/theme';

/** Sideways movement past this reads the chart. Anything steeper scrolls the page. */
const SLOP = 6;

interface WeekSliderProps {
  chart: WeekChart;
  week: number;
  /** The selected week in words. */
  reading: string;
  onSelect: (week: number) => void;
  onOpen: () => void;
  children: ReactNode;
}

/** Lets a finger or a screen reader move through the weeks. A tap on the selected point opens it. */
export function WeekSlider({
  chart: { points, plot },
  week,
  reading,
  onSelect,
  onOpen,
  children,
}: WeekSliderProps): ReactNode {
  const { t } = useTranslation();
  const selectAt = ({ x }: { x: number }): void => onSelect(weekAt(x, points.length, plot));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(selectAt);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, success) => {
      if (!success) return;
      const onPoint =
        weekAt(x, points.length, plot) === week &&
        Math.abs(y - (points[week]?.y ?? y)) <= TOUCH_TARGET / 2;
      if (onPoint) onOpen();
      else selectAt({ x });
    });
  const actions: Record<string, () => void> = {
    increment: () => onSelect(Math.min(week + 1, points.length - 1)),
    decrement: () => onSelect(Math.max(week - 1, 0)),
    activate: onOpen,
  };

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not give iOS the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('reports.line.chart')}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={week}
        aria-valuetext={reading}
        accessibilityActions={Object.keys(actions).map((name) => ({ name }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
        // VoiceOver's double tap is reported here, not as the `activate` action.
        onAccessibilityTap={onOpen}
        collapsable={false}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
