import type { Id, Table } from '@hourwell/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOffline, useSyncMark } from '@/stores/useQueue';
import type { SyncState, UnsentMark } from '@/sync/marks';
import { Icon } from '../Icon';
import { Tag } from '../Tag';

/** Online, most changes are through before this, and their mark would only flicker. */
const PENDING_SHOWS_AFTER_MS = 1000;

const looks = {
  pending: { icon: 'cloud-upload-outline', tone: 'neutral', ink: 'soft' },
  failed: { icon: 'alert-circle', tone: 'error', ink: 'danger' },
} as const;

interface Compactness {
  /** The icon alone. */
  compact?: boolean;
}

export function SyncMark({
  table,
  id,
  compact,
}: { table: Table; id: Id } & Compactness): ReactNode {
  return <SyncBadge mark={useSyncMark(table, id)} compact={compact} />;
}

export function SyncBadge({ mark, compact }: { mark: SyncState } & Compactness): ReactNode {
  if (mark === 'pending') return <PendingBadge compact={compact} />;
  return mark === 'failed' && <Badge mark={mark} compact={compact} />;
}

function PendingBadge({ compact }: Compactness): ReactNode {
  const [shown, setShown] = useState(useOffline());
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), PENDING_SHOWS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown && <Badge mark="pending" compact={compact} />;
}

function Badge({ mark, compact }: { mark: UnsentMark } & Compactness): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, ink } = looks[mark];
  const text = t(`sync.mark.${mark}`);
  if (!compact) return <Tag text={text} icon={icon} tone={tone} />;
  return (
    <View accessible role="img" aria-label={text}>
      <Icon name={icon} size={16} tone={ink} />
    </View>
  );
}
