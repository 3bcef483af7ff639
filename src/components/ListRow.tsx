import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '@/lib/phrases';
import { corner, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Sets the icon on a tile of this tone. */
  tile?: Tone;
  /** Takes the icon's place: an avatar, a time. */
  leading?: ReactNode;
  /** Not for controls, which cannot nest inside a row that is one itself. */
  trailing?: ReactNode;
  danger?: boolean;
  /** Sets the title apart from several lines under it. */
  strong?: boolean;
  /** Goes under the detail: tags, a progress bar. */
  children?: ReactNode;
}

export function RowContent({
  title,
  detail,
  value,
  icon,
  tile,
  leading,
  trailing,
  danger,
  strong,
  children,
}: RowContentProps): ReactNode {
  const palette = usePalette();
  return (
    <>
      {leading}
      {icon && tile && (
        <View style={[rowStyles.tile, { backgroundColor: palette.tone[tile].fill }]}>
          <Icon name={icon} color={palette.tone[tile].text} />
        </View>
      )}
      {icon && !tile && <Icon name={icon} tone={danger ? 'danger' : 'soft'} />}
      <View style={rowStyles.middle}>
        <View style={[rowStyles.words, Boolean(detail ?? children) && rowStyles.yielding]}>
          <AppText kind={strong ? 'strong' : 'body'} tone={danger ? 'danger' : 'strong'}>
            {title}
          </AppText>
          {detail ? (
            <AppText kind="caption" tone="soft">
              {detail}
            </AppText>
          ) : null}
          {children}
        </View>
        {value ? (
          <AppText tone="soft" style={rowStyles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the title, detail and value as what a screen reader says. */
  label?: string;
  chevron?: boolean;
  disabled?: boolean;
  /** Buttons of their own, beside the row. */
  controls?: ReactNode;
}

export function ListRow({
  onPress,
  label,
  chevron = true,
  disabled,
  controls,
  ...content
}: ListRowProps): ReactNode {
  const style = [rowStyles.row, controls ? rowStyles.besideControls : null];
  const row = onPress ? (
    <Touchable
      label={label ?? spoken(content.title, content.detail, content.value)}
      onPress={onPress}
      disabled={disabled}
      feedback="tint"
      style={style}
    >
      <RowContent {...content} />
      {chevron && !controls && <Icon name="chevron-forward" size={16} tone="faint" />}
    </Touchable>
  ) : (
    <View style={style}>
      <RowContent {...content} />
    </View>
  );
  if (!controls) return row;
  return (
    <View style={rowStyles.withControls}>
      {row}
      {controls}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  withControls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
  },
  besideControls: { flex: 1, paddingRight: space.xs },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  // A long detail wraps beside the value instead of pushing it to a line of its own.
  yielding: { flexBasis: '50%' },
  value: { flexShrink: 1 },
});
