import { MINUTE_MS } from '@hourwell/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';

/** The time, renewed as each minute begins and when the app comes back to the front. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock);

  useEffect(() => {
    const untilNextMinute = (): number => MINUTE_MS - (clock() % MINUTE_MS);
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextMinute());
      setNow(clock());
    }
    timer = setTimeout(tick, untilNextMinute());
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
