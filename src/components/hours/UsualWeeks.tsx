import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  rangeInWords,
  usualDays,
  usualWeekdays,
  weekIntent,
  withDays,
  type ClockRange,
} from '@/hours/week';
import { useMe } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { useAct } from '../sync/useAct';

/** Sets a whole week in one tap, where there are no hours yet. */
export function UsualWeeks(): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const { desk, branch, practitioner } = useDesk();
  const isMine = useMe().id === practitioner.id;

  function adopt(day: ClockRange[]): void {
    act(weekIntent(desk, withDays([], usualWeekdays, day)), {
      done: t('hours.saved'),
      undo: () => weekIntent(desk, []),
    });
  }

  return (
    <Card>
      <View style={{ gap: space.xs }}>
        <AppText role="heading" aria-level={2} kind="heading">
          {t(isMine ? 'hours.start.title' : 'hours.start.titleForColleague', {
            name: practitioner.name,
            branch: branch.name,
          })}
        </AppText>
        <AppText tone="soft">{t('hours.start.text')}</AppText>
      </View>
      {usualDays.map((day, place) => (
        <Button
          key={place}
          compact
          kind={place === 0 ? 'primary' : 'secondary'}
          label={t('hours.start.week', { hours: day.map(rangeInWords).join(t('hours.start.and')) })}
          onPress={() => adopt(day)}
        />
      ))}
    </Card>
  );
}
