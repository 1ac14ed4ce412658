/** A sound that repeats: bell-like notes, then silence until the round is over. */
export interface Tune {
  /** Each note's pitch in hertz, and when it is struck, in seconds. */
  notes: { hertz: number; at: number }[];
  /** From 0 to 1. */
  volume: number;
  roundSeconds: number;
}

/** How long a note takes to die away. */
export const NOTE_SECONDS = 0.5;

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
