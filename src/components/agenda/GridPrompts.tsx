import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DayPlan, Elsewhere } from '@/agenda/dayPlan';
import type { GridStore } from '@/agenda/gridStore';
import { removeLeaveDay } from '@/agenda/leaveDay';
import { formatDay, formatDayRange } from '@/lib/formatDays';
import { formatClockRange } from '@/lib/formatTimes';
import { dotted } from '@/lib/phrases';
import { useServices } from '@/services/services';
import { useSelection } from '@/stores/useSelection';
import { QuickActionsSheet } from '../appointments/QuickActionsSheet';
import { LeaveSheet } from '../hours/LeaveSheet';
import { Notice } from '../Notice';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';
import { useAct } from '../sync/useAct';

/** The sheet that a tap on closed time, or a hold on an appointment, has asked for. */
export function GridPrompts({ store, plan }: { store: GridStore; plan: DayPlan }): ReactNode {
  const prompt = useStore(store, (state) => state.prompt);
  const onClose = (): void => store.setState({ prompt: null });
  if (!prompt) return null;
  if (prompt.kind === 'leave') return <LeaveMenu store={store} plan={plan} onClose={onClose} />;
  if (prompt.kind === 'editLeave') return <LeaveSheet leave={prompt.leave} onClose={onClose} />;
  if (prompt.kind === 'elsewhere')
    return <ElsewhereMenu plan={plan} booking={prompt.booking} onClose={onClose} />;
  return <QuickActionsSheet appointmentId={prompt.appointmentId} onClose={onClose} />;
}

interface MenuProps {
  plan: DayPlan;
  onClose: () => void;
}

function LeaveMenu({ store, plan, onClose }: MenuProps & { store: GridStore }): ReactNode {
  const { day, leaves } = plan;
  const [firstLeave] = leaves;
  const { t } = useTranslation();
  const { newId } = useServices();
  const act = useAct();

  function workOnDay(): void {
    const { intents, undo } = removeLeaveDay(day, leaves, newId);
    act(intents, { done: t('agenda.leave.ended', { day: formatDay(day) }), undo: () => undo });
  }

  return (
    <MenuSheet
      title={t('agenda.time.leave')}
      subtitle={leaves.map((leave) => dotted(leave.reason, formatDayRange(leave))).join('\n')}
      onClose={onClose}
      items={[
        {
          icon: 'lock-open-outline',
          label: t('agenda.leave.work'),
          detail: leaves.some(({ from, to }) => from < to)
            ? t('agenda.leave.restStays')
            : undefined,
          disabled: leaves.length === 0,
          onPress: workOnDay,
        },
        {
          icon: 'create-outline',
          label: t('leave.edit'),
          disabled: !firstLeave,
          onPress: () => {
            if (firstLeave) store.setState({ prompt: { kind: 'editLeave', leave: firstLeave } });
          },
        },
        {
          icon: 'airplane-outline',
          label: t('agenda.leave.manage'),
          onPress: () => router.navigate('/working-hours'),
        },
      ]}
    >
      <Notice tone="neutral" text={t('agenda.leave.why')} />
    </MenuSheet>
  );
}

function ElsewhereMenu({ plan, booking, onClose }: MenuProps & { booking: Elsewhere }): ReactNode {
  const { t } = useTranslation();
  const chooseBranch = useSelection((selection) => selection.chooseBranch);
  const { key: id, known } = booking;
  const there: MenuItem[] = known
    ? [
        {
          icon: 'open-outline',
          label: t('agenda.actions.open'),
          onPress: () => router.navigate({ pathname: '/appointments/[id]', params: { id } }),
        },
        {
          icon: 'business-outline',
          label: t('agenda.actions.showBranch', { branch: known.branchName }),
          onPress: () => chooseBranch(known.branchId),
        },
      ]
    : [];
  return (
    <MenuSheet
      title={known ? t('agenda.time.busyAt', { branch: known.branchName }) : t('agenda.time.busy')}
      subtitle={dotted(
        formatClockRange(booking, plan.zone),
        known?.clientName ?? t('agenda.time.otherBranch'),
      )}
      onClose={onClose}
      items={[
        ...there,
        {
          icon: 'search-outline',
          label: t('agenda.actions.findTime'),
          onPress: () =>
            router.navigate({ pathname: '/appointments/new', params: { day: plan.day } }),
        },
      ]}
    />
  );
}
