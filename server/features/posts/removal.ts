import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';

async function removeWhere(db: Db, which: RawBuilder<boolean>): Promise<void> {
  const removed = await db
    .updateTable('posts')
    .set({ state: 'removed', text: '' })
    .where(which)
    .where('state', '=', 'visible')
    .returning('parentId')
    .execute();
  const threads = Map.groupBy(removed.flatMap(({ parentId }) => parentId ?? []).sort(), String);
  for (const [threadId, { length }] of threads) {
    await db
      .updateTable('posts')
      .set((eb) => ({ replyCount: eb('replyCount', '-', length) }))
      .where('id', '=', threadId)
      .execute();
  }
}

/** Erases a post's text and hides it; an opening post takes its thread along. Use a transaction. */
export function removePost(db: Db, id: string): Promise<void> {
  return removeWhere(db, sql`id = ${id}`);
}

export function removePostsBy(db: Db, userId: string): Promise<void> {
  return removeWhere(db, sql`"authorId" = ${userId}`);
}
