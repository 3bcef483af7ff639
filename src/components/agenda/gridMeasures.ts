import { useWindowDimensions, type DimensionValue } from 'react-native';
import type { Lane } from '@/agenda/lanes';
import { LARGEST_TEXT_SCALE, TOUCH_TARGET } from '@/theme';

export const HOLD_MS = 350;

/** Kept clear on both sides of the cards, so that the kind of time under them shows. */
export const LANE_MARGIN = 6;

/** Text in places of a fixed width grows no further than this. */
export const NARROW_TEXT_SCALE = 1.3;

/** The grid takes every hold. With these props, a button under it does not count one as a press. */
export const yieldsToHold = { delayLongPress: HOLD_MS, onLongPress: (): void => undefined };

/** The grid grows with the text on it. */
export function useGridMeasures(): { slotHeight: number; gutter: number } {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  return {
    slotHeight: Math.round(TOUCH_TARGET * Math.min(scale, LARGEST_TEXT_SCALE)),
    gutter: Math.round(52 * Math.min(scale, NARROW_TEXT_SCALE)),
  };
}

export function laneStyle({ left, width }: Lane): { left: DimensionValue; width: DimensionValue } {
  return { left: `${left * 100}%`, width: `${width * 100}%` };
}
