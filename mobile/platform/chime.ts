import InCallManager from 'react-native-incall-manager';

// Played by the library that owns the call's audio session, so that no second one can silence it.

/** Sounds until `stopChime`, unless the phone is on silent. */
export function startChime(): void {
  InCallManager.startRingtone('_DEFAULT_', 0, 'default', -1);
}

/** Call it before a call begins: on iOS it gives up the audio session if it was sounding. */
export function stopChime(): void {
  InCallManager.stopRingtone();
}
