import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { Cluster } from '../Cluster';
import type { OneOfProps, Option, OptionValue } from '../option';
import { SearchField, type SearchFieldProps } from '../SearchField';

export interface SelectOption<Value extends OptionValue> extends Option<Value> {
  detail?: string;
}

interface OptionListControls {
  /** A search box above the list. The caller filters `options` itself. */
  search?: SearchFieldProps & { noMatch: string; filters?: ReactNode; footnote?: string };
  /** A button above the options that creates a new one. */
  create?: Action;
}

export interface OptionListProps<Value extends OptionValue>
  extends OneOfProps<Value>, OptionListControls {
  options: readonly SelectOption<Value>[];
}

interface OptionListHeaderProps extends OptionListControls {
  isEmpty: boolean;
  onClose: () => void;
}

export function OptionListHeader({
  search,
  create,
  isEmpty,
  onClose,
}: OptionListHeaderProps): ReactNode {
  const styles = useStyles();
  // A sheet receives props one render late, which would reset the text and cursor on a phone.
  const [query, setQuery] = useState(search?.value ?? '');
  if (!search && !create) return null;
  return (
    <View style={styles.header}>
      {search && (
        <SearchField
          {...search}
          value={query}
          onChange={(text) => {
            setQuery(text);
            search.onChange(text);
          }}
        />
      )}
      <Cluster spread>
        {search?.filters}
        {create && (
          <Button
            kind="quiet"
            icon="add"
            label={create.label}
            onPress={() => {
              onClose();
              create.onPress();
            }}
          />
        )}
      </Cluster>
      {search && isEmpty && (
        <AppText tone="soft" centered style={styles.noMatch}>
          {search.noMatch}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  header: { gap: space.xs, padding: space.sm, borderBottomWidth: 1, borderColor: palette.line },
  noMatch: { padding: space.md },
}));
