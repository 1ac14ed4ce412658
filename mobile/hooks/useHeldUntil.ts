import { useEffect } from 'react';
import { isDeviceHeld, useDeviceHold } from '../api/deviceHold';

/** Until when this device registers no new account, or null if it may. */
export function useHeldUntil(): number | null {
  useEffect(() => void isDeviceHeld(), []);
  return useDeviceHold((hold) => hold.heldUntil);
}
