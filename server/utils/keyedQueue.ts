import pLimit, { type LimitFunction } from 'p-limit';

export type KeyedQueue = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs work with the same key one at a time, in order. It keeps nothing for an idle key. */
export function createKeyedQueue(): KeyedQueue {
  const queues = new Map<string, { run: LimitFunction; size: number }>();
  return (key, work) => {
    const queue = queues.get(key) ?? { run: pLimit(1), size: 0 };
    queues.set(key, queue);
    queue.size++;
    return queue.run(work).finally(() => --queue.size === 0 && queues.delete(key));
  };
}
