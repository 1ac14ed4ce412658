import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import { lockMembers } from '../../members/accounts';
import { recordEncounters } from '../../members/encounters';
import type { OutboundEvent } from '../../members/outboundEvents';
import { notBannedOrDeleted } from '../../members/standing';
import { newestMessages } from './newestMessages';
import { isPair, pairOf } from './pair';

/** Tells members' apps to fetch their friends, requests and board again. */
export function friendsChanged(userIds: string[]): OutboundEvent[] {
  return userIds.map((userId) => ({ to: { userId }, event: 'friends.changed', payload: {} }));
}

/** For a ban, which keeps the friendships' rows but closes their chats. */
export async function friendsChangedAround(db: Db, userId: string): Promise<OutboundEvent[]> {
  const pairs = await db
    .selectFrom('friendships')
    .select(['userLow', 'userHigh'])
    .where((eb) => eb('userLow', '=', userId).or('userHigh', '=', userId))
    .execute();
  return friendsChanged(
    pairs.map(({ userLow, userHigh }) => (userLow === userId ? userHigh : userLow)),
  );
}

/** A condition for `where` on `friendRequests`: sent by either of the two to the other. */
export function between(a: string, b: string): RawBuilder<boolean> {
  return sql`(("fromId" = ${a} and "toId" = ${b}) or ("fromId" = ${b} and "toId" = ${a}))`;
}

/** A condition for `where` on `friendships`: the pair's row, unless one of them is banned. */
export function isLivePair(a: string, b: string): RawBuilder<boolean> {
  return sql`(${isPair(a, b)} and ${notBannedOrDeleted('userLow')} and ${notBannedOrDeleted('userHigh')})`;
}

export async function areFriends(db: Db, a: string, b: string): Promise<boolean> {
  const query = db.selectFrom('friendships').select('since').where(isLivePair(a, b));
  return (await query.executeTakeFirst()) !== undefined;
}

/** Call with both members locked. Messages from an earlier friendship come back as read. */
export async function beginFriendship(db: Db, a: string, b: string, now: number): Promise<void> {
  const lastMessageAt = (await newestMessages(db, a, [b])).get(b)?.sentAt ?? 0;
  const marks = { lastMessageAt, readByLow: lastMessageAt, readByHigh: lastMessageAt };
  await db
    .insertInto('friendships')
    .values({ ...pairOf(a, b), since: now, ...marks })
    .execute();
  await db
    .updateTable('friendRequests')
    .set({ state: 'accepted' })
    .where(between(a, b))
    .where('state', 'in', ['pending', 'declined'])
    .execute();
}

/** Lets each of two former friends find the other for a week, to report or block them. */
export function recordPartings(
  db: Db,
  pairs: { a: string; b: string }[],
  at: number,
): Promise<void> {
  return recordEncounters(
    db,
    pairs.flatMap(({ a, b }) => [
      { viewerId: a, otherId: b, kind: 'friendship', at },
      { viewerId: b, otherId: a, kind: 'friendship', at },
    ]),
  );
}

/**
 * Also withdraws `userId`'s pending request, and declines the other's, which to them stays
 * unanswered. Resolves to whether the two were friends. Call it inside a transaction.
 */
export async function endFriendship(
  db: Db,
  userId: string,
  otherId: string,
  now: number,
): Promise<boolean> {
  await lockMembers(db, userId, otherId);
  const ended = await db
    .deleteFrom('friendships')
    .where(isPair(userId, otherId))
    .returning(['userLow as a', 'userHigh as b'])
    .execute();
  await recordPartings(db, ended, now);
  await db
    .updateTable('friendRequests')
    .set({ state: sql`case when "fromId" = ${userId} then 'cancelled' else 'declined' end` })
    .where(between(userId, otherId))
    .where('state', '=', 'pending')
    .execute();
  return ended.length > 0;
}
