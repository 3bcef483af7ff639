import type { SlotOverride, Spanning } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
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
  zone: string;
  scale: Scale;
  offset: SharedValue<number>;
  actions: GridActions;
}

export function BlockedBand({ block, zone, scale, offset, actions }: BlockedBandProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, label, repeat } = block.row;
  const mark = useSyncMark('slotOverrides', id);
  const { top, height } = frameOf(scale, block);
  const { slotHeight } = scale;
  // The words stay in view for as long as any of the block is.
  const inView = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, Math.min(offset.get() - top, height - slotHeight)) }],
  }));

  return (
    <Touchable
      label={spoken(
        t('agenda.time.blocked'),
        label,
        describeSpan(block, zone),
        repeat && t('agenda.time.repeats'),
        mark !== 'synced' && t(`sync.mark.${mark}`),
      )}
      feedback="tint"
      onPress={() => actions.pressBlock(block, id)}
      style={[styles.band, { top, height }]}
      {...yieldsToHold}
    >
      <Animated.View aria-hidden style={[styles.words, { height: slotHeight }, inView]}>
        <Icon name="lock-closed-outline" size={15} />
        <AppText kind="label" tone="soft" numberOfLines={1} style={styles.label}>
          {dotted(t('agenda.time.blocked'), label)}
        </AppText>
        <SyncBadge compact mark={mark} />
        {repeat && <Icon name="repeat" size={17} />}
      </Animated.View>
    </Touchable>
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
  words: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  label: { flex: 1 },
}));
