import { PAGE_SIZE } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  callingPair,
  connectedFriends,
  connectedMember,
  previewingPair,
} from '../../testing/matchmaking';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, say, write } from '../../testing/social';
import type { TestMember, TestServer } from '../../testing/testServer';
import { REQUESTS_PER_HOUR } from './feature';
import { DECLINED_QUIET_MS } from './relation';

const ask = (from: TestMember, to: { id: string }) =>
  from.request('POST /friend-requests', { toId: to.id });
const relation = async (from: TestMember, to: TestMember) =>
  (await from.request(`GET /relations/${to.id}`)).body.state;
const friendsOf = async (member: TestMember) => (await member.request('GET /friends')).body.items;

async function acquaintances(server: TestServer) {
  const ada = await connectedMember(server, { nickname: 'Ada' });
  const ben = await connectedMember(server, { nickname: 'Ben' });
  const thread = await write(ada, 'Hello');
  return { ada, ben, thread, reply: await write(ben, 'Hi', thread) };
}

test('after a call, a request is sent, seen and accepted', async () => {
  const { a: ada, b: ben } = await callingPair(await serverForTest());
  expect(await relation(ada, ben)).toBe('may_ask');
  const { id } = (await ask(ada, ben)).body;
  const request = { id, from: { id: ada.id, nickname: 'Ada' } };
  expect(await ben.socket.next('friend.request')).toMatchObject(request);
  expect((await ben.request('GET /friend-requests')).body.items).toMatchObject([request]);
  expect((await ben.request('GET /inbox')).body).toEqual({
    requests: 1,
    unreadChats: 0,
    missedCalls: 0,
  });
  expect([await relation(ada, ben), await relation(ben, ada)]).toEqual(['asked', 'asked_me']);
  expect((await ask(ada, ben)).body.code).toBe('duplicate');

  const accept = `POST /friend-requests/${id}/accept`;
  expect((await ada.request(accept)).status).toBe(404);
  expect(await Promise.all([ben.request(accept), ben.request(accept)])).toMatchObject([
    { status: 204 },
    { status: 204 },
  ]);
  expect(await friendsOf(ada)).toMatchObject([{ id: ben.id, online: true }]);
  expect(await friendsOf(ben)).toMatchObject([{ id: ada.id, online: true }]);
  expect((await ask(ben, ada)).body.message).toBe("You're already friends.");
});

test('a preview, oneself and an unknown id are no ground for a request', async () => {
  const { a, b } = await previewingPair(await serverForTest());
  await write(a, 'Hello');
  for (const to of [b, a, { id: randomUUID() }]) expect((await ask(a, to)).status).toBe(403);
});

test('a thread is shared while both have a visible post in it', async () => {
  const server = await serverForTest();
  const { ada, ben, thread, reply } = await acquaintances(server);
  const cy = await server.member();
  await write(cy, 'Me too', thread);
  for (const to of [ada, cy]) expect(await relation(ben, to)).toBe('may_ask');

  await ben.request(`DELETE /posts/${reply}`);
  expect([await relation(ben, cy), await relation(ada, ben)]).toEqual(['none', 'none']);
  expect(await relation(ada, cy)).toBe('may_ask');
  await ada.request(`DELETE /posts/${thread}`);
  expect(await relation(cy, ada)).toBe('none');
});

test('requests that cross become one friendship, and doubles make one request', async () => {
  const server = await serverForTest();
  const { ada, ben } = await acquaintances(server);
  const replies = await Promise.all([ask(ada, ben), ask(ben, ada), ask(ada, ben), ask(ben, ada)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  expect(await friendsOf(ada)).toMatchObject([{ id: ben.id }]);
  expect(await server.context.db.selectFrom('friendRequests').select('state').execute()).toEqual([
    { state: 'accepted' },
  ]);
});

test('a declined request looks unanswered for a week, and the decliner may still ask', async () => {
  const server = await serverForTest();
  const { ada, ben } = await acquaintances(server);
  const { id } = (await ask(ada, ben)).body;
  await ben.request(`POST /friend-requests/${id}/decline`);

  expect((await ben.request('GET /friend-requests')).body.items).toEqual([]);
  expect((await ben.request(`POST /friend-requests/${id}/accept`)).status).toBe(404);
  expect([await relation(ada, ben), await relation(ben, ada)]).toEqual(['asked', 'may_ask']);
  expect((await ask(ada, ben)).status).toBe(409);
  server.clock.advance(DECLINED_QUIET_MS);
  expect((await ask(ada, ben)).status).toBe(200);
});

test('a block wins against a racing accept or request, and unblocking restores nothing', async () => {
  const server = await serverForTest();
  for (let round = 0; round < 8; round++) {
    const { ada, ben } = await acquaintances(server);
    const { id } = (await ask(ada, ben)).body;
    await Promise.all([
      round % 2 ? ben.request(`POST /friend-requests/${id}/accept`) : ask(ben, ada),
      ada.request(`PUT /blocks/${ben.id}`),
    ]);
    expect(await relation(ada, ben)).toBe('none');
    expect(await friendsOf(ben)).toEqual([]);
    await ada.request(`DELETE /blocks/${ben.id}`);
    expect(await relation(ada, ben)).toBe('may_ask');
    expect(await friendsOf(ben)).toEqual([]);
  }
});

test('unfriending ends the chat for both; a new friendship brings it back, read', async () => {
  const { ada, ben } = await acquaintances(await serverForTest());
  await Promise.all([ask(ada, ben), ask(ben, ada)]);
  await say(ada, ben, 'Before');
  await ben.request(`DELETE /friends/${ada.id}`);
  expect(await friendsOf(ada)).toEqual([]);
  expect(await say(ada, ben, 'Hello?')).toMatchObject({ code: 'not_friends' });

  await Promise.all([ask(ada, ben), ask(ben, ada)]);
  expect(await friendsOf(ben)).toMatchObject([{ unread: false }]);
  await say(ben, ada, 'After');
  expect(await readTexts(ada, `/friends/${ben.id}/messages`)).toEqual(['After', 'Before']);
});

test('friends are paged, with the latest chat first and banned members left out', async () => {
  const server = await serverForTest();
  const { a: ada, b: ben } = await connectedFriends(server);
  let last = '';
  for (let n = 0; n <= PAGE_SIZE; n++) {
    last = (await server.member()).id;
    await seedFriendship(server.context, ada.id, last);
  }
  const { db } = server.context;
  await db.updateTable('users').set({ status: 'banned' }).where('id', '=', last).execute();
  server.clock.advance(1);
  await say(ada, ben, 'Hi');
  await say(ben, ada, 'Hello');

  const first = (await ada.request('GET /friends')).body;
  const second = (await ada.request(`GET /friends?cursor=${first.next}`)).body;
  expect(first.items[0]).toMatchObject({ id: ben.id, lastMessage: { text: 'Hello' } });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([PAGE_SIZE + 1, PAGE_SIZE + 1]);
  expect(ids).not.toContain(last);
  expect(await say(ada, { id: last }, 'Hello')).toMatchObject({ code: 'not_friends' });
});

test('only friends hear of coming and going, and the time is noted', async () => {
  const server = await serverForTest();
  const ada = await connectedMember(server, { nickname: 'Ada' });
  const stranger = await connectedMember(server, { nickname: 'Cy' });
  const ben = await server.member();
  await seedFriendship(server.context, ada.id, ben.id);

  const socket = await ben.connect();
  expect(await ada.socket.next('presence.changed')).toEqual({ userId: ben.id, online: true });
  server.clock.advance(5000);
  socket.close();
  expect(await ada.socket.next('presence.changed')).toEqual({ userId: ben.id, online: false });
  expect(await friendsOf(ada)).toMatchObject([{ online: false }]);
  expect(stranger.socket.all('presence.changed')).toEqual([]);
  expect((await stranger.request(`GET /friends/${ben.id}`)).status).toBe(403);
  const seen = server.context.db.selectFrom('profiles').selectAll().where('userId', '=', ben.id);
  await expect.poll(() => seen.execute()).toMatchObject([{ lastSeenAt: server.clock.now() }]);
});

test('erasing a member leaves none of their posts, friendships or requests', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const { ada, ben, thread } = await acquaintances(server);
  await Promise.all([ask(ada, ben), ask(ben, ada)]);

  const told = ada.socket.all('friends.changed').length;
  await ben.request('DELETE /me');
  await expect.poll(() => ada.socket.all('friends.changed').length).toBeGreaterThan(told);
  for (const table of ['friendships', 'friendRequests'] as const) {
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  const texts = await db.selectFrom('posts').select('text').orderBy('text').execute();
  expect(texts).toEqual([{ text: '' }, { text: 'Hello' }]);
  expect((await ada.request(`GET /posts/${thread}`)).body.replyCount).toBe(0);
});

test('too many requests are refused', async () => {
  const { ada, ben } = await acquaintances(await serverForTest());
  for (let n = 0; n < REQUESTS_PER_HOUR; n++) await ask(ada, ben);
  expect((await ask(ada, ben)).status).toBe(429);
});
