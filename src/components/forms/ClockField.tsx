import type { ClockTime } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { useAppState } from '@/lib/useAppState';
import { useServices } from '@/services/services';
import { PickerButton, PickerFrame, type PickerLook } from './PickerButton';

interface ClockFieldProps extends PickerLook {
  value: ClockTime;
  onChange: (clock: ClockTime) => void;
}

/** Any minute of the day, from the system's picker. */
export function ClockField({ value, onChange, ...look }: ClockFieldProps): ReactNode {
  const { ClockPicker } = useServices().controls;
  const [picking, setPicking] = useState(false);
  // The system draws a picker above everything, the lock screen included.
  useAppState('background', () => setPicking(false));
  return (
    <PickerFrame {...look}>
      <PickerButton {...look} text={value} onPress={() => setPicking(true)} />
      {picking && (
        <ClockPicker
          label={look.label}
          value={value}
          onPick={(clock) => {
            setPicking(false);
            onChange(clock);
          }}
          onCancel={() => setPicking(false)}
        />
      )}
    </PickerFrame>
  );
}
