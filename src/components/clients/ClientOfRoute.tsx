import type { Client } from '@hourwell/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/stores/useRows';
import { MissingRowPage } from '../MissingRowPage';

/** Draws a page for the client that the route names, or says why there is none. */
export function ClientOfRoute({
  page: ClientPage,
}: {
  page: ComponentType<{ client: Client }>;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useRow('clients', id);
  if (client) return <ClientPage client={client} />;
  return (
    <MissingRowPage
      title={t('places.client')}
      path={`/clients/${encodeURIComponent(id)}/history`}
    />
  );
}
