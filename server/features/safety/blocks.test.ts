import { DAY, REMATCH_MS } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { callingPair, previewingPair, search } from '../../testing/matchmaking';
import { report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';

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

/** All that Ben can learn of Ada after their call, with the ids and times left out. */
async function viewAfter(leave) {
  const server = await serverForTest();
  const { a: ada, b: ben, proposalId } = await callingPair(server);
  await leave(ada, ben, proposalId);
  server.clock.advance(1);
  await ada.request('PUT /me/profile', { nickname: 'Renamed', gender: 'other' });
  const view = [];
  const look = async (route) => view.push((await ben.request(route)).body);
  for (const path of ['/calls', '/encounters', `/encounters/${ada.id}`, `/relations/${ada.id}`])
    await look(`GET ${path}`);
  view.push((await ask(ben, ada)).status, (await ask(ben, ada)).body);
  await look(`GET /relations/${ada.id}`);
  await look(`PUT /blocks/${ada.id}`);
  await look('GET /blocks');
  const text = JSON.stringify(view).replace(/[\da-f-]{36}|\d{13}/g, '0');
  return { text, ada };
}

test('to the blocked member, a block is an ordinary hang-up and an unanswered request', async () => {
  const ordinary = await viewAfter((ada, _, callId) => ada.socket.send('call.hangup', { callId }));
  const blocked = await viewAfter((ada, ben) => ada.request(`PUT /blocks/${ben.id}`));
  expect(blocked.text).toBe(ordinary.text);
  expect(blocked.text).toMatch(/"Ada".*may_ask.*asked.*"Ada"/);
  expect(blocked.text).not.toContain('Renamed');
  expect(ordinary.ada.socket.all('friend.request')).toHaveLength(1);
  expect(blocked.ada.socket.all('friend.request')).toEqual([]);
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
