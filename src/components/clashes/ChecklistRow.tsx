import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { newsOf, type ChecklistItem } from '@/clashes/checklist';
import { formatMoment } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import { useChecklist } from '@/stores/useChecklist';
import { useRow } from '@/stores/useRows';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import { ContactButtons } from '../ContactButtons';
import { rowStyles } from '../ListRow';

export function ChecklistRow({
  item: { appointment, client, zone, change, told, ...item },
}: {
  item: ChecklistItem;
}): ReactNode {
  const { t } = useTranslation();
  const setTold = useChecklist((checklist) => checklist.setTold);
  const sender = useRow('practitioners', appointment.practitionerId)?.name ?? '';
  const { name } = client;
  const was = formatMoment(item.was, zone);
  const when = formatMoment(appointment.start, zone);
  const news = change === 'cancelled' ? t('status.cancelled') : when;
  const before =
    change === 'restored' ? t('checklist.restored') : t('checklist.was', { when: was });

  return (
    <View style={[rowStyles.withControls, styles.row]}>
      <View style={styles.choice}>
        <ChoiceRow
          role="checkbox"
          title={name}
          label={spoken(t('checklist.told', { name }), news, before)}
          checked={told}
          onPress={() => setTold(appointment.id, told ? null : newsOf(appointment))}
        >
          <AppText kind="label" tone={change === 'cancelled' ? 'danger' : 'accent'}>
            {news}
          </AppText>
          <AppText kind="caption" tone="soft">
            {before}
          </AppText>
          {!client.phone && (
            <AppText kind="caption" tone="warning">
              {client.email ?? t('checklist.noPhone')}
            </AppText>
          )}
        </ChoiceRow>
      </View>
      <ContactButtons
        client={client}
        text={t(`checklist.message.${change}`, { name, was, when, sender })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.md },
  choice: { flex: 1, marginRight: -space.lg },
});
