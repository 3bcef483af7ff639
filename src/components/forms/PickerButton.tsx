import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { TOUCH_TARGET, corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { FieldError, FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

/** What every field that opens a picker takes. */
export interface PickerLook extends FieldFrameProps {
  /** A labelled box in a form, a row in a `RowGroup`, or a compact pill among filters. */
  look?: 'box' | 'row' | 'pill';
  icon?: IconName;
  placeholder?: string;
  disabled?: boolean;
  /** Offers a button that empties the field. */
  onClear?: () => void;
}

/** Gives the button the label and error that its look calls for. */
export function PickerFrame({
  look = 'box',
  label,
  hint,
  error,
  grow,
  children,
}: PickerLook & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (look === 'box') return <FieldFrame {...{ label, hint, error, grow }}>{children}</FieldFrame>;
  return (
    <View style={look === 'pill' && styles.pillFrame}>
      {children}
      <FieldError error={error} inRow={look === 'row'} />
    </View>
  );
}

interface PickerButtonProps extends PickerLook {
  /** The chosen value in words. */
  text: string | undefined;
  onPress: () => void;
}

export function PickerButton({
  look = 'box',
  label,
  text,
  placeholder,
  icon,
  error,
  disabled,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldStyles();
  const shown = text ?? placeholder ?? t('common.choose');
  const button = {
    label: t('common.labelled', { label, value: shown }),
    disabled,
    onPress: (): void => {
      Keyboard.dismiss();
      onPress();
    },
  };
  const clear = onClear && text !== undefined && (
    <IconButton
      kind="plain"
      icon="close-circle"
      label={t('common.clearField', { label })}
      onPress={onClear}
    />
  );

  if (look === 'row')
    return <ListRow {...button} icon={icon} title={label} value={shown} controls={clear} />;
  if (look === 'pill') {
    return (
      <Touchable {...button} style={[styles.pill, Boolean(error) && field.faulty]}>
        {icon && <Icon name={icon} size={16} />}
        <AppText kind="label" numberOfLines={1} style={styles.pillText}>
          {shown}
        </AppText>
        <Icon name="chevron-down" size={14} tone="strong" />
      </Touchable>
    );
  }
  return (
    <View style={[field.box, Boolean(error) && field.faulty]}>
      <Touchable {...button} style={styles.boxButton}>
        {icon && <Icon name={icon} size={18} />}
        <AppText tone={text === undefined ? 'faint' : 'strong'} style={styles.boxText}>
          {shown}
        </AppText>
        {!clear && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {clear}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  pillFrame: { flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start' },
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingRight: space.md,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  pillText: { flexShrink: 1 },
  boxButton: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  boxText: { flex: 1, fontSize: 16 },
}));
