let offset = -Infinity;

/**
 * Milliseconds on a clock that never steps back, for deadlines and durations. It is not the date.
 *
 * `Date.now()` steps back when the device's time is set, and `performance.now()` stands still while
 * the device sleeps. So this counts with the second, and skips ahead whenever the first does.
 */
export function clockNow(): number {
  const elapsed = performance.now();
  offset = Math.max(offset, Date.now() - elapsed);
  return Math.round(elapsed + offset);
}
