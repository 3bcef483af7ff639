import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { corner, paletteStyles, readingColumn, timing } from '@/theme';
import { CALENDAR_SLOT, markOffset } from './barLayout';
import { BarTab } from './BarTab';
import { AGENDA, tabRoutes, type BarRoute } from './routes';

const MARK_LENGTH = 28;
const MARK_THICKNESS = 3;

interface MainBarProps {
  active: BarRoute;
  rail: boolean;
  requestsWaiting: number;
  onOpen: (route: BarRoute) => void;
}

export function MainBar({ active, rail, requestsWaiting, onOpen }: MainBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const [length, setLength] = useState(0);
  return (
    <View
      role="navigation"
      aria-label={t('shell.mainNavigation')}
      style={[
        styles.ground,
        { paddingBottom: bottom },
        rail ? [styles.railEdge, { paddingTop: top, paddingLeft: left }] : styles.barEdge,
      ]}
    >
      <View
        onLayout={({ nativeEvent: { layout } }) => setLength(rail ? layout.height : layout.width)}
        style={rail ? styles.rail : styles.bar}
      >
        <View role="tablist" style={[styles.tabs, !rail && styles.sideBySide]}>
          {tabRoutes.map((route, index) => (
            <Fragment key={route}>
              {index === CALENDAR_SLOT && <View style={styles.tabs} />}
              <BarTab
                route={route}
                selected={route === active}
                waiting={route === 'requests' ? requestsWaiting : 0}
                onPress={() => onOpen(route)}
              />
            </Fragment>
          ))}
        </View>
        {length > 0 && <SlidingMark active={active} rail={rail} length={length} />}
        <View style={styles.middle}>
          <View style={[styles.ring, !rail && styles.raised]}>
            <Touchable
              label={t('shell.calendarButton')}
              onPress={() => onOpen(AGENDA)}
              style={styles.calendar}
            >
              <Icon name="calendar-outline" size={26} tone="onAccent" />
            </Touchable>
          </View>
        </View>
      </View>
    </View>
  );
}

function SlidingMark({
  active,
  rail,
  length,
}: Pick<MainBarProps, 'active' | 'rail'> & { length: number }): ReactNode {
  const styles = useStyles();
  const offset = markOffset(active, length, MARK_LENGTH);
  const opacity = active === AGENDA ? 0 : 1;
  const slid = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, timing.travel),
    transform: [
      { translateX: withTiming(rail ? 0 : offset, timing.travel) },
      { translateY: withTiming(rail ? offset : 0, timing.travel) },
    ],
  }));
  return <Animated.View style={[styles.mark, rail ? styles.railMark : styles.barMark, slid]} />;
}

const useStyles = paletteStyles((palette) => ({
  ground: { borderColor: palette.line, backgroundColor: palette.card },
  barEdge: { borderTopWidth: 1 },
  railEdge: { borderRightWidth: 1 },
  bar: { ...readingColumn, height: 60 },
  rail: { flex: 1, width: 80 },
  tabs: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  ring: { padding: 4, borderRadius: corner.pill, backgroundColor: palette.card },
  raised: { top: -9 },
  calendar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
  mark: {
    position: 'absolute',
    top: 0,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
  barMark: { left: 0, width: MARK_LENGTH, height: MARK_THICKNESS },
  railMark: { right: 0, width: MARK_THICKNESS, height: MARK_LENGTH },
}));
