import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

/** Leads to Working Hours until the branch has hours, or time that was opened by hand. */
export function NoHoursCard(): ReactNode {
  const { t } = useTranslation();
  const { practitioner, branch } = useDesk();
  const hasTime = useRows((rows) => {
    const isHere = ({ branchId }: { branchId: string }): boolean => branchId === branch.id;
    return (
      rows.where('workingHours', 'practitionerId', practitioner.id).some(isHere) ||
      rows
        .where('slotOverrides', 'practitionerId', practitioner.id)
        .some((row) => row.kind === 'available' && isHere(row))
    );
  });
  if (hasTime) return null;
  return (
    <Card style={styles.card}>
      <View>
        <AppText kind="strong">{t('agenda.noHours.title', { branch: branch.name })}</AppText>
        <AppText kind="caption" tone="soft">
          {t('agenda.noHours.text')}
        </AppText>
      </View>
      <Button
        compact
        icon="time-outline"
        label={t('agenda.noHours.action')}
        onPress={() => router.navigate('/working-hours')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm },
});
