import type { AudioSession, AudioSessionListener } from './mediaTypes';

export const SPEAKER_AT_FIRST = true;

/** A browser can't reach an earpiece, so turning the speaker off plays the call softly. */
const SOFT_VOLUME = 0.3;

export function startAudioSession(listener: AudioSessionListener): AudioSession {
  const player = document.body.appendChild(new Audio());
  player.autoplay = true;
  let playing: MediaStreamTrack | undefined;
  return {
    play(partner) {
      if (playing === partner) return;
      playing = partner;
      player.srcObject = new MediaStream([partner]);
    },
    setSpeaker(on) {
      player.volume = on ? 1 : SOFT_VOLUME;
      listener.routed(on ? 'speaker' : 'earpiece');
    },
    stop() {
      player.srcObject = null;
      player.remove();
    },
  };
}
