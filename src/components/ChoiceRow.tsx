import type { ReactNode } from 'react';
import { spoken } from '@/lib/phrases';
import { useHaptic } from '@/lib/useHaptic';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends RowContentProps {
  /** `radio` for one of several, `checkbox` for any number. */
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  label?: string;
  disabled?: boolean;
}

export function ChoiceRow({
  role,
  checked,
  onPress,
  label,
  disabled,
  ...content
}: ChoiceRowProps): ReactNode {
  const haptic = useHaptic();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      label={label ?? spoken(content.title, content.detail, content.value)}
      onPress={() => {
        haptic('tick');
        onPress();
      }}
      disabled={disabled}
      feedback="tint"
      style={rowStyles.row}
    >
      {role === 'checkbox' && (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={checked ? 'accent' : 'faint'}
        />
      )}
      <RowContent {...content} />
      {role === 'radio' && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={checked ? 'accent' : 'faint'}
        />
      )}
    </Touchable>
  );
}
