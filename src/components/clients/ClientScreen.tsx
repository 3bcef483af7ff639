import type { Client } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summariesOf } from '@/clients/recordWording';
import { dotted, spoken } from '@/lib/phrases';
import { useToday } from '@/lib/useToday';
import { useSituation } from '../appointments/useSituation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ContactButtons } from '../ContactButtons';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { SwitchRow } from '../SwitchRow';
import { SyncMark } from '../sync/SyncMark';
import { useAct } from '../sync/useAct';
import { ClientActions } from './ClientActions';
import { ClientOfRoute } from './ClientOfRoute';
import { OlderHistory } from './OlderHistory';
import { recordIcons } from './recordIcons';

export function ClientScreen(): ReactNode {
  return <ClientOfRoute page={ClientPage} />;
}

function ClientPage({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { id, name, phone, email, notes, status } = client;
  const act = useAct();
  const today = useToday();
  const summaries = useSituation((situation) => summariesOf(situation, id, today));
  return (
    <Page
      title={name}
      subtitle={dotted(phone, email) || t('clients.noContact')}
      actions={
        <>
          <SyncMark table="clients" id={id} />
          <IconButton
            icon="create-outline"
            label={t('clients.edit')}
            onPress={() => router.push(`/clients/${id}/edit`)}
          />
        </>
      }
      titleActions={<ContactButtons client={client} />}
      footer={<ClientActions clientId={id} />}
    >
      <OlderHistory client={client} />
      {notes && (
        <Card>
          <SectionLabel flush title={t('clients.notes')} />
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      {summaries.map(({ list, count, lines }) => (
        <RowGroup key={list}>
          <ListRow
            icon={recordIcons[list]}
            tile={count > 0 ? 'info' : 'neutral'}
            title={t(`clients.lists.${list}`)}
            detail={lines.join('\n')}
            trailing={count > 0 && <AppText kind="mono">{count}</AppText>}
            label={spoken(t(`clients.lists.${list}`), count > 0 && String(count), ...lines)}
            onPress={() => router.push(`/clients/${id}/${list}`)}
          />
        </RowGroup>
      ))}
      <RowGroup>
        <SwitchRow
          title={t('clients.active.title')}
          detail={t('clients.active.detail')}
          value={status === 'active'}
          onChange={(active) =>
            act({ type: 'editClient', input: { id, status: active ? 'active' : 'passive' } })
          }
        />
      </RowGroup>
    </Page>
  );
}
