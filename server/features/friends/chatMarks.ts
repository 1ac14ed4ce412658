import type { Db } from '../../db/tables';
import { Refusal } from '../../utils/refusal';
import { isLivePair } from './friendships';
import { isPair } from './pair';

export const NOT_FRIENDS = 'You can only message friends.';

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

/**
 * Gives the chat's next `sentAt`. The update also holds the friendship until the transaction ends,
 * so messages commit in that order, and a block comes wholly before or wholly after.
 */
export async function nextSentAt(db: Db, a: string, b: string, now: number): Promise<number> {
  const friendship = await db
    .updateTable('friendships')
    .set((eb) => ({
      lastMessageAt: eb
        .case()
        .when('lastMessageAt', '<', now)
        .then(eb.cast<number>(eb.val(now), 'bigint'))
        .else(eb('lastMessageAt', '+', 1))
        .end(),
    }))
    .where(isLivePair(a, b))
    .returning('lastMessageAt')
    .executeTakeFirst();
  if (!friendship) throw new Refusal('not_friends', NOT_FRIENDS);
  return friendship.lastMessageAt;
}
