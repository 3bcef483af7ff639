import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { DayPlan, Elsewhere, Session } from '@/agenda/dayPlan';
import type { GridStore } from '@/agenda/gridStore';
import type { Lane } from '@/agenda/lanes';
import { frameOf, type Scale } from '@/agenda/slots';
import { formatClockRange } from '@/lib/formatTimes';
import { dotted, spoken } from '@/lib/phrases';
import { corner, paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { LANE_MARGIN, laneStyle, yieldsToHold } from './gridMeasures';
import { SessionFace } from './SessionFace';
import { SessionTrace } from './SessionTrace';
import type { GridActions } from './useGridActions';
import { useSessionButton } from './useSessionButton';

interface Setting {
  scale: Scale;
  actions: GridActions;
  /** Of all lanes together. */
  width: number;
}

interface CardProps<Card> extends Setting {
  card: Card & Lane;
  zone: string;
}

export function GridCards({
  store,
  plan,
  ...setting
}: Setting & { store: GridStore; plan: DayPlan }): ReactNode {
  const styles = useStyles();
  const lifted = useStore(store, ({ lift }) => lift?.session);
  const { zone, traces } = plan;
  // A touch ends with the view on which it began, so a card carried to another day stays mounted.
  const carried = lifted && !plan.cards.some(({ key }) => key === lifted.key) ? [lifted] : [];

  return (
    <View style={styles.lanes}>
      {[...plan.cards, ...carried].map((card) =>
        card.kind === 'session' ? (
          <SessionCard
            key={card.key}
            card={card}
            zone={zone}
            lifted={card.key === lifted?.key}
            {...setting}
          />
        ) : (
          <ElsewhereCard key={card.key} card={card} zone={zone} {...setting} />
        ),
      )}
      {traces.map((trace) => (
        <SessionTrace key={trace.key} trace={trace} zone={zone} {...setting} />
      ))}
    </View>
  );
}

function SessionCard({
  card,
  zone,
  scale,
  width,
  actions,
  lifted,
}: CardProps<Session> & { lifted: boolean }): ReactNode {
  const styles = useStyles();
  const { mark, button } = useSessionButton(card, zone, actions);
  const frame = frameOf(scale, card);
  return (
    <Touchable
      {...button}
      feedback="tint"
      style={[styles.card, frame, laneStyle(card), lifted && styles.left]}
    >
      <SessionFace
        session={card}
        zone={zone}
        mark={mark}
        width={width * card.width}
        slots={frame.height / scale.slotHeight}
      />
    </Touchable>
  );
}

function ElsewhereCard({ card, zone, scale, actions }: CardProps<Elsewhere>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { known } = card;
  const title = known
    ? t('agenda.time.busyAt', { branch: known.branchName })
    : t('agenda.time.busy');
  const details = [formatClockRange(card, zone), known?.clientName ?? t('agenda.time.otherBranch')];
  const frame = frameOf(scale, card);
  return (
    <Touchable
      label={spoken(title, ...details)}
      feedback="tint"
      onPress={() => actions.pressCard(card)}
      style={[styles.card, frame, laneStyle(card)]}
      {...yieldsToHold}
    >
      <View style={[styles.elsewhere, frame.height > scale.slotHeight && styles.tall]}>
        <View style={styles.line}>
          <Icon name="business-outline" size={15} />
          <AppText kind="label" tone="soft" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText kind="caption" tone="soft" numberOfLines={1}>
          {dotted(...details)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  lanes: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LANE_MARGIN,
    right: LANE_MARGIN,
    pointerEvents: 'box-none',
  },
  card: { position: 'absolute', padding: 1, paddingTop: 2, borderRadius: corner.sm },
  left: { opacity: 0.35 },
  elsewhere: {
    flex: 1,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.sm,
    backgroundColor: palette.page,
  },
  tall: { gap: 1, paddingTop: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
