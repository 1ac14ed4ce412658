import { performance } from 'node:perf_hooks';
import { expect, test, vi } from 'vitest';
import { hashPassword } from './passwords';

const unfinished = vi.hoisted(() => []);

vi.mock('node:crypto', async (original) => ({
  ...(await original()),
  argon2: (_algorithm, _parameters, done) => unfinished.push(() => done(null, Buffer.alloc(32))),
}));

const settled = () => new Promise(setImmediate);

test('a burst takes two worker threads, and what could not be served in time is turned away', async () => {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization: 0 });
  const outcomes = Promise.allSettled(Array.from({ length: 1000 }, () => hashPassword('a b c d')));
  await settled();
  expect(unfinished).toHaveLength(1);
  unfinished.pop()();
  await settled();
  expect(unfinished).toHaveLength(2);
  while (unfinished.length > 0) {
    expect(unfinished.length).toBeLessThanOrEqual(2);
    unfinished.pop()();
    await settled();
  }
  const refused = (await outcomes).filter(({ status }) => status === 'rejected');
  expect(refused).toHaveLength(500);
  expect(refused[0].reason.body).toMatchObject({ code: 'try_again', retryAfterMs: 5000 });
});
