import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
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

/** Below this window width, divided by the font scale, the contact buttons form a column. */
const MIN_INLINE_WIDTH = 340;

export function ChecklistRow({
  item: { appointment, client, zone, change, told, ...item },
}: {
  item: ChecklistItem;
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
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
      <View style={[styles.buttons, width / fontScale >= MIN_INLINE_WIDTH && styles.inline]}>
        <ContactButtons
          client={client}
          text={t(`checklist.message.${change}`, { name, was, when, sender })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.md },
  buttons: { gap: space.sm, paddingVertical: space.sm },
  inline: { flexDirection: 'row' },
  choice: { flex: 1, marginRight: -space.lg },
});
