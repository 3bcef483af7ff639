import { clockAt } from '@hourwell/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { DayPlan } from '@/agenda/dayPlan';
import { barredSpans } from '@/agenda/dragging';
import type { GridStore, Lift } from '@/agenda/gridStore';
import { SLOT_MS, frameOf, type Scale } from '@/agenda/slots';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/stores/useRows';
import { corner, paletteStyles, timing, usePalette } from '@/theme';
import { LANE_MARGIN } from './gridMeasures';
import { GutterClock } from './GutterClock';
import { SessionFace } from './SessionFace';
import { useLanding } from './useLanding';

interface LiftedSessionProps {
  store: GridStore;
  plan: DayPlan;
  scale: Scale;
  width: number;
}

/** The appointment under the finger, over marks on the time where it cannot go. */
export function LiftedSession(props: LiftedSessionProps): ReactNode {
  const lift = useStore(props.store, (state) => state.lift);
  if (!lift) return null;
  return (
    <>
      {lift.phase === 'moved' && <BarredTime lift={lift} {...props} />}
      <CarriedCard key={lift.session.key} lift={lift} {...props} />
    </>
  );
}

function BarredTime({ lift, plan, scale }: LiftedSessionProps & { lift: Lift }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const barred = useRows((rows) => barredSpans(rows, plan, lift.session.appointment, now));
  return barred.map((span) => (
    <View key={span.start} style={[styles.barred, frameOf(scale, span)]} />
  ));
}

function CarriedCard({
  lift,
  store,
  plan,
  scale,
  width,
}: LiftedSessionProps & { lift: Lift }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { span, refusal } = useLanding(store, plan, lift);
  const slots = (span.end - span.start) / SLOT_MS;
  const top = ((span.start - plan.start) / SLOT_MS) * scale.slotHeight;
  const snapping = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(top, timing.brief) }],
  }));
  const tint = refusal ? palette.tone.error : palette.status[lift.session.appointment.status];

  return (
    <Animated.View style={[styles.carried, { height: slots * scale.slotHeight }, snapping]}>
      <View style={[styles.raised, { borderColor: tint.mark }]}>
        <SessionFace
          session={{ ...lift.session, ...span, clash: null }}
          zone={plan.zone}
          mark="synced"
          width={width}
          slots={slots}
        />
      </View>
      <GutterClock clock={clockAt(span.start, plan.zone)} color={tint.text} />
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  barred: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderLeftWidth: 3,
    borderColor: palette.tone.error.mark,
    backgroundColor: `${palette.tone.error.mark}24`,
    pointerEvents: 'none',
  },
  carried: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  raised: {
    flex: 1,
    marginHorizontal: LANE_MARGIN - 1,
    borderWidth: 2,
    borderRadius: corner.sm + 2,
    backgroundColor: palette.card,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.28)',
  },
}));
