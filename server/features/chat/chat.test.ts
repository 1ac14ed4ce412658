import { PAGE_SIZE } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectedFriends, connectedMember } from '../../testing/matchmaking';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, say } from '../../testing/social';
import { MESSAGES_PER_MINUTE } from './feature';
import { findReceivedMessage, removeMessage } from './messages';

const chatWith = ({ id }: { id: string }) => `/friends/${id}/messages`;

async function chat() {
  const server = await serverForTest();
  const { a: ada, b: ben } = await connectedFriends(server);
  const stored = () => server.context.db.selectFrom('messages').select(['text', 'state']).execute();
  return { server, ada, ben, stored };
}

test('a message is on disk when it is acknowledged, and reaches both people', async () => {
  const { server, ada, ben } = await chat();
  const id = randomUUID();
  const message = { id, senderId: ada.id, text: '<i>Hi</i>\nthere' };
  expect(await say(ada, ben, ' <i>Hi</i>\r\nthere ', id)).toMatchObject({ ok: true, message });
  for (const { socket } of [ada, ben]) {
    expect(await socket.next('message.new')).toMatchObject({
      ...message,
      toId: ben.id,
      from: { id: ada.id, nickname: ada.nickname },
    });
  }
  await server.restart();
  expect((await ben.request(`GET ${chatWith(ada)}`)).body.items).toMatchObject([message]);
});

test('a retry after a cut between storing and acknowledging stores and delivers one', async () => {
  const { ada, ben, stored } = await chat();
  const id = randomUUID();
  ada.socket.raw.emit('message.send', { id, toId: ben.id, text: 'Once' });
  const { sentAt } = await ben.socket.next('message.new');
  ada.socket.close();

  const back = { ...ada, socket: await ada.connect() };
  const acks = await Promise.all([1, 2].map(() => say(back, ben, 'Once', id)));
  expect(acks).toMatchObject([1, 2].map(() => ({ ok: true, message: { id, sentAt } })));
  await ben.socket.activity();
  expect(ben.socket.all('message.new')).toHaveLength(1);
  expect(await stored()).toHaveLength(1);
});

test('messages sent at once, in one millisecond, keep one order for both people', async () => {
  const { ada, ben } = await chat();
  const count = PAGE_SIZE + 5;
  const lines = (name: string) => Array.from({ length: count }, (_, n) => `${name} ${n}`);
  await Promise.all([
    ...lines('Ada').map((text) => say(ada, ben, text)),
    ...lines('Ben').map((text) => say(ben, ada, text)),
  ]);

  const history = (await readTexts(ada, chatWith(ben))).toReversed();
  expect((await readTexts(ben, chatWith(ada))).toReversed()).toEqual(history);
  await ben.socket.activity();
  const live = ben.socket.all('message.new');
  expect(new Set(live.map(({ sentAt }) => sentAt)).size).toBe(2 * count);
  for (const name of ['Ada', 'Ben']) {
    const byName = (text: string) => text.startsWith(name);
    expect(history.filter(byName)).toEqual(lines(name));
    expect(live.map(({ text }) => text).filter(byName)).toEqual(lines(name));
  }
});

test("another member's id neither collides with a message nor reveals it", async () => {
  const { server, ada, ben } = await chat();
  const cy = await connectedMember(server, { nickname: 'Cy' });
  await seedFriendship(server.context, cy.id, ada.id);
  const id = randomUUID();
  await say(ada, ben, 'Secret', id);

  expect(await say(cy, ada, 'Mine', id)).toMatchObject({ ok: true, message: { text: 'Mine' } });
  expect(await say(ada, cy, 'Again', id)).toMatchObject({ ok: false, code: 'duplicate' });
  const { db } = server.context;
  expect(await findReceivedMessage(db, cy.id, id)).toBeUndefined();
  expect(await findReceivedMessage(db, ben.id, id)).toMatchObject({ text: 'Secret' });

  await removeMessage(db, { id, senderId: cy.id });
  expect(await readTexts(ada, chatWith(cy))).toEqual([]);
  expect(await readTexts(ada, chatWith(ben))).toEqual(['Secret']);
});

test("only friends can message, and nobody can read another pair's chat", async () => {
  const { server, ada, ben, stored } = await chat();
  const cy = await connectedMember(server, { nickname: 'Cy' });
  await say(ada, ben, 'Private');
  for (const to of [ada, cy, { id: randomUUID() }]) {
    expect(await say(cy, to, 'Hello')).toMatchObject({ ok: false, code: 'not_friends' });
    expect((await cy.request(`GET ${chatWith(to)}`)).status).toBe(403);
  }
  await seedFriendship(server.context, cy.id, ada.id);
  expect(await readTexts(cy, chatWith(ada))).toEqual([]);
  expect(cy.socket.all('message.new')).toEqual([]);
  expect(await stored()).toHaveLength(1);
});

test('a refused message is recorded without its text and is never delivered', async () => {
  const { ada, ben, stored } = await chat();
  const id = randomUUID();
  const refusal = {
    code: 'filtered',
    message: "This contains content that isn't allowed.",
    found: 'word',
  };
  expect(await say(ada, ben, 'fuck you', id)).toMatchObject(refusal);
  expect(await say(ada, ben, 'fuck you', id)).toMatchObject(refusal);

  await ben.socket.activity();
  expect(ben.socket.all('message.new')).toEqual([]);
  expect(await readTexts(ben, chatWith(ada))).toEqual([]);
  expect((await ben.request('GET /friends')).body.items).toMatchObject([
    { unread: false, lastMessage: null },
  ]);
  expect(await stored()).toEqual([{ text: '', state: 'blocked' }]);
});

test("a refused message doesn't move its sender up the friend's list", async () => {
  const { server, ada, ben } = await chat();
  const cy = await connectedMember(server);
  await seedFriendship(server.context, cy.id, ben.id);
  await server.clock.advance(1000);
  await say(cy, ben, 'Hello');
  await server.clock.advance(1000);
  expect(await say(ada, ben, 'my insta is coolgirl')).toMatchObject({ found: 'contact' });
  expect((await ben.request('GET /friends')).body.items).toMatchObject([
    { id: cy.id },
    { id: ada.id },
  ]);
});

test('a message has 1 to 1000 characters, however many bytes they take', async () => {
  const { ada, ben } = await chat();
  for (const character of ['😀', '語']) {
    expect(await say(ada, ben, character)).toMatchObject({ ok: true });
    expect(await say(ada, ben, ` ${character.repeat(1000)} `)).toMatchObject({ ok: true });
    expect(await say(ada, ben, character.repeat(1001))).toMatchObject({
      code: 'invalid',
      message: 'A message can have at most 1000 characters.',
    });
  }
  expect(await say(ada, ben, '\u3000\n')).toMatchObject({ message: "A message can't be empty." });
});

test('a chat is unread until its newest message has been seen', async () => {
  const { ada, ben } = await chat();
  const unread = async (member: typeof ada) => [
    (await member.request('GET /friends')).body.items[0].unread,
    (await member.request('GET /inbox')).body.unreadChats,
  ];
  const readUpTo = (upTo: number) => ben.request(`POST /friends/${ada.id}/read`, { upTo });
  await say(ada, ben, 'One');
  await say(ada, ben, 'Two');
  const [one, two] = [await ben.socket.next('message.new'), await ben.socket.next('message.new')];
  expect(await unread(ada)).toEqual([false, 0]);

  await readUpTo(one.sentAt);
  await readUpTo(two.sentAt + 1000);
  expect(await unread(ben)).toEqual([true, 1]);
  await readUpTo(two.sentAt);
  await readUpTo(one.sentAt);
  expect(await unread(ben)).toEqual([false, 0]);
  expect(await ben.socket.next('chat.read')).toEqual({
    friendId: ada.id,
    upTo: one.sentAt,
    unreadChats: 1,
  });
  expect(await ben.socket.next('chat.read')).toMatchObject({ upTo: two.sentAt, unreadChats: 0 });
  expect([two.unreadChats, ada.socket.all('message.new')[0].unreadChats]).toEqual([1, 0]);
  expect(ada.socket.all('chat.read')).toEqual([]);
});

test('a block that races messages lets none through once it is acknowledged', async () => {
  const { ada, ben, stored } = await chat();
  const sending = Promise.all(Array.from({ length: 30 }, () => say(ada, ben, 'Hello')));
  await ben.request(`PUT /blocks/${ada.id}`);
  const before = (await stored()).length;

  expect((await sending).filter(({ ok }) => ok)).toHaveLength(before);
  expect(await say(ada, ben, 'Hello?')).toMatchObject({ code: 'not_friends' });
  expect((await ada.request(`GET ${chatWith(ben)}`)).status).toBe(403);
  expect((await ben.request(`GET ${chatWith(ada)}`)).status).toBe(403);
});

test('sending too quickly is refused with a wait, though a retry is still answered', async () => {
  const { ada, ben } = await chat();
  const id = randomUUID();
  await say(ada, ben, 'Hello', id);
  // A second socket keeps each below the limit on events a second.
  for (let n = 1; n < MESSAGES_PER_MINUTE; n++) {
    if (n === MESSAGES_PER_MINUTE / 2) ada.socket = await ada.connect();
    await say(ada, ben, 'Hello');
  }
  expect(await say(ada, ben, 'Hello')).toMatchObject({
    code: 'rate_limited',
    message: expect.stringContaining('sending messages too quickly'),
  });
  expect(await say(ada, ben, 'Hello', id)).toMatchObject({ ok: true });
});
