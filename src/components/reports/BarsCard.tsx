import { sumMoney, type Report } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/lib/useMoney';
import { barsOf, basisOf, type Grouping } from '@/reports/revenueBars';
import { describeNoRevenue } from '@/reports/wording';
import { useMe } from '@/stores/useRows';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Segments } from '../Segments';
import { BarRow } from './BarRow';
import { ChartCard, NothingToChart, useCardWidth } from './ChartCard';
import type { OpenRows } from './openRows';
import { useNames } from './useNames';
import { useRevenueTotal } from './useRevenueTotal';

const groupings = {
  practitioner: ['service', 'method'],
  manager: ['service', 'practitioner', 'branch', 'method'],
} as const;

const COLLAPSED_BAR_COUNT = 6;
const MIN_SEGMENT_WIDTH = 72;

export function BarsCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const groupingOptions = groupings[useMe().role];
  const [selectedGrouping, setSelectedGrouping] = useState<Grouping>();
  const [expanded, setExpanded] = useState(false);
  const by = groupingOptions.find((grouping) => grouping === selectedGrouping) ?? 'service';
  const figure = basisOf(report, by);
  const total = useRevenueTotal(report, figure, onOpen);
  const bars = barsOf(report, by, useNames());
  const rest = bars.slice(COLLAPSED_BAR_COUNT);
  // One more bar takes no more space than the button that would hide it.
  const isCollapsible = rest.length > 1;
  const style = bars.some(({ amount }) => amount % 100 !== 0) ? 'full' : 'whole';
  const restAmount = money(sumMoney(rest.map(({ amount }) => amount)), style);
  const isNarrow = useCardWidth() < groupingOptions.length * MIN_SEGMENT_WIDTH;

  return (
    <ChartCard title={t(`reports.bars.title.${by}`)} total={total}>
      <View style={[styles.groupings, isNarrow && styles.outdented]}>
        <Segments
          label={t('reports.bars.groupBy')}
          options={groupingOptions.map((value) => ({
            value,
            label: t(`reports.bars.groups.${value}`),
          }))}
          value={by}
          onChange={setSelectedGrouping}
        />
      </View>
      {bars.length === 0 && (
        <NothingToChart icon="bar-chart-outline" text={describeNoRevenue(report, figure)} />
      )}
      <View key={[report.from, report.to, figure, by].join()}>
        {(isCollapsible && !expanded ? bars.slice(0, COLLAPSED_BAR_COUNT) : bars).map((bar) => (
          <BarRow
            key={bar.key}
            bar={bar}
            amount={money(bar.amount, style)}
            onPress={() => onOpen({ figure, by, key: bar.key })}
          />
        ))}
      </View>
      {isCollapsible && (
        <Button
          kind="quiet"
          compact
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={
            expanded
              ? t('reports.bars.fewer')
              : t('reports.bars.more', { count: rest.length, amount: restAmount })
          }
          onPress={() => setExpanded(!expanded)}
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

const styles = StyleSheet.create({
  groupings: { marginBottom: space.xs },
  // A manager's four options need some of the card's padding to fit a small phone.
  outdented: { marginHorizontal: -space.sm },
});
