import { useRef, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useAppState } from '@/lib/useAppState';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { Cluster } from '../Cluster';
import type { OneOfProps, Option, OptionValue } from '../option';
import { SearchField, type SearchFieldProps } from '../SearchField';
import { SheetContext } from '../sheets/sheetContext';
import { placeMenu, type MenuPlacement } from './menuPlacement';
import { PickerButton, PickerFrame, type PickerLook } from './PickerButton';

export interface SelectOption<Value extends OptionValue> extends Option<Value> {
  detail?: string;
}

interface SelectFieldProps<Value extends OptionValue> extends PickerLook, OneOfProps<Value> {
  options: readonly SelectOption<Value>[];
  /** The chosen value in words, for when a search has left it out of `options`. */
  text?: string;
  /** A search box above the list. The caller narrows `options` itself. */
  search?: SearchFieldProps & { noMatch: string; filters?: ReactNode; footnote?: string };
  /** A button above the options that makes a new one. */
  create?: Action;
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
  const [placement, setPlacement] = useState<MenuPlacement>();
  // The list has a window of its own, which would lie above the lock screen.
  useAppState('background', () => dropdown.current?.close());

  function open(): void {
    anchor.current?.measureInWindow((x, y, width, height) => {
      setPlacement(placeMenu({ x, y, width, height }, window));
      dropdown.current?.open();
    });
  }

  function closeThen(next: () => void): void {
    dropdown.current?.close();
    next();
  }

  const listHead = (
    <SheetContext value={null}>
      <View style={styles.head}>
        {search && <SearchField {...search} />}
        <Cluster spread>
          {search?.filters}
          {create && (
            <Button
              kind="quiet"
              icon="add"
              label={create.label}
              onPress={() => closeThen(create.onPress)}
            />
          )}
        </Cluster>
        {search && options.length === 0 && (
          <AppText tone="soft" centered style={styles.noMatch}>
            {search.noMatch}
          </AppText>
        )}
      </View>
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
                onPress={open}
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
              onPress={() => closeThen(() => onChange(option.value))}
            />
          )}
          search={Boolean(search ?? create)}
          renderInputSearch={() => listHead}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel: look.label,
            ListFooterComponent: search?.footnote ? (
              <AppText kind="caption" tone="soft" centered style={styles.noMatch}>
                {search.footnote}
              </AppText>
            ) : null,
          }}
          activeColor={palette.wash}
          autoScroll={false}
          inverted={false}
          // Only in `auto` does the library move the list clear of the keyboard.
          dropdownPosition={search ? 'auto' : placement?.side}
          maxHeight={placement?.maxHeight}
          containerStyle={[styles.menu, { left: placement?.left, width: placement?.width }]}
        />
      </View>
    </PickerFrame>
  );
}

const useStyles = paletteStyles((palette) => ({
  anchor: { maxWidth: '100%' },
  button: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  menu: {
    overflow: 'hidden',
    marginVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.md,
    backgroundColor: palette.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
  head: { gap: space.xs, padding: space.sm, borderBottomWidth: 1, borderColor: palette.line },
  noMatch: { padding: space.md },
}));
