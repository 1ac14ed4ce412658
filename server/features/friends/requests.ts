import type { FriendRequest, Page } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { lockMembers } from '../../members/accounts';
import { isBlocking } from '../../members/blocks';
import { CARD_COLUMNS, ownCard, toCard } from '../../members/cards';
import { recordEncounters } from '../../members/encounters';
import { notBannedOrDeleted } from '../../members/standing';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { beginFriendship, friendsChanged } from './friendships';
import { DECLINED_QUIET_MS, findCallBetween, relationTo } from './relation';

const GONE = "That request isn't here any more.";

/** A block withdraws a request, so without this a member could ask, block and unblock in a loop. */
async function requireNotWithdrawnLately(
  db: Db,
  fromId: string,
  toId: string,
  now: number,
): Promise<void> {
  const withdrawn = await db
    .selectFrom('friendRequests')
    .select('id')
    .where((is) => is.and({ fromId, toId, state: 'cancelled' }))
    .where('createdAt', '>', now - DECLINED_QUIET_MS)
    .executeTakeFirst();
  if (withdrawn) throw new Refusal('duplicate', 'You can ask the same person only once a week.');
}

/** Asking someone who has already asked accepts their request, and resolves to its id. */
export async function askToBeFriends(
  { db, clock, emit }: Context,
  fromId: string,
  toId: string,
): Promise<string> {
  const now = clock.now();
  const events = friendsChanged([fromId]);
  const requestId = await db.transaction().execute(async (db) => {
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
        events.push(...friendsChanged([toId]));
        return relation.requestId;
      case 'may_ask': {
        await requireNotWithdrawnLately(db, fromId, toId, now);
        const id = randomUUID();
        const callId = await findCallBetween(db, fromId, toId);
        // A blocked member's request is declined unseen, which to them looks unanswered.
        const state = (await isBlocking(db, toId, fromId)) ? 'declined' : 'pending';
        await db
          .insertInto('friendRequests')
          .values({ id, fromId, toId, callId, state, createdAt: now })
          .execute();
        if (state === 'declined') return id;
        await recordEncounters(db, [{ viewerId: toId, otherId: fromId, kind: 'request', at: now }]);
        events.push({ to: { userId: toId }, event: 'friend.request', payload: { id, from } });
        return id;
      }
    }
  });
  emit(events);
  return requestId;
}

/** Giving the same answer twice is harmless. The sender is not told of a refusal. */
export async function answerRequest(
  { db, clock, emit }: Context,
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
      .where(notBannedOrDeleted('fromId'));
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
  emit(friendsChanged(answer === 'accepted' ? [userId, fromId] : [userId]));
}

function waitingFor(userId: string): RawBuilder<boolean> {
  return sql`("toId" = ${userId} and state = 'pending' and ${notBannedOrDeleted('fromId')})`;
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
