import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { useAccount } from '@/stores/useAccount';
import { useOffline, useStandingCount } from '@/stores/useQueue';
import { countOf } from '@/sync/replay';
import { Strip } from '../Strip';
import { hideToast } from '../toasts';

/** Says nothing while all is well. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { connection, ledger } = useAccount();
  const offline = useOffline();
  const retrying = useStore(connection.status, (status) => status.retrying);
  const saveFailed = useStore(ledger.status, (status) => status.saveFailed);
  const failed = useStandingCount('failed');
  const pending = useStandingCount('pending');
  const review = usePathname() === '/unsent' ? undefined : () => router.navigate('/unsent');

  const refused = failed > 0 && review ? t('sync.banner.failed', { count: failed }) : undefined;
  const trouble = saveFailed ? t('sync.banner.saveFailed') : refused;
  useAnnouncement(trouble);
  useAnnouncement(offline ? t('sync.banner.offline') : undefined);

  // A toast may still be saying that the refused change went well.
  useEffect(
    () =>
      ledger.view.subscribe(({ steps }, before) => {
        if (countOf(steps, 'failed') > countOf(before.steps, 'failed')) hideToast();
      }),
    [ledger],
  );

  return (
    <>
      {trouble && (
        <Strip tone="error" icon="alert-circle-outline" text={trouble} onPress={review} />
      )}
      {offline && (
        <Strip
          tone="neutral"
          icon="cloud-offline-outline"
          text={t('sync.banner.offline')}
          onPress={pending > 0 ? review : undefined}
        />
      )}
      {!offline && retrying && pending > 0 && (
        <Strip
          tone="neutral"
          icon="cloud-upload-outline"
          text={t('sync.banner.retrying', { count: pending })}
          onPress={review}
        />
      )}
    </>
  );
}
