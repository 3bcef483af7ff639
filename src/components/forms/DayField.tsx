import type { Day } from '@hourwell/core';
import { useState, type ReactNode } from 'react';
import { formatDay, type DayStyle } from '@/lib/formatDays';
import { useAppState } from '@/lib/useAppState';
import { useToday } from '@/lib/useToday';
import { useServices } from '@/services/services';
import { PickerButton, PickerFrame, type PickerLook } from './PickerButton';

interface DayFieldProps extends PickerLook {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  dayStyle?: DayStyle;
}

export function DayField({
  value,
  onChange,
  earliest,
  latest,
  dayStyle,
  ...look
}: DayFieldProps): ReactNode {
  const { DayPicker } = useServices().controls;
  const [picking, setPicking] = useState(false);
  // The system draws a picker above everything, the lock screen included.
  useAppState('background', () => setPicking(false));
  const today = useToday();
  const style = dayStyle ?? (look.grow ? 'dateYear' : 'shortYear');
  return (
    <PickerFrame {...look}>
      <PickerButton
        {...look}
        text={value ? formatDay(value, style) : undefined}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DayPicker
          label={look.label}
          value={value || (earliest && earliest > today ? earliest : today)}
          earliest={earliest}
          latest={latest}
          onPick={(day) => {
            setPicking(false);
            onChange(day);
          }}
          onCancel={() => setPicking(false)}
        />
      )}
    </PickerFrame>
  );
}
