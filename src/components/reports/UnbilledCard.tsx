import type { FollowUpStage, Report, ReportFilter } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useMe } from '@/stores/useRows';
import { space } from '@/theme';
import { Button } from '../Button';
import { AmountLine } from './AmountLine';
import { ChartCard } from './ChartCard';
import { rowsOpener } from './openRows';

/** Work that no invoice covers. Each figure opens its rows, and its button the follow-up list. */
export function UnbilledCard({
  report,
  filter,
}: {
  report: Report;
  filter: ReportFilter;
}): ReactNode {
  const { t } = useTranslation();
  const formatAmount = useMoney();
  const me = useMe();
  const { uninvoiced, unbilledNoShows } = report;
  const waived = unbilledNoShows.count - unbilledNoShows.undecided;
  const items = [
    { figure: 'uninvoiced', stage: 'invoice', followUpCount: uninvoiced.count, note: '' },
    {
      figure: 'unbilledNoShows',
      stage: 'decision',
      followUpCount: unbilledNoShows.undecided,
      note: waived > 0 && t('reports.unbilled.waived', { count: waived }),
    },
  ] as const;

  function openFollowUps(stage: FollowUpStage): void {
    const { branchId, practitionerId } = filter;
    router.navigate({
      pathname: '/follow-ups',
      params: { stage, practitionerId: practitionerId ?? me.id, ...(branchId && { branchId }) },
    });
  }

  return (
    <ChartCard title={t('reports.unbilled.title')}>
      {items.map(({ figure, stage, followUpCount, note }) => {
        const { count, amount } = report[figure];
        const title = t(`reports.figures.${figure}`);
        const detail =
          count > 0
            ? dotted(t('reports.unbilled.sessions', { count }), note)
            : t('reports.unbilled.none');
        return (
          <View key={figure}>
            <AmountLine
              title={title}
              detail={detail}
              amount={formatAmount(amount)}
              label={spoken(title, formatAmount(amount), detail)}
              onPress={() => rowsOpener(filter)({ figure })}
            />
            {followUpCount > 0 && (
              <Button
                kind="secondary"
                compact
                label={t(`reports.unbilled.${stage}`)}
                onPress={() => openFollowUps(stage)}
                style={styles.button}
              />
            )}
          </View>
        );
      })}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.xs, marginBottom: space.sm },
});
