import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';

const ERASED = { state: 'removed', text: '' } as const;

async function removeWhere(
  db: Db,
  which: RawBuilder<boolean>,
  replyLimit = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const removed = await db
    .updateTable('posts')
    .set(ERASED)
    .where(which)
    .where('state', '=', 'visible')
    .returning(['id', 'parentId'])
    .execute();
  const openers = removed.flatMap(({ id, parentId }) => (parentId ? [] : id));
  if (openers.length > 0) await eraseReplies(db, openers, replyLimit);
  const threads = Map.groupBy(removed.flatMap(({ parentId }) => parentId ?? []).sort(), String);
  for (const [threadId, { length }] of threads) {
    await db
      .updateTable('posts')
      .set((eb) => ({ replyCount: eb('replyCount', '-', length) }))
      .where('id', '=', threadId)
      .execute();
  }
}

/**
 * Erases a post's text and hides it. An opening post hides its thread, and takes along all of its
 * replies, or `replyLimit` of them. Use a transaction.
 */
export function removePost(db: Db, id: string, replyLimit?: number): Promise<void> {
  return removeWhere(db, sql`id = ${id}`, replyLimit);
}

/** Erases at most `limit` replies of threads that are being removed. Resolves to how many. */
export async function eraseReplies(db: Db, threadIds: string[], limit: number): Promise<number> {
  const some = db
    .selectFrom('posts')
    .select('id')
    .where('parentId', 'in', threadIds)
    .where('state', '=', 'visible')
    .limit(limit);
  const { numUpdatedRows } = await db
    .updateTable('posts')
    .set(ERASED)
    .where('id', 'in', some)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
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
  await removeWhere(db, sql`id in (${sql.join(ids)})`);
  return replies + ids.length;
}
