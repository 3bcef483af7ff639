import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useServices } from '@/services/services';
import { LARGEST_TEXT_SCALE, TOUCH_TARGET, space, typeface, usePalette } from '@/theme';
import { SheetContext } from '../sheets/sheetContext';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Inside a sheet it uses the input that lifts the sheet above the keyboard. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const palette = usePalette();
  const { SheetTextInput } = useServices().controls;
  const Input: ComponentType<TextInputProps> = use(SheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={palette.inkFaint}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      // iOS colours its cursor with this too, and makes the highlight translucent by itself.
      selectionColor={Platform.OS === 'ios' ? palette.accent : `${palette.accent}55`}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles.input, { color: palette.ink }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: typeface.regular,
    fontSize: 16,
  },
});
