import { owedBy, type Id } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useMe, useRows } from '@/stores/useRows';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { PaymentSheet } from '../invoices/PaymentSheet';

/** Book, and Add payment where the business allows it and something is owed. */
export function ClientActions({ clientId }: { clientId: Id }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { canAddPayment } = useBusiness();
  const owes = useRows((rows) => owedBy(rows, me, clientId) > 0);
  const [paying, setPaying] = useState(false);
  const payable = canAddPayment && owes;
  return (
    <Cluster>
      <Button
        grow
        kind={payable ? 'secondary' : 'primary'}
        label={t('clients.book')}
        onPress={() => router.push({ pathname: '/appointments/new', params: { clientId } })}
      />
      {payable && (
        <Button grow label={t('invoices.payment.title')} onPress={() => setPaying(true)} />
      )}
      {paying && <PaymentSheet clientId={clientId} onClose={() => setPaying(false)} />}
    </Cluster>
  );
}
