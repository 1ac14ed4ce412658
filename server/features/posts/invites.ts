import type { Post } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';

/** A condition for `where`: the post is no invite to ring someone who is suspended. */
export function notSuspendedInvite(now: number): RawBuilder<boolean> {
  return sql`(kind <> 'invite' or not exists (
    select 1 from users
    where users.id = "authorId" and status = 'suspended' and "suspendedUntil" > ${now}
  ))`;
}

/** Marks those of the posts that are invites whose author the reader could ring just now. */
export async function markRingable(
  { switchboard }: Context,
  readerId: string,
  posts: Post[],
): Promise<void> {
  const invites = posts.filter(({ kind, author }) => kind === 'invite' && author.id !== readerId);
  if (invites.length === 0) return;
  const { ringable } = await switchboard
    .send({ kind: 'whoCanBeRung', userIds: invites.map(({ author }) => author.id) })
    // While the switchboard is down nobody can be rung, but the board can still be read.
    .catch((): { ringable: string[] } => ({ ringable: [] }));
  for (const invite of invites) invite.ringable = ringable.includes(invite.author.id);
}
