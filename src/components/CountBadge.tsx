import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, paletteStyles, typeface } from '@/theme';
import { AppText } from './AppText';

const HIGHEST_SHOWN = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText kind="tiny" tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
  count: { fontFamily: typeface.bold },
}));
