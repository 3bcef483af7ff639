import { courseReminders, type CommandInput } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weekdayName } from '@/lib/formatDays';
import { useCommands } from '@/stores/useCommands';
import { useBusiness, useMe } from '@/stores/useRows';
import { space } from '@/theme';
import { ClockField } from '../forms/ClockField';
import { ListRow } from '../ListRow';
import { kindIcons } from '../notifications/kindIcons';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';
import { SwitchRow } from '../SwitchRow';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { weekStartsOn } = useBusiness();
  const { issue } = useCommands();
  const change = (settings: CommandInput<'changeSettings'>): void =>
    void issue('changeSettings', settings);

  return (
    <RowGroup>
      <SwitchRow
        icon={kindIcons.request}
        title={t('profile.settings.requests')}
        detail={t('profile.settings.requestsAbout')}
        value={me.notifyRequests}
        onChange={(notifyRequests) => change({ notifyRequests })}
      />
      <SwitchRow
        icon={kindIcons.eventRegistration}
        title={t('profile.settings.events')}
        detail={t('profile.settings.eventsAbout')}
        value={me.notifyEvents}
        onChange={(notifyEvents) => change({ notifyEvents })}
      />
      <ClockField
        look="row"
        icon={kindIcons.dailySummary}
        label={t('profile.settings.summary')}
        value={me.summaryTime}
        onChange={(summaryTime) => change({ summaryTime })}
      />
      <View>
        <ListRow
          icon={kindIcons.courseReminder}
          title={t('profile.settings.course')}
          detail={t(`profile.settings.courseAbout.${me.courseReminder}`, {
            time: me.summaryTime,
            weekday: weekdayName(weekStartsOn),
          })}
        />
        <Segments
          label={t('profile.settings.course')}
          options={courseReminders.map((value) => ({
            value,
            label: t(`profile.settings.frequency.${value}`),
          }))}
          value={me.courseReminder}
          onChange={(courseReminder) => change({ courseReminder })}
          style={styles.frequency}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  frequency: { marginHorizontal: space.lg, marginBottom: space.lg },
});
