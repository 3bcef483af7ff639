import { daysBetween, type Leave } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayRange } from '@/lib/formatDays';
import { dotted } from '@/lib/phrases';
import { useToday } from '@/lib/useToday';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { SyncMark } from '../sync/SyncMark';
import { LeaveSheet } from './LeaveSheet';
import { useRemoveLeave } from './useRemoveLeave';

export function LeaveList(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const remove = useRemoveLeave();
  const { practitioner, branches } = useDesk();
  const [adding, setAdding] = useState(false);
  const [editedLeave, setEditedLeave] = useState<Leave | null>(null);
  const [withPast, setWithPast] = useState(false);
  const leaves = useRows((rows) => rows.where('leaves', 'practitionerId', practitioner.id));
  const coming = leaves
    .filter(({ to }) => to >= today)
    .sort((a, b) => a.from.localeCompare(b.from));
  const past = leaves.filter(({ to }) => to < today).sort((a, b) => b.from.localeCompare(a.from));

  function renderRow(leave: Leave): ReactNode {
    const days = formatDayRange(leave, 'dateYear');
    const where = leave.branchId
      ? branches.find(({ id }) => id === leave.branchId)?.name
      : t('leave.allBranches');
    const length = t('dates.days', { count: daysBetween(leave.from, leave.to) + 1 });
    return (
      <ListRow
        key={leave.id}
        icon="airplane-outline"
        tile={leave.to < today ? 'neutral' : 'info'}
        title={days}
        detail={dotted(leave.reason, length, practitioner.branchIds.length > 1 && where)}
        onPress={() => setEditedLeave(leave)}
        controls={
          <IconButton
            kind="plain"
            icon="trash-outline"
            label={t('leave.remove', { days })}
            onPress={() => remove(leave)}
          />
        }
      >
        <SyncMark table="leaves" id={leave.id} />
      </ListRow>
    );
  }

  return (
    <>
      <SectionLabel title={t('leave.title')} />
      <RowGroup>
        {coming.length === 0 && (
          <ListRow
            icon="airplane-outline"
            tile="neutral"
            title={t('leave.none')}
            detail={t('leave.noneDetail')}
          />
        )}
        {coming.map(renderRow)}
        {withPast && past.map(renderRow)}
      </RowGroup>
      <Button kind="secondary" icon="add" label={t('leave.add')} onPress={() => setAdding(true)} />
      {past.length > 0 && !withPast && (
        <Button kind="quiet" label={t('leave.showPast')} onPress={() => setWithPast(true)} />
      )}
      {adding && <LeaveSheet onClose={() => setAdding(false)} />}
      {editedLeave && <LeaveSheet leave={editedLeave} onClose={() => setEditedLeave(null)} />}
    </>
  );
}
