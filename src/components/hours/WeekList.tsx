import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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

/** Below this window width, divided by the font scale, the hours go under the weekday. */
const MIN_INLINE_WIDTH = 290;

export function WeekList(): ReactNode {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const { weekStartsOn } = useBusiness();
  const week = useRows((rows) => weekAt(rows, desk));
  const [editing, setEditing] = useState<number | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  function renderRow(weekday: number): ReactNode {
    const ranges = rangesOn(week, weekday).map(rangeInWords);
    const works = ranges.length > 0;
    const lines = works ? ranges : [t('hours.dayOff')];
    const hours = (
      <AppText kind={works ? 'mono' : 'caption'} tone={works ? 'strong' : 'faint'}>
        {lines.join('\n')}
      </AppText>
    );
    return (
      <ListRow
        key={weekday}
        title={weekdayName(weekday)}
        label={spoken(weekdayName(weekday), ...lines)}
        trailing={!isStacked && hours}
        onPress={() => setEditing(weekday)}
      >
        {isStacked ? hours : undefined}
      </ListRow>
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
      <RowGroup>{weekdaysFrom(weekStartsOn).map(renderRow)}</RowGroup>
      {editing !== null && (
        <DayHoursSheet week={week} weekday={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
