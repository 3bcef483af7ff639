import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { minutesIn, rangeInWords, rangesOn, weekAt, weekdaysFrom } from '@/hours/week';
import { weekdayName } from '@/lib/formatDays';
import { formatDuration } from '@/lib/formatTimes';
import { spoken } from '@/lib/phrases';
import { useBusiness, useRows } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { DayHoursSheet } from './DayHoursSheet';
import { UsualWeeks } from './UsualWeeks';

export function WeekList(): ReactNode {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const { weekStartsOn } = useBusiness();
  const week = useRows((rows) => weekAt(rows, desk));
  const [editing, setEditing] = useState<number | null>(null);

  function row(weekday: number): ReactNode {
    const ranges = rangesOn(week, weekday).map(rangeInWords);
    const works = ranges.length > 0;
    const lines = works ? ranges : [t('hours.dayOff')];
    return (
      <ListRow
        key={weekday}
        title={weekdayName(weekday)}
        label={spoken(weekdayName(weekday), ...lines)}
        trailing={
          <AppText kind={works ? 'mono' : 'caption'} tone={works ? 'strong' : 'faint'}>
            {lines.join('\n')}
          </AppText>
        }
        onPress={() => setEditing(weekday)}
      />
    );
  }

  return (
    <>
      {week.length === 0 && <UsualWeeks />}
      <SectionLabel
        title={t('hours.week')}
        trailing={
          week.length > 0 && (
            <AppText kind="caption" tone="soft">
              {t('hours.total', { length: formatDuration(minutesIn(week)) })}
            </AppText>
          )
        }
      />
      <RowGroup>{weekdaysFrom(weekStartsOn).map(row)}</RowGroup>
      {editing !== null && (
        <DayHoursSheet week={week} weekday={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
