import { Writable } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createUploadTurns, TURN_MS } from './uploadTurns';

test('an upload begins once the one before is answered, given up or slow', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const takeTurn = createUploadTurns();
  const [answered, givenUp, slow, last] = Array.from({ length: 4 }, () => new Writable());
  let begun = 0;
  for (const response of [answered, givenUp, slow, last])
    void takeTurn(response).then(() => begun++);
  const begunAfter = (ms) => vi.advanceTimersByTimeAsync(ms).then(() => begun);

  givenUp.destroy();
  expect(await begunAfter(0)).toBe(1);
  answered.end();
  expect(await begunAfter(0)).toBe(3);
  expect(await begunAfter(TURN_MS)).toBe(4);
});
