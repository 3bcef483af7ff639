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
import { corner, space, usePalette } from '@/theme';
import { Appear } from '../Appear';
import { Icon } from '../Icon';
import { statusIcons } from '../StatusBadge';
import { ChartCard, NothingToChart, useCardWidth } from './ChartCard';
import { LegendRow } from './LegendRow';
import type { OpenRows } from './openRows';
import { PieChart } from './PieChart';

const PIE_SIZE = { min: 116, stacked: 176, max: 230 };
const LEGEND_WIDTH = { base: 160, perDigit: 8 };

/** The pie fills the width that the legend leaves. Below `PIE_SIZE.min` it wraps above the legend. */
function usePieSize([largestShare]: StatusShare[]): number {
  const { fontScale } = useWindowDimensions();
  const digitCount =
    formatCount(largestShare?.count ?? 0).length + (largestShare?.percent === 100 ? 1 : 0);
  const legendWidth = (LEGEND_WIDTH.base + LEGEND_WIDTH.perDigit * digitCount) * fontScale;
  const availableWidth = Math.floor(useCardWidth() - space.sm - legendWidth);
  return availableWidth < PIE_SIZE.min ? PIE_SIZE.stacked : Math.min(availableWidth, PIE_SIZE.max);
}

export function StatusCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const haptic = useHaptic();
  const [chosen, setChosen] = useState<Status>();
  const shares = statusShares(report);
  const selected = shares.find(({ status }) => status === chosen);
  const total = formatCount(appointmentCount(report));
  const size = usePieSize(shares);

  function press({ status, kinds }: StatusShare, kind?: KindShare): void {
    if (kind) return onOpen({ figure: status, by: 'ending', key: kind.ending });
    if (kinds.length === 0) return onOpen({ figure: status });
    haptic('tick');
    setChosen(status === chosen ? undefined : status);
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
        <View style={styles.chart}>
          <PieChart
            key={report.from + report.to}
            shares={shares}
            size={size}
            selected={selected?.status}
            onPress={press}
          />
          <View style={styles.legend}>
            {shares.map((share) => (
              <LegendRow
                key={share.status}
                mark={<StatusMark status={share.status} />}
                name={t(`status.${share.status}`)}
                count={share.count}
                percent={share.percent}
                expanded={share.kinds.length > 0 ? share === selected : undefined}
                onPress={() => press(share)}
              />
            ))}
          </View>
        </View>
      )}
      {selected && <Kinds key={selected.status} share={selected} onOpen={onOpen} />}
    </ChartCard>
  );
}

function StatusMark({ status }: { status: Status }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.mark, { backgroundColor: palette.status[status].mark }]}>
      <Icon name={statusIcons[status]} size={13} color={palette.card} />
    </View>
  );
}

function Kinds({
  share: { status, count, kinds },
  onOpen,
}: {
  share: StatusShare;
  onOpen: OpenRows;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const within = t(`status.${status}`);
  return (
    <Appear style={[styles.kinds, { borderColor: palette.status[status].mark }]}>
      {kinds.map((kind) => (
        <LegendRow
          key={kind.ending}
          mark={
            <View
              style={[
                styles.swatch,
                { backgroundColor: palette.status[status].mark, opacity: kind.strength },
              ]}
            />
          }
          within={within}
          name={t(`reports.endings.${kind.ending}`)}
          count={kind.count}
          onPress={() => onOpen({ figure: status, by: 'ending', key: kind.ending })}
        />
      ))}
      <LegendRow
        within={within}
        name={t('reports.pie.allOf')}
        count={count}
        onPress={() => onOpen({ figure: status })}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.sm,
  },
  legend: { flexGrow: 1, flexShrink: 1, maxWidth: 340 },
  kinds: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.md,
  },
  mark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
