import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { heavyWork } from './heavyWork';

test.each([
  [0.1, 2],
  [0.9, 1],
])('with the main thread busy for a share of %d, %d run at once', async (utilization, expected) => {
  const spy = vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization });
  onTestFinished(() => spy.mockRestore());
  await heavyWork(setImmediate);
  let running = 0;
  const work = async () => {
    const together = ++running;
    await setImmediate();
    running--;
    return together;
  };
  const seen = await Promise.all(Array.from({ length: 6 }, () => heavyWork(work)));
  expect(seen.slice(0, 2)).toEqual([1, 1]);
  expect(Math.max(...seen)).toBe(expected);
});
