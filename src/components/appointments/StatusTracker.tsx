import type { Appointment } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { stationsOf, type Station } from '@/appointments/tracker';
import { corner, paletteStyles, space, timing, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { statusIcons } from '../StatusBadge';

const DISC = 36;
const CLEAR_OF_DISC = DISC / 2 + space.sm;

/** Where a session stands on its way from Pending to its end. */
export function StatusTracker({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('tracking.tracker.label', { status: t(`status.${appointment.status}`) })}
      style={styles.line}
    >
      {stationsOf(appointment).map((station, index) => (
        <View key={index} style={styles.station}>
          {index > 0 && <Track to={station} />}
          <Stop {...station} />
        </View>
      ))}
    </View>
  );
}

function Track({ to: { status, state } }: { to: Station }): ReactNode {
  const styles = useStyles();
  const { mark } = usePalette().status[status];
  const travelled = state === 'passed' || state === 'current';
  const filling = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(Number(travelled), timing.travel) }],
  }));
  return (
    <View style={styles.between}>
      <View style={styles.track}>
        <Animated.View style={[styles.filled, { backgroundColor: mark }, filling]} />
      </View>
    </View>
  );
}

function Stop({ status, state }: Station): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const current = state === 'current';
  const tint = current || state === 'passed' ? palette.status[status] : palette.tone.neutral;
  const icon = {
    passed: 'checkmark',
    skipped: 'remove',
    current: statusIcons[status],
    ahead: statusIcons[status],
  } as const;
  return (
    <>
      <View
        style={[
          styles.disc,
          { backgroundColor: tint.fill, borderColor: current ? tint.mark : tint.fill },
        ]}
      >
        <Icon name={icon[state]} size={18} color={tint.text} />
      </View>
      <AppText
        kind={current ? 'strong' : 'caption'}
        color={current ? tint.text : palette.inkSoft}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
        centered
        style={styles.word}
      >
        {t(`status.${status}`)}
      </AppText>
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { flexDirection: 'row', marginHorizontal: -space.md },
  station: { flex: 1, alignItems: 'center', gap: space.xs },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.pill,
  },
  word: { lineHeight: 21 },
  between: {
    position: 'absolute',
    top: DISC / 2 - 1,
    right: '50%',
    width: '100%',
    paddingHorizontal: CLEAR_OF_DISC,
  },
  track: { height: 2, backgroundColor: palette.line },
  filled: { flex: 1, transformOrigin: 'left' },
}));
