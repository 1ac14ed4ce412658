import { REPORTABLE_MS, type RouteReply } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { unblocked } from '../../members/blocks';
import { withCardsAsSeen } from '../../members/cardHistory';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { endFriendship, friendsChanged } from '../friends/friendships';
import { lastMetAt } from './encounters';

/** The nickname that the blocker knows them by, so that blocking someone reveals no newer one. */
async function knownNickname(
  db: Db,
  viewerId: string,
  userId: string,
  now: number,
): Promise<string | undefined> {
  const postInView = await db
    .selectFrom('posts')
    .select('id')
    .where((is) => is.and({ authorId: userId, state: 'visible' }))
    .where(unblocked(viewerId, 'authorId'))
    .limit(1)
    .executeTakeFirst();
  const theirBlock = await db
    .selectFrom('blocks')
    .select('createdAt')
    .where((is) => is.and({ blockerId: userId, blockedId: viewerId }))
    .executeTakeFirst();
  const at = postInView
    ? now
    : ((await lastMetAt(db, viewerId, userId, now)) ?? theirBlock?.createdAt ?? now);
  if (at <= now - REPORTABLE_MS) return undefined;
  const [seen] = await withCardsAsSeen(db, [{ userId, at }]);
  return seen?.card.nickname;
}

export async function block(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', "You can't block yourself.");
  const userIds = [blockerId, blockedId];
  await changeMembers(context, userIds, async ({ db, statuses, events }) => {
    if (!statuses.has(blockedId)) throw new Refusal('not_found', 'There is no such member.');
    if ([...statuses.values()].includes('deleted')) return;
    const createdAt = context.clock.now();
    const nickname = await knownNickname(db, blockerId, blockedId, createdAt);
    const wereFriends = await endFriendship(db, blockerId, blockedId, createdAt);
    await db
      .insertInto('blocks')
      .values({ blockerId, blockedId, nickname, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A friend sees an ordinary end of friendship, and a stranger sees nothing.
    events.push(...friendsChanged(wereFriends ? userIds : [blockerId]));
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
    .select(['blockedId as id', 'nickname', 'createdAt'])
    .where('blockerId', '=', userId);
  return readPage(
    query,
    { columns: ['createdAt', 'blockedId'], keyOf: ({ createdAt, id }) => [createdAt, id] },
    cursor,
  );
}
