import type { Leave } from '@hourwell/core';
import { useTranslation } from 'react-i18next';
import { formatDayRange } from '@/lib/formatDays';
import { useServices } from '@/services/services';
import { useAct } from '../sync/useAct';

export function useRemoveLeave(): (leave: Leave) => boolean {
  const { t } = useTranslation();
  const { newId } = useServices();
  const act = useAct();
  return ({ id, version, ...leave }) =>
    act(
      { type: 'removeLeave', input: { id } },
      {
        done: t('leave.removed', { days: formatDayRange(leave) }),
        undo: () => ({ type: 'addLeave', input: { ...leave, id: newId() } }),
      },
    );
}
