import { HOUR, REPORTABLE_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { BATCH_ROWS } from '../../db/batches';
import { inChunks } from '../../db/chunks';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { moderatorOf, report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { onPostgres } from '../../testing/testDatabase';
import { Refusal } from '../../utils/refusal';
import { conversationOf } from '../friends/pair';
import { decide, openReportsAbout } from '../safety/verdicts';

async function insert(server, table, count, row) {
  const rows = Array.from({ length: count }, () => ({ id: randomUUID(), ...row }));
  for (const chunk of inChunks(rows))
    await server.context.db.insertInto(table).values(chunk).execute();
  return rows[0].id;
}

function seedMessages(server, from, to, text, { count = 1, age = REPORTABLE_MS } = {}) {
  const conversationId = conversationOf(from.id, to.id);
  const sentAt = server.clock.now() - age;
  return insert(server, 'messages', count, {
    conversationId,
    senderId: from.id,
    text,
    state: 'sent',
    sentAt,
  });
}

function seedPosts(server, author, text, { count = 1, ...fields } = {}) {
  return insert(server, 'posts', count, {
    authorId: author.id,
    kind: 'post',
    text,
    createdAt: 1,
    ...fields,
  });
}

async function texts(server, table) {
  const rows = await server.context.db.selectFrom(table).select('text').distinct().execute();
  return rows.flatMap(({ text }) => text || []).sort();
}

function expectNotOnDisk(server, traces) {
  if (!onPostgres) expect(tracesOnDisk(server, traces)).toEqual([]);
}

const members = (server) => Promise.all([server.member(), server.member(), server.member()]);

test("deletion takes messages both ways and the replies to one's threads, and nothing of others'", async () => {
  const server = await serverForTest();
  const [leaver, friend, other] = await members(server);
  // They are not friends any more, and the leaver never answered `other`.
  await seedMessages(server, leaver, friend, 'sent long ago');
  await seedMessages(server, leaver, friend, 'sent just now', { age: 0 });
  await seedMessages(server, other, leaver, 'received just now', { age: 0 });
  await seedMessages(server, other, friend, 'between others');
  await seedPosts(server, friend, 'reply to the leaver', {
    parentId: await seedPosts(server, leaver, 'own thread'),
  });
  const parentId = await seedPosts(server, friend, 'another thread', { replyCount: 2 });
  await seedPosts(server, leaver, 'own reply', { parentId });
  await seedPosts(server, other, 'another reply', { parentId });

  expect((await leaver.request('DELETE /me')).status).toBe(204);
  await expect.poll(() => texts(server, 'messages')).toEqual(['between others', 'sent just now']);
  expect(await texts(server, 'posts')).toEqual(['another reply', 'another thread']);
  expect((await other.request(`GET /posts/${parentId}`)).body.replyCount).toBe(1);
  expectNotOnDisk(server, [
    'sent long ago',
    'received just now',
    'own thread',
    'reply to the leaver',
    'own reply',
  ]);

  // What the friend could still report goes when that time is up, and the account is then done with.
  server.clock.advance(REPORTABLE_MS + HOUR);
  const erasing = server.context.db
    .selectFrom('users')
    .select('id')
    .where('erasingSince', 'is not', null);
  await expect.poll(() => erasing.execute()).toEqual([]);
  expect(await texts(server, 'messages')).toEqual(['between others']);
  await server.restart();
  expectNotOnDisk(server, ['sent just now']);
});

test('a long history is erased in batches, between other requests, and to the end after a stop', async () => {
  const server = await serverForTest();
  const [leaver, friend, bystander] = await members(server);
  const count = 20 * BATCH_ROWS;
  await seedMessages(server, leaver, friend, 'an old message', { count });
  const parentId = await seedPosts(server, leaver, 'a post', { count: 2 * BATCH_ROWS + 1 });
  await seedPosts(server, friend, 'a reply', { count: 2 * BATCH_ROWS + 1, parentId });
  const left = async () =>
    (await server.context.db.selectFrom('messages').select('id').execute()).length;

  // The switchboard fails after the account's own transaction, which leaves what a crash would.
  const { switchboard } = server.context;
  switchboard.send = () => Promise.reject(new Refusal('try_again'));
  expect((await leaver.request('DELETE /me')).status).toBe(503);
  expect(await left()).toBe(count);

  await server.restart();
  await server.restart();
  const seen = new Set();
  await expect
    .poll(
      async () => {
        expect((await bystander.request('GET /me')).status).toBe(200);
        return [...seen.add(await left())].at(-1);
      },
      { interval: 1, timeout: 50_000 },
    )
    .toBe(0);
  expect([...seen].some((rest) => rest > 0 && rest < count)).toBe(true);
  expect(await texts(server, 'posts')).toEqual([]);
});

test.each([1, BATCH_ROWS + 1])(
  'a deleted thread and its %d replies leave no text behind',
  async (count) => {
    const server = await serverForTest();
    const [author, friend] = await members(server);
    const parentId = await seedPosts(server, author, 'second thoughts', { replyCount: count });
    await seedPosts(server, friend, 'an answer to them', { count, parentId });
    await seedPosts(server, friend, 'another thread');
    for (let time = 0; time < 2; time++)
      expect((await author.request(`DELETE /posts/${parentId}`)).status).toBe(204);
    expect(await texts(server, 'posts')).toEqual(['another thread']);
    expectNotOnDisk(server, ['second thoughts', 'an answer to them']);
  },
);

test('a reply that races the deletion of its thread is refused or erased', async () => {
  const server = await serverForTest();
  const [author, friend] = await members(server);
  for (let round = 0; round < 15; round++) {
    const parentId = await seedPosts(server, author, 'a thread');
    await Promise.all([
      friend.request('POST /posts', { kind: 'post', text: 'a late reply', parentId }),
      author.request(`DELETE /posts/${parentId}`),
    ]);
  }
  expect(await texts(server, 'posts')).toEqual([]);
});

/** A reported thread with very many replies, by an author of very many posts. */
async function reportedFlood() {
  const server = await serverForTest();
  const [author, friend] = await members(server);
  const count = 2 * BATCH_ROWS + 1;
  const parentId = await seedPosts(server, author, 'a reported thread', { replyCount: count });
  await seedPosts(server, friend, 'a reply to it', { count, parentId });
  await seedPosts(server, author, 'another post', { count });
  return { server, author, filed: await report(friend, 'post', parentId) };
}

test.each([
  ['remove', 200, ['another post']],
  ['remove', 503, ['another post']],
  ['ban', 200, []],
  ['ban', 503, []],
])('a %s that is answered with %d erases very many posts', async (verdict, status, left) => {
  const { server, filed } = await reportedFlood();
  const moderator = await moderatorOf(server);
  if (status === 503)
    server.context.switchboard.send = () => Promise.reject(new Refusal('try_again'));
  expect((await moderator.resolve(filed, verdict)).status).toBe(status);
  expect(await texts(server, 'posts')).toEqual(left);
  expectNotOnDisk(server, ['a reply to it']);
});

test.each([
  ['the running server', 0],
  ['the next start, after a crash', 1],
])("a ban's own transaction erases one batch, and %s the rest", async (_, announced) => {
  const { server, author } = await reportedFlood();
  await server.context.db.transaction().execute(async (db) => {
    const decision = { action: 'ban', reason: 'spam', reportId: null, decidedBy: null } as const;
    const reports = await openReportsAbout(db, author.id);
    await decide({ db, events: [] }, { ...decision, userId: author.id, decidedAt: 1 }, reports);
    await db.updateTable('cases').set({ announced }).execute();
    expect(await texts({ context: { db } }, 'posts')).toEqual(['a reply to it', 'another post']);
  });
  if (announced) await server.restart();
  await expect.poll(() => texts(server, 'posts')).toEqual([]);
});
