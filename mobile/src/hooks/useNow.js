import { SECOND } from '@family/common/time';
import { useEffect, useState } from 'react';
import { useAppActive } from './useAppActive';

/** The time in milliseconds. It ticks only in the foreground, and catches up on return. */
export function useNow(intervalMs = 10 * SECOND) {
  const [now, setNow] = useState(Date.now);
  const active = useAppActive();

  useEffect(() => {
    if (!active) return undefined;
    const tick = () => setNow(Date.now());
    const catchUp = setTimeout(tick);
    const timer = setInterval(tick, intervalMs);
    return () => {
      clearTimeout(catchUp);
      clearInterval(timer);
    };
  }, [active, intervalMs]);

  return now;
}
