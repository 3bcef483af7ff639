import { clashOf, moneyMarkOf, type Appointment } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeMoneyMark } from '@/lib/describe';
import { formatNearDay } from '@/lib/formatDays';
import { formatClockRange } from '@/lib/formatTimes';
import { dotted, spoken } from '@/lib/phrases';
import { useToday } from '@/lib/useToday';
import { useBusiness, useRows } from '@/stores/useRows';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import { Cluster } from '../Cluster';
import { ListRow } from '../ListRow';
import { MoneyTag } from '../MoneyTag';
import { StatusBadge } from '../StatusBadge';
import { SyncMark } from '../sync/SyncMark';
import { Tag } from '../Tag';
import { useSessionNames } from './useSessionNames';

interface AppointmentRowProps {
  appointment: Appointment;
  /** Leaves out the day, under a heading that gives it. */
  undated?: boolean;
  /** In one client's list, the day takes the place of their name. */
  ofOneClient?: boolean;
  /** Makes the row a checkbox instead of a link to the appointment. */
  choice?: { checked: boolean; onPress: () => void };
}

export function AppointmentRow({
  appointment,
  undated,
  ofOneClient,
  choice,
}: AppointmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const { id, day, status } = appointment;
  const names = useSessionNames(appointment);
  const today = useToday(names.zone);
  const mark = useRows((rows) => moneyMarkOf(rows, appointment));
  const clashes = useRows((rows) => clashOf(rows, appointment) !== null);
  const title = ofOneClient ? formatNearDay(day, today) : names.client;
  const when = dotted(
    !undated && !ofOneClient && formatNearDay(day, today),
    formatClockRange(appointment, names.zone),
  );

  const row = {
    title,
    strong: true,
    label: spoken(
      title,
      when,
      names.what,
      t(`status.${status}`),
      mark && describeMoneyMark(mark, currency),
      clashes && t('tracking.clashTag'),
    ),
    children: (
      <>
        <AppText kind="caption">{when}</AppText>
        <AppText kind="caption" tone="soft">
          {names.what}
        </AppText>
        <Cluster style={styles.tags}>
          <StatusBadge status={status} />
          <MoneyTag mark={mark} />
          {clashes && (
            <Tag tone="warning" icon="alert-circle-outline" text={t('tracking.clashTag')} />
          )}
          <SyncMark table="appointments" id={id} />
        </Cluster>
      </>
    ),
  };
  if (choice) return <ChoiceRow role="checkbox" {...choice} {...row} />;
  return <ListRow onPress={() => router.push(`/appointments/${id}`)} {...row} />;
}

const styles = StyleSheet.create({ tags: { gap: space.xs, paddingTop: space.xs } });
