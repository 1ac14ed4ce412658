/** The time that every rule and deadline follows. Tests supply one that they can move. */
export interface Clock {
  /** Milliseconds since 1970. It never goes back. */
  now(): number;
  /** Runs `task` once `now()` reaches `time`. Returns a function that cancels it. */
  at(time: number, task: () => void): () => void;
  /** Moves the clock on to `time`, if it is behind something that is known to have happened. */
  notBefore(time: number): void;
}

/** While it is ahead of the system's time, the clock runs at this pace until the two agree. */
const CATCH_UP_PACE = 0.99;

/** Follows the system's time, but keeps counting when that is set back. */
export function createSystemClock(
  systemTime: () => number = Date.now,
  elapsed: () => number = () => performance.now(),
): Clock {
  let latest = systemTime();
  let readAt = elapsed();
  const now = (): number => {
    const passed = elapsed() - readAt;
    readAt += passed;
    latest = Math.max(systemTime(), latest + passed * CATCH_UP_PACE);
    return Math.floor(latest);
  };
  return {
    now,
    at(time, task) {
      const timer = setTimeout(task, Math.max(0, time - now()));
      return () => clearTimeout(timer);
    },
    notBefore(time) {
      latest = Math.max(now(), time);
    },
  };
}

export const systemClock = createSystemClock();
