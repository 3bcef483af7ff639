import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelection } from '@/stores/useSelection';
import { BranchPicker } from '../BranchPicker';
import { Cluster } from '../Cluster';
import { PractitionerPicker } from '../PractitionerPicker';
import { Segments } from '../Segments';

const views = ['day', 'month', 'list'] as const;

/** Whose agenda is shown, at which branch, and how. */
export function AgendaControls(): ReactNode {
  const { t } = useTranslation();
  const view = useSelection((selection) => selection.view);
  const setView = useSelection((selection) => selection.setView);
  return (
    <Cluster>
      <PractitionerPicker />
      <BranchPicker />
      <View style={styles.views}>
        <Segments
          label={t('agenda.view')}
          options={views.map((value) => ({ value, label: t(`agenda.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
    </Cluster>
  );
}

const styles = StyleSheet.create({
  views: { flexGrow: 1, flexShrink: 1, maxWidth: 420, marginLeft: 'auto' },
});
