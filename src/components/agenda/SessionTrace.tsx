import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session } from '@/agenda/dayPlan';
import type { Lane } from '@/agenda/lanes';
import { frameOf, type Scale } from '@/agenda/slots';
import { corner, space, typeface, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { moneyMarkLooks } from '../MoneyTag';
import { statusIcons } from '../StatusBadge';
import { SyncBadge } from '../sync/SyncMark';
import { Touchable } from '../Touchable';
import { NARROW_TEXT_SCALE, laneStyle } from './gridMeasures';
import type { GridActions } from './useGridActions';
import { useSessionButton } from './useSessionButton';

const NAME_NEEDS = 100;

interface SessionTraceProps {
  trace: Session & Lane;
  zone: string;
  scale: Scale;
  width: number;
  actions: GridActions;
}

/** What a no-show or a cancelled session leaves at the edge of its slots, which are free again. */
export function SessionTrace({ trace, zone, scale, width, actions }: SessionTraceProps): ReactNode {
  const { t } = useTranslation();
  const { status } = trace.appointment;
  const tint = usePalette().status[status];
  const { mark, button } = useSessionButton(trace, zone, actions);
  const named = width * trace.width >= NAME_NEEDS;
  const small = {
    kind: 'tiny',
    color: tint.text,
    numberOfLines: 1,
    maxFontSizeMultiplier: NARROW_TEXT_SCALE,
  } as const;
  const word = (
    <AppText {...small} style={styles.word}>
      {t(`status.${status}`)}
    </AppText>
  );

  return (
    <View style={[styles.trace, frameOf(scale, trace), laneStyle(trace)]}>
      <Touchable {...button} style={[styles.button, { height: scale.slotHeight }]}>
        <View aria-hidden style={[styles.flag, { backgroundColor: tint.fill }]}>
          <View style={styles.line}>
            <Icon name={statusIcons[status]} size={13} color={tint.text} />
            {named && word}
            {trace.money && (
              <Icon name={moneyMarkLooks[trace.money.kind].icon} size={13} color={tint.text} />
            )}
            <SyncBadge compact mark={mark} />
          </View>
          {named ? <AppText {...small}>{trace.clientName}</AppText> : word}
        </View>
      </Touchable>
      <View style={[styles.rail, { backgroundColor: tint.mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  trace: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: { flexShrink: 1, paddingTop: 2 },
  flag: {
    overflow: 'hidden',
    paddingVertical: 3,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: corner.sm,
    borderBottomLeftRadius: corner.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  word: { flexShrink: 1, fontFamily: typeface.semibold },
  rail: { width: 3, marginTop: 2, marginBottom: 1, pointerEvents: 'none' },
});
