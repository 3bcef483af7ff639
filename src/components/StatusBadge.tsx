import type { Status } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '@/theme';
import type { IconName } from './Icon';
import { Tag } from './Tag';

export const statusIcons: Record<Status, IconName> = {
  pending: 'hourglass-outline',
  scheduled: 'time-outline',
  completed: 'checkmark-circle-outline',
  noShow: 'person-remove-outline',
  cancelled: 'close-circle-outline',
};

export function StatusBadge({ status, bare }: { status: Status; bare?: boolean }): ReactNode {
  const { t } = useTranslation();
  const tint = usePalette().status[status];
  return <Tag text={t(`status.${status}`)} icon={statusIcons[status]} tone={tint} bare={bare} />;
}
