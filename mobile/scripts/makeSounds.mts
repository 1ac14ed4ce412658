// Writes the phones' sound files from constants/tunes.ts. It needs SoX, with MP3 support.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { CHIME, FADE_TO, NOTE_SECONDS, RINGBACK, type Tune } from '../constants/tunes.ts';

const RATE = 16_000;

function samplesOf({ notes, volume, roundSeconds }: Tune, rounds: number): Float32Array {
  return Float32Array.from({ length: RATE * roundSeconds * rounds }, (_, index) =>
    notes.reduce((sum, { hertz, at }) => {
      const age = ((index / RATE) % roundSeconds) - at;
      if (age < 0 || age > NOTE_SECONDS) return sum;
      return sum + volume * FADE_TO ** (age / NOTE_SECONDS) * Math.sin(2 * Math.PI * hertz * age);
    }, 0),
  );
}

const files = [
  // react-native-incall-manager looks for these two names, and repeats the sound itself.
  { name: 'incallmanager_ringtone.mp3', tune: CHIME, rounds: 1 },
  { name: 'incallmanager_ringback.mp3', tune: RINGBACK, rounds: 1 },
  // A notification plays its sound once, and on iOS it can't be an MP3.
  { name: 'ring.wav', tune: CHIME, rounds: 6 },
];

for (const { name, tune, rounds } of files) {
  const raw = ['--no-dither', '-t', 'f32', '-r', `${RATE}`, '-c', '1', '-'];
  const depth = name.endsWith('.wav') ? ['-b', '16'] : [];
  const file = join(import.meta.dirname, '../assets/sounds', name);
  execFileSync('sox', [...raw, ...depth, file], { input: samplesOf(tune, rounds) });
}
