import type { FollowUpStage, Report, ReportFilter } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useMe } from '@/stores/useRows';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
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
  const money = useMoney();
  const me = useMe();
  const { uninvoiced, unbilledNoShows } = report;
  const waived = unbilledNoShows.count - unbilledNoShows.undecided;
  const items = [
    { figure: 'uninvoiced', stage: 'invoice', open: uninvoiced.count, note: '' },
    {
      figure: 'unbilledNoShows',
      stage: 'decision',
      open: unbilledNoShows.undecided,
      note: waived > 0 && t('reports.unbilled.waived', { count: waived }),
    },
  ] as const;

  function followUp(stage: FollowUpStage): void {
    const { branchId, practitionerId } = filter;
    router.navigate({
      pathname: '/follow-ups',
      params: { stage, practitionerId: practitionerId ?? me.id, ...(branchId && { branchId }) },
    });
  }

  return (
    <RowGroup>
      {items.map(({ figure, stage, open, note }) => {
        const { count, amount } = report[figure];
        const title = t(`reports.figures.${figure}`);
        const detail =
          count > 0
            ? dotted(t('reports.unbilled.sessions', { count }), note)
            : t('reports.unbilled.none');
        return (
          <View key={figure}>
            <ListRow
              title={title}
              detail={detail}
              trailing={<AppText kind="mono">{money(amount)}</AppText>}
              label={spoken(title, money(amount), detail)}
              onPress={() => rowsOpener(filter)({ figure })}
            />
            {open > 0 && (
              <Button
                kind="secondary"
                compact
                label={t(`reports.unbilled.${stage}`)}
                onPress={() => followUp(stage)}
                style={styles.button}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.lg, marginBottom: space.md },
});
