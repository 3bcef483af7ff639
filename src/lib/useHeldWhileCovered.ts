import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * The value as it was when another screen covered this one. A covered list would spend time on
 * rows that nobody sees, and may measure them as having no height.
 */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const covered = !useIsFocused();
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  if (covered !== (held !== null)) setHeld(covered ? { value } : null);
  return covered && held ? held.value : value;
}
