import { SECOND } from '@voicematch/protocol';
import { CHIME, FADE_TO, NOTE_SECONDS, RINGBACK, type Ringing } from '../constants/tunes';

/** A browser has no ring volume of its own, and plays at that of music. */
const SOFTER = 0.3;

/** Sounds until the returned function is called. */
export function startRinging(ringing: Ringing): () => void {
  const { notes, volume, roundSeconds } = ringing === 'outgoing' ? RINGBACK : CHIME;
  const lead = notes[0]?.at ?? 0;
  let context: AudioContext | undefined;
  let timer: ReturnType<typeof setTimeout>;

  function playRound(): void {
    context ??= new AudioContext();
    for (const { hertz, at } of notes) {
      const start = context.currentTime + at - lead;
      const note = new OscillatorNode(context, { frequency: hertz });
      const fade = new GainNode(context, { gain: 0 });
      fade.gain
        .setValueAtTime(volume * SOFTER, start)
        .exponentialRampToValueAtTime(volume * SOFTER * FADE_TO, start + NOTE_SECONDS);
      note.connect(fade).connect(context.destination);
      note.start(start);
      note.stop(start + NOTE_SECONDS);
    }
    if (ringing !== 'found') timer = setTimeout(playRound, roundSeconds * SECOND);
  }

  // The opening silence is waited out here, so a call that is answered at once opens no audio device.
  timer = setTimeout(playRound, lead * SECOND);
  return () => {
    clearTimeout(timer);
    void context?.close();
  };
}
