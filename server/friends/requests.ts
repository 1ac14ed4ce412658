import type { FriendRequest, Page } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { lockMembers } from '../db/lockMembers';
import { readPage } from '../db/paging';
import type { Db } from '../db/tables';
import { CARD_COLUMNS, toCard } from '../profiles/cards';
import { Refusal } from '../refusal';
import { beginFriendship, friendsChanged } from './friendships';
import { ownCard } from './ownCard';
import { stillHere } from './pair';
import { findCallBetween, relationTo } from './relation';

const GONE = "That request isn't here any more.";

/** Asking someone who has already asked accepts their request, and resolves to its id. */
export async function askToBeFriends(
  { db, clock, post }: Context,
  fromId: string,
  toId: string,
): Promise<string> {
  const now = clock.now();
  const { id, from, crossed } = await db.transaction().execute(async (db) => {
    await lockMembers(db, fromId, toId);
    const from = await ownCard(db, fromId);
    const relation = await relationTo(db, fromId, toId, now);
    switch (relation.state) {
      case 'none':
        throw new Refusal('forbidden', 'You can only ask someone from a call or a shared thread.');
      case 'friends':
        throw new Refusal('duplicate', "You're already friends.");
      case 'asked':
        throw new Refusal('duplicate', "You've already sent a request.");
      case 'asked_me':
        await beginFriendship(db, fromId, toId, now);
        return { id: relation.requestId, from, crossed: true };
      case 'may_ask': {
        const id = randomUUID();
        const callId = await findCallBetween(db, fromId, toId);
        await db
          .insertInto('friendRequests')
          .values({ id, fromId, toId, callId, state: 'pending', createdAt: now })
          .execute();
        return { id, from, crossed: false };
      }
    }
  });
  if (!crossed) post([{ to: { userId: toId }, event: 'friend.request', payload: { id, from } }]);
  post(friendsChanged(crossed ? [fromId, toId] : [fromId]));
  return id;
}

/** Giving the same answer twice is harmless. The sender is not told of a refusal. */
export async function answerRequest(
  { db, clock, post }: Context,
  userId: string,
  id: string,
  answer: 'accepted' | 'declined',
): Promise<void> {
  const fromId = await db.transaction().execute(async (db) => {
    const find = db
      .selectFrom('friendRequests')
      .select(['fromId', 'state'])
      .where('id', '=', id)
      .where('toId', '=', userId)
      .where(stillHere('fromId'));
    const seen = await find.executeTakeFirst();
    if (!seen) throw new Refusal('not_found', GONE);
    await lockMembers(db, userId, seen.fromId);
    const state = (await find.executeTakeFirst())?.state;
    if (state === answer) return seen.fromId;
    if (state !== 'pending') throw new Refusal('not_found', GONE);
    if (answer === 'accepted') await beginFriendship(db, userId, seen.fromId, clock.now());
    else
      await db.updateTable('friendRequests').set({ state: answer }).where('id', '=', id).execute();
    return seen.fromId;
  });
  post(friendsChanged(answer === 'accepted' ? [userId, fromId] : [userId]));
}

function waitingFor(userId: string): RawBuilder<boolean> {
  return sql`("toId" = ${userId} and state = 'pending' and ${stillHere('fromId')})`;
}

export async function listRequests(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Page<FriendRequest>> {
  const query = db
    .selectFrom('friendRequests')
    .innerJoin('profiles', 'profiles.userId', 'fromId')
    .select(['id', 'createdAt', ...CARD_COLUMNS])
    .where(waitingFor(userId));
  const { items, next } = await readPage(
    query,
    { columns: ['createdAt', 'id'], keyOf: ({ createdAt, id }) => [createdAt, id] },
    cursor,
  );
  return { items: items.map((row) => ({ ...row, from: toCard(row) })), next };
}

export async function countRequests(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('friendRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(waitingFor(userId))
    .executeTakeFirstOrThrow();
  return count;
}
