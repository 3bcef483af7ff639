import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayLoad } from '@/agenda/dayLoad';
import { corner, usePalette } from '@/theme';
import { Icon } from '../Icon';

const standingIcons = { leave: 'airplane', blocked: 'lock-closed' } as const;

interface LoadMarkProps extends Pick<DayLoad, 'standing' | 'fullness'> {
  hasClash?: boolean;
  onAccent?: boolean;
}

/** A bar that fills as a day is booked, or the sign of what closes the day. */
export function LoadMark({ standing, fullness, hasClash, onAccent }: LoadMarkProps): ReactNode {
  const palette = usePalette();
  const color = onAccent ? palette.onAccent : palette.accent;
  return (
    <View style={styles.mark}>
      {(standing === 'leave' || standing === 'blocked') && (
        <Icon name={standingIcons[standing]} size={11} tone={onAccent ? 'onAccent' : 'soft'} />
      )}
      {standing === 'open' && (
        <View style={[styles.track, { backgroundColor: `${color}40` }]}>
          <View style={[styles.filled, { width: `${fullness * 100}%`, backgroundColor: color }]} />
        </View>
      )}
      {hasClash && <Icon name="warning" size={12} tone={onAccent ? 'onAccent' : 'danger'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 24, height: 4, overflow: 'hidden', borderRadius: corner.pill },
  filled: { height: 4, borderRadius: corner.pill },
});
