import { removePostsBy } from '../board/removal';
import { lockMembers } from '../db/lockMembers';
import type { Db } from '../db/tables';

/**
 * Erases what a member wrote, and their friendships and requests. Call it inside a transaction.
 * Resolves to the members whose lists have changed.
 */
export async function eraseSocial(db: Db, userId: string): Promise<string[]> {
  await lockMembers(db, userId);
  // Friendships go first: that waits for a message under way, which is then erased with the rest.
  const friendships = await db
    .deleteFrom('friendships')
    .where((eb) => eb('userLow', '=', userId).or('userHigh', '=', userId))
    .returning(['userLow as a', 'userHigh as b'])
    .execute();
  const requests = await db
    .deleteFrom('friendRequests')
    .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
    .returning(['fromId as a', 'toId as b'])
    .execute();
  await db.deleteFrom('messages').where('senderId', '=', userId).execute();
  await removePostsBy(db, userId);
  return [...new Set([...friendships, ...requests].map(({ a, b }) => (a === userId ? b : a)))];
}
