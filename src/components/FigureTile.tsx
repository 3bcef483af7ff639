import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spoken } from '@/lib/phrases';
import { AppText, type Ink } from './AppText';
import { Card } from './Card';

const NARROWEST = 136;
const PADDING = 14;
/** Keeps an amount in the millions on one line of a 320 dp screen. */
const MAX_VALUE_SCALE = 1.6;

interface FigureTileProps {
  label: string;
  value: string;
  note?: string;
  tone?: Ink;
  noteTone?: Ink;
  onPress?: () => void;
}

/** Tiles in a `Cluster` pair up, and stack when the text is large. */
export function FigureTile({
  label,
  value,
  note,
  tone,
  noteTone = 'soft',
  onPress,
}: FigureTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      action={onPress && { label: spoken(label, value, note), onPress }}
      style={[styles.tile, { flexBasis: Math.max(NARROWEST, roomFor(value)) * fontScale }]}
    >
      <AppText kind="caption" tone="soft">
        {label}
      </AppText>
      <AppText kind="title" tone={tone} maxFontSizeMultiplier={MAX_VALUE_SCALE}>
        {value}
      </AppText>
      {note ? (
        <AppText kind="caption" tone={noteTone}>
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

/** A figure must not break across lines, so a long one claims a wider tile. */
function roomFor(value: string): number {
  const characterWidth = 11.5;
  return value.length * characterWidth + 2 * (PADDING + 1);
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    alignSelf: 'stretch',
    gap: 2,
    padding: PADDING,
  },
});
