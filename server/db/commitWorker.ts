// The thread behind `openCommitThread`. Node runs this file as it is, so it imports no other source.
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { parentPort, workerData } from 'node:worker_threads';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

/** Null after a commit. */
export type Failure = { message: string; code?: string } | null;

const { file, pragmas }: { file: string; pragmas: string[] } = workerData;
const sqlite = new Sqlite(file);
for (const pragma of pragmas) sqlite.pragma(pragma);
const prepared = new LRUCache<string, Sqlite.Statement>({
  max: 200,
  memoMethod: (sql) => sqlite.prepare(sql),
});

const commit = sqlite.transaction((statements: Statement[]) => {
  for (const { sql, parameters } of statements) prepared.memo(sql).run(parameters);
});

function attempt(statements: Statement[]): Failure {
  try {
    commit.immediate(statements);
    return null;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { message, code };
  }
}

parentPort?.on('message', (statements: Statement[] | 'close') => {
  if (statements !== 'close') return parentPort?.postMessage(attempt(statements));
  sqlite.close();
  parentPort?.close();
});
parentPort?.postMessage('ready');
