import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<BareInputProps, 'value' | 'onChange' | 'style'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
  /** Shown after the text: a currency, "min". */
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  onFocus,
  onBlur,
  secret,
  unit,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <View
        style={[
          field.box,
          focused && field.focused,
          Boolean(error) && field.faulty,
          input.readOnly && field.locked,
        ]}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
          {...(input.multiline && { style: styles.multiline, scrollEnabled: false })}
          {...(secret && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
        />
        {unit ? (
          <AppText kind="label" tone="faint" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {secret && (
          <IconButton
            kind="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
