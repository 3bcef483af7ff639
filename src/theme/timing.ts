import { Easing, ReduceMotion } from 'react-native-reanimated';

const easeOut = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };

/** Settings for `withTiming`: `brief` for fades and snaps, `travel` for what crosses the screen. */
export const timing = {
  brief: { ...easeOut, duration: 160 },
  travel: { ...easeOut, duration: 220 },
} as const;
