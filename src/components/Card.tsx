import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, paletteStyles, space } from '@/theme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card a button. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ action, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  if (!action) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable {...action} feedback="tint" style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.md,
    backgroundColor: palette.card,
  },
}));
