import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Cluster } from './Cluster';
import { Touchable } from './Touchable';

interface AmountRowProps extends Action {
  title: string;
  amount: string;
  /** Strikes out an amount that no longer counts. */
  struck?: boolean;
  detail?: string;
  note: string;
  /** Tags, opposite the note. */
  children: ReactNode;
}

/** A line of a ledger: who or what on the left, and the amount in a column on the right. */
export function AmountRow({
  title,
  amount,
  struck,
  detail,
  note,
  children,
  ...action
}: AmountRowProps): ReactNode {
  return (
    <Touchable {...action} feedback="tint" style={styles.row}>
      <View style={styles.line}>
        <AppText kind="strong" style={styles.title}>
          {title}
        </AppText>
        <AppText
          kind="mono"
          tone={struck ? 'soft' : 'strong'}
          style={[styles.amount, struck && styles.struck]}
        >
          {amount}
        </AppText>
      </View>
      {detail ? (
        <AppText kind="caption" tone="soft">
          {detail}
        </AppText>
      ) : null}
      <Cluster spread style={styles.tight}>
        <AppText kind="caption" tone="soft">
          {note}
        </AppText>
        <Cluster style={styles.tight}>{children}</Cluster>
      </Cluster>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { flexGrow: 1, maxWidth: '100%', flexBasis: '50%' },
  amount: { fontSize: 14, lineHeight: 21 },
  struck: { textDecorationLine: 'line-through' },
  tight: { maxWidth: '100%', rowGap: space.xs },
});
