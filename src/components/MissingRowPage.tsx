import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOlderRows } from '@/stores/useServerRead';
import { Page } from './Page';
import { EmptyState, FailedState, LoadingState, OfflineState } from './States';

/** Stands in for the page of a row that the phone does not hold, and fetches it from `path`. */
export function MissingRowPage({ title, path }: { title: string; path: string }): ReactNode {
  const { t } = useTranslation();
  const { status, refusal, reload } = useOlderRows(path);
  const unknown =
    status === 'fresh' || refusal?.code === 'notFound' || refusal?.code === 'malformed';
  return (
    <Page title={title}>
      {status === 'loading' && <LoadingState />}
      {status === 'offline' && <OfflineState onRetry={reload} />}
      {status === 'failed' && !unknown && <FailedState onRetry={reload} />}
      {unknown && (
        <EmptyState
          tone="neutral"
          icon="eye-off-outline"
          title={t('tracking.missing.title')}
          text={t('tracking.missing.text')}
        />
      )}
    </Page>
  );
}
