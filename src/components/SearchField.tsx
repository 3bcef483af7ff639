import { limits } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corner, paletteStyles, space } from '@/theme';
import { BareInput } from './forms/BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} tone="faint" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        value={value}
        onChangeText={onChange}
        maxLength={limits.nameLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          kind="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: corner.pill,
    backgroundColor: palette.raised,
  },
  input: { paddingHorizontal: space.sm },
}));
