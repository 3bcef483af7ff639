import { allows } from '@hourwell/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '@/agenda/dayPlan';
import { describeMoneyMark } from '@/lib/describe';
import { formatClockRange } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import { useSyncMark } from '@/stores/useQueue';
import { useBusiness } from '@/stores/useRows';
import type { SyncState } from '@/sync/marks';
import type { Touchable } from '../Touchable';
import { yieldsToHold } from './gridMeasures';
import { readerActions } from './readerActions';
import type { GridActions } from './useGridActions';

interface SessionButton {
  mark: SyncState;
  button: ComponentProps<typeof Touchable>;
}

/** What a session says and does on the grid, as a card or as a trace. */
export function useSessionButton(
  session: Session,
  zone: string,
  actions: GridActions,
): SessionButton {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { appointment, clientName, serviceName, money, clash, unplaced } = session;
  const rowMark = useSyncMark('appointments', appointment.id);
  const mark = unplaced?.mark ?? rowMark;

  const quick = {
    label: t('agenda.actions.quick'),
    onPress: () => actions.offerQuickActions(session),
  };
  const moves = (['earlier', 'later'] as const).map((direction) => ({
    label: t(`agenda.actions.${direction}`),
    onPress: () => actions.moveToNextFree(session, direction),
  }));
  const offered = allows(appointment, 'move') ? [quick, ...moves] : [quick];

  return {
    mark,
    button: {
      label: spoken(
        clientName,
        formatClockRange(session, zone),
        serviceName,
        t(`status.${appointment.status}`),
        money && describeMoneyMark(money, currency),
        clash && t('agenda.time.clash'),
        mark !== 'synced' && t(`sync.mark.${mark}`),
      ),
      onPress: () => actions.pressCard(session),
      ...yieldsToHold,
      ...readerActions(unplaced ? [] : offered),
    },
  };
}
