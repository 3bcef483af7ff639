import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tint, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  text: string;
  icon?: IconName;
  tone?: Tone | Tint;
  /** No fill, for use on a ground that is tinted already. */
  bare?: boolean;
}

export function Tag({ text, icon, tone = 'neutral', bare }: TagProps): ReactNode {
  const palette = usePalette();
  const tint = typeof tone === 'string' ? palette.tone[tone] : tone;
  return (
    <View style={styles.hug}>
      <View style={[styles.tag, !bare && [styles.filled, { backgroundColor: tint.fill }]]}>
        {icon && <Icon name={icon} size={14} color={tint.text} />}
        <AppText kind="tag" color={tint.text} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  filled: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: corner.pill },
  text: { flexShrink: 1 },
});
