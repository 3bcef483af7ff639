import { balanceOf, type Invoice, type InvoiceStatus } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/lib/formatDays';
import { dotted, spoken } from '@/lib/phrases';
import { useMoney } from '@/lib/useMoney';
import { useSyncMark } from '@/stores/useQueue';
import { useRow } from '@/stores/useRows';
import type { Tone } from '@/theme';
import { AmountRow } from '../AmountRow';
import type { IconName } from '../Icon';
import { moneyMarkLooks } from '../MoneyTag';
import { SyncBadge } from '../sync/SyncMark';
import { Tag } from '../Tag';

const looks: Record<InvoiceStatus, { icon: IconName; tone: Tone }> = {
  unpaid: moneyMarkLooks.owing,
  partial: { ...moneyMarkLooks.owing, icon: 'contrast-outline' },
  paid: moneyMarkLooks.paid,
  void: { icon: 'ban-outline', tone: 'neutral' },
};

export function InvoiceStatusTag({ status }: { status: InvoiceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag text={t(`invoiceStatus.${status}`)} {...looks[status]} />;
}

interface InvoiceRowProps {
  invoice: Invoice;
  /** Names the practitioner, in a list that mixes them. */
  sayWhose?: boolean;
  /** In one client's list, the services take the place of their name. */
  ofOneClient?: boolean;
}

export function InvoiceRow({ invoice, sayWhose, ofOneClient }: InvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { id, status } = invoice;
  const client = useRow('clients', invoice.clientId);
  const practitioner = useRow('practitioners', invoice.practitionerId);
  const mark = useSyncMark('invoices', id);
  const services = dotted(...new Set(invoice.lines.map(({ serviceName }) => serviceName)));
  const title = ofOneClient || !client ? services : client.name;
  const amount = money(invoice.total);
  const owing = status === 'partial' && t('moneyMark.owing', { amount: money(balanceOf(invoice)) });
  const detail = dotted(sayWhose && practitioner?.name, owing);
  const note = dotted(
    formatDay(invoice.day, 'dateYear'),
    invoice.number ?? t('earnings.unnumbered'),
  );
  return (
    <AmountRow
      title={title}
      amount={amount}
      struck={status === 'void'}
      detail={detail}
      note={note}
      label={spoken(
        title,
        amount,
        t(`invoiceStatus.${status}`),
        detail,
        note,
        mark !== 'synced' && t(`sync.mark.${mark}`),
      )}
      onPress={() => router.navigate(`/invoices/${id}`)}
    >
      <SyncBadge mark={mark} />
      <InvoiceStatusTag status={status} />
    </AmountRow>
  );
}
