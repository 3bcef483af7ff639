import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText, useInk, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: ButtonKind;
  icon?: IconName;
  /** Tells apart buttons with the same words: "Accept Mina Okafor". */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a `Cluster`'s width equally, and takes a line of its own when that is too narrow. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const inks: Record<ButtonKind, Ink> = {
  primary: 'onAccent',
  secondary: 'strong',
  quiet: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  spokenLabel,
  busy,
  disabled,
  compact,
  grow,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = useInk(inks[kind]);
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <AppText kind="strong" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: palette.tone.error.fill },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', paddingHorizontal: space.md },
  label: { flexShrink: 1 },
}));
