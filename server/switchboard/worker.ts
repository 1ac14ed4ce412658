// The thread behind `openSwitchboardThread`. It is bundled as a script of its own.
import { Kysely } from 'kysely';
import { parentPort, workerData } from 'node:worker_threads';
import { openSqlite, sqliteDialect } from '../db/sqlite';
import type { Db } from '../db/tables';
import { BatchApplier } from './batches';
import { createSqliteWriter } from './store';
import type { ThreadData } from './thread';

const { file, settings }: ThreadData = workerData;
const sqlite = openSqlite(file);
const db: Db = new Kysely({ dialect: sqliteDialect(sqlite) });
const { apply } = new BatchApplier({ db, write: createSqliteWriter(db), ...settings });

parentPort?.on('message', async (batch: string | null) => {
  if (batch === null) {
    sqlite.close();
    return parentPort?.close();
  }
  const result = await apply(JSON.parse(batch));
  if ('error' in result) {
    const { message, stack, code } = result.error as NodeJS.ErrnoException;
    result.error = { message, stack, code };
  }
  parentPort?.postMessage(JSON.stringify(result));
});
parentPort?.postMessage('ready');
