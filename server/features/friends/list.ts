import type { Friend, Page } from '@voicematch/protocol';
import { sql, type AliasedRawBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { CARD_COLUMNS, toCard } from '../../members/cards';
import { notBannedOrDeleted } from '../../members/standing';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { unseenMissedCalls } from '../missedCalls/reading';
import { newestMessages } from './newestMessages';

interface Side {
  friendId: string;
  conversationId: string;
  activeAt: number;
  lastMessageAt: number;
  readAt: number;
}

/** A member's friendships as seen from their side, as a table named `own`. */
function sidesOf(userId: string): AliasedRawBuilder<Side, 'own'> {
  const shared = sql`
    "userLow" || ':' || "userHigh" as "conversationId", "lastMessageAt",
    case when "lastMessageAt" > since then "lastMessageAt" else since end as "activeAt"`;
  return sql<Side>`(
    select "userHigh" as "friendId", "readByLow" as "readAt", ${shared}
    from friendships where "userLow" = ${userId} and ${notBannedOrDeleted('userHigh')}
    union all
    select "userLow" as "friendId", "readByHigh" as "readAt", ${shared}
    from friendships where "userHigh" = ${userId} and ${notBannedOrDeleted('userLow')}
  )`.as('own');
}

/** The newest message is the friend's, and past the read mark. That takes one seek in the index. */
const HAS_UNREAD = sql<boolean>`(own."lastMessageAt" > own."readAt" and own."friendId" = (
  select "senderId" from messages
  where messages."conversationId" = own."conversationId" and state = 'sent'
    and "sentAt" > own."readAt"
  order by "sentAt" desc limit 1
))`;

/** The page of friends after `cursor`, or with `only` just that friend. */
export async function listFriends(
  { db, switchboard }: Context,
  userId: string,
  { cursor, only }: { cursor?: string; only?: string },
): Promise<Page<Friend>> {
  let query = db
    .selectFrom(sidesOf(userId))
    .innerJoin('profiles', 'profiles.userId', 'friendId')
    .select(['activeAt', HAS_UNREAD.as('unread'), ...CARD_COLUMNS]);
  if (only) query = query.where('friendId', '=', only);
  const { items, next } = await readPage(
    query,
    { columns: ['activeAt', 'friendId'], keyOf: (row) => [row.activeAt, row.userId] },
    cursor,
  );
  const userIds = items.map((row) => row.userId);
  const { online } = await switchboard.send({ kind: 'whoIsOnline', userIds });
  const newest = await newestMessages(db, userId, userIds);
  const missed = await unseenMissedCalls(db, userId);
  const friends = items.map((row) => ({
    ...toCard(row),
    online: online.includes(row.userId),
    unread: Boolean(row.unread),
    lastMessage: newest.get(row.userId) ?? null,
    missedCallAt: missed.get(row.userId) ?? null,
  }));
  return { items: friends, next };
}

export async function findFriend(context: Context, userId: string, only: string): Promise<Friend> {
  const [friend] = (await listFriends(context, userId, { only })).items;
  if (!friend) throw new Refusal('not_friends');
  return friend;
}

export async function countUnreadChats(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom(sidesOf(userId))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(HAS_UNREAD)
    .executeTakeFirstOrThrow();
  return count;
}
