import InCallManager from 'react-native-incall-manager';

let holders = 0;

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
    if (held && --holders === 0) InCallManager.stop();
    held = false;
  };
}

export const isInCallMode = (): boolean => holders > 0;
