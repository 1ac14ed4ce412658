import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import { lockMembers } from '../../members/accounts';
import type { OutboundEvent } from '../../members/outboundEvents';
import { notBannedOrDeleted } from '../../members/standing';
import { newestMessages } from './newestMessages';
import { isPair, pairOf } from './pair';

/** Tells members' apps to fetch their friends, requests and board again. */
export function friendsChanged(userIds: string[]): OutboundEvent[] {
  return userIds.map((userId) => ({ to: { userId }, event: 'friends.changed', payload: {} }));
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

/** Also cancels the pair's pending requests. Call it inside a transaction. */
export async function endFriendship(db: Db, a: string, b: string): Promise<void> {
  await lockMembers(db, a, b);
  await db.deleteFrom('friendships').where(isPair(a, b)).execute();
  await db
    .updateTable('friendRequests')
    .set({ state: 'cancelled' })
    .where(between(a, b))
    .where('state', '=', 'pending')
    .execute();
}
