import type { RouteReply } from '@voicematch/protocol';
import type { Context } from '../context';
import { lockMembers } from '../db/lockMembers';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { areFriends, endFriendship, friendsChanged } from '../friends/friendships';
import { Refusal } from '../refusal';

export async function block(
  { db, clock, switchboard, post }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', "You can't block yourself.");
  const userIds = [blockerId, blockedId];
  const wereFriends = await db.transaction().execute(async (db) => {
    const statuses = await lockMembers(db, ...userIds);
    if (!statuses.has(blockedId)) throw new Refusal('not_found', 'There is no such member.');
    if ([...statuses.values()].includes('deleted')) return false;
    const friends = await areFriends(db, blockerId, blockedId);
    await endFriendship(db, blockerId, blockedId);
    await db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return friends;
  });
  await switchboard.send({ kind: 'reread', userIds });
  // A friend sees an ordinary end of friendship, and a stranger sees nothing.
  post(friendsChanged(wereFriends ? userIds : [blockerId]));
}

export async function unblock(
  { db, switchboard, post }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((is) => is.and({ blockerId, blockedId }))
    .execute();
  await switchboard.send({ kind: 'reread', userIds: [blockerId, blockedId] });
  post(friendsChanged([blockerId]));
}

/** Names only: the rest of a blocked member's profile stays hidden. */
export function listBlocked(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<RouteReply<'GET /blocks'>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.userId', 'blockedId')
    .select(['blockedId as id', 'nickname', 'createdAt'])
    .where('blockerId', '=', userId);
  return readPage(
    query,
    { columns: ['createdAt', 'blockedId'], keyOf: ({ createdAt, id }) => [createdAt, id] },
    cursor,
  );
}
