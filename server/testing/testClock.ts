import type { Clock } from '../utils/clock';

export interface TestClock extends Clock {
  /** Jumps ahead, and starts whatever falls due. */
  advance(ms: number): void;
}

/** A clock that stands still at `frozenAt`, or without it keeps real time between jumps. */
export function createTestClock(frozenAt?: number): TestClock {
  let offset = 0;
  const alarms = new Set<() => void>();
  const now = (): number => (frozenAt ?? Date.now()) + offset;
  return {
    now,
    at(time, task) {
      let timer: NodeJS.Timeout | undefined;
      const cancel = (): void => {
        clearTimeout(timer);
        alarms.delete(arm);
      };
      const ring = (): void => {
        cancel();
        task();
      };
      function arm(): void {
        clearTimeout(timer);
        const wait = time - now();
        if (wait <= 0 || frozenAt === undefined) timer = setTimeout(ring, Math.max(0, wait));
      }
      alarms.add(arm);
      arm();
      return cancel;
    },
    notBefore(time) {
      offset += Math.max(0, time - now());
    },
    advance(ms) {
      offset += ms;
      for (const arm of alarms) arm();
    },
  };
}
