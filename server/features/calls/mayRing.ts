import type { ClientPayload } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { areFriends } from '../friends/friendships';

/** Whether a member may ring another: a friend, or the author of an invite that is still up. */
export async function mayRing(
  db: Db,
  userId: string,
  { toId, postId }: ClientPayload<'call.ring'>,
): Promise<boolean> {
  if (!postId) return areFriends(db, userId, toId);
  const invite = await db
    .selectFrom('posts')
    .select('id')
    .where((is) => is.and({ id: postId, authorId: toId, kind: 'invite', state: 'visible' }))
    .executeTakeFirst();
  return invite !== undefined;
}
