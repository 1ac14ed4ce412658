const NOTES = [660, 880];
const NOTE_SECONDS = 0.16;
const REPEAT_MS = 2000;

let audio: AudioContext | undefined;
let repeating: ReturnType<typeof setInterval> | undefined;

function playNotes(context: AudioContext): void {
  NOTES.forEach((frequency, index) => {
    const at = context.currentTime + index * NOTE_SECONDS;
    const note = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context, { gain: 0 });
    volume.gain.setValueAtTime(0.15, at).exponentialRampToValueAtTime(0.001, at + 0.5);
    note.connect(volume).connect(context.destination);
    note.start(at);
    note.stop(at + 0.5);
  });
}

export function startChime(): void {
  stopChime();
  audio = new AudioContext();
  playNotes(audio);
  repeating = setInterval(playNotes, REPEAT_MS, audio);
}

export function stopChime(): void {
  clearInterval(repeating);
  void audio?.close();
  audio = undefined;
}
