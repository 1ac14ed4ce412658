import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Db } from '../db/tables';
import type { ApplierSettings, ApplyBatch, Committed, Failed } from './batches';

export interface ThreadData {
  /** The SQLite database. */
  file: string;
  settings: ApplierSettings;
}

/**
 * Applies batches on another thread, which leaves this one to the sockets. `script` is `worker.ts`,
 * bundled. Messages go as JSON, which V8 reads faster than a structured clone.
 */
export async function openSwitchboardThread(
  db: Db,
  script: string,
  workerData: ThreadData,
): Promise<{ apply: ApplyBatch; close(): Promise<void> }> {
  const worker = new Worker(script, { workerData, execArgv: [] });
  await once(worker, 'message');

  // Nothing listens for `error` from here on, so the thread's death ends the process.
  async function ask(batch: string): Promise<Committed | Failed> {
    worker.postMessage(batch);
    const result = JSON.parse(await new Promise((resolve) => worker.once('message', resolve)));
    if (result.error) result.error = Object.assign(new Error(), result.error);
    return result;
  }
  return {
    // While `db`'s one connection is held, no query here can block this thread on the write lock.
    apply: (batch) => db.connection().execute(() => ask(JSON.stringify(batch))),
    async close() {
      worker.postMessage(null);
      await once(worker, 'exit');
    },
  };
}
