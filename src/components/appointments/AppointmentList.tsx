import { byStart, firstLoadedDay, limits, statuses, type Status } from '@hourwell/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByDay, type ListEntry } from '@/appointments/dayGroups';
import { formatNearDay } from '@/lib/formatDays';
import { useNow } from '@/lib/useNow';
import { useToday } from '@/lib/useToday';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { readingColumn, space } from '@/theme';
import { Chip, ChipScroller } from '../Chip';
import { GroupedRow } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { Segments } from '../Segments';
import { EmptyState } from '../States';
import { AppointmentRow } from './AppointmentRow';

const periods = ['upcoming', 'past'] as const;

/** The body of the Agenda's List view. */
export function AppointmentList(): ReactNode {
  const { t } = useTranslation();
  const { practitioner, branch } = useDesk();
  const today = useToday();
  const earliest = firstLoadedDay(useNow());
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const [only, setOnly] = useState<Status | null>(null);

  const sessions = useRows((rows) => {
    const here = rows
      .where('appointments', 'practitionerId', practitioner.id)
      .filter(({ branchId }) => branchId === branch.id);
    if (period === 'upcoming') return here.filter(({ day }) => day >= today).sort(byStart);
    return here.filter(({ day }) => earliest <= day && day < today).sort((a, b) => byStart(b, a));
  });
  const withStatus = (wanted: Status | null): typeof sessions =>
    sessions.filter(({ status }) => status === (wanted ?? status));

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry.kind === 'day') {
      return (
        <View style={styles.day}>
          <SectionLabel title={formatNearDay(entry.day, today)} />
        </View>
      );
    }
    return (
      <GroupedRow first={entry.first} last={entry.last}>
        <AppointmentRow undated appointment={entry.session} />
      </GroupedRow>
    );
  }

  const empty =
    sessions.length > 0 ? (
      <EmptyState
        icon="funnel-outline"
        title={t('tracking.list.noneOfStatus')}
        action={{ label: t('tracking.list.showAll'), onPress: () => setOnly(null) }}
      />
    ) : (
      <EmptyState
        icon="calendar-outline"
        title={
          period === 'past'
            ? t('tracking.list.nonePast', { months: limits.cachedMonths })
            : t('tracking.list.noneUpcoming')
        }
        action={{ label: t('tracking.list.book'), onPress: () => router.push('/appointments/new') }}
      />
    );

  return (
    <View style={styles.column}>
      <FlashList
        data={groupByDay(withStatus(only))}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderEntry(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <View style={styles.filters}>
            <Segments
              label={t('tracking.list.period')}
              options={periods.map((value) => ({ value, label: t(`tracking.list.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            <View role="radiogroup" aria-label={t('tracking.list.status')}>
              <ChipScroller>
                {[null, ...statuses].map((status) => (
                  <Chip
                    key={status}
                    role="radio"
                    label={t('tracking.list.counted', {
                      label: status ? t(`status.${status}`) : t('common.all'),
                      count: withStatus(status).length,
                    })}
                    checked={status === only}
                    onPress={() => setOnly(status)}
                  />
                ))}
              </ChipScroller>
            </View>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...readingColumn, flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  filters: { gap: space.sm, paddingTop: space.md },
  day: { paddingTop: space.xs, paddingBottom: space.sm },
});
