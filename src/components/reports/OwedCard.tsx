import type { Report } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { owedSteps } from '@/reports/owedSteps';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { AmountLine } from './AmountLine';
import { ChartCard } from './ChartCard';
import type { OpenRows } from './openRows';

export function OwedCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const formatAmount = useMoney();
  return (
    <ChartCard title={t('reports.owed.title')}>
      <View>
        {owedSteps(report).map(({ figure, sign, spokenSign, name, amount }) => (
          <AmountLine
            key={figure}
            sign={sign}
            title={name}
            amount={formatAmount(amount)}
            isTotal={figure === 'owedAfter'}
            label={spoken(spokenSign, name, formatAmount(amount))}
            onPress={() => onOpen({ figure })}
          />
        ))}
      </View>
      <AppText kind="caption" tone="soft" style={styles.note}>
        {t('reports.owed.note')}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: space.sm } });
