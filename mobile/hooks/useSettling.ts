import { useEffect, useState } from 'react';

const SETTLE_MS = 600;

/** True for a screen's first moment, when a tap was meant for the screen before it. */
export function useSettling(): boolean {
  const [settling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settling;
}
