import { performance } from 'node:perf_hooks';
import pLimit from 'p-limit';

const limit = pLimit(2);
const BUSY_SHARE = 0.5;

/**
 * Runs a password hash or an image decoding. Two run at a time in all, and only one while the main
 * thread is busy, which would otherwise have to share its core.
 */
export function heavyWork<Result>(work: () => Promise<Result>): Promise<Result> {
  return limit(() => {
    const before = performance.eventLoopUtilization();
    return work().finally(() => {
      const { utilization } = performance.eventLoopUtilization(before);
      limit.concurrency = utilization > BUSY_SHARE ? 1 : 2;
    });
  });
}
