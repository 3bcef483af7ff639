import { addDays, weekdayOf, type Day } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { daysOfWeek, weekNumberOf } from '@/agenda/calendarPages';
import { spokenLoad } from '@/agenda/loadWording';
import { dayOfMonth, weekdayName } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { useSelection } from '@/stores/useSelection';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { NARROW_TEXT_SCALE } from './gridMeasures';
import { LoadMark } from './LoadMark';
import { Pager } from './Pager';
import { readerActions } from './readerActions';
import { useDayLoads } from './useDayLoads';

/** On a narrower screen the days need all the room, and Month is the way there by buttons. */
const ARROWS_NEED = 480;

export interface CalendarProps {
  day: Day;
  today: Day;
  /** Selects a whole day, to block or free it. */
  onShapeDay: (day: Day) => void;
}

export function WeekStrip(props: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weekStartsOn } = useBusiness();
  const setDay = useSelection((selection) => selection.setDay);
  const hasArrows = useWindowDimensions().width >= ARROWS_NEED;
  const turn = (by: number): void => setDay(addDays(props.day, 7 * by));
  const back = { label: t('agenda.previousWeek'), onPress: () => turn(-1) };
  const on = { label: t('agenda.nextWeek'), onPress: () => turn(1) };

  return (
    <View style={styles.strip}>
      {hasArrows && <IconButton kind="plain" icon="chevron-back" {...back} />}
      <View style={styles.weeks}>
        <Pager
          page={weekNumberOf(props.day, weekStartsOn)}
          onTurn={turn}
          renderPage={(number, current) => (
            <Week number={number} current={current} turns={[back, on]} {...props} />
          )}
        />
      </View>
      {hasArrows && <IconButton kind="plain" icon="chevron-forward" {...on} />}
    </View>
  );
}

interface WeekProps extends CalendarProps {
  number: number;
  current: boolean;
  turns: Action[];
}

function Week({ number, current, turns, day: shown, today, onShapeDay }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setDay = useSelection((selection) => selection.setDay);
  const loads = useDayLoads(daysOfWeek(number, useBusiness().weekStartsOn));

  return (
    <View role="radiogroup" aria-label={t('agenda.week')} style={styles.week}>
      {loads.map((load) => {
        const { day, standing, fullness } = load;
        const chosen = day === shown;
        const ownTone = standing === 'open' ? 'strong' : 'faint';
        const tone = chosen ? 'onAccent' : day === today ? 'accent' : ownTone;
        const shape = { label: t('agenda.actions.shapeDay'), onPress: () => onShapeDay(day) };
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={chosen}
            label={spokenLoad(load, day === today)}
            tabIndex={current ? 0 : -1}
            onPress={() => setDay(day)}
            onLongPress={shape.onPress}
            style={[styles.day, day === today && styles.today, chosen && styles.chosen]}
            {...readerActions([...turns, shape])}
          >
            <AppText kind="tiny" tone={tone} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {weekdayName(weekdayOf(day), 'short')}
            </AppText>
            <AppText kind="heading" tone={tone} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {dayOfMonth(day)}
            </AppText>
            <LoadMark
              standing={standing}
              fullness={fullness}
              hasClash={load.clashes > 0}
              onAccent={chosen}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  strip: { flexDirection: 'row', alignItems: 'center' },
  weeks: { flex: 1 },
  week: { flexDirection: 'row', paddingHorizontal: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: space.xs / 2,
    borderRadius: corner.md,
  },
  today: { backgroundColor: palette.wash },
  chosen: { backgroundColor: palette.accent },
}));
