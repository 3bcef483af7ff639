import { lastReportDay, limits, reportRangeSchema, type DayRange } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '@/lib/describe';
import { formatDay } from '@/lib/formatDays';
import { Button } from '../Button';
import { DayField } from '../forms/DayField';
import { Sheet } from '../sheets/Sheet';

interface RangeSheetProps {
  range: DayRange;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onPick, onClose }: RangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const years = limits.reportYears;
  const { error } = reportRangeSchema.safeParse({ from, to });

  function errorOf(field: keyof DayRange): string | undefined {
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (!issue) return undefined;
    return field === 'to' && to > lastReportDay(from)
      ? t('reports.filter.rangeTooLong', { years, day: formatDay(lastReportDay(from), 'dateYear') })
      : describeFieldError(issue.message);
  }

  function apply(): void {
    onClose();
    onPick({ from, to });
  }

  return (
    <Sheet
      title={t('reports.filter.customRange')}
      subtitle={t('reports.filter.rangeLimit', { years })}
      onClose={onClose}
      footer={<Button label={t('reports.filter.apply')} disabled={!!error} onPress={apply} />}
    >
      <DayField
        label={t('reports.filter.from')}
        value={from}
        onChange={setFrom}
        error={errorOf('from')}
      />
      <DayField label={t('reports.filter.to')} value={to} onChange={setTo} error={errorOf('to')} />
    </Sheet>
  );
}
