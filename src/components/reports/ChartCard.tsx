import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TOUCH_TARGET, readingColumn, space } from '@/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Touchable } from '../Touchable';

const ColumnWidthContext = createContext(0);

/** Stacks cards, and measures their width once for all their charts. */
export function ChartColumn({ children }: { children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const widest = Math.min(window.width, readingColumn.maxWidth) - 2 * space.lg;
  return (
    <View
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
      style={styles.column}
    >
      <ColumnWidthContext value={Math.min(measured || widest, widest)}>
        {children}
      </ColumnWidthContext>
    </View>
  );
}

/** The room inside a card's border and padding. */
export function useCardWidth(): number {
  return use(ColumnWidthContext) - 2 * (space.lg + 1);
}

/** What a chart adds up to, and on which basis. It opens all the chart's rows. */
export interface ChartTotal extends Action {
  text: string;
  basis?: string;
}

interface ChartCardProps {
  title: string;
  total?: ChartTotal;
  children: ReactNode;
}

export function ChartCard({ title, total, children }: ChartCardProps): ReactNode {
  return (
    <View role="region" aria-label={title}>
      <Card style={styles.card}>
        <View style={styles.head}>
          <SectionLabel
            flush
            title={title}
            trailing={
              total && (
                <Touchable label={total.label} onPress={total.onPress} style={styles.total}>
                  {total.basis && (
                    <AppText kind="tag" tone="accent">
                      {total.basis}
                    </AppText>
                  )}
                  <AppText kind="mono">{total.text}</AppText>
                </Touchable>
              )
            }
          />
        </View>
        {children}
      </Card>
    </View>
  );
}

export function NothingToChart({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.nothing}>
      <Icon name={icon} size={28} tone="faint" />
      <AppText kind="caption" tone="soft" centered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { overflow: 'hidden', gap: space.md },
  card: { gap: space.xs, paddingBottom: space.sm },
  head: { paddingBottom: space.sm },
  // The margin gives back what the touch target adds to the heading's height.
  total: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -13,
    paddingVertical: 13,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  nothing: { alignItems: 'center', gap: space.sm, padding: space.lg, paddingBottom: space.xl },
});
