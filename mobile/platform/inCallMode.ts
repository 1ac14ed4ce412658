import InCallManager from 'react-native-incall-manager';
import { isKeptAwake } from './keepAwake';

/** Long enough for the library's own steps, which it queues on another thread. */
const STOPPING_MS = 300;

let holders = 0;

function leave(): void {
  InCallManager.stop();
  // That lets the screen sleep behind expo-keep-awake's back, which would pause a resumed search.
  setTimeout(() => isKeptAwake() && InCallManager.setKeepScreenOn(true), STOPPING_MS);
}

/**
 * Keeps the phone's audio set up for a call, until the returned function is called. A ringback and
 * the call that follows it overlap, so there is no gap in which iOS could suspend a locked phone's app.
 */
export function holdInCallMode(): () => void {
  if (holders++ === 0) {
    // First, because on iOS a ringtone that stops gives up the audio session.
    InCallManager.stopRingtone();
    InCallManager.start({ media: 'audio' });
  }
  let held = true;
  return () => {
    if (held && --holders === 0) leave();
    held = false;
  };
}

export const isInCallMode = (): boolean => holders > 0;
