import { useState, type ReactNode } from 'react';
import type { ClockPickerProps } from '@/services/device';
import { PickerDialog } from './PickerDialog';

export function ClockPicker({ label, value, onPick, onCancel }: ClockPickerProps): ReactNode {
  const [clock, setClock] = useState(value === '24:00' ? '00:00' : value);
  return (
    <PickerDialog label={label} onDone={() => onPick(clock)} onCancel={onCancel}>
      <input
        type="time"
        aria-label="Time"
        required
        value={clock}
        onChange={({ target }) => setClock(target.value)}
      />
    </PickerDialog>
  );
}
