import type { Basis, Report } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import type { ChartTotal } from './ChartCard';
import type { OpenRows } from './openRows';

/** Prints a revenue chart's basis beside what it adds up to. */
export function useRevenueTotal(report: Report, figure: Basis, onOpen: OpenRows): ChartTotal {
  const { t } = useTranslation();
  const basis = t(`reports.figures.${figure}`);
  const text = useMoney()(report[figure], 'whole');
  return {
    basis,
    text,
    label: spoken(t('reports.total'), basis, text),
    onPress: () => onOpen({ figure }),
  };
}
