import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, readingColumn, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StripProps {
  tone: Tone;
  icon: IconName;
  text: string;
  onPress?: () => void;
}

/** A line of news that runs from edge to edge. */
export function Strip({ tone, icon, text, onPress }: StripProps): ReactNode {
  const tint = usePalette().tone[tone];
  const ground = { backgroundColor: tint.fill };
  const line = (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={tint.text} />
      <AppText kind="label" color={tint.text} maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={tint.text} />}
    </View>
  );
  if (!onPress) return <View style={ground}>{line}</View>;
  return (
    <Touchable label={text} onPress={onPress} feedback="tint" style={ground}>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    ...readingColumn,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
