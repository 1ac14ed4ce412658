import { performance } from 'node:perf_hooks';
import pLimit from 'p-limit';

const limit = pLimit(1);
const BUSY_SHARE = 1 / 3;

/**
 * Runs a password hash or an image decoding, one at a time, since a busy main thread would otherwise
 * have to share its core. Once that thread is seen to be calm, the rest of a queue runs two at a time.
 */
export function heavyWork<Result>(work: () => Promise<Result>): Promise<Result> {
  return limit(() => {
    const before = performance.eventLoopUtilization();
    return work().finally(() => {
      const { utilization } = performance.eventLoopUtilization(before);
      const othersLeft = limit.activeCount + limit.pendingCount > 1;
      limit.concurrency = othersLeft && utilization < BUSY_SHARE ? 2 : 1;
    });
  });
}
