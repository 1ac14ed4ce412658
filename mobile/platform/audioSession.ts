import InCallManager from 'react-native-incall-manager';
import { watchAudioFocus } from './audioFocus';
import { routeAudio } from './audioRoute';
import { holdInCallMode } from './inCallMode';
import type { AudioSession, AudioSessionListener } from './mediaTypes';

export const SPEAKER_AT_FIRST = false;

/** Takes the audio session and audio focus, and ends any ringing. */
export function startAudioSession(listener: AudioSessionListener): AudioSession {
  const router = routeAudio(listener.routed);
  const release = holdInCallMode();
  const stopWatching = watchAudioFocus(listener.interrupted);
  InCallManager.stopRingback();
  return {
    // react-native-webrtc plays what it receives by itself.
    play: () => {},
    setSpeaker: router.setSpeaker,
    stop() {
      router.stop();
      stopWatching();
      release();
    },
  };
}
