import { firstLoadedDay, limits, type Client } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/lib/useNow';
import { useOlderRows } from '@/stores/useServerRead';
import { Notice } from '../Notice';

/** Fetches the part of a client's history that a first load leaves out, and says if it cannot. */
export function OlderHistory({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const hasOlder = client.createdAt < firstLoadedDay(useNow());
  const { status, readAt, reload } = useOlderRows(
    client.version > 0 ? `/clients/${client.id}/history` : null,
  );
  const missing = hasOlder && readAt === null && (status === 'offline' || status === 'failed');
  return (
    missing && (
      <Notice
        tone="neutral"
        text={t('clients.olderMissing', { months: limits.cachedMonths })}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    )
  );
}
