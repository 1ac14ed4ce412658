import type { Status } from '@voicematch/protocol';
import type { Db } from './tables';

/**
 * Holds members' rows until the transaction ends, and resolves to the statuses of those who exist.
 * Whatever is read next can't be overtaken by a block, a ban or a deletion. It is an update that
 * changes nothing because SQLite has no `for update`, and in id order so that it can't deadlock.
 */
export async function lockMembers(db: Db, ...userIds: string[]): Promise<Map<string, Status>> {
  const statuses = new Map<string, Status>();
  for (const id of userIds.toSorted()) {
    const user = await db
      .updateTable('users')
      .set((eb) => ({ createdAt: eb.ref('createdAt') }))
      .where('id', '=', id)
      .returning('status')
      .executeTakeFirst();
    if (user) statuses.set(id, user.status);
  }
  return statuses;
}
