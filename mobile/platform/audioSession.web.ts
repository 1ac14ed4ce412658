import type { AudioSession, AudioSessionListener } from './mediaTypes';

export const SPEAKER_AT_FIRST = true;

/** A browser can't reach an earpiece, so turning the speaker off plays the call softly. */
const SOFT_VOLUME = 0.3;

const RETRY_MS = 1000;

export function startAudioSession(listener: AudioSessionListener): AudioSession {
  const player = document.body.appendChild(new Audio());
  let playing: MediaStreamTrack | undefined;
  let refused = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  /** While the browser refuses, as during a cellular call, the call counts as interrupted. */
  async function keepPlaying(): Promise<void> {
    clearTimeout(retry);
    const failure = await player.play().catch((error: Error) => error.name);
    // A newer track, a pause or the end of the call has overtaken this attempt.
    if (failure === 'AbortError' || !player.srcObject) return;
    if (failure) retry = setTimeout(keepPlaying, RETRY_MS);
    if (refused === !!failure) return;
    refused = !!failure;
    listener.interrupted(refused);
  }
  // A headset's key or another app can pause the page, and a call has no Play button.
  player.onpause = keepPlaying;

  return {
    play(partner) {
      if (playing === partner) return;
      playing = partner;
      player.srcObject = new MediaStream([partner]);
      void keepPlaying();
    },
    setSpeaker(on) {
      player.volume = on ? 1 : SOFT_VOLUME;
      listener.routed(on ? 'speaker' : 'earpiece');
    },
    stop() {
      clearTimeout(retry);
      player.onpause = null;
      player.srcObject = null;
      player.remove();
    },
  };
}
