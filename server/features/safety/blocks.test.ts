import { DAY, REMATCH_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callingPair, previewingPair, search } from '../../testing/matchmaking';
import { report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { say, write } from '../../testing/social';

test('a block ends a call before it is acknowledged, and looks like a hang-up', async () => {
  const { a, b, proposalId } = await callingPair(await serverForTest());
  await a.request(`PUT /blocks/${b.id}`);
  expect(await b.socket.activity()).toEqual({ state: 'idle' });
  expect(b.socket.all('call.closed')).toEqual([{ callId: proposalId, reason: 'hangup' }]);
  expect(b.socket.all('friends.changed')).toEqual([]);
  expect((await a.request('GET /blocks')).body.items).toEqual([{ id: b.id, nickname: 'Ben' }]);
});

test('blocked people are never matched, and count as absent, until neither blocks', async () => {
  const server = await serverForTest();
  const { a, b } = await previewingPair(server);
  await Promise.all([a.request(`PUT /blocks/${b.id}`), b.request(`PUT /blocks/${a.id}`)]);
  expect(await b.socket.send('ticket.outlook', { id: b.ticketId })).toMatchObject({
    outlook: 'alone',
  });

  server.clock.advance(REMATCH_MS);
  for (const { socket } of [a, b]) await search(socket);
  await a.request(`DELETE /blocks/${b.id}`);
  expect(await a.socket.activity()).toMatchObject({ state: 'searching' });
  await b.request(`DELETE /blocks/${a.id}`);
  expect(await a.socket.activity()).toMatchObject({ state: 'previewing' });
});

const ask = (from, to) => from.request('POST /friend-requests', { toId: to.id });

const ring = (from, to) =>
  from.socket.send('call.ring', { id: randomUUID(), toId: to.id, postId: to.inviteId });
const leave = (member) => member.socket.send('activity.end', {});

/** How Ada and Ben come together, and how she would ordinarily leave. */
const meetings = {
  'a call': [(ada, ben) => ring(ada, ben).then(() => ring(ben, ada)), leave],
  'a preview': [(ada, ben) => search(ada.socket).then(() => search(ben.socket)), leave],
  'her ring': [ring, leave],
  'his ring': [(ada, ben) => ring(ben, ada), leave],
  'a friendship': [
    (ada, ben) => ask(ada, ben).then(() => ask(ben, ada)),
    (ada, ben) => ada.request(`DELETE /friends/${ben.id}`),
  ],
};

/** All that Ben can learn of Ada, bar her posts, with the ids, times and relay settings left out. */
async function viewAfter(meet, part) {
  const server = await serverForTest();
  const thread = await write(await server.member(), 'A thread');
  const [ada, ben] = await Promise.all(
    ['Ada', 'Ben'].map(async (nickname) => {
      const member = await server.member({ nickname });
      await write(member, 'Hello', thread);
      const invite = await member.request('POST /posts', { kind: 'invite', text: 'Ring me' });
      return {
        ...member,
        inviteId: invite.body.id,
        socket: await member.connect({ notices: false }),
      };
    }),
  );
  await meet(ada, ben);
  server.clock.advance(1);
  await part(ada, ben);
  server.clock.advance(1);
  await ada.request('PATCH /me/profile', { nickname: 'Renamed' });

  const view = [];
  const look = async (...routes) => {
    for (const route of routes) view.push(route, (await ben.request(route)).body);
  };
  await look('GET /calls', 'GET /missed-calls', 'GET /friends', 'GET /inbox', 'GET /encounters');
  await look(...['encounters', 'friends', 'relations'].map((list) => `GET /${list}/${ada.id}`));
  view.push(
    await say(ben, ada, 'Hello?'),
    (await ask(ben, ada)).status,
    (await ask(ben, ada)).body,
  );
  await look(`GET /relations/${ada.id}`, 'GET /me/data');
  await ben.socket.activity();
  const text = JSON.stringify(
    [view, ben.socket.received],
    (name, value) => (['ice', 'username'].includes(name) ? undefined : value),
    1,
  );
  return { text: text.replace(/[\da-f-]{36}|\d{13}|[\d-]{10}T[\d:.]+Z/g, '0'), ada };
}

test.each(Object.keys(meetings))(
  'to the blocked member, a block during %s is an ordinary ending and an unanswered request',
  async (meeting) => {
    const [meet, part] = meetings[meeting];
    const ordinary = await viewAfter(meet, part);
    const blocked = await viewAfter(meet, (ada, ben) => ada.request(`PUT /blocks/${ben.id}`));
    expect(blocked.text).toBe(ordinary.text);
    expect(blocked.text).toMatch(/"Ada".*may_ask.*asked/s);
    expect(blocked.text).not.toContain('Renamed');
    for (const { ada } of [ordinary, blocked]) await ada.socket.activity();
    expect(ordinary.ada.socket.all('friend.request')).toHaveLength(1);
    expect(blocked.ada.socket.all('friend.request')).toEqual([]);
  },
);

test('blocking back shows the nickname that was last seen', async () => {
  const server = await serverForTest();
  const { a: ada, b: ben } = await callingPair(server);
  await write(ada, 'Hello');
  await ada.request(`PUT /blocks/${ben.id}`);
  server.clock.advance(1);
  await ada.request('PATCH /me/profile', { nickname: 'Renamed' });
  await ben.request(`PUT /blocks/${ada.id}`);
  expect((await ben.request('GET /blocks')).body.items).toEqual([{ id: ada.id, nickname: 'Ada' }]);
});

test('a request that is answered with a block stays unanswered to its sender', async () => {
  const { a: ada, b: ben } = await callingPair(await serverForTest());
  await ask(ben, ada);
  await ada.request(`PUT /blocks/${ben.id}`);
  expect((await ben.request(`GET /relations/${ada.id}`)).body.state).toBe('asked');
  expect((await ada.request('GET /inbox')).body.requests).toBe(0);
});

test('asking, blocking and unblocking in a loop makes one request a week', async () => {
  const server = await serverForTest();
  const { a: ada, b: ben } = await callingPair(server);
  const statuses = [];
  for (const wait of [0, 0, 0, 7 * DAY]) {
    server.clock.advance(wait);
    statuses.push((await ask(ben, ada)).status);
    await ben.request(`PUT /blocks/${ada.id}`);
    await ben.request(`DELETE /blocks/${ada.id}`);
  }
  expect(statuses).toEqual([200, 409, 409, 200]);
  await ada.socket.activity();
  expect(ada.socket.all('friend.request')).toHaveLength(2);
});

test('a report can also block, and its call still ends as reported', async () => {
  const { a: ada, b: ben, proposalId } = await callingPair(await serverForTest());
  await report(ada, 'call', proposalId, { block: true });
  expect((await ada.socket.next('call.closed')).reason).toBe('report');
  expect((await ada.request('GET /blocks')).body.items).toEqual([{ id: ben.id, nickname: 'Ben' }]);
});
