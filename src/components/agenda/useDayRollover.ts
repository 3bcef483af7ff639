import type { Day } from '@hourwell/core';
import { useEffect, useRef } from 'react';
import { useAccount } from '@/stores/useAccount';

/** Keeps an agenda that shows today on today when the date changes. */
export function useDayRollover(today: Day): void {
  const { selection } = useAccount();
  const previousToday = useRef(today);
  useEffect(() => {
    const { day, setDay } = selection.getState();
    if (day === previousToday.current && day !== today) setDay(null);
    previousToday.current = today;
  }, [selection, today]);
}
