import type { ReportRow } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDay } from '@/lib/formatDays';
import { formatMoment } from '@/lib/formatTimes';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { nameOf, type Names } from '@/reports/names';
import { describeRow } from '@/reports/wording';
import { useRow } from '@/stores/useRows';
import { usePalette } from '@/theme';
import { InvoiceStatusTag } from '../invoices/InvoiceRow';
import { AmountRow } from '../AmountRow';
import { statusIcons } from '../StatusBadge';
import { Tag } from '../Tag';

function RowTag({ row }: { row: ReportRow }): ReactNode {
  const palette = usePalette();
  if (row.kind === 'invoice') return <InvoiceStatusTag status={row.status} />;
  if (row.kind === 'payment') return <Tag text={describeRow(row)} />;
  return (
    <Tag text={describeRow(row)} icon={statusIcons[row.status]} tone={palette.status[row.status]} />
  );
}

interface FigureRowProps {
  row: ReportRow;
  names: Names;
  /** For a list that mixes practitioners. */
  sayWhose: boolean;
}

export function FigureRow({ row, names, sayWhose }: FigureRowProps): ReactNode {
  const amount = useMoney()(row.amount);
  const branch = useRow('branches', row.branchId);
  const isSession = row.kind === 'appointment';
  const when =
    isSession && branch
      ? formatMoment(row.at, branch.timezone, 'dateYear')
      : formatDay(row.day, 'dateYear');
  const what = dotted(
    ...row.serviceIds.map((id) => nameOf(names, id)),
    sayWhose && nameOf(names, row.practitionerId),
  );
  const note = dotted(when, !isSession && row.invoiceNumber);
  return (
    <AmountRow
      title={row.clientName}
      amount={amount}
      detail={what}
      note={note}
      label={spoken(row.clientName, amount, what, note, describeRow(row))}
      onPress={() =>
        router.navigate(isSession ? `/appointments/${row.id}` : `/invoices/${row.invoiceId}`)
      }
    >
      <RowTag row={row} />
    </AmountRow>
  );
}
