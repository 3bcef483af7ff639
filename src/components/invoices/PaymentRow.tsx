import type { Payment } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/lib/formatDays';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useBusiness, useMe, useRow } from '@/stores/useRows';
import { confirm } from '../dialogs/ask';
import { ListRow } from '../ListRow';
import { SwipeToDelete } from '../SwipeToDelete';
import { SyncMark } from '../sync/SyncMark';
import { useAct } from '../sync/useAct';
import { methodIcons } from './methodIcons';

interface PaymentRowProps {
  payment: Payment;
  /** On its own invoice's page the row neither names the invoice nor opens it. */
  onItsInvoice?: boolean;
}

/** It can be swiped away only where the business lets payments be deleted. */
export function PaymentRow({ payment, onItsInvoice }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const me = useMe();
  const { canDeletePayment } = useBusiness();
  const { id, method, day, invoiceId, createdBy } = payment;
  const amount = useMoney()(payment.amount);
  const invoice = useRow('invoices', invoiceId);
  const recorder = useRow('practitioners', createdBy);
  const methodName = t(`method.${method}`);
  const detail = dotted(
    formatDay(day, 'dateYear'),
    !onItsInvoice && invoice?.number,
    createdBy !== me.id && recorder?.name,
  );

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t('invoices.payment.confirm.title'),
      message: t('invoices.payment.confirm.message', { amount }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed)
      act({ type: 'deletePayment', input: { id } }, { done: t('invoices.payment.deleted') });
  }

  const row = (
    <ListRow
      icon={methodIcons[method]}
      strong
      title={amount}
      detail={dotted(methodName, detail)}
      label={spoken(methodName, amount, detail)}
      chevron={!canDeletePayment}
      onPress={onItsInvoice ? undefined : () => router.push(`/invoices/${invoiceId}`)}
    >
      <SyncMark table="payments" id={id} />
    </ListRow>
  );
  if (!canDeletePayment) return row;
  return (
    <SwipeToDelete
      label={t('invoices.payment.delete', { amount })}
      onDelete={() => void askAndDelete()}
    >
      {row}
    </SwipeToDelete>
  );
}
