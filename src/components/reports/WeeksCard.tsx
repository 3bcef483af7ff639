import type { Report } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { spoken } from '@/lib/phrases';
import { useHaptic } from '@/lib/useHaptic';
import { buildWeekChart, type WeekChart } from '@/reports/weekChart';
import { firstWeekToRead, weekReading } from '@/reports/weekReading';
import { describeNoRevenue } from '@/reports/wording';
import { useBusiness } from '@/stores/useRows';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { ChartCard, NothingToChart, useCardWidth } from './ChartCard';
import { LineChart } from './LineChart';
import { LineKey } from './LineKey';
import type { OpenRows } from './openRows';
import { useRevenueTotal } from './useRevenueTotal';
import { WeekSlider } from './WeekSlider';

const HEIGHT = { least: 160, perWidth: 0.34 };

/** The readout repeats every value at full size, so the axes may stop growing sooner. */
const LABEL = { size: 11, largestScale: 1.3 };

interface WeeksProps {
  report: Report;
  onOpen: OpenRows;
}

export function WeeksCard({ report, onOpen }: WeeksProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { fontScale } = useWindowDimensions();
  const width = useCardWidth();
  const total = useRevenueTotal(report, report.basis, onOpen);
  const chart = buildWeekChart(report, currency, {
    width,
    height: Math.max(HEIGHT.least, Math.round(width * HEIGHT.perWidth)),
    fontSize: LABEL.size * Math.min(fontScale, LABEL.largestScale),
  });
  const blank = [...report.byWeek, ...report.previousByWeek].every(({ amount }) => amount === 0);
  return (
    <ChartCard title={t('reports.line.title')} total={total}>
      {blank ? (
        <NothingToChart icon="analytics-outline" text={describeNoRevenue(report, report.basis)} />
      ) : (
        <Weeks
          key={report.from + report.to + width}
          report={report}
          chart={chart}
          onOpen={onOpen}
        />
      )}
    </ChartCard>
  );
}

function Weeks({ report, chart, onOpen }: WeeksProps & { chart: WeekChart }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const haptic = useHaptic();
  const { currency } = useBusiness();
  const [chosen, setChosen] = useState(() => firstWeekToRead(report));
  // The readout only grows, so that the chart does not jump about under a sliding finger.
  const [tallest, setTallest] = useState(0);
  const lastWeek = report.byWeek.length - 1;
  const week = Math.min(chosen, lastWeek);
  const { range, days, amount, state, before, notes } = weekReading(report, week, currency);
  const reading = spoken(days, state, amount, before, notes);
  const open = (): void => onOpen({ figure: report.basis, ...range });

  function select(next: number): void {
    if (next === week) return;
    haptic('tick');
    setChosen(next);
  }

  return (
    <>
      <Touchable
        label={reading}
        onPress={open}
        feedback="tint"
        onLayout={({ nativeEvent }) => setTallest(Math.floor(nativeEvent.layout.height))}
        style={[styles.readout, { minHeight: tallest }]}
      >
        <View style={styles.words}>
          <Cluster spread style={styles.tight}>
            <AppText kind="strong">{days}</AppText>
            <AppText kind="strong">{amount}</AppText>
          </Cluster>
          <Cluster spread style={styles.tight}>
            <AppText kind="caption" tone="soft">
              {state}
            </AppText>
            <AppText kind="caption" tone="soft">
              {before}
            </AppText>
          </Cluster>
          <AppText kind="caption" tone="soft">
            {notes}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} tone="faint" />
      </Touchable>
      <WeekSlider chart={chart} week={week} reading={reading} onSelect={select} onOpen={open}>
        <LineChart key={report.basis} chart={chart} week={week} />
      </WeekSlider>
      <View style={styles.foot}>
        <IconButton
          kind="plain"
          icon="chevron-back"
          label={t('reports.line.previousWeek')}
          disabled={week === 0}
          onPress={() => select(week - 1)}
        />
        <LineKey range={report} partial={chart.points.some((point) => point.state === 'partial')} />
        <IconButton
          kind="plain"
          icon="chevron-forward"
          label={t('reports.line.nextWeek')}
          disabled={week === lastWeek}
          onPress={() => select(week + 1)}
        />
      </View>
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    paddingRight: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.page,
  },
  words: { flex: 1, alignSelf: 'flex-start' },
  tight: { rowGap: 0 },
  foot: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
}));
