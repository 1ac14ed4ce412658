/** The time that every rule and deadline follows. Tests supply one that they can move. */
export interface Clock {
  now(): number;
  /** Runs `task` once `now()` reaches `time`. Returns a function that calls it off. */
  at(time: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: Date.now,
  at(time, task) {
    const timer = setTimeout(task, Math.max(0, time - Date.now()));
    return () => clearTimeout(timer);
  },
};
