import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '@/lib/phrases';
import { formatCount, formatPercent } from '@/reports/wording';
import { TOUCH_TARGET } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const NO_BREAK_SPACE = '\u00a0';

interface LegendRowProps {
  mark?: ReactNode;
  name: string;
  /** The status that this row is a part of, for a screen reader. */
  within?: string;
  count: number;
  percent?: number;
  /** Given for a row that expands instead of opening its appointments. */
  expanded?: boolean;
  onPress: () => void;
}

export function LegendRow({
  mark,
  name,
  within,
  count,
  percent,
  expanded,
  onPress,
}: LegendRowProps): ReactNode {
  const percentText = percent === undefined ? undefined : formatPercent(percent);
  const disclosureIcon = expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      label={spoken(within, name, formatCount(count), percentText)}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.mark}>{mark}</View>
      <View style={styles.content}>
        <AppText kind="label" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.values}>
          <AppText kind="mono">{formatCount(count)}</AppText>
          {percentText && (
            <AppText kind="mono" tone="soft">
              {percentText.padStart(3, NO_BREAK_SPACE)}
            </AppText>
          )}
        </View>
      </View>
      <Icon
        name={expanded === undefined ? 'chevron-forward' : disclosureIcon}
        size={12}
        tone="faint"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  values: { flexDirection: 'row', gap: 10 },
  mark: { width: 18, alignItems: 'center' },
  name: { flexGrow: 1, maxWidth: '100%' },
});
