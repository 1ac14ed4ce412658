import type { CheckedInput } from '@voicematch/protocol';
import { createHash, randomUUID } from 'node:crypto';
import { BATCH_ROWS } from '../../db/batches';
import { lockMembers } from '../../members/accounts';
import { ownCard } from '../../members/cards';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { findThread } from './reading';
import { eraseRepliesInBatches, removePosts } from './removal';

type Draft = CheckedInput<'POST /posts'>['body'];

/** A retried draft gets the id that it had before, and no member can choose another's. */
function idFor(authorId: string, { retryKey = randomUUID(), kind, parentId, text }: Draft): string {
  return createHash('sha256')
    .update(JSON.stringify([authorId, retryKey, kind, parentId, text]))
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export async function addPost(
  { db, clock, filter }: Context,
  authorId: string,
  draft: Draft,
  createdAt: number,
): Promise<string> {
  const { text, parentId } = draft;
  filter.require(text, 'text');
  const id = idFor(authorId, draft);
  await db.transaction().execute(async (db) => {
    const status = (await lockMembers(db, authorId)).get(authorId);
    if (status === 'banned' || status === 'deleted') throw new Refusal('unauthorized');
    await ownCard(db, authorId);
    if (parentId) await findThread({ db, clock }, authorId, parentId);
    const added = await db
      .insertInto('posts')
      .values({ id, authorId, kind: parentId ? 'post' : draft.kind, text, parentId, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added || !parentId) return;
    const { numUpdatedRows } = await db
      .updateTable('posts')
      .set((eb) => ({ replyCount: eb('replyCount', '+', 1) }))
      .where('id', '=', parentId)
      .where('state', '=', 'visible')
      .executeTakeFirstOrThrow();
    // The thread has just been deleted, and nothing would erase this reply any more.
    if (numUpdatedRows === 0n) throw new Refusal('not_found');
  });
  return id;
}

export async function deleteOwnPost(
  { db, scrub }: Context,
  userId: string,
  id: string,
): Promise<void> {
  const post = await db
    .selectFrom('posts')
    .select(['authorId', 'state', 'replyCount'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!post) throw new Refusal('not_found');
  if (post.authorId !== userId) {
    throw new Refusal('forbidden', 'You can only delete your own posts.');
  }
  if (post.state === 'removed') return;
  if (post.replyCount > BATCH_ROWS) await eraseRepliesInBatches(db, id);
  await db.transaction().execute((db) => removePosts(db, [id]));
  await scrub();
}
