import type { ClientPayload, Origin } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import type { Context } from '../context';
import { areFriends } from '../friends/friendships';
import { mayRingBack } from './ringBack';

async function isOpenInvite(db: Db, id: string, authorId: string): Promise<boolean> {
  const invite = await db
    .selectFrom('posts')
    .select('id')
    .where((is) => is.and({ id, authorId, kind: 'invite', state: 'visible' }))
    .executeTakeFirst();
  return invite !== undefined;
}

/** On what ground a member may ring another, or null. */
export async function ringOrigin(
  { db, clock }: Context,
  userId: string,
  { toId, postId, callId }: ClientPayload<'call.ring'>,
): Promise<Exclude<Origin, 'match'> | null> {
  if (postId) return (await isOpenInvite(db, postId, toId)) ? 'invite' : null;
  if (await areFriends(db, userId, toId)) return 'friend';
  return callId && (await mayRingBack(db, { userId, toId, callId }, clock.now())) ? 'redial' : null;
}
