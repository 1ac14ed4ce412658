import { MINUTE, RECONNECT_MS, RING_BACK_MS, SECOND } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  callingPair,
  connectedFriends,
  connectedMember,
  dropSocket,
  search,
} from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

async function talking() {
  const server = await serverForTest();
  const { a, b, proposalId: callId } = await callingPair(server);
  const ended = [];
  server.context.domainEvents.on('callEnded', ({ reason }) => ended.push(reason));
  return {
    ...{ server, a, b, callId, ended },
    sound: ({ socket }, talkedMs, flowing) =>
      socket.send('call.sound', { callId, talkedMs, flowing }),
    hangUp: ({ socket }, more) => socket.send('call.hangup', { callId, ...more }),
    ringBack: (from, to) =>
      from.socket.send('call.ring', { id: randomUUID(), toId: to.id, callId }),
  };
}

const lastCall = async (member) => (await member.request('GET /calls')).body.items[0];
const unavailable = { ok: false, code: 'unavailable' };

test('a call’s length is its time with sound, for both members', async () => {
  const { server, a, b, sound, hangUp, ended } = await talking();
  server.clock.advance(3 * SECOND);
  await sound(a, 0, true);
  server.clock.advance(24 * SECOND);
  await sound(b, 20 * SECOND, false);
  await sound(a, 19 * SECOND, false);
  server.clock.advance(5 * SECOND);
  await sound(b, 20 * SECOND, true);
  server.clock.advance(33 * SECOND);
  await hangUp(a);
  for (const member of [a, b])
    expect(await lastCall(member)).toMatchObject({ talkedMs: 53 * SECOND, ringBackInMs: null });
  expect(ended).toEqual(['hangup']);
});

test('the length survives a restart, leaves out the wait for a lost device, and can’t be inflated', async () => {
  const { server, a, b, callId, sound } = await talking();
  server.clock.advance(MINUTE);
  await sound(a, 1e12, true);
  await server.restart();
  for (const member of [a, b]) member.socket = await member.connect();
  expect(await b.socket.activity()).toMatchObject({ call: { callId, talkedMs: MINUTE } });
  await sound(b, MINUTE, true);
  server.clock.advance(SECOND);
  await dropSocket(server, a);
  server.clock.advance(RECONNECT_MS);
  await b.socket.next('call.closed');
  expect(await lastCall(b)).toMatchObject({ talkedMs: MINUTE + SECOND, endReason: 'network' });
});

test.each(['hangup', 'network'])('a silent call ended by %s never connected', async (reason) => {
  const { server, a, b, sound, hangUp, ringBack, ended } = await talking();
  server.clock.advance(RECONNECT_MS);
  await sound(a, 0, false);
  await hangUp(a, { reason });
  expect(await lastCall(b)).toMatchObject({ talkedMs: 0, ringBackInMs: RING_BACK_MS });
  expect(ended).toEqual(['never_connected']);
  expect(await ringBack(b, a)).toEqual({ ok: true });
});

test('so did one that nobody returns to after a restart', async () => {
  const { server, a, sound } = await talking();
  await sound(a, 0, false);
  await server.restart();
  server.clock.advance(RECONNECT_MS);
  await expect.poll(() => lastCall(a)).toMatchObject({ endReason: 'network', talkedMs: 0 });
});

test('only the two of a dropped call may ring back, and only for ten minutes', async () => {
  const { server, a, b, hangUp, ringBack } = await talking();
  const stranger = await connectedMember(server);
  await hangUp(a, { reason: 'network' });
  expect(await ringBack(stranger, a)).toMatchObject(unavailable);
  expect(await ringBack(a, stranger)).toMatchObject(unavailable);
  server.clock.advance(RING_BACK_MS - 1);
  expect(await ringBack(a, b)).toEqual({ ok: true });
  await a.socket.send('activity.end', {});
  server.clock.advance(1);
  expect(await ringBack(a, b)).toMatchObject(unavailable);
  expect(await lastCall(a)).toMatchObject({ ringBackInMs: null });
});

test('a call that was rung back and then hung up is over', async () => {
  const { server, a, b, hangUp, ringBack } = await talking();
  await hangUp(a, { reason: 'network' });
  server.clock.advance(SECOND);
  await ringBack(a, b);
  await ringBack(b, a);
  expect(await b.socket.activity()).toMatchObject({
    call: { ice: { iceTransportPolicy: 'relay' } },
  });
  await b.socket.send('activity.end', {});
  expect(await ringBack(a, b)).toMatchObject(unavailable);
});

test.each([
  [
    'reported',
    (a, b) => b.request('POST /reports', { targetKind: 'user', targetId: a.id, reason: 'spam' }),
  ],
  ['blocked', (a, b) => b.request(`PUT /blocks/${a.id}`)],
])('whoever was %s can’t ring back, and isn’t told why', async (_, act) => {
  const { a, b, hangUp, ringBack } = await talking();
  await hangUp(a, { reason: 'network' });
  await act(a, b);
  expect(await lastCall(a)).toMatchObject({ ringBackInMs: RING_BACK_MS });
  expect(await ringBack(a, b)).toMatchObject(unavailable);
});

test('taking Call back before any sound returns both to their own tickets', async () => {
  const { server, a, b, hangUp, ended } = await talking();
  server.clock.advance(SECOND);
  await hangUp(a, { keepSearching: true });
  expect(await hangUp(a, { keepSearching: true })).toEqual({ ok: true });
  expect(ended).toEqual(['never_connected']);
  await server.restart();
  for (const member of [a, b]) {
    const activity = await (await member.connect()).activity();
    expect(activity).toMatchObject({ ticket: { id: member.ticketId, elapsedMs: 0 } });
  }
});

test('once there has been sound, it is an ordinary hang-up', async () => {
  const { a, b, sound, hangUp } = await talking();
  await sound(b, 0, true);
  await hangUp(a, { keepSearching: true });
  for (const { socket } of [a, b]) expect(await socket.activity()).toEqual({ state: 'idle' });
});

test('a friendship that ends during the ring leaves no direct route', async () => {
  const server = await serverForTest({ settings: { directFriendCalls: true } });
  const { a, b } = await connectedFriends(server);
  await a.socket.send('call.ring', { id: randomUUID(), toId: b.id });
  const { proposalId } = await b.socket.next('proposal.created');
  await a.request(`DELETE /friends/${b.id}`);
  await b.socket.send('proposal.decide', { proposalId, decision: 'call' });
  for (const { socket } of [a, b])
    expect((await socket.next('call.ready')).ice.iceTransportPolicy).toBe('relay');
  const candidate = { candidate: 'candidate:1 1 udp 1 127.0.0.9 5000 typ host', sdpMid: '0' };
  await b.socket.send('call.signal', { channelName: proposalId, candidate });
  await a.socket.activity();
  expect(a.socket.all('call.signal')).toEqual([]);
});

test('ringing back pauses the caller’s new search, and a refusal returns to it', async () => {
  const { a, b, hangUp, ringBack } = await talking();
  await hangUp(a, { reason: 'network' });
  const id = randomUUID();
  await search(a.socket, { id });
  expect(await ringBack(a, b)).toEqual({ ok: true });
  const { proposal } = await b.socket.activity();
  expect(proposal).toMatchObject({ origin: 'redial', role: 'callee' });
  await b.socket.send('proposal.decide', { proposalId: proposal.proposalId, decision: 'skip' });
  expect(await a.socket.activity()).toMatchObject({ state: 'searching', ticket: { id } });
});
