import type { Id } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moveOf, undoOfMove } from '@/booking/moves';
import { formatMoment } from '@/lib/formatTimes';
import { useRow } from '@/stores/useRows';
import { useAct } from '../sync/useAct';
import { TimeSheet } from './TimeSheet';

interface MoveSheetProps {
  appointmentId: Id;
  title?: string;
  onClose: () => void;
}

export function MoveSheet({ appointmentId, title, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const appointment = useRow('appointments', appointmentId);
  const branch = useRow('branches', appointment?.branchId);
  if (!appointment || !branch) return null;

  return (
    <TimeSheet
      session={appointment}
      title={title ?? t('timePicker.postpone')}
      confirmLabel={t('timePicker.move')}
      onClose={onClose}
      onPick={(start) => {
        const moved = act(moveOf(appointment, start), {
          done: t('timePicker.moved', { when: formatMoment(start, branch.timezone) }),
          undo: () => undoOfMove(appointment, start),
        });
        if (moved) onClose();
      }}
    />
  );
}
