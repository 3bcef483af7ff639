import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import type { WeekPoint } from '@/reports/lineGeometry';
import type { WeekChart } from '@/reports/weekChart';
import { typeface, usePalette } from '@/theme';
import { useEntrance } from './useEntrance';

function Axes({ chart }: { chart: WeekChart }): ReactNode {
  const palette = usePalette();
  const { width, height, plot, gridLines, labels, fontSize } = chart;
  return (
    <Svg width={width} height={height}>
      {gridLines.map(({ y }) => (
        <Line key={y} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.line} />
      ))}
      {labels.map(({ x, y, text, anchor }) => (
        <Text
          key={`${x} ${y}`}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={palette.inkFaint}
          fontFamily={typeface.regular}
          fontSize={fontSize}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

function Dot({ point: { x, y, state }, radius }: { point: WeekPoint; radius: number }): ReactNode {
  const { accent, card, outline } = usePalette();
  if (state === 'ahead') return <Circle cx={x} cy={y} r={radius - 1} fill={outline} />;
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={state === 'whole' ? accent : card}
      stroke={accent}
      strokeWidth={2}
    />
  );
}

// Apart from the cursor, so that a sliding finger does not redraw five years of weeks.
function Series({ chart }: { chart: WeekChart }): ReactNode {
  const { accent, inkFaint } = usePalette();
  const { area, line, previousLine, points } = chart;
  return (
    <>
      {area !== '' && <Path d={area} fill={accent} fillOpacity={0.08} />}
      {previousLine !== '' && (
        <Path
          d={previousLine}
          fill="none"
          stroke={inkFaint}
          strokeWidth={1.25}
          strokeDasharray="4 4"
          strokeLinejoin="round"
        />
      )}
      {line !== '' && (
        <Path
          d={line}
          fill="none"
          stroke={accent}
          strokeWidth={chart.lineWidth}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
      {points
        .filter(({ dotted }) => dotted)
        .map((point) => (
          <Dot key={point.x} point={point} radius={3} />
        ))}
    </>
  );
}

export function LineChart({ chart, week }: { chart: WeekChart; week: number }): ReactNode {
  const { accent } = usePalette();
  const { width, height, plot } = chart;
  const entrance = useEntrance();
  const uncovering = useAnimatedStyle(() => ({ width: width * entrance.get() }));
  const point = chart.points[week];
  return (
    <>
      <Axes chart={chart} />
      <Animated.View style={[styles.series, uncovering]}>
        <Svg width={width} height={height}>
          {point && (
            <Path
              d={`M${point.x} ${plot.top}V${plot.bottom}`}
              stroke={accent}
              strokeOpacity={0.4}
            />
          )}
          <Series chart={chart} />
          {point && <Dot point={point} radius={5.5} />}
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  series: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
