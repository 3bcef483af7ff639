import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '@/lib/describe';
import { formatMoment } from '@/lib/formatTimes';
import { useQueue } from '@/stores/useQueue';
import { useDesk } from '@/stores/useSelection';
import type { ServerRead } from '@/stores/useServerRead';
import type { Step } from '@/sync/replay';
import { Notice } from '../Notice';
import { FailedState, LoadingState, OfflineState } from '../States';

const reported = ['appointments', 'invoices', 'payments'] as const;

function changesFigures({ outcome }: Step): boolean {
  return outcome.ok && reported.some((table) => outcome.changes[table]);
}

/** Says when figures are old, or lack changes that this phone has not sent yet. */
export function Freshness({ read }: { read: ServerRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { branch } = useDesk();
  const unsent = useQueue(({ steps }) => steps.filter(changesFigures).length);
  if (read.readAt === null) return null;
  const moment = formatMoment(read.readAt, branch.timezone);
  return (
    <>
      {read.status === 'offline' && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          text={t('reports.state.offline', { moment })}
        />
      )}
      {read.status === 'failed' && (
        <Notice
          tone="warning"
          text={t('reports.state.stale', { moment })}
          action={{ label: t('common.retry'), onPress: read.reload }}
        />
      )}
      {unsent > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          text={t('reports.state.unsent', { count: unsent })}
          action={{ label: t('reports.state.review'), onPress: () => router.navigate('/unsent') }}
        />
      )}
    </>
  );
}

/** Stands in for figures that have never been read. */
export function NoFigures({
  read: { status, refusal, reload },
}: {
  read: ServerRead<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  if (status === 'offline')
    return <OfflineState text={t('reports.state.neverRead')} onRetry={reload} />;
  if (status === 'failed')
    return <FailedState text={refusal ? describeRefusal(refusal) : undefined} onRetry={reload} />;
  return <LoadingState label={t('reports.state.loading')} />;
}
