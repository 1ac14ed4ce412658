import { PAGE_SIZE } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, write } from '../../testing/social';
import { POSTS_PER_WINDOW } from './feature';
import { erasePostsBy } from './removal';

const POSTS = '/posts?kind=post';

async function board() {
  const server = await serverForTest();
  const ada = await server.member({ nickname: 'Ada' });
  const ben = await server.member({ nickname: 'Ben' });
  const cy = await server.member({ nickname: 'Cy' });
  return { server, ada, ben, cy };
}

test('each kind is listed apart, newest first and without replies', async () => {
  const { ada, ben } = await board();
  const thread = await write(ada, 'First');
  await write(ben, 'A reply', thread);
  await write(ben, 'Second');
  await ada.request('POST /posts', { kind: 'invite', text: 'Call me' });

  expect((await ben.request(`GET ${POSTS}`)).body).toMatchObject({
    items: [
      { text: 'Second', replyCount: 0 },
      { id: thread, text: 'First', replyCount: 1, author: { id: ada.id, nickname: 'Ada' } },
    ],
    next: null,
  });
  expect(await readTexts(ben, '/posts?kind=invite')).toEqual(['Call me']);
  expect(await readTexts(ada, `/posts/${thread}/replies`)).toEqual(['A reply']);
});

test('pages keep their order within one millisecond, and while new posts arrive', async () => {
  const { ada, ben } = await board();
  const texts = Array.from({ length: PAGE_SIZE + 5 }, (_, n) => `Post ${n}`);
  for (const text of texts) await write(ada, text);
  const { next } = (await ben.request(`GET ${POSTS}`)).body;
  await write(ben, 'Late');

  expect(await readTexts(ben, `${POSTS}&cursor=${next}`)).toEqual(texts.slice(0, 5).reverse());
  expect(await readTexts(ben, POSTS)).toEqual(['Late', ...texts.toReversed()]);
});

test.each([
  ['500 emoji', '😀'.repeat(500), 200],
  ['501 emoji', '😀'.repeat(501), 400],
  ['500 kana in spaces', `  ${'あ'.repeat(500)}\r\n`, 200],
  ['501 kana', 'あ'.repeat(501), 400],
  ['500 kana typed with combining marks', 'か\u3099'.repeat(500), 200],
  ['one character', '猫', 200],
  ['only spaces', ' \u3000\n', 400],
])('a post of %s', async (_, text, status) => {
  const { ada } = await board();
  expect((await ada.request('POST /posts', { kind: 'post', text })).status).toBe(status);
  expect(await readTexts(ada, POSTS)).toEqual(status === 200 ? [text.normalize().trim()] : []);
});

test('the filter refuses posts and replies, and nothing is stored', async () => {
  const { server, ada } = await board();
  const thread = await write(ada, 'Hello');
  for (const parentId of [undefined, thread]) {
    expect(
      await ada.request('POST /posts', { kind: 'post', text: 'fuck this', parentId }),
    ).toMatchObject({
      status: 422,
      body: { message: "This contains content that isn't allowed." },
    });
  }
  expect(await server.context.db.selectFrom('posts').select('text').execute()).toHaveLength(1);
});

test('markup and quotes come back as they were written', async () => {
  const { ada } = await board();
  const text = `<b onclick="go()">'); drop table posts; --</b> &amp;`;
  await write(ada, text);
  expect(await readTexts(ada, POSTS)).toEqual([text]);
});

test('a retry with the same key makes one post, and the key is private to its author', async () => {
  const { ada, ben } = await board();
  const parentId = await write(ada, 'Hello');
  const draft = { kind: 'post', text: 'Once', parentId, retryKey: randomUUID() };
  const replies = await Promise.all([ada, ada, ben].map((by) => by.request('POST /posts', draft)));

  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(2);
  expect((await ada.request(`GET /posts/${parentId}`)).body.replyCount).toBe(2);
});

test('only its author can delete a post, and an opening post takes the thread along', async () => {
  const { server, ada, ben } = await board();
  const thread = await write(ada, 'Mine');
  const reply = await write(ben, 'His', thread);
  expect((await ben.request(`DELETE /posts/${thread}`)).status).toBe(403);
  expect((await ada.request(`DELETE /posts/${reply}`)).status).toBe(403);
  expect(await readTexts(ada, `/posts/${thread}/replies`)).toEqual(['His']);

  await Promise.all([1, 2].map(() => ben.request(`DELETE /posts/${reply}`)));
  expect((await ada.request(`GET /posts/${thread}`)).body.replyCount).toBe(0);

  await ada.request(`DELETE /posts/${thread}`);
  expect(await readTexts(ben, POSTS)).toEqual([]);
  expect((await ben.request(`GET /posts/${thread}/replies`)).status).toBe(404);
  await expect(write(ben, 'Too late', thread)).rejects.toThrow("isn't here any more");
  const kept = await server.context.db.selectFrom('posts').select('text').execute();
  expect(kept).toEqual([{ text: '' }, { text: '' }]);
});

test('a reply cannot be replied to', async () => {
  const { ada } = await board();
  const reply = await write(ada, 'Reply', await write(ada, 'Thread'));
  await expect(write(ada, 'Nested', reply)).rejects.toThrow("isn't here any more");
});

test('a block hides threads and replies both ways, and counts follow', async () => {
  const { ada, ben, cy } = await board();
  const [adas, bens, cys] = [await write(ada, 'A'), await write(ben, 'B'), await write(cy, 'C')];
  for (const author of [ada, ben, ben]) await write(author, author.nickname, cys);
  await ada.request(`PUT /blocks/${ben.id}`);

  for (const [reader, threads, replies] of [
    [ada, ['C', 'A'], ['Ada']],
    [ben, ['C', 'B'], ['Ben', 'Ben']],
    [cy, ['C', 'B', 'A'], ['Ben', 'Ben', 'Ada']],
  ] as const) {
    expect(await readTexts(reader, POSTS)).toEqual(threads);
    expect(await readTexts(reader, `/posts/${cys}/replies`)).toEqual(replies);
    expect((await reader.request(`GET ${POSTS}`)).body.items[0].replyCount).toBe(replies.length);
  }
  expect((await ada.request(`GET /posts/${bens}`)).status).toBe(404);
  await expect(write(ben, 'Hello?', adas)).rejects.toThrow("isn't here any more");
});

test("removing all of a member's posts corrects other threads' counts", async () => {
  const { server, ada, ben } = await board();
  const thread = await write(ada, 'Thread');
  for (const author of [ben, ada, ben]) await write(author, 'Reply', thread);
  await write(ben, 'His own');
  await erasePostsBy(server.context.db, ben.id, 10);
  expect((await ada.request(`GET ${POSTS}`)).body.items).toMatchObject([{ replyCount: 1 }]);
});

test('a member without a profile cannot post', async () => {
  const { server, ada } = await board();
  await server.context.db.deleteFrom('profiles').where('userId', '=', ada.id).execute();
  await expect(write(ada, 'Hello')).rejects.toThrow('Set up your profile first.');
});

test('posting too quickly is refused with a wait, for that member only', async () => {
  const { ada, ben } = await board();
  for (let n = 0; n < POSTS_PER_WINDOW; n++) await write(ada, 'Hello');
  const { status, headers, body } = await ada.request('POST /posts', { kind: 'post', text: 'Hi' });
  expect([status, body.message]).toEqual([429, expect.stringContaining('posting too quickly')]);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  await expect(write(ben, 'Hello')).resolves.toBeTruthy();
});
