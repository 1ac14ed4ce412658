import { statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { DatabaseAddress } from '../config/settings';

/** The room left beside a SQLite file. Undefined where the data isn't on this machine's disk. */
export async function freeDiskBytes(database: DatabaseAddress): Promise<number | undefined> {
  if (database.kind !== 'sqlite' || database.file === ':memory:') return undefined;
  const { bavail, bsize } = await statfs(dirname(database.file));
  return bavail * bsize;
}
