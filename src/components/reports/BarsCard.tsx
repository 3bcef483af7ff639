import { sumMoney, type Report } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/lib/useMoney';
import { barsOf, basisOf, type Grouping } from '@/reports/revenueBars';
import { useMe } from '@/stores/useRows';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Segments } from '../Segments';
import { BarRow } from './BarRow';
import { ChartCard, NothingToChart } from './ChartCard';
import type { OpenRows } from './openRows';
import { useNames } from './useNames';
import { useRevenueTotal } from './useRevenueTotal';

const groupings = {
  practitioner: ['service', 'method'],
  manager: ['service', 'practitioner', 'branch', 'method'],
} as const;

const BARS_WHEN_FOLDED = 6;

export function BarsCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const offered = groupings[useMe().role];
  const [chosen, setChosen] = useState<Grouping>();
  const [unfolded, setUnfolded] = useState(false);
  const by = offered.find((grouping) => grouping === chosen) ?? 'service';
  const figure = basisOf(report, by);
  const total = useRevenueTotal(report, figure, onOpen);
  const bars = barsOf(report, by, useNames());
  const rest = bars.slice(BARS_WHEN_FOLDED);
  // One more bar takes no more room than the button that would hide it.
  const folds = rest.length > 1;
  const style = bars.some(({ amount }) => amount % 100 !== 0) ? 'full' : 'whole';
  const restAmount = money(sumMoney(rest.map(({ amount }) => amount)), style);

  return (
    <ChartCard title={t(`reports.bars.title.${by}`)} total={total}>
      <View style={styles.groupings}>
        <Segments
          label={t('reports.bars.groupBy')}
          options={offered.map((value) => ({ value, label: t(`reports.bars.groups.${value}`) }))}
          value={by}
          onChange={setChosen}
        />
      </View>
      {bars.length === 0 && (
        <NothingToChart icon="bar-chart-outline" text={t(`reports.bars.none.${figure}`)} />
      )}
      <View key={[report.from, report.to, figure, by].join()}>
        {(folds && !unfolded ? bars.slice(0, BARS_WHEN_FOLDED) : bars).map((bar) => (
          <BarRow
            key={bar.key}
            bar={bar}
            amount={money(bar.amount, style)}
            onPress={() => onOpen({ figure, by, key: bar.key })}
          />
        ))}
      </View>
      {folds && (
        <Button
          kind="quiet"
          compact
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={
            unfolded
              ? t('reports.bars.fewer')
              : t('reports.bars.more', { count: rest.length, amount: restAmount })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {figure !== report.basis && (
        <AppText kind="caption" tone="soft">
          {t('reports.bars.paymentsOnly')}
        </AppText>
      )}
    </ChartCard>
  );
}

// A manager's four choices need some of the card's padding to fit a small phone.
const styles = StyleSheet.create({
  groupings: { marginHorizontal: -space.sm, marginBottom: space.xs },
});
