import { CompiledQuery } from 'kysely';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Failure, Statement } from './commitWorker';
import { PRAGMAS } from './sqlite';
import type { Db } from './tables';

export type { Statement };

/** Runs statements in one transaction, and resolves once that is on disk. */
export type Commit = (statements: Statement[]) => Promise<void>;

export function commitOn(db: Db): Commit {
  return (statements) =>
    db.transaction().execute(async (transaction) => {
      for (const { sql, parameters } of statements) {
        await transaction.executeQuery(CompiledQuery.raw(sql, [...parameters]));
      }
    });
}

/** Commits to a SQLite file on another thread, so that sockets are served while the disk is busy. */
export async function openCommitThread(
  db: Db,
  file: string,
): Promise<{ commit: Commit; close(): Promise<void> }> {
  const script = new URL(`commitWorker${extname(import.meta.url)}`, import.meta.url);
  const worker = new Worker(script, { workerData: { file, pragmas: PRAGMAS }, execArgv: [] });
  await once(worker, 'message');
  return {
    // While `db`'s one connection is held, no query here can block this thread on the write lock.
    commit: (statements) =>
      db.connection().execute(async () => {
        worker.postMessage(statements);
        const [failure] = (await once(worker, 'message')) as [Failure];
        if (failure) throw Object.assign(new Error(), failure);
      }),
    async close() {
      worker.postMessage('close');
      await once(worker, 'exit');
    },
  };
}
