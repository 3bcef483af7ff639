import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** True for a moment after the value changes: long enough to sit out the rest of a double tap. */
export function useJustChanged(value: string): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (settled === value) return undefined;
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settled, value]);
  return settled !== value;
}
