import { useEffect } from 'react';
import type { Ringing } from '../constants/tunes';
import { haptics } from '../platform/haptics';
import { startRinging } from '../platform/ringer';

/** Makes a preview's sound while mounted. Null is silence. */
export function useRinging(ringing: Ringing | null): void {
  useEffect(() => {
    if (!ringing) return;
    if (ringing !== 'outgoing') haptics.arrival();
    return startRinging(ringing);
  }, [ringing]);
}
