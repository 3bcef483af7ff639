import { clockOfMinute } from '@hourwell/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { PlannedSlot, SlotState } from '@/agenda/dayPlan';
import { frameOf, type Scale } from '@/agenda/slots';
import { t } from '@/i18n';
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
  const runAction = useLatestCallback((action: SlotAction, index: number) => {
    if (slots[index]) actions[action](slots[index]);
  });
  return slots.map(
    (slot) =>
      slot.state !== 'covered' && (
        <SlotButton
          key={slot.index}
          index={slot.index}
          minute={slot.minute}
          state={slot.state}
          onAction={runAction}
          {...frameOf(scale, slot)}
        />
      ),
  );
}

type SlotAction = 'pressSlot' | 'select';

/** No prop depends on the date, so a day switch or a change updates only slots whose state differs. */
interface SlotButtonProps extends Pick<PlannedSlot, 'index' | 'minute'> {
  state: Exclude<SlotState, 'covered'>;
  top: number;
  height: number;
  onAction: (action: SlotAction, index: number) => void;
}

function SlotButton({ index, minute, state, top, height, onAction }: SlotButtonProps): ReactNode {
  const selectAction = {
    label: t('agenda.actions.shape'),
    onPress: () => onAction('select', index),
  };
  return (
    <Touchable
      label={spoken(clockOfMinute(minute), t(`agenda.time.${state}`))}
      feedback="tint"
      onPress={() => onAction('pressSlot', index)}
      style={[styles.slot, { top, height }]}
      {...yieldsToHold}
      {...readerActions([selectAction])}
    />
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', left: 0, right: 0 } });
