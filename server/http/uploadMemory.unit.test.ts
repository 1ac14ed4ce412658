import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { UploadMemory } from './uploadMemory';

test('an upload is read whole after a wait, and only its own buffers are freed', async () => {
  const own = Buffer.alloc(100_000, 1);
  const shared = Buffer.alloc(20, 2);
  const stream = Readable.from([own, shared.subarray(0, 10)]);
  const memory = new UploadMemory(stream, 100_010);
  await setImmediate();
  const file = Buffer.concat(await stream.toArray());
  expect(file).toHaveLength(100_010);

  memory.free(file);
  expect([own.length, file.length]).toEqual([0, 0]);
  expect(shared).toEqual(Buffer.alloc(20, 2));
});

test('what is sent past the limit is not held', async () => {
  const chunks = [Buffer.alloc(10), Buffer.alloc(10)];
  const stream = Readable.from(chunks);
  const memory = new UploadMemory(stream, 15);
  await stream.toArray();
  memory.free(Buffer.alloc(0));
  expect(chunks.map(({ length }) => length)).toEqual([0, 10]);
});
