import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Rows that SQLite changes in a few milliseconds. */
export const BATCH_ROWS = 200;

const oneAtATime = pLimit(1);

/**
 * Runs a large change as many small ones. `work` changes at most `limit` rows, and resolves to how
 * many. A full batch is followed by a pause of its own length, so that all such changes together
 * take no more than half of the database's time. Rejects if `signal` ends it early.
 */
export async function inBatches(
  work: (limit: number) => Promise<number>,
  signal?: AbortSignal,
): Promise<void> {
  async function runBatch(): Promise<boolean> {
    signal?.throwIfAborted();
    const startedAt = performance.now();
    const full = (await work(BATCH_ROWS)) >= BATCH_ROWS;
    if (full) await sleep(performance.now() - startedAt);
    return full;
  }
  while (await oneAtATime(runBatch));
}
