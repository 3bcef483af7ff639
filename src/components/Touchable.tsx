import { createContext, use, type ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles } from '@/theme';

/** True where a press must not count: in a row being swiped, or a sheet that is sliding away. */
export const PressLockContext = createContext(false);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Controls dim when pressed; rows and cards take a tint. */
  feedback?: 'dim' | 'tint';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  onPress,
  feedback = 'dim',
  disabled,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const locked = use(PressLockContext);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        if (!locked) onPress();
      }}
      style={({ pressed }) => [
        feedback === 'tint' && styles.clipped,
        style,
        pressed && feedback === 'dim' && styles.dimmed,
        disabled && styles.disabled,
      ]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && feedback === 'tint' && <View style={styles.tint} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = paletteStyles((palette) => ({
  clipped: { overflow: 'hidden' },
  dimmed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  tint: { position: 'absolute', inset: 0, backgroundColor: palette.pressed, pointerEvents: 'none' },
}));
