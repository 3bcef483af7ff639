import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialsOf } from '@/lib/phrases';
import { corner, typeface, usePalette } from '@/theme';

interface AvatarProps {
  name: string;
  size?: number;
  muted?: boolean;
}

export function Avatar({ name, size = 40, muted }: AvatarProps): ReactNode {
  const tint = usePalette().tone[muted ? 'neutral' : 'info'];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tint.fill }]}
    >
      <Text
        allowFontScaling={false}
        style={{ fontFamily: typeface.semibold, fontSize: size * 0.36, color: tint.text }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
