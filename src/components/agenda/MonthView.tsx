import { addMonths, eachDay } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { firstOfMonth, monthAround, monthNumberOf, weeksAround } from '@/agenda/calendarPages';
import { weekdaysFrom } from '@/hours/week';
import { formatDay, weekdayName } from '@/lib/formatDays';
import { useBusiness } from '@/stores/useRows';
import { useSelection } from '@/stores/useSelection';
import { TOUCH_TARGET, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { NARROW_TEXT_SCALE } from './gridMeasures';
import { LoadMark } from './LoadMark';
import { BookingCount, MonthDay } from './MonthDay';
import { Pager } from './Pager';
import { useDayLoads } from './useDayLoads';
import type { CalendarProps } from './WeekStrip';

export function MonthView({ day, today, onShapeDay }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weekStartsOn } = useBusiness();
  const setDay = useSelection((selection) => selection.setDay);
  const month = monthNumberOf(day);
  const turn = (by: number): void =>
    setDay(month + by === monthNumberOf(today) ? today : addMonths(day, by));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.turns}>
        <Touchable label={t('agenda.previousMonth')} onPress={() => turn(-1)} style={styles.turn}>
          <Icon name="chevron-back" size={16} tone="accent" />
          <AppText kind="label" tone="accent">
            {formatDay(firstOfMonth(month - 1), 'shortMonthYear')}
          </AppText>
        </Touchable>
        <Touchable label={t('agenda.nextMonth')} onPress={() => turn(1)} style={styles.turn}>
          <AppText kind="label" tone="accent">
            {formatDay(firstOfMonth(month + 1), 'shortMonthYear')}
          </AppText>
          <Icon name="chevron-forward" size={16} tone="accent" />
        </Touchable>
      </View>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(weekStartsOn).map((weekday) => (
          <AppText
            key={weekday}
            kind="tiny"
            tone="faint"
            centered
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}
            style={styles.weekday}
          >
            {weekdayName(weekday, 'short')}
          </AppText>
        ))}
      </View>
      <Pager
        page={month}
        onTurn={turn}
        renderPage={(number, current) => <Month {...{ number, current, today, onShapeDay }} />}
      />
      <Cluster aria-hidden style={styles.legend}>
        <Key text={t('agenda.legend.sessions')}>
          <BookingCount kind="sessions" />
        </Key>
        <Key text={t('status.pending')}>
          <BookingCount kind="requests" />
        </Key>
        <Key text={t('agenda.legend.fullness')}>
          <LoadMark standing="open" fullness={0.6} />
        </Key>
        <Key text={t('agenda.time.blocked')}>
          <LoadMark standing="blocked" fullness={0} />
        </Key>
        <Key text={t('agenda.legend.leave')}>
          <LoadMark standing="leave" fullness={0} />
        </Key>
        <Key text={t('agenda.time.clash')}>
          <Icon name="warning" size={12} tone="danger" />
        </Key>
      </Cluster>
    </ScrollView>
  );
}

function Key({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      {children}
      <AppText kind="tiny" tone="soft">
        {text}
      </AppText>
    </View>
  );
}

interface MonthProps extends Omit<CalendarProps, 'day'> {
  number: number;
  current: boolean;
}

function Month({ number, current, today, onShapeDay }: MonthProps): ReactNode {
  const styles = useStyles();
  const { weekStartsOn } = useBusiness();
  const first = firstOfMonth(number);
  const loads = useDayLoads(monthAround(first));
  const days = eachDay(weeksAround(first, weekStartsOn));
  const weeks = Array.from({ length: days.length / 7 }, (_, week) =>
    days.slice(week * 7, week * 7 + 7),
  );

  return (
    <View style={styles.month}>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => {
            const load = loads.find((other) => other.day === day);
            if (!load) return <View key={day} style={styles.otherMonth} />;
            return (
              <MonthDay
                key={day}
                load={load}
                isToday={day === today}
                focusable={current}
                onShapeDay={onShapeDay}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  content: { paddingBottom: space.xl },
  turns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  turn: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
  },
  weekday: { flex: 1, paddingBottom: 6 },
  month: { gap: 1, paddingVertical: 1, backgroundColor: palette.line },
  week: { flexDirection: 'row', gap: 1 },
  otherMonth: { flex: 1, backgroundColor: palette.page },
  legend: {
    justifyContent: 'center',
    columnGap: space.lg,
    paddingVertical: space.lg,
    paddingHorizontal: space.xxl,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
