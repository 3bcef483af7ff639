import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHaptic } from '@/lib/useHaptic';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Cluster } from './Cluster';
import { Icon, type IconName } from './Icon';
import type { OneOfProps, OptionValue } from './option';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  icon?: IconName;
  spokenLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  checked = false,
  icon,
  spokenLabel,
  disabled,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const haptic = useHaptic();
  const tone = checked ? 'accent' : 'strong';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      label={spokenLabel ?? label}
      disabled={disabled}
      onPress={() => {
        haptic('tick');
        onPress();
      }}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText kind="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One of several, on as many lines as it takes. */
export function ChipChoice<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>): ReactNode {
  return (
    <Cluster role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Cluster>
  );
}

/** One line of chips that scrolls sideways, out to the edges of its page or sheet. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scroller}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.line}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.wash },
  label: { flexShrink: 1 },
  scroller: { marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
}));
