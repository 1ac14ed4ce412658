import { useEffect, useState } from 'react';

const GUARD_MS = 600;

/** True for a screen's first moment, when a tap was meant for the screen before it. */
export function useTapGuard(): boolean {
  const [tapsBlocked, setTapsBlocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTapsBlocked(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return tapsBlocked;
}
