// A verdict's own transaction erases one batch of posts, since more would stall everyone.
import { sql } from 'kysely';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/tables';
import { lockMembers } from '../../members/accounts';
import { erasePostsBy, eraseRepliesInBatches } from '../posts/removal';

interface Scope {
  /** Those whom the verdicts were about. By default, everyone. */
  userIds?: string[];
  signal?: AbortSignal;
}

async function bannedAuthors(db: Db, { userIds }: Scope): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'banned')
    .where(
      sql<boolean>`exists (select 1 from posts where "authorId" = users.id and state = 'visible')`,
    )
    .$if(userIds !== undefined, (query) => query.where('id', 'in', userIds ?? []))
    .execute();
  return rows.map(({ id }) => id);
}

async function removedThreads(db: Db, { userIds }: Scope): Promise<string[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('posts', 'posts.id', 'targetId')
    .select('posts.id')
    .where('targetKind', '=', 'post')
    .where('posts.state', '=', 'removed')
    .where(
      sql<boolean>`exists (select 1 from posts as reply where reply."parentId" = posts.id and reply.state = 'visible')`,
    )
    .$if(userIds !== undefined, (query) => query.where('targetUserId', 'in', userIds ?? []))
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Erases the rest of banned members' posts, and of removed threads' replies. Resolves to whether
 * there were any. It also runs hourly, for what a crash interrupted.
 */
export async function eraseLeftoverPosts(db: Db, scope: Scope): Promise<boolean> {
  const authorIds = await bannedAuthors(db, scope);
  for (const id of authorIds) {
    const batch = (limit: number): Promise<number> =>
      db.transaction().execute(async (db) => {
        const stillBanned = (await lockMembers(db, id)).get(id) === 'banned';
        return stillBanned ? erasePostsBy(db, id, limit) : 0;
      });
    await inBatches(batch, scope.signal);
  }
  const threadIds = await removedThreads(db, scope);
  for (const id of threadIds) await eraseRepliesInBatches(db, id, scope.signal);
  return authorIds.length + threadIds.length > 0;
}
