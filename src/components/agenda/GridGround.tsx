import { clockOfMinute } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayPlan } from '@/agenda/dayPlan';
import { frameOf, type Scale } from '@/agenda/slots';
import { paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SyncMark } from '../sync/SyncMark';
import { Tag } from '../Tag';
import { NARROW_TEXT_SCALE, useGridMeasures } from './gridMeasures';

const HOUR_LABEL_HEIGHT = 24;

/** What lies under the cards: the hours, their lines, and the colour of each kind of open time. */
export function GridGround({ plan, scale }: { plan: DayPlan; scale: Scale }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gutter } = useGridMeasures();
  const labelled = plan.slots.filter(({ minute, clockChange }) => minute % 60 === 0 || clockChange);

  return (
    <View aria-hidden style={styles.ground}>
      <View style={[styles.gutter, { width: gutter }]}>
        {labelled.map(({ index, minute }) => (
          <HourLabel key={index} minute={minute} top={index * scale.slotHeight} />
        ))}
      </View>
      <View style={[styles.time, plan.leaves.length > 0 && styles.leave]}>
        {plan.open.map((span) => (
          <View key={span.start} style={[styles.band, styles.open, frameOf(scale, span)]} />
        ))}
        {plan.openings.map((opening) => (
          <View key={opening.row.id} style={[styles.band, styles.opened, frameOf(scale, opening)]}>
            <View style={styles.note}>
              <Tag bare tone="info" icon="lock-open-outline" text={t('agenda.time.opened')} />
              {opening.row.repeat && <Icon name="repeat" size={16} tone="accent" />}
              <SyncMark compact table="slotOverrides" id={opening.row.id} />
            </View>
          </View>
        ))}
        {plan.slots.map(({ index, minute, clockChange }) => (
          <SlotLine
            key={index}
            minute={minute}
            clockChangeText={clockChange && t(`agenda.clocks.${clockChange}`)}
            top={index * scale.slotHeight}
          />
        ))}
      </View>
    </View>
  );
}

// These two take only primitive props, so their views are not updated when the day or a row changes.

function HourLabel({ minute, top }: { minute: number; top: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.hour, { top: Math.max(0, top - HOUR_LABEL_HEIGHT / 2) }]}>
      <AppText
        kind="mono"
        tone="faint"
        maxFontSizeMultiplier={NARROW_TEXT_SCALE}
        style={styles.clock}
      >
        {clockOfMinute(minute)}
      </AppText>
    </View>
  );
}

interface SlotLineProps {
  minute: number;
  top: number;
  clockChangeText: string | null;
}

function SlotLine({ minute, top, clockChangeText }: SlotLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.band, minute % 60 === 0 ? styles.hourLine : styles.halfLine, { top }]}>
      {clockChangeText && (
        <View style={styles.note}>
          <Tag icon="time-outline" text={clockChangeText} />
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  gutter: { backgroundColor: palette.page },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HOUR_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clock: { fontSize: 11.5 },
  time: { flex: 1 },
  leave: { backgroundColor: `${palette.tone.warning.fill}8c` },
  band: { position: 'absolute', left: 0, right: 0 },
  open: { backgroundColor: palette.freeTime },
  opened: {
    borderLeftWidth: 3,
    borderColor: palette.accent,
    backgroundColor: `${palette.accent}0f`,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  hourLine: { borderTopWidth: 1, borderColor: palette.line },
  halfLine: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: `${palette.line}80` },
}));
