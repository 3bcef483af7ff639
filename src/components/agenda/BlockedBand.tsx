import type { SlotOverride, Spanning } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { uncoveredParts, type DayPlan } from '@/agenda/dayPlan';
import { describeSpan } from '@/agenda/draftWording';
import { frameOf, type Scale } from '@/agenda/slots';
import { dotted, spoken } from '@/lib/phrases';
import { useSyncMark } from '@/stores/useQueue';
import { paletteStyles, space } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SyncBadge } from '../sync/SyncMark';
import { Touchable } from '../Touchable';
import { yieldsToHold } from './gridMeasures';
import type { GridActions } from './useGridActions';

interface BlockedBandProps {
  block: Spanning<SlotOverride>;
  plan: DayPlan;
  scale: Scale;
  offset: SharedValue<number>;
  actions: GridActions;
}

export function BlockedBand({ block, plan, scale, offset, actions }: BlockedBandProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, label, repeat } = block.row;
  const mark = useSyncMark('slotOverrides', id);
  const frame = frameOf(scale, block);

  return (
    <Touchable
      label={spoken(
        t('agenda.time.blocked'),
        label,
        describeSpan(block, plan.zone),
        repeat && t('agenda.time.repeats'),
        mark !== 'synced' && t(`sync.mark.${mark}`),
      )}
      feedback="tint"
      onPress={() => actions.pressBlock(block, id)}
      style={[styles.band, frame]}
      {...yieldsToHold}
    >
      {uncoveredParts(plan, block).map((part) => (
        <StayingInView
          key={part.start}
          {...frameOf(scale, part)}
          bandTop={frame.top}
          lineHeight={scale.slotHeight}
          offset={offset}
        >
          <Icon name="lock-closed-outline" size={15} />
          <AppText kind="label" tone="soft" numberOfLines={1} style={styles.label}>
            {dotted(t('agenda.time.blocked'), label)}
          </AppText>
          <SyncBadge compact mark={mark} />
          {repeat && <Icon name="repeat" size={17} />}
        </StayingInView>
      ))}
    </Touchable>
  );
}

interface StayingInViewProps {
  top: number;
  height: number;
  bandTop: number;
  lineHeight: number;
  offset: SharedValue<number>;
  children: ReactNode;
}

/** A line at the top of its part of the band, which slides down as that part scrolls away. */
function StayingInView({
  top,
  height,
  bandTop,
  lineHeight,
  offset,
  children,
}: StayingInViewProps): ReactNode {
  const styles = useStyles();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, Math.min(offset.get() - top, height - lineHeight)) }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.words, { top: top - bandTop, height: lineHeight }, slid]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.blockedTime,
  },
  words: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1 },
}));
