import type { Status } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { liftOf, sliceAt, slicePath } from '@/reports/pieGeometry';
import type { KindShare, StatusShare } from '@/reports/statusShares';
import { usePalette } from '@/theme';
import { useEntrance } from './useEntrance';

const LIFT = 5;
const SET_BACK = 0.3;

interface PieChartProps {
  shares: StatusShare[];
  size: number;
  /** Drawn apart from the rest, and split into its kinds. */
  selected: Status | undefined;
  onPress: (share: StatusShare, kind?: KindShare) => void;
}

export function PieChart({ shares, size, selected, onPress }: PieChartProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const entrance = useEntrance();
  const turningIn = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [
      { rotate: `${(entrance.get() - 1) * 50}deg` },
      { scale: 0.85 + entrance.get() * 0.15 },
    ],
  }));
  const middle = size / 2;
  const radius = middle - LIFT - 1;

  // Taps on SVG shapes are unreliable on phones, so one gesture works out what was hit.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, success) => {
      const point = { x: x - middle, y: y - middle };
      const share = sliceAt(shares, point, middle);
      if (!success || !share) return;
      onPress(share, share.status === selected ? sliceAt(share.kinds, point, middle) : undefined);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={t('reports.pie.chart')} collapsable={false}>
        <Animated.View style={turningIn}>
          <Svg width={size} height={size} viewBox={`${-middle} ${-middle} ${size} ${size}`}>
            {shares.map((share) => {
              const split = share.status === selected;
              const { x, y } = liftOf(share, split ? LIFT : 0);
              const parts = split ? share.kinds : [{ ...share, strength: selected ? SET_BACK : 1 }];
              return (
                <G key={share.status} transform={`translate(${x} ${y})`}>
                  {parts.map((part) => (
                    <Path
                      key={part.from}
                      d={slicePath(part, radius)}
                      fill={palette.status[share.status].mark}
                      fillOpacity={part.strength}
                      stroke={palette.card}
                      strokeWidth={1.5}
                      strokeLinejoin="round"
                    />
                  ))}
                </G>
              );
            })}
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
