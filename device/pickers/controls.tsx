import { MINUTE_MS, clockOfMinute, minuteOfClock, utcDayAt, type Day } from '@hourwell/core';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { ClockPickerProps, DayPickerProps, NativeControls } from '@/services/device';
import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

const SystemPicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

/** Clock times travel on this day in UTC, which has no clock change. */
const ANY_MIDNIGHT = Date.UTC(2020, 0, 15);

// Days travel as noon in the phone's zone, because Android applies limits in that zone alone.
function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

function DayPicker({ value, earliest, latest, onPick, ...rest }: DayPickerProps): ReactNode {
  // iOS would show a day outside the limits as the nearest one inside, without saying so.
  const notTooEarly = earliest && value < earliest ? earliest : value;
  const shown = latest && notTooEarly > latest ? latest : notTooEarly;
  return (
    <SystemPicker
      {...rest}
      options={{
        mode: 'date',
        value: noonOf(shown),
        minimumDate: earliest ? noonOf(earliest) : undefined,
        maximumDate: latest ? noonOf(latest) : undefined,
      }}
      onPick={(date) =>
        onPick(utcDayAt(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())))
      }
    />
  );
}

function ClockPicker({ value, onPick, ...rest }: ClockPickerProps): ReactNode {
  return (
    <SystemPicker
      {...rest}
      options={{
        mode: 'time',
        value: new Date(ANY_MIDNIGHT + minuteOfClock(value) * MINUTE_MS),
        timeZoneName: 'GMT',
      }}
      onPick={(date) => onPick(clockOfMinute(date.getUTCHours() * 60 + date.getUTCMinutes()))}
    />
  );
}

export const controls: NativeControls = {
  DayPicker,
  ClockPicker,
  SheetTextInput: BottomSheetTextInput,
};
