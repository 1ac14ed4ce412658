import { sql } from 'kysely';
import type { BaseContext } from '../baseContext';
import { freeDiskBytes } from '../db/diskSpace';
import type { Switchboard } from '../switchboard/switchboard';
import { Refusal } from '../utils/refusal';

/** With less room than this, a commit may not fit. */
const FULL_DISK_BYTES = 1024 * 1024;

/** Rejects unless the database answers, its disk has room, and the switchboard can be reached. */
export async function requireHealthy({
  db,
  settings,
  switchboard,
}: BaseContext & { switchboard: Switchboard }): Promise<void> {
  await sql`select 1`.execute(db);
  if (((await freeDiskBytes(settings.database)) ?? Infinity) < FULL_DISK_BYTES) {
    throw new Refusal('try_again', "The server's disk is full, so nothing can be saved.");
  }
  await switchboard.send({ kind: 'whoIsOnline', userIds: [] });
}
