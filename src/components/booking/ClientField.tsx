import type { Client, Id } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recentClients } from '@/booking/habits';
import { useClientSearch } from '@/clients/useClientSearch';
import { dotted } from '@/lib/phrases';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Chip } from '../Chip';
import { Cluster } from '../Cluster';
import { SelectField } from '../forms/SelectField';
import { NewClientSheet } from '../clients/NewClientSheet';

const RECENT_CLIENTS = 6;
/** Every keystroke draws the matches again, so a large clinic gets no more than a small one. */
const MOST_MATCHES = 12;

interface ClientFieldProps {
  client: Client | undefined;
  error: string | undefined;
  onChange: (clientId: Id) => void;
}

export function ClientField({ client, error, onChange }: ClientFieldProps): ReactNode {
  const { t } = useTranslation();
  const { practitioner } = useDesk();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [includePassive, setIncludePassive] = useState(false);
  const [adding, setAdding] = useState(false);
  const { clients, searching, total } = useClientSearch(query, includePassive ? 'all' : 'active');
  const recent = useRows((rows) => recentClients(rows, practitioner, now, RECENT_CLIENTS));
  const listed = query ? clients.slice(0, MOST_MATCHES) : clients;
  const more = clients.length - listed.length;
  const whyEmpty = total === 0 ? 'none' : 'noMatch';

  function choose(clientId: Id): void {
    setAdding(false);
    setQuery('');
    onChange(clientId);
  }

  return (
    <>
      <SelectField
        label={t('booking.client.label')}
        icon={client ? 'person-outline' : 'search'}
        placeholder={t('booking.client.placeholder')}
        error={error}
        value={client?.id}
        text={client?.name}
        options={listed.map(({ id, name, phone, status }) => ({
          value: id,
          label: name,
          detail: dotted(phone, status === 'passive' && t('booking.client.passive')),
        }))}
        onChange={choose}
        search={{
          label: t('booking.client.search'),
          value: query,
          onChange: setQuery,
          autoFocus: true,
          noMatch: t(`booking.client.${searching ? 'searching' : whyEmpty}`),
          footnote: more > 0 ? t('booking.client.more', { count: more }) : undefined,
          filters: (
            <Chip
              role="checkbox"
              label={t('booking.client.includePassive')}
              checked={includePassive}
              onPress={() => setIncludePassive(!includePassive)}
            />
          ),
        }}
        create={{ label: t('booking.client.new'), onPress: () => setAdding(true) }}
      />
      {!client && (
        <Cluster role="group" aria-label={t('booking.client.recent')}>
          {recent.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => choose(id)} />
          ))}
          <Chip icon="add" label={t('booking.client.new')} onPress={() => setAdding(true)} />
        </Cluster>
      )}
      {adding && (
        <NewClientSheet
          booking
          typed={query.trim()}
          onChoose={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
