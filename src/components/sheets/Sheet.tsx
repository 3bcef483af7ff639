import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { placeSheet, withdrawSheet, type SheetProps } from './sheetStack';

/**
 * Shows a sheet for as long as it is mounted on the focused screen. `SheetHost` draws it above
 * the bar, so its children see the app's contexts but not their screen's.
 */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() && <PlacedSheet {...props} />;
}

function PlacedSheet(props: SheetProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      withdrawSheet(id);
    };
  }, [id]);
  useLayoutEffect(() => placeSheet(id, props), [id, props]);
  return null;
}
