import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '@/lib/phrases';
import { formatCount, formatPercent } from '@/reports/wording';
import { TOUCH_TARGET } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface LegendRowProps {
  mark?: ReactNode;
  name: string;
  /** The status that this row is a part of, for a screen reader. */
  within?: string;
  count: number;
  percent?: number;
  /** Given for a row that unfolds in place of opening its appointments. */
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
  const share = percent === undefined ? undefined : formatPercent(percent);
  const fold = expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      label={spoken(within, name, formatCount(count), share)}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.mark}>{mark}</View>
      <AppText kind="label" style={styles.name}>
        {name}
      </AppText>
      <AppText kind="mono">{formatCount(count)}</AppText>
      {share && (
        <AppText kind="mono" tone="soft" style={styles.share}>
          {share.padStart(3)}
        </AppText>
      )}
      <Icon name={expanded === undefined ? 'chevron-forward' : fold} size={12} tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  share: { marginLeft: 4 },
  mark: { width: 18, alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
});
