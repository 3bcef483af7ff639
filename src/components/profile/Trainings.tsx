import type { Approval } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/stores/useAccount';
import { useRows } from '@/stores/useRows';
import type { Tone } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

const looks: Record<Approval, { rank: number; tone: Tone; icon: IconName }> = {
  pending: { rank: 0, tone: 'warning', icon: 'hourglass-outline' },
  approved: { rank: 1, tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { rank: 2, tone: 'error', icon: 'close-circle-outline' },
};

export function Trainings(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const trainings = useRows((rows) =>
    rows
      .where('trainings', 'practitionerId', account.id)
      .sort(
        (a, b) => looks[a.approval].rank - looks[b.approval].rank || a.title.localeCompare(b.title),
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
        const { tone, icon } = looks[approval];
        const tag = <Tag text={t(`profile.trainings.${approval}`)} tone={tone} icon={icon} />;
        return <ListRow key={id} title={title} trailing={tag} />;
      })}
    </RowGroup>
  );
}
