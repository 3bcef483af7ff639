import { clientStatuses, type ClientStatus, type Id } from '@hourwell/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientSearch } from '@/clients/useClientSearch';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ListPage } from '../ListPage';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';
import { EmptyState, LoadingState } from '../States';
import { showToast } from '../toasts';
import { ClientRow } from './ClientRow';
import { NewClientSheet } from './NewClientSheet';

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ClientStatus>('active');
  const [adding, setAdding] = useState(false);
  const { clients, approximate, searching, total } = useClientSearch(query, status);
  const add = { label: t('booking.client.new'), onPress: () => setAdding(true) };

  function showAdded(id: Id): void {
    setAdding(false);
    setQuery('');
    setStatus('active');
    showToast({
      tone: 'success',
      text: t('clients.added'),
      action: { label: t('clients.open'), onPress: () => router.push(`/clients/${id}`) },
    });
  }

  function whenEmpty(): ReactElement {
    if (total === 0)
      return (
        <EmptyState
          icon="people-outline"
          title={t('clients.first.title')}
          text={t('clients.first.text')}
          action={add}
        />
      );
    if (searching) return <LoadingState label={t('booking.client.searching')} />;
    const other = status === 'active' ? 'passive' : 'active';
    return (
      <EmptyState
        tone="neutral"
        icon="search-outline"
        title={query.trim() ? t('clients.noMatch') : t(`clients.none.${status}`)}
        action={{ label: t(`clients.lookAmong.${other}`), onPress: () => setStatus(other) }}
      />
    );
  }

  return (
    <>
      <ListPage
        title={t('places.clients')}
        subtitle={total > 0 ? t('clients.count', { count: total }) : undefined}
        actions={total > 0 && <IconButton kind="accent" icon="add" {...add} />}
        items={clients}
        keyOf={({ id }) => id}
        renderItem={(client) => <ClientRow client={client} />}
        empty={whenEmpty()}
      >
        {total > 0 && (
          <>
            <SearchField
              label={t('booking.client.search')}
              placeholder={t('clients.searchPlaceholder')}
              value={query}
              onChange={setQuery}
            />
            <Segments
              label={t('clients.show')}
              options={clientStatuses.map((value) => ({
                value,
                label: t(`clients.status.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </>
        )}
        {approximate && clients.length > 0 && (
          <AppText kind="caption" tone="soft">
            {t('clients.approximate')}
          </AppText>
        )}
      </ListPage>
      {adding && (
        <NewClientSheet
          typed={clients.length === 0 || approximate ? query : ''}
          onChoose={showAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
