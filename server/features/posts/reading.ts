import type { Page, Post, PostKind } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { unblocked } from '../../members/blocks';
import { CARD_COLUMNS, toCard } from '../../members/cards';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { notSuspendedInvite } from './invites';

type Reading = Pick<Context, 'db' | 'clock'>;

/** Per thread, how many replies a block hides from the reader. It starts from their few blocks. */
async function hiddenReplies(
  db: Db,
  readerId: string,
  threadIds: string[],
): Promise<Map<string | null, number>> {
  if (threadIds.length === 0) return new Map();
  const { rows } = await sql<{ parentId: string; count: number }>`
    select "parentId", count(*) as count
    from (
      select "blockedId" as id from blocks where "blockerId" = ${readerId}
      union select "blockerId" from blocks where "blockedId" = ${readerId}
    ) as hidden cross join posts
    where "authorId" = hidden.id and state = 'visible' and "parentId" in (${sql.join(threadIds)})
    group by "parentId"`.execute(db);
  return new Map(rows.map(({ parentId, count }) => [parentId, count]));
}

async function readPosts(
  { db, clock }: Reading,
  readerId: string,
  which: RawBuilder<boolean>,
  cursor?: string,
): Promise<Page<Post>> {
  const query = db
    .selectFrom('posts')
    .innerJoin('profiles', 'profiles.userId', 'authorId')
    .select(['id', 'kind', 'text', 'replyCount', 'createdAt', ...CARD_COLUMNS])
    .where(which)
    .where('state', '=', 'visible')
    .where(notSuspendedInvite(clock.now()))
    .where(unblocked(readerId, 'authorId'));
  const { items, next } = await readPage(
    query,
    { columns: ['createdAt', 'id'], keyOf: ({ createdAt, id }) => [createdAt, id] },
    cursor,
  );
  const answered = items.filter(({ replyCount }) => replyCount > 0).map(({ id }) => id);
  const hidden = await hiddenReplies(db, readerId, answered);
  const posts = items.map((row) => ({
    ...row,
    author: toCard(row),
    ringable: false,
    replyCount: row.replyCount - (hidden.get(row.id) ?? 0),
  }));
  return { items: posts, next };
}

export function listThreads(
  context: Reading,
  readerId: string,
  { kind, cursor }: { kind: PostKind; cursor?: string },
): Promise<Page<Post>> {
  return readPosts(context, readerId, sql`"parentId" is null and kind = ${kind}`, cursor);
}

/** A thread's opening post. Removed, blocked and unknown threads get one and the same refusal. */
export async function findThread(context: Reading, readerId: string, id: string): Promise<Post> {
  const [opener] = (await readPosts(context, readerId, sql`id = ${id} and "parentId" is null`))
    .items;
  if (!opener) throw new Refusal('not_found', "This thread isn't here any more.");
  return opener;
}

export async function listReplies(
  context: Reading,
  readerId: string,
  threadId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  await findThread(context, readerId, threadId);
  return readPosts(context, readerId, sql`"parentId" = ${threadId}`, cursor);
}

/** Whether both have a visible post in one visible thread. */
export async function shareThread(db: Db, a: string, b: string): Promise<boolean> {
  const threadsOf = (userId: string): RawBuilder<unknown> => sql`
    select coalesce("parentId", id) as id from posts
    where "authorId" = ${userId} and state = 'visible'`;
  const { rows } = await sql`
    select 1 from (${threadsOf(a)} intersect ${threadsOf(b)}) as shared
    where (select state from posts where posts.id = shared.id) = 'visible'
    limit 1`.execute(db);
  return rows.length > 0;
}
