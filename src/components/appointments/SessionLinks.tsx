import { attendanceOf, owedBy, type Appointment } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useMe, useRow, useRows } from '@/stores/useRows';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** The session's invoice, and its client with their attendance and what they owe. */
export function SessionLinks({
  session: { clientId, invoiceId },
}: {
  session: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const me = useMe();
  const invoice = useRow('invoices', invoiceId);
  const { attended, due } = useRows((rows) => attendanceOf(rows, clientId));
  const owed = useRows((rows) => owedBy(rows, me, clientId));
  return (
    <RowGroup>
      {invoiceId && (
        <ListRow
          icon="receipt-outline"
          title={t('tracking.invoice')}
          detail={
            invoice &&
            dotted(invoice.number, money(invoice.total), t(`invoiceStatus.${invoice.status}`))
          }
          onPress={() => router.push(`/invoices/${invoiceId}`)}
        />
      )}
      <ListRow
        icon="person-outline"
        title={t('tracking.client.title')}
        detail={dotted(
          due > 0
            ? t('tracking.client.attended', { attended, due })
            : t('tracking.client.firstTime'),
          owed > 0
            ? t('tracking.client.owes', { amount: money(owed) })
            : t('tracking.client.owesNothing'),
        )}
        onPress={() => router.push(`/clients/${clientId}`)}
      />
    </RowGroup>
  );
}
