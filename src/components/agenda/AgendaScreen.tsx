import { spanOfDay, startOfMonth, startOfWeek, type Day } from '@hourwell/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { createGridStore, sheetIsUp } from '@/agenda/gridStore';
import { useHaptic } from '@/lib/useHaptic';
import { useToday } from '@/lib/useToday';
import { needsRail } from '@/navigation/barLayout';
import { useAccount } from '@/stores/useAccount';
import { useBusiness } from '@/stores/useRows';
import { useDesk, useSelection } from '@/stores/useSelection';
import { space } from '@/theme';
import { AppointmentList } from '../appointments/AppointmentList';
import { RebookLine } from '../clashes/RebookLine';
import { FollowUpLine } from '../followUps/FollowUpLine';
import { IconButton } from '../IconButton';
import { FixedPage } from '../Page';
import { AgendaControls } from './AgendaControls';
import { DayView } from './DayView';
import { Folding } from './Folding';
import { MonthView } from './MonthView';
import { NoHoursCard } from './NoHoursCard';
import { OlderDaysLine } from './OlderDaysLine';
import { useAgendaHeading } from './useAgendaHeading';
import { useDayRollover } from './useDayRollover';
import { WeekStrip } from './WeekStrip';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const haptic = useHaptic();
  const { selection } = useAccount();
  const { branch, practitioners } = useDesk();
  const { weekStartsOn } = useBusiness();
  const today = useToday();
  const day = useSelection((chosen) => chosen.day) ?? today;
  const view = useSelection((chosen) => chosen.view);
  const heading = useAgendaHeading(view, day, today);
  const [store] = useState(createGridStore);
  const underSheet = useStore(store, sheetIsUp);
  // A phone on its side has width to spare, and no height.
  const controlsBesideTitle = needsRail(useWindowDimensions()) && practitioners.length === 1;

  useDayRollover(today);
  // Selected time belongs to the day and the desk on which it was selected.
  useEffect(() => selection.subscribe(() => store.getState().deselect()), [selection, store]);

  function shapeDay(chosen: Day): void {
    haptic('lift');
    selection.getState().showDay(chosen);
    store.getState().select(spanOfDay(chosen, branch.timezone));
  }

  function book(): void {
    const params = { day: view === 'list' || day < today ? today : day };
    router.navigate({ pathname: '/appointments/new', params });
  }

  return (
    <FixedPage
      {...heading}
      actions={
        <>
          {controlsBesideTitle && <AgendaControls />}
          <IconButton kind="accent" icon="add" label={t('agenda.actions.book')} onPress={book} />
        </>
      }
    >
      <Folding folded={underSheet}>
        {!controlsBesideTitle && (
          <View style={styles.controls}>
            <AgendaControls />
          </View>
        )}
        {view === 'day' && (
          <>
            <View style={styles.week}>
              <WeekStrip day={day} today={today} onShapeDay={shapeDay} />
            </View>
            <FollowUpLine />
            <RebookLine />
            <NoHoursCard />
          </>
        )}
        {view !== 'list' && (
          <OlderDaysLine
            day={day}
            firstShown={view === 'day' ? startOfWeek(day, weekStartsOn) : startOfMonth(day)}
          />
        )}
      </Folding>
      {view === 'day' && <DayView day={day} store={store} />}
      {view === 'month' && <MonthView day={day} today={today} onShapeDay={shapeDay} />}
      {view === 'list' && <AppointmentList />}
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  week: { paddingBottom: space.sm },
});
