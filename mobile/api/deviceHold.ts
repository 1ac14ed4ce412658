// What the device remembers of refusals and bans. It outlives every account, and names none.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { REFUSAL_HOLD_MS } from '@voicematch/protocol';
import { create } from 'zustand';

/** When the hold ends, in milliseconds. */
const HOLD_KEY = 'voicematch.heldUntil';
const REFUSED_KEY = 'voicematch.refused';

/** Until when this device registers no new account, as last read. Null while it may. */
export const useDeviceHold = create<{ heldUntil: number | null }>(() => ({ heldUntil: null }));

const read = (key: string): Promise<string | null> => AsyncStorage.getItem(key).catch(() => null);
const write = (key: string, value: string): Promise<void> =>
  AsyncStorage.setItem(key, value).catch(() => undefined);

/** Reads the storage afresh, since another tab may have changed it. */
export async function isDeviceHeld(): Promise<boolean> {
  const heldUntil = Number(await read(HOLD_KEY));
  const held = heldUntil > Date.now();
  useDeviceHold.setState({ heldUntil: held ? heldUntil : null });
  return held;
}

export function holdDevice(): Promise<void> {
  return write(HOLD_KEY, String(Date.now() + REFUSAL_HOLD_MS));
}

export async function liftHold(): Promise<void> {
  await AsyncStorage.removeItem(HOLD_KEY).catch(() => undefined);
  useDeviceHold.setState({ heldUntil: null });
}

/** Holds the device, and marks it for good as one on which someone was too young. */
export async function rememberRefusal(): Promise<void> {
  await Promise.all([holdDevice(), write(REFUSED_KEY, 'yes')]);
  await isDeviceHeld();
}

export async function wasRefusedBefore(): Promise<boolean> {
  return (await read(REFUSED_KEY)) !== null;
}
