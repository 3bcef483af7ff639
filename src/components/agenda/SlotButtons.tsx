import { clockOfMinute } from '@hourwell/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlannedSlot } from '@/agenda/dayPlan';
import { frameOf, type Scale } from '@/agenda/slots';
import { spoken } from '@/lib/phrases';
import { Touchable } from '../Touchable';
import { yieldsToHold } from './gridMeasures';
import { readerActions } from './readerActions';
import type { GridActions } from './useGridActions';

interface SlotButtonsProps {
  slots: PlannedSlot[];
  scale: Scale;
  actions: GridActions;
}

/** A button for each half hour that no block or booking covers. */
export function SlotButtons({ slots, scale, actions }: SlotButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shape = t('agenda.actions.shape');
  return slots.map(
    (slot) =>
      slot.state !== 'covered' && (
        <Touchable
          key={slot.index}
          label={spoken(clockOfMinute(slot.minute), t(`agenda.time.${slot.state}`))}
          feedback="tint"
          onPress={() => actions.pressSlot(slot)}
          style={[styles.slot, frameOf(scale, slot)]}
          {...yieldsToHold}
          {...readerActions([{ label: shape, onPress: () => actions.select(slot) }])}
        />
      ),
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', left: 0, right: 0 } });
