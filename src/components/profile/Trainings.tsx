import type { Approval } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import { space, type Tone } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { rowStyles } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

const approvalStyles: Record<Approval, { rank: number; tone: Tone; icon: IconName }> = {
  pending: { rank: 0, tone: 'warning', icon: 'hourglass-outline' },
  approved: { rank: 1, tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { rank: 2, tone: 'error', icon: 'close-circle-outline' },
};

/** A title wraps down to this width, at a font scale of 1. Then its tag moves below it. */
const MIN_TITLE_WIDTH = 130;

export function Trainings(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const account = useAccount();
  const trainings = useRows((rows) =>
    rows
      .where('trainings', 'practitionerId', account.id)
      .sort(
        (a, b) =>
          approvalStyles[a.approval].rank - approvalStyles[b.approval].rank ||
          a.title.localeCompare(b.title),
      ),
  );
  if (trainings.length === 0) {
    return (
      <Card>
        <AppText tone="soft">{t('profile.trainings.none')}</AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {trainings.map(({ id, title, approval }) => {
        const { tone, icon } = approvalStyles[approval];
        return (
          <View key={id} style={[rowStyles.row, styles.row]}>
            <AppText style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
              {title}
            </AppText>
            <Tag text={t(`profile.trainings.${approval}`)} tone={tone} icon={icon} />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: space.xs },
  title: { flexGrow: 1, maxWidth: '100%' },
});
