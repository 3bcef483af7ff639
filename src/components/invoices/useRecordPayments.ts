import type { Changes, Intent, Money } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/lib/useMoney';
import { useBusiness } from '@/stores/useRows';
import { useAct } from '../sync/useAct';

function deletions(changes: Changes[]): Intent[] {
  return changes
    .flatMap(({ payments = [] }) => payments)
    .map(({ id }) => ({ type: 'deletePayment', input: { id } }));
}

/** Issues payments, with Undo where the business lets payments be deleted. */
export function useRecordPayments(): (payments: Intent[], total: Money) => boolean {
  const { t } = useTranslation();
  const { canDeletePayment } = useBusiness();
  const money = useMoney();
  const act = useAct();
  return (payments, total) =>
    act(payments, {
      done: t('invoices.payment.done', { amount: money(total) }),
      undo: canDeletePayment ? deletions : undefined,
    });
}
