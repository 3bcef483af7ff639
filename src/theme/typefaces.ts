import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, since Android picks no weight from a loaded font. */
export const typeface = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const textKinds = {
  display: { fontFamily: typeface.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: typeface.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: typeface.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: typeface.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: typeface.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: typeface.semibold,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: typeface.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof textKinds;
