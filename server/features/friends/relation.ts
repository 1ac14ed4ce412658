import { DAY, type Relation } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { isBlocking } from '../../members/blocks';
import { notBannedOrDeleted } from '../../members/standing';
import { shareThread } from '../posts/reading';
import { areFriends, between } from './friendships';

/** For this long a declined request looks unanswered to its sender, who so can't repeat it. */
export const DECLINED_QUIET_MS = 7 * DAY;

export async function findCallBetween(db: Db, a: string, b: string): Promise<string | undefined> {
  const call = await db
    .selectFrom('calls')
    .select('id')
    .where((eb) => eb.or([eb.and({ userA: a, userB: b }), eb.and({ userA: b, userB: a })]))
    .limit(1)
    .executeTakeFirst();
  return call?.id;
}

/** A block by the other member makes no difference here, so that it isn't announced. */
export async function relationTo(
  db: Db,
  userId: string,
  otherId: string,
  now: number,
): Promise<Relation> {
  const other = await db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', otherId)
    .where(notBannedOrDeleted('profiles.userId'))
    .executeTakeFirst();
  if (!other || otherId === userId || (await isBlocking(db, userId, otherId)))
    return { state: 'none' };
  if (await areFriends(db, userId, otherId)) return { state: 'friends' };

  const requests = await db
    .selectFrom('friendRequests')
    .select(['id', 'fromId', 'state', 'createdAt'])
    .where(between(userId, otherId))
    .execute();
  const theirs = requests.find(({ fromId, state }) => fromId === otherId && state === 'pending');
  if (theirs) return { state: 'asked_me', requestId: theirs.id };
  const asked = requests.some(
    ({ fromId, state, createdAt }) =>
      fromId === userId &&
      (state === 'pending' || (state === 'declined' && now < createdAt + DECLINED_QUIET_MS)),
  );
  if (asked) return { state: 'asked' };

  const met =
    (await findCallBetween(db, userId, otherId)) ?? (await shareThread(db, userId, otherId));
  return { state: met ? 'may_ask' : 'none' };
}
