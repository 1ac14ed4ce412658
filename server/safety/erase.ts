import type { Db } from '../db/tables';

/** Erases a departing member's blocks and plan. Reports stay, with their evidence. */
export async function eraseSafety(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((is) => is('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute();
  await db.deleteFrom('entitlements').where('userId', '=', userId).execute();
}
