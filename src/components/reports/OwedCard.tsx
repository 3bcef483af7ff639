import type { Report } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { owedSteps } from '@/reports/owedSteps';
import { TOUCH_TARGET, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ChartCard } from './ChartCard';
import type { OpenRows } from './openRows';

export function OwedCard({ report, onOpen }: { report: Report; onOpen: OpenRows }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  return (
    <ChartCard title={t('reports.owed.title')}>
      <View>
        {owedSteps(report).map(({ figure, sign, spokenSign, name, amount }) => (
          <Touchable
            key={figure}
            label={spoken(spokenSign, name, money(amount))}
            onPress={() => onOpen({ figure })}
            style={[styles.step, figure === 'owedAfter' && styles.result]}
          >
            <AppText kind="strong" tone="soft" style={styles.sign}>
              {sign}
            </AppText>
            <View style={styles.words}>
              <AppText kind={figure === 'owedAfter' ? 'strong' : 'label'} style={styles.name}>
                {name}
              </AppText>
              <AppText kind="mono">{money(amount)}</AppText>
            </View>
            <Icon name="chevron-forward" size={12} tone="faint" />
          </Touchable>
        ))}
      </View>
      <AppText kind="caption" tone="soft" style={styles.note}>
        {t('reports.owed.note')}
      </AppText>
    </ChartCard>
  );
}

const useStyles = paletteStyles((palette) => ({
  step: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  sign: { minWidth: space.md },
  result: { borderTopWidth: 1, borderColor: palette.outline },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  note: { paddingBottom: space.sm },
}));
