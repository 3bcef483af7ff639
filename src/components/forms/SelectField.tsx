import { useRef, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useAppState } from '@/lib/useAppState';
import { useServices } from '@/services/services';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import type { OptionValue } from '../option';
import { SheetContext } from '../sheets/sheetContext';
import { placeMenu, type ButtonFrame } from './menuPlacement';
import { OptionListHeader, type OptionListProps, type SelectOption } from './OptionListHeader';
import { OptionSheet } from './OptionSheet';
import { PickerButton, PickerFrame, type PickerLook } from './PickerButton';
import { useKeyboardTop } from './useKeyboardTop';

interface SelectFieldProps<Value extends OptionValue> extends PickerLook, OptionListProps<Value> {
  /** The chosen value in words, for when a search has left it out of `options`. */
  text?: string;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  text,
  search,
  create,
  ...look
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const window = useWindowDimensions();
  const anchor = useRef<View>(null);
  const dropdown = useRef<IDropdownRef>(null);
  const { screenReader } = useServices();
  const keyboardTop = useKeyboardTop();
  const [buttonFrame, setButtonFrame] = useState<ButtonFrame>();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeDropdown = (): void => dropdown.current?.close();
  // The list has a window of its own, which would lie above the lock screen.
  useAppState('background', closeDropdown);

  function openDropdown(): void {
    anchor.current?.measureInWindow((x, y, width, height) => {
      setButtonFrame({ x, y, width, height });
      dropdown.current?.open();
    });
  }

  async function showOptions(): Promise<void> {
    if (await screenReader.isVoiceOverEnabled()) setSheetOpen(true);
    else openDropdown();
  }

  const listHeader = (
    <SheetContext value={null}>
      <OptionListHeader
        search={search}
        create={create}
        isEmpty={options.length === 0}
        onClose={closeDropdown}
      />
    </SheetContext>
  );

  // The library's own button and rows take no role or state, so ours are drawn inside them.
  return (
    <PickerFrame {...look}>
      <View ref={anchor} collapsable={false} style={styles.anchor}>
        <Dropdown
          ref={dropdown}
          mode="auto"
          // Copies, because the library writes to its items.
          data={options.map((option) => ({ ...option }))}
          labelField="label"
          valueField="value"
          value={value}
          onChange={(option: SelectOption<Value>) => onChange(option.value)}
          renderLeftIcon={() => (
            <View style={styles.button}>
              <PickerButton
                {...look}
                text={text ?? options.find((option) => option.value === value)?.label}
                onPress={() => void showOptions()}
              />
            </View>
          )}
          renderRightIcon={() => null}
          placeholder=""
          placeholderStyle={styles.hidden}
          selectedTextStyle={styles.hidden}
          renderItem={(option: SelectOption<Value>) => (
            <ChoiceRow
              role="radio"
              title={option.label}
              detail={option.detail}
              checked={option.value === value}
              onPress={() => {
                closeDropdown();
                onChange(option.value);
              }}
            />
          )}
          search={Boolean(search ?? create)}
          renderInputSearch={() => listHeader}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel: look.label,
            // The default of 21 viewports mounts over a hundred of a large clinic's clients.
            windowSize: 3,
            ListFooterComponent: search?.footnote ? (
              <AppText kind="caption" tone="soft" centered style={styles.footnote}>
                {search.footnote}
              </AppText>
            ) : null,
          }}
          activeColor={palette.wash}
          autoScroll={false}
          inverted={false}
          // The library's own position counts Android's status bar twice and lets the keyboard cover rows.
          containerStyle={[styles.menu, buttonFrame && placeMenu(buttonFrame, window, keyboardTop)]}
        />
      </View>
      {isSheetOpen && (
        <OptionSheet
          {...{ options, value, onChange, search, create }}
          label={look.label}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </PickerFrame>
  );
}

const useStyles = paletteStyles((palette) => ({
  anchor: { maxWidth: '100%' },
  button: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  menu: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.md,
    backgroundColor: palette.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
  footnote: { padding: space.md },
}));
