import type { Role } from '@voicematch/protocol';
import type { Db } from '../db/tables';

export async function setRole(db: Db, userId: string, role: Role): Promise<void> {
  await db.updateTable('users').set({ role }).where('id', '=', userId).execute();
}

/** Lifts a ban or a suspension. Resolves to whether there was one. Removed posts stay removed. */
export async function liftBan(db: Db, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ status: 'active', suspendedUntil: null, sanctionReason: null })
    .where('id', '=', userId)
    .where('status', 'in', ['banned', 'suspended'])
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
