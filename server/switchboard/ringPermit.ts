import type { ClientPayload } from '@voicematch/protocol';
import type { Db } from '../db/tables';

/** Whether a member may ring another: a friend, or the author of an invite that is still up. */
export async function mayRing(
  db: Db,
  userId: string,
  { toId, postId }: ClientPayload<'call.ring'>,
): Promise<boolean> {
  const ground = postId
    ? db
        .selectFrom('posts')
        .select('authorId as found')
        .where('id', '=', postId)
        .where('authorId', '=', toId)
        .where('kind', '=', 'invite')
        .where('parentId', 'is', null)
        .where('state', '=', 'visible')
    : db
        .selectFrom('friendships')
        .select('userLow as found')
        .where('userLow', '=', userId < toId ? userId : toId)
        .where('userHigh', '=', userId < toId ? toId : userId);
  return (await ground.executeTakeFirst()) !== undefined;
}
