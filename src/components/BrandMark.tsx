import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

/** The app's icon: a clock face that is also a well with water in it. */
export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  const { accent, onAccent } = usePalette();
  const stroke = { stroke: onAccent, strokeWidth: 5.5, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={accent} />
        <Path d="M22 61Q35 53 50 61T78 61A30 30 0 0 1 22 61Z" fill={onAccent} />
        <Circle cx={50} cy={50} r={30} {...stroke} />
        <Path d="M50 31V48L61 41.5" strokeLinecap="round" strokeLinejoin="round" {...stroke} />
      </Svg>
    </View>
  );
}
