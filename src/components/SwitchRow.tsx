import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useHaptic } from '@/lib/useHaptic';
import { lightPalette, usePalette } from '@/theme';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'detail' | 'icon' | 'tile'> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** The words stay at full strength, so that `detail` can say why. */
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const haptic = useHaptic();

  function flip(): void {
    haptic('tick');
    onChange(!value);
  }

  return (
    <View style={rowStyles.withControls}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={flip}
        style={[rowStyles.row, rowStyles.besideControls]}
      >
        <RowContent {...content} />
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={content.title}
          value={value}
          onValueChange={flip}
          disabled={disabled}
          trackColor={{ false: palette.outline, true: palette.accent }}
          thumbColor={lightPalette.card}
        />
      </View>
    </View>
  );
}
