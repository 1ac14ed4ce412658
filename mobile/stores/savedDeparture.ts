import AsyncStorage from '@react-native-async-storage/async-storage';
import { onSessionEnd } from '../api/session';
import { dispatch, useActivity } from './activity';
import type { Departure } from './activityReducer';

// A Hang up, Cancel or Skip may not reach the server before the app closes. It is kept on the device
// so that the reopened app sends it again, instead of rejoining what the member has left.

const KEY = 'voicematch.departure';
onSessionEnd(() => void AsyncStorage.removeItem(KEY).catch(() => {}));

export async function restoreDeparture(): Promise<void> {
  const saved = await AsyncStorage.getItem(KEY).catch(() => null);
  if (saved) dispatch({ type: 'departureRestored', departure: JSON.parse(saved) as Departure });
}

/** Saves each change, until the returned function is called. */
export function saveDepartures(): () => void {
  return useActivity.subscribe(({ leaving, skippedChannel }, before) => {
    if (leaving === before.leaving && skippedChannel === before.skippedChannel) return;
    const departure: Departure = { leaving, skippedChannel };
    AsyncStorage.setItem(KEY, JSON.stringify(departure)).catch(() => {});
  });
}
