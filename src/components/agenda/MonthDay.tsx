import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import type { DayLoad } from '@/agenda/dayLoad';
import { spokenLoad } from '@/agenda/loadWording';
import { dayOfMonth } from '@/lib/formatDays';
import { useSelection } from '@/stores/useSelection';
import { corner, paletteStyles, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { statusIcons } from '../StatusBadge';
import { Touchable } from '../Touchable';
import { NARROW_TEXT_SCALE } from './gridMeasures';
import { LoadMark } from './LoadMark';
import { readerActions } from './readerActions';
import type { CalendarProps } from './WeekStrip';

const MIN_DAY_HEIGHT = 84;
/** Of the window height, so that six weeks fill a tablet. */
const DAY_HEIGHT_RATIO = 0.1;

const countLooks = {
  sessions: { status: 'scheduled', icon: 'person' },
  requests: { status: 'pending', icon: statusIcons.pending },
} as const;

export function BookingCount({
  kind,
  count,
}: {
  kind: keyof typeof countLooks;
  count?: number;
}): ReactNode {
  const styles = useStyles();
  const { status, icon } = countLooks[kind];
  const tint = usePalette().status[status];
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: tint.fill }]}>
      <Icon name={icon} size={10} color={tint.text} />
      {count !== undefined && (
        <AppText kind="tag" color={tint.text} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
          {count}
        </AppText>
      )}
    </View>
  );
}

interface MonthDayProps extends Pick<CalendarProps, 'onShapeDay'> {
  load: DayLoad;
  isToday: boolean;
  focusable: boolean;
}

export function MonthDay({ load, isToday, focusable, onShapeDay }: MonthDayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showDay = useSelection((selection) => selection.showDay);
  const { day, standing, fullness, sessions, requests } = load;
  const shape = { label: t('agenda.actions.shapeDay'), onPress: () => onShapeDay(day) };
  const minHeight = Math.max(
    MIN_DAY_HEIGHT,
    Math.floor(useWindowDimensions().height * DAY_HEIGHT_RATIO),
  );
  const tone = standing === 'open' ? 'strong' : 'soft';

  return (
    <Touchable
      label={spokenLoad(load, isToday)}
      feedback="tint"
      tabIndex={focusable ? 0 : -1}
      onPress={() => showDay(day)}
      onLongPress={shape.onPress}
      style={[styles.day, styles[standing], { minHeight }]}
      {...readerActions([shape])}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <AppText
          kind="label"
          tone={isToday ? 'onAccent' : tone}
          maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        >
          {dayOfMonth(day)}
        </AppText>
      </View>
      <View style={styles.counts}>
        <BookingCount kind="sessions" count={sessions} />
        <BookingCount kind="requests" count={requests} />
      </View>
      <LoadMark standing={standing} fullness={fullness} hasClash={load.clashes > 0} />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs },
  open: { backgroundColor: palette.freeTime },
  closed: { backgroundColor: palette.page },
  blocked: { backgroundColor: palette.blockedTime },
  leave: { backgroundColor: palette.tone.warning.fill },
  date: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: corner.pill,
  },
  today: { backgroundColor: palette.accent },
  counts: { flexGrow: 1, alignItems: 'center', gap: 2 },
  count: {
    minHeight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: corner.pill,
  },
}));
