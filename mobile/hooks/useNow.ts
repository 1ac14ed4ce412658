import { useEffect, useState } from 'react';
import { clockNow } from '../utils/clock';

/** `clockNow`, read afresh on each tick, so that it is right after timers were frozen. */
export function useNow(everyMs = 250): number {
  const [now, setNow] = useState(clockNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(clockNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
