import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { DatabaseAddress } from '../config/settings';
import { freeDiskBytes } from '../db/diskSpace';
import { requireWritable } from '../db/secrets';
import { requireIntact } from '../db/sqlite';
import { openExistingStorage } from '../db/storage';
import { createLog } from '../operations/log';
import type { Check } from './doctorTypes';

const MB = 1024 * 1024;
/** Well above the point at which `/healthz` fails, so that there is time to act. */
const LOW_DISK_BYTES = 100 * MB;

async function examine(database: DatabaseAddress): Promise<string> {
  if (database.kind === 'sqlite' && !existsSync(database.file)) {
    return database.file === ':memory:'
      ? 'it is in memory, so there is nothing to check'
      : `there is none yet at ${resolve(database.file)}`;
  }
  const { db } = await openExistingStorage(database, createLog('silent'));
  try {
    if (database.kind === 'sqlite') await requireIntact(db);
    await requireWritable(db);
    return database.kind === 'sqlite' ? 'it is intact and takes a write' : 'it takes a write';
  } finally {
    await db.destroy();
  }
}

export const checkDatabase: Check = ({ database }) =>
  examine(database).then(
    (detail) => [{ subject: 'Database', ok: true, detail }],
    ({ message }: Error) => [
      { subject: 'Database', ok: false, detail: message.replace(/\.$/, '') },
    ],
  );

export const checkDisk: Check = async ({ database }) => {
  // Without the folder, the database's own check has said so.
  const free = await freeDiskBytes(database).catch(() => undefined);
  if (free === undefined) return [];
  const ok = free >= LOW_DISK_BYTES;
  const detail = `${Math.floor(free / MB)} MB are free${ok ? '' : '; make room beside the database'}`;
  return [{ subject: 'Disk', ok, detail }];
};
