import { balanceOf, canVoid, type Invoice } from '@hourwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLineKind, invoicePage, invoiceTitle, paymentsOn } from '@/invoices/invoicePage';
import { formatDay } from '@/lib/formatDays';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { useBusiness, useRow, useRows } from '@/stores/useRows';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Cluster } from '../Cluster';
import { FigureTile } from '../FigureTile';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { MissingRowPage } from '../MissingRowPage';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { ReasonSheet } from '../sheets/ReasonSheet';
import { SyncMark } from '../sync/SyncMark';
import { useAct } from '../sync/useAct';
import { showToast } from '../toasts';
import { InvoiceStatusTag } from './InvoiceRow';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

export function InvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRow('invoices', id);
  if (invoice) return <InvoicePage invoice={invoice} />;
  return (
    <MissingRowPage title={t('places.invoice')} path={`/invoices/${encodeURIComponent(id)}`} />
  );
}

function InvoicePage({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { id, clientId, number, voidReason } = invoice;
  const money = useMoney();
  const act = useAct();
  const business = useBusiness();
  const { documents } = useServices();
  const { currentRows } = useCommands();
  const client = useRow('clients', clientId);
  const practitioner = useRow('practitioners', invoice.practitionerId);
  const branch = useRow('branches', invoice.branchId);
  const payments = useRows((rows) => paymentsOn(rows, id));
  const [sheet, setSheet] = useState<'pay' | 'void' | null>(null);
  const balance = balanceOf(invoice);
  const payable = business.canAddPayment && balance > 0;

  function share(): void {
    documents
      .sharePdf(`${invoiceTitle(invoice)}.pdf`, invoicePage(currentRows(), business, invoice))
      .catch(() => showToast({ tone: 'error', text: t('invoices.shareFailed') }));
  }

  return (
    <Page
      title={number ?? t('invoices.unnumbered')}
      subtitle={number ? dotted(practitioner?.name, branch?.name) : t('invoices.awaitsNumber')}
      actions={
        <>
          <SyncMark table="invoices" id={id} />
          <IconButton icon="share-outline" label={t('invoices.share')} onPress={share} />
        </>
      }
      titleActions={<InvoiceStatusTag status={invoice.status} />}
      footer={
        (payable || canVoid(invoice)) && (
          <Cluster>
            {canVoid(invoice) && (
              <Button
                grow
                kind="secondary"
                label={t('invoices.void.action')}
                onPress={() => setSheet('void')}
              />
            )}
            {payable && (
              <Button grow label={t('invoices.payment.title')} onPress={() => setSheet('pay')} />
            )}
          </Cluster>
        )
      }
    >
      {voidReason && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          text={t('invoices.void.notice', { reason: voidReason })}
        />
      )}
      <Cluster>
        <FigureTile
          label={t('invoices.total')}
          value={money(invoice.total)}
          note={t('invoices.issued', { day: formatDay(invoice.day, 'dateYear') })}
        />
        <FigureTile
          label={t('invoices.balance')}
          value={money(balance)}
          tone={balance > 0 ? 'warning' : 'strong'}
          note={t('invoices.paidSoFar', { amount: money(invoice.paid) })}
        />
      </Cluster>
      {client && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={client.name} />}
            title={client.name}
            onPress={() => router.push(`/clients/${clientId}`)}
          />
        </RowGroup>
      )}

      <SectionLabel title={t('invoices.sessions')} />
      <RowGroup>
        {invoice.lines.map((line) => {
          const detail = dotted(formatDay(line.day, 'shortYear'), describeLineKind(line));
          return (
            <ListRow
              key={line.appointmentId}
              title={line.serviceName}
              detail={detail}
              trailing={<AppText kind="mono">{money(line.amount)}</AppText>}
              label={spoken(line.serviceName, detail, money(line.amount))}
              onPress={() => router.push(`/appointments/${line.appointmentId}`)}
            />
          );
        })}
      </RowGroup>

      {(payments.length > 0 || balance > 0) && <SectionLabel title={t('invoices.payments')} />}
      {payments.length === 0 && balance > 0 && (
        <AppText tone="soft">{t('invoices.noPayments')}</AppText>
      )}
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} onItsInvoice payment={payment} />
        ))}
      </RowGroup>
      {payments.length > 0 && (
        <AppText kind="caption" tone="soft">
          {t(
            business.canDeletePayment
              ? 'invoices.void.deletePaymentsFirst'
              : 'invoices.void.unavailable',
          )}
        </AppText>
      )}

      {sheet === 'pay' && (
        <PaymentSheet clientId={clientId} invoiceId={id} onClose={() => setSheet(null)} />
      )}
      {sheet === 'void' && (
        <ReasonSheet
          title={t('invoices.void.title')}
          subtitle={t('invoices.void.about')}
          common={t('invoices.void.reasons', { returnObjects: true })}
          onConfirm={(reason) =>
            act({ type: 'voidInvoice', input: { id, reason } }, { done: t('invoices.void.done') })
          }
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}
