import { clockOfMinute, toInstant, type Id, type Span } from '@hourwell/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DayPlan, Elsewhere, PlannedSlot, Session } from '@/agenda/dayPlan';
import { fittingTimes } from '@/agenda/dragging';
import { hasEntries, type GridStore } from '@/agenda/gridStore';
import { hourFrom } from '@/agenda/ranges';
import { useServices } from '@/services/services';
import { useCommands } from '@/stores/useCommands';
import { confirmDiscard } from '../dialogs/confirmDiscard';
import { useReviewChange } from '../sync/useReviewChange';
import { showToast } from '../toasts';
import { useMoveSession } from './useMoveSession';

export interface GridActions {
  pressSlot: (slot: PlannedSlot) => void;
  pressBlock: (span: Span, id: Id) => void;
  pressCard: (card: Session | Elsewhere) => void;
  select: (span: Span) => void;
  offerQuickActions: (session: Session) => void;
  moveToNextFree: (session: Session, direction: 'earlier' | 'later') => void;
}

/** What a tap, or a screen reader's action, does on each thing in the grid. */
export function useGridActions(store: GridStore, plan: DayPlan): GridActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { currentRows } = useCommands();
  const reviewChange = useReviewChange();
  const moveSession = useMoveSession(plan.zone);
  const { select, deselect } = store.getState();

  /** While time is selected, a tap beside it only lets it go. */
  function letsGo(): boolean {
    const state = store.getState();
    if (hasEntries(state)) void confirmDiscard().then((discard) => discard && deselect());
    else if (state.draft) deselect();
    return state.draft !== null;
  }

  return {
    select,

    pressSlot: (slot) => {
      if (letsGo()) return;
      if (slot.state === 'outside') select(hourFrom(plan, slot));
      else if (slot.state === 'leave') store.setState({ prompt: { kind: 'leave' } });
      else if (slot.state === 'repeated') {
        showToast({ text: t('agenda.clocks.repeated', { clock: clockOfMinute(slot.minute) }) });
      } else {
        router.navigate({
          pathname: '/appointments/new',
          params: { start: toInstant(slot.start) },
        });
      }
    },

    pressBlock: (span, id) => {
      if (!letsGo()) select(span, id);
    },

    pressCard: (card) => {
      if (letsGo()) return;
      if (card.kind === 'elsewhere')
        store.setState({ prompt: { kind: 'elsewhere', booking: card } });
      else if (card.unplaced) reviewChange(card.key);
      else router.navigate({ pathname: '/appointments/[id]', params: { id: card.key } });
    },

    offerQuickActions: ({ appointment }) =>
      store.setState({ prompt: { kind: 'quickActions', appointmentId: appointment.id } }),

    moveToNextFree: (session, direction) => {
      const times = fittingTimes(currentRows(), plan, session.appointment, clock());
      const time =
        direction === 'later'
          ? times.find(({ start }) => start > session.start)
          : times.filter(({ start }) => start < session.start).at(-1);
      if (time) void moveSession(session, time.start);
      else showToast({ tone: 'error', text: t('agenda.move.noRoom') });
    },
  };
}
