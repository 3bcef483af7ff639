import { isUsableOn, type Client, type Package } from '@hourwell/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  recordLists,
  recordsOf,
  type ClientRecords,
  type RecordList,
} from '@/clients/clientRecords';
import { describePackage } from '@/clients/recordWording';
import { useToday } from '@/lib/useToday';
import { useRow, useRows } from '@/stores/useRows';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { PaymentRow } from '../invoices/PaymentRow';
import { ListPage } from '../ListPage';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { EmptyState } from '../States';
import { ClientActions } from './ClientActions';
import { ClientOfRoute } from './ClientOfRoute';
import { OlderHistory } from './OlderHistory';
import { recordIcons } from './recordIcons';
import { SpecialPrices } from './SpecialPrices';

type ListedRecord = ClientRecords[Exclude<RecordList, 'special-prices'>][number];

/** The full list behind one of the cards on a client's profile. */
export function RecordsScreen(): ReactNode {
  return <ClientOfRoute page={RecordsPage} />;
}

function RecordsPage({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ list: string }>();
  const list = recordLists.find((known) => known === link.list) ?? 'appointments';
  const records = useRows((rows) => recordsOf(rows, client.id));
  const heading = { title: t(`clients.lists.${list}`), subtitle: client.name };
  const empty = (
    <EmptyState
      tone="neutral"
      icon={recordIcons[list]}
      title={t(`clients.empty.${list}`)}
      text={t(`clients.emptyHint.${list}`)}
    />
  );

  if (list === 'special-prices') {
    return (
      <Page {...heading}>
        {/* Unwrapped, the empty state grows and pushes the Add row under any toast. */}
        {records[list].length === 0 && <View>{empty}</View>}
        <SpecialPrices clientId={client.id} />
      </Page>
    );
  }
  return (
    <ListPage<ListedRecord>
      {...heading}
      items={records[list]}
      keyOf={({ id }) => id}
      renderItem={rowFor}
      empty={empty}
      footer={<ClientActions clientId={client.id} />}
    >
      {list !== 'packages' && <OlderHistory client={client} />}
    </ListPage>
  );
}

function rowFor(record: ListedRecord): ReactElement {
  if ('history' in record) return <AppointmentRow ofOneClient appointment={record} />;
  if ('lines' in record) return <InvoiceRow ofOneClient invoice={record} />;
  return 'method' in record ? <PaymentRow payment={record} /> : <PackageRow bought={record} />;
}

function PackageRow({ bought }: { bought: Package }): ReactNode {
  const today = useToday();
  const service = useRow('services', bought.serviceId);
  return (
    <ListRow
      icon={recordIcons.packages}
      tile={isUsableOn(bought, today) ? 'info' : 'neutral'}
      title={service?.name ?? ''}
      detail={describePackage(bought, today)}
    />
  );
}
