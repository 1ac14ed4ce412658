import { RING_MS, SECOND } from '@voicematch/protocol';
import { AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { CHIME, type Ringing } from '../constants/tunes';
import { holdInCallMode, isInCallMode } from './inCallMode';
import { push } from './push';

// Played by the library that owns the call's audio session, so that no second one can silence it.

/** The library's word for the files in assets/sounds. */
const OUR_SOUND = '_BUNDLE_';
const ONE_CHIME_MS = SECOND;

const BUZZ_MS = 400;
const ROUND_MS = CHIME.roundSeconds * SECOND;
/** Pauses and buzzes in turn, in time with the chime, for a whole ring. */
const BUZZES = Array.from({ length: RING_MS / ROUND_MS }, (_, round) => [
  round && ROUND_MS - BUZZ_MS,
  BUZZ_MS,
]).flat();

/** Obeys the phone's silent mode. Android ends it by itself, as our timers stop in the background. */
function chime(durationMs: number, buzzes?: number[]): () => void {
  InCallManager.startRingtone(OUR_SOUND, buzzes ?? 0, 'default', durationMs / SECOND);
  const timer = setTimeout(() => InCallManager.stopRingtone(), durationMs);
  return () => {
    clearTimeout(timer);
    InCallManager.stopRingtone();
  };
}

/** Neither system lets an app in the background ring, so there the notification does. */
function ringWhileInFront(): () => void {
  let stop: (() => void) | undefined;
  function follow(): void {
    stop?.();
    const inFront = AppState.currentState === 'active';
    // Its sound would otherwise go on under ours.
    if (inFront) push.dismiss('ring').catch(() => {});
    stop = inFront && !isInCallMode() ? chime(RING_MS, BUZZES) : undefined;
  }
  const subscription = AppState.addEventListener('change', follow);
  follow();
  return () => {
    subscription.remove();
    stop?.();
  };
}

/** Being audio, it also keeps iOS from suspending the app if the phone is locked meanwhile. */
function ringBack(): () => void {
  const release = holdInCallMode();
  InCallManager.startRingback(OUR_SOUND);
  return () => {
    InCallManager.stopRingback();
    release();
  };
}

/** Sounds until the returned function is called, or a call begins. */
export function startRinging(ringing: Ringing): () => void {
  // A screen can be drawn after its call has begun, and on Android a ringtone would end the call's audio.
  if (isInCallMode()) return () => {};
  if (ringing === 'found') return chime(ONE_CHIME_MS);
  return ringing === 'incoming' ? ringWhileInFront() : ringBack();
}
