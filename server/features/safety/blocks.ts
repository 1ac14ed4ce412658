import type { RouteReply } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { areFriends, endFriendship, friendsChanged } from '../friends/friendships';

export async function block(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', "You can't block yourself.");
  const userIds = [blockerId, blockedId];
  await changeMembers(context, userIds, async ({ db, statuses, events }) => {
    if (!statuses.has(blockedId)) throw new Refusal('not_found', 'There is no such member.');
    // A friend sees an ordinary end of friendship, and a stranger sees nothing.
    const wereFriends = await areFriends(db, blockerId, blockedId);
    events.push(...friendsChanged(wereFriends ? userIds : [blockerId]));
    if ([...statuses.values()].includes('deleted')) return;
    await endFriendship(db, blockerId, blockedId);
    await db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function unblock(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return changeMembers(context, [blockerId, blockedId], async ({ db, events }) => {
    await db
      .deleteFrom('blocks')
      .where((is) => is.and({ blockerId, blockedId }))
      .execute();
    events.push(...friendsChanged([blockerId]));
  });
}

export async function eraseBlocks(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((is) => is('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute();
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
