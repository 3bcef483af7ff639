import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { SystemPickerProps } from './systemPicker';

/** Android's picker is a dialog of the system, opened once however often the screen redraws. */
export function AndroidPicker({ options, onPick, onCancel }: SystemPickerProps): ReactNode {
  const [opening] = useState(options);
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...opening,
      is24Hour: true,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(opening.mode);
  }, [opening]);

  return null;
}
