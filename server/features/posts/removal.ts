import { sql, type RawBuilder } from 'kysely';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/tables';

/** Erases posts' text and hides them, and corrects the counts of the threads that they were in. */
async function erase(
  db: Db,
  which: RawBuilder<boolean>,
): Promise<{ id: string; parentId: string | null }[]> {
  const erased = await db
    .updateTable('posts')
    .set({ state: 'removed', text: '' })
    .where(which)
    .where('state', '=', 'visible')
    .returning(['id', 'parentId'])
    .execute();
  const threads = Map.groupBy(erased.flatMap(({ parentId }) => parentId ?? []).sort(), String);
  for (const [threadId, { length }] of threads) {
    await db
      .updateTable('posts')
      .set((eb) => ({ replyCount: eb('replyCount', '-', length) }))
      .where('id', '=', threadId)
      .execute();
  }
  return erased;
}

/** Erases at most `limit` replies of these threads. Resolves to how many. */
async function eraseReplies(db: Db, threadIds: string[], limit: number): Promise<number> {
  const some = db
    .selectFrom('posts')
    .select('id')
    .where('parentId', 'in', threadIds)
    .where('state', '=', 'visible')
    .limit(limit);
  return (await erase(db, sql`id in ${some}`)).length;
}

/**
 * Erases posts. An opening post hides its thread, and takes along all of its replies, or
 * `replyLimit` of them. Use a transaction.
 */
export async function removePosts(
  db: Db,
  ids: string[],
  replyLimit = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const erased = await erase(db, sql`id in (${sql.join(ids)})`);
  const openers = erased.flatMap(({ id, parentId }) => (parentId ? [] : id));
  if (openers.length > 0) await eraseReplies(db, openers, replyLimit);
}

export function eraseRepliesInBatches(
  db: Db,
  threadId: string,
  signal?: AbortSignal,
): Promise<void> {
  const batch = (limit: number): Promise<number> =>
    db.transaction().execute((db) => eraseReplies(db, [threadId], limit));
  return inBatches(batch, signal);
}

/** Erases some of a member's posts, or first the replies to them. Resolves to how many. */
export async function erasePostsBy(db: Db, userId: string, limit: number): Promise<number> {
  const posts = await db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', userId)
    .where('state', '=', 'visible')
    .limit(limit)
    .execute();
  if (posts.length === 0) return 0;
  const ids = posts.map(({ id }) => id);
  const replies = await eraseReplies(db, ids, limit);
  if (replies >= limit) return replies;
  await removePosts(db, ids);
  return replies + ids.length;
}
