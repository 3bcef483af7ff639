import type { HourRange } from '@hourwell/core';
import equal from 'fast-deep-equal/es6';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { USUAL_DAY, nextRange, rangesOn, weekIntent, weekdaysFrom, withDays } from '@/hours/week';
import { weekdayName } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { useDesk } from '@/stores/useSelection';
import { Button } from '../Button';
import { ClashNotice } from '../clashes/ClashNotice';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../sheets/Sheet';
import { SwitchRow } from '../SwitchRow';
import { useAct, type ActOptions } from '../sync/useAct';
import { RangeFields } from './RangeFields';
import { WeekdayChips } from './WeekdayChips';

interface DayHoursSheetProps {
  week: HourRange[];
  weekday: number;
  onClose: () => void;
}

export function DayHoursSheet({ week, weekday, onClose }: DayHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const { desk, branch } = useDesk();
  const { weekStartsOn } = useBusiness();
  // Whoever opens a day off means to work on it, most likely as on their other days.
  const [opened] = useState(
    () =>
      [rangesOn(week, weekday), rangesOn(week, week[0]?.weekday ?? weekday)].find(
        ({ length }) => length > 0,
      ) ?? USUAL_DAY,
  );
  const [ranges, setRanges] = useState(opened);
  const [copies, setCopies] = useState<number[]>([]);

  const intents = [weekIntent(desk, withDays(week, [weekday, ...copies], ranges))];
  const options: Required<ActOptions> = {
    done: t('hours.saved'),
    undo: () => weekIntent(desk, week),
  };
  const another = ranges.length > 0 && nextRange(ranges);

  return (
    <Sheet
      title={weekdayName(weekday)}
      subtitle={branch.name}
      edited={copies.length > 0 || !equal(ranges, opened)}
      onClose={onClose}
      footer={
        <>
          <ClashNotice intents={intents} {...options} onSaved={onClose} />
          <Button label={t('common.save')} onPress={() => act(intents, options) && onClose()} />
        </>
      }
    >
      <RowGroup bare>
        <SwitchRow
          title={t('hours.day.works')}
          value={ranges.length > 0}
          onChange={(works) => setRanges(works ? opened : [])}
        />
      </RowGroup>
      {ranges.map((range, index) => (
        <RangeFields
          key={index}
          range={range}
          onChange={(changed) =>
            setRanges(ranges.map((other) => (other === range ? changed : other)))
          }
          onRemove={() => setRanges(ranges.filter((other) => other !== range))}
        />
      ))}
      {another && (
        <Button
          kind="quiet"
          compact
          icon="add"
          label={t('hours.day.add')}
          onPress={() => setRanges([...ranges, another])}
          style={styles.add}
        />
      )}
      <WeekdayChips
        label={t('hours.day.copy')}
        weekdays={weekdaysFrom(weekStartsOn).filter((other) => other !== weekday)}
        value={copies}
        onChange={setCopies}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
