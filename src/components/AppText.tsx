import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { LARGEST_TEXT_SCALE, textKinds, usePalette, type Palette, type TextKind } from '@/theme';

export type Ink =
  'strong' | 'soft' | 'faint' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

const inks: Record<Ink, (palette: Palette) => string> = {
  strong: ({ ink }) => ink,
  soft: ({ inkSoft }) => inkSoft,
  faint: ({ inkFaint }) => inkFaint,
  accent: ({ accent }) => accent,
  onAccent: ({ onAccent }) => onAccent,
  success: ({ tone }) => tone.success.text,
  warning: ({ tone }) => tone.warning.text,
  danger: ({ tone }) => tone.error.text,
};

export function useInk(tone: Ink): string {
  return inks[tone](usePalette());
}

/** Text that is large already grows less, as the systems' own titles do. */
export const DISPLAY_SCALE = 1.4;

interface AppTextProps extends TextProps {
  kind?: TextKind;
  tone?: Ink;
  /** A palette colour that no tone names, such as a status's text. */
  color?: string;
  centered?: boolean;
}

export function AppText({
  kind = 'body',
  tone = 'strong',
  color,
  centered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const ink = useInk(tone);
  return (
    <Text
      maxFontSizeMultiplier={kind === 'display' ? DISPLAY_SCALE : LARGEST_TEXT_SCALE}
      style={[textKinds[kind], { color: color ?? ink }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
