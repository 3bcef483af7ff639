import type { Report, Status } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spoken } from '@/lib/phrases';
import { useHaptic } from '@/lib/useHaptic';
import {
  appointmentCount,
  statusShares,
  type KindShare,
  type StatusShare,
} from '@/reports/statusShares';
import { formatCount } from '@/reports/wording';
import { TOUCH_TARGET, space } from '@/theme';
import { ChartCard, NothingToChart, useCardWidth } from './ChartCard';
import type { OpenRows } from './openRows';
import { PieChart } from './PieChart';
import { StatusLegendItem } from './StatusLegendItem';

const PIE_SIZE = { min: 108, stacked: 176, max: 230 };
const LEGEND_WIDTH = { base: 164, perDigit: 8, max: 340 };

/** The pie fills the width that the legend leaves. Below `PIE_SIZE.min` it goes above the legend. */
function usePieLayout([largestShare]: StatusShare[]): { size: number; isStacked: boolean } {
  const { fontScale } = useWindowDimensions();
  const digitCount =
    formatCount(largestShare?.count ?? 0).length + (largestShare?.percent === 100 ? 1 : 0);
  const legendWidth = (LEGEND_WIDTH.base + LEGEND_WIDTH.perDigit * digitCount) * fontScale;
  const availableWidth = Math.floor(useCardWidth() - space.sm - legendWidth);
  const isStacked = availableWidth < PIE_SIZE.min;
  return { isStacked, size: isStacked ? PIE_SIZE.stacked : Math.min(availableWidth, PIE_SIZE.max) };
}

export function StatusCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const haptic = useHaptic();
  const [selectedStatus, setSelectedStatus] = useState<Status>();
  const shares = statusShares(report);
  const selectedShare = shares.find(({ status }) => status === selectedStatus);
  const total = formatCount(appointmentCount(report));
  const { size, isStacked } = usePieLayout(shares);
  // Centred on the collapsed legend, so that the pie does not move when a status expands.
  const pieOffset = isStacked ? 0 : Math.max(0, (shares.length * TOUCH_TARGET - size) / 2);

  function handlePress({ status, kinds }: StatusShare, kind?: KindShare): void {
    if (kind) return onOpen({ figure: status, by: 'ending', key: kind.ending });
    if (kinds.length === 0) return onOpen({ figure: status });
    haptic('tick');
    setSelectedStatus(status === selectedStatus ? undefined : status);
  }

  return (
    <ChartCard
      title={t('reports.pie.title')}
      total={{
        text: total,
        label: spoken(t('reports.figures.appointments'), total),
        onPress: () => onOpen({ figure: 'appointments' }),
      }}
    >
      {shares.length === 0 ? (
        <NothingToChart icon="pie-chart-outline" text={t('reports.pie.none')} />
      ) : (
        <View style={[styles.chart, !isStacked && styles.row]}>
          <View style={[styles.pie, { paddingTop: pieOffset }]}>
            <PieChart
              key={report.from + report.to}
              shares={shares}
              size={size}
              selected={selectedShare?.status}
              onPress={handlePress}
            />
          </View>
          <View style={!isStacked && styles.sideLegend}>
            {shares.map((share) => (
              <StatusLegendItem
                key={share.status}
                share={share}
                expanded={share === selectedShare}
                onPress={() => handlePress(share)}
                onOpen={onOpen}
              />
            ))}
          </View>
        </View>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  pie: { alignItems: 'center' },
  sideLegend: { flex: 1, maxWidth: LEGEND_WIDTH.max, justifyContent: 'center' },
});
