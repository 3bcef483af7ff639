import { MINUTE_MS, clockAt } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayPlan } from '@/agenda/dayPlan';
import { depthOf, type Scale } from '@/agenda/slots';
import { useNow } from '@/lib/useNow';
import { paletteStyles } from '@/theme';
import { useGridMeasures } from './gridMeasures';
import { GutterClock } from './GutterClock';

/** An hour this near would peep out from under the current time. */
const CROWDED_MS = 13 * MINUTE_MS;

export function NowLine({ plan, scale }: { plan: DayPlan; scale: Scale }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gutter } = useGridMeasures();
  const now = useNow();
  if (now < plan.start || now >= plan.end) return null;

  const clock = clockAt(now, plan.zone);
  const hour = plan.slots.find(
    ({ minute, start }) => minute % 60 === 0 && Math.abs(start - now) < CROWDED_MS,
  );
  return (
    <>
      {hour && (
        <View
          style={[
            styles.patch,
            { top: hour.index * scale.slotHeight, left: -gutter, width: gutter },
          ]}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('agenda.now', { clock })}
        style={[styles.line, { top: depthOf(plan, now) * scale.slotHeight - 1 }]}
      >
        <GutterClock clock={clock} color={styles.line.backgroundColor} />
      </View>
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  patch: {
    position: 'absolute',
    height: 32,
    marginTop: -12,
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
}));
