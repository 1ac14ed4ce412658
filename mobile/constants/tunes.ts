/** What a preview sounds like: a match is `found`, or a call is `incoming` or `outgoing`. */
export type Ringing = 'found' | 'incoming' | 'outgoing';

/** A sound that repeats: bell-like notes, then silence until the round is over. */
export interface Tune {
  /** Each note's pitch in hertz, and when it is struck, in seconds. */
  notes: { hertz: number; at: number }[];
  /** From 0 to 1. */
  volume: number;
  roundSeconds: number;
}

/** A note lasts this long, and fades to this share of its first loudness. */
export const NOTE_SECONDS = 0.5;
export const FADE_TO = 0.005;

/** Someone has been found, or is calling. */
export const CHIME: Tune = {
  notes: [
    { hertz: 660, at: 0 },
    { hertz: 880, at: 0.16 },
  ],
  volume: 0.5,
  roundSeconds: 2,
};

/** The other person has yet to answer. It opens with silence, as they often answer at once. */
export const RINGBACK: Tune = {
  notes: [
    { hertz: 523, at: 0.8 },
    { hertz: 523, at: 1.2 },
  ],
  volume: 0.25,
  roundSeconds: 3,
};
