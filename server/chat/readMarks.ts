import type { Db } from '../db/tables';
import { isPair } from '../friends/pair';

/** Moves a member's mark forward, never past the newest message. Resolves to whether it moved. */
export async function markRead(
  db: Db,
  userId: string,
  friendId: string,
  upTo: number,
): Promise<boolean> {
  const mark = userId < friendId ? 'readByLow' : 'readByHigh';
  const { numUpdatedRows } = await db
    .updateTable('friendships')
    .set(mark, upTo)
    .where(isPair(userId, friendId))
    .where(mark, '<', upTo)
    .where('lastMessageAt', '>=', upTo)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
