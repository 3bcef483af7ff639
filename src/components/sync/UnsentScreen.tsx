import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline, useQueue } from '@/stores/useQueue';
import { standingOf } from '@/sync/replay';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { EmptyState } from '../States';
import { RefusedChangeCard } from './RefusedChangeCard';
import { useChangeWords } from './useChangeWords';
import { useSyncNow } from './useSyncNow';

export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const steps = useQueue((view) => view.steps);
  const offline = useOffline();
  const wordsFor = useChangeWords();
  const [syncing, syncNow] = useSyncNow();
  const pending = steps.filter((step) => standingOf(step) === 'pending');

  return (
    <Page
      title={t('places.unsent')}
      footer={
        pending.length > 0 && (
          <Button
            kind="secondary"
            icon="sync-outline"
            label={t('sync.unsent.syncNow')}
            busy={syncing}
            onPress={syncNow}
          />
        )
      }
    >
      {steps.length === 0 && (
        <EmptyState
          tone="success"
          icon="cloud-done-outline"
          title={t('sync.unsent.emptyTitle')}
          text={t('sync.unsent.emptyText')}
        />
      )}
      {steps.some(({ queued }) => queued.refusal) && (
        <SectionLabel title={t('sync.unsent.refused')} />
      )}
      {steps.map(
        ({ queued }) =>
          queued.refusal && (
            <RefusedChangeCard key={queued.place} queued={queued} refusal={queued.refusal} />
          ),
      )}
      {pending.length > 0 && (
        <>
          <SectionLabel title={t('sync.unsent.pending')} />
          <RowGroup>
            {pending.map(({ queued }) => (
              <ListRow key={queued.place} icon="cloud-upload-outline" {...wordsFor(queued)} />
            ))}
          </RowGroup>
          {offline && (
            <AppText kind="caption" tone="soft">
              {t('sync.unsent.offline')}
            </AppText>
          )}
        </>
      )}
    </Page>
  );
}
