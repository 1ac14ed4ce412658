import { HOUR } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callingPair } from '../../testing/matchmaking';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { PASSWORD, signUp } from '../../testing/signUp';
import { conversationOf } from '../friends/pair';

const download = async (member) => (await member.request('GET /me/data')).body;

test("the download holds the member's own data, with dates, and no secret", async () => {
  const server = await serverForTest();
  const [ada, ben] = [await signUp(server, 'ada'), await server.member({ nickname: 'Ben' })];
  await seedFriendship(server.context, ada.id, ben.id);
  await ada.request('POST /me/recovery-code', { password: PASSWORD });
  const text = 'He said "hi"\n<b>loudly</b>';
  const { id: parentId } = (await ada.request('POST /posts', { kind: 'post', text })).body;
  await ada.request('POST /posts', { kind: 'post', text: 'And then', parentId });
  await ben.request('POST /posts', { kind: 'post', text: 'Not hers', parentId });
  await (
    await ben.connect()
  ).send('message.send', { id: randomUUID(), toId: ada.id, text: 'Hello' });

  const reply = await ada.request('GET /me/data');
  const now = new Date(server.clock.now()).toISOString();
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(reply.body).toMatchObject({
    madeAt: now,
    account: { username: 'ada', birthDate: '1990-05-04', createdAt: now, hasRecoveryCode: true },
    termsAccepted: [{ version: server.context.legal.termsVersion, acceptedAt: now }],
    profile: { nickname: 'Robin', type: 'INFP' },
    photo: null,
    quizResults: [{ type: 'INFP', answers: expect.arrayContaining([1, 5]) }],
    posts: [{ text }],
    replies: [{ text: 'And then', parentId }],
    friends: [{ id: ben.id, nickname: 'Ben', since: now }],
    messagesSent: [],
    messagesReceived: [{ fromId: ben.id, text: 'Hello' }],
  });
  const { passwordHash, recoveryHash } = await server.context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', ada.id)
    .executeTakeFirst();
  for (const hidden of [passwordHash, recoveryHash, ben.username, 'Not hers']) {
    expect(JSON.stringify(reply.body)).not.toContain(hidden);
  }
});

test('it does not tell a member that they were reported, blocked or declined', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await callingPair(server);
  await a.socket.send('call.hangup', { callId: proposalId });
  const asked = await a.request('POST /friend-requests', { toId: b.id });
  const before = await download(a);
  expect(before).toMatchObject({ calls: [{ withId: b.id }], friendRequestsSent: [{ toId: b.id }] });

  await b.request(`POST /friend-requests/${asked.body.id}/decline`);
  await b.request('POST /reports', {
    targetKind: 'call',
    targetId: proposalId,
    reason: 'spam',
    note: 'Sells hats',
  });
  await b.request(`PUT /blocks/${a.id}`);
  expect(await download(a)).toEqual(before);
  expect(await download(b)).toMatchObject({
    blocks: [{ blockedId: a.id }],
    reportsMade: [{ note: 'Sells hats' }],
  });
});

test('a long history comes whole, and downloads are limited', async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.member(), await server.member()];
  const conversationId = conversationOf(ada.id, ben.id);
  // Many share a time, so that only their ids tell the pages apart.
  const sent = Array.from({ length: 1000 }, (_, n) => ({
    id: randomUUID(),
    conversationId,
    senderId: ada.id,
    text: `No. ${n}`,
    state: 'sent',
    sentAt: HOUR * (n % 3),
  }));
  await server.context.db.insertInto('messages').values(sent).execute();
  const { messagesSent } = await download(ada);
  expect(messagesSent.map(({ id }) => id).sort()).toEqual(sent.map(({ id }) => id).sort());
  expect(messagesSent[0].toId).toBe(ben.id);

  const statuses = [];
  for (let n = 0; n < 5; n++) statuses.push((await ada.request('GET /me/data')).status);
  expect(statuses).toEqual([200, 200, 200, 200, 429]);
});
