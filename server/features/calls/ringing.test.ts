import { MAX_RINGS, RING_MS, RING_WINDOW_MS, TICKET_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import {
  connectedFriends,
  connectedMember,
  dropSocket,
  search,
  searcher,
} from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

async function friends(options) {
  const server = await serverForTest(options);
  return { server, ...(await connectedFriends(server)) };
}

const ring = (from, to, fields) =>
  from.socket.send('call.ring', { id: randomUUID(), toId: to.id, ...fields });

async function answer({ socket }, decision) {
  const { proposalId } = await socket.next('proposal.created');
  return socket.send('proposal.decide', { proposalId, decision });
}

test('a ring pauses the search, and accepting ends it', async () => {
  const { server, a, b } = await friends();
  await search(b.socket);
  await ring(a, b);
  expect(await b.socket.next('proposal.created')).toMatchObject({
    role: 'callee',
    origin: 'friend',
    expiresInMs: RING_MS,
  });
  server.clock.advance(RING_MS);
  expect(await a.socket.activity()).toEqual({ state: 'idle', cause: 'unavailable' });
  expect(await b.socket.activity()).toMatchObject({ ticket: { expiresInMs: TICKET_MS } });

  await ring(a, b);
  await answer(b, 'call');
  const { callId, ice } = await a.socket.next('call.ready');
  expect(ice.iceTransportPolicy).toBe('relay');
  await a.socket.send('call.hangup', { callId });
  expect(await b.socket.activity()).toEqual({ state: 'idle' });
});

test('a stranger, a busy friend and an offline friend all read Unavailable', async () => {
  const { server, a, b } = await friends();
  const unavailable = { ok: false, code: 'unavailable', message: 'Unavailable' };
  expect(await ring(a, await connectedMember(server))).toEqual(unavailable);
  await search(b.socket);
  await searcher(server);
  expect(await ring(a, b)).toEqual(unavailable);
  await b.socket.send('activity.end', {});
  await dropSocket(server, b);
  expect(await ring(a, b)).toEqual(unavailable);
});

test('crossed rings become one call', async () => {
  const { server, a, b } = await friends();
  expect(await Promise.all([ring(a, b), ring(b, a)])).toEqual([{ ok: true }, { ok: true }]);
  expect((await a.socket.next('call.ready')).callId).toBe(
    (await b.socket.next('call.ready')).callId,
  );
  expect(await server.context.db.selectFrom('calls').select('id').execute()).toHaveLength(1);
});

test('of two people who answer one invite, one gets Unavailable', async () => {
  const server = await serverForTest();
  const [author, ...callers] = [
    await connectedMember(server),
    await connectedMember(server),
    await connectedMember(server),
  ];
  const post = async (kind) =>
    (await author.request('POST /posts', { kind, text: 'Anyone up?' })).body.id;
  expect(await ring(callers[0], author, { postId: await post('post') })).toMatchObject({
    code: 'unavailable',
  });
  const postId = await post('invite');
  const acks = await Promise.all(callers.map((caller) => ring(caller, author, { postId })));
  expect(acks.map(({ code = 'ringing' }) => code).sort()).toEqual(['ringing', 'unavailable']);
});

test('every device rings, and the one that answers gets the call', async () => {
  const { server, a, b } = await friends();
  const laptop = {
    socket: await server.connect({ token: await issueToken(server.context, b.id) }),
  };
  await ring(a, b);
  await b.socket.next('proposal.created');
  await answer(laptop, 'call');
  expect(await laptop.socket.activity()).toMatchObject({
    elsewhere: false,
    call: { connectEarly: false },
  });
  expect(await b.socket.activity()).toMatchObject({ state: 'in_call', elsewhere: true });
});

test('a retried ring rings once, and unanswered rings are limited', async () => {
  const { server, a, b } = await friends();
  for (let count = 0; count < MAX_RINGS; count++) {
    const id = randomUUID();
    await ring(a, b, { id });
    await answer(b, 'skip');
    expect(await ring(a, b, { id })).toEqual({ ok: true });
    expect(await a.socket.activity()).toEqual({ state: 'idle', cause: 'unavailable' });
  }
  expect(await ring(a, b)).toMatchObject({ code: 'rate_limited', retryAfterMs: RING_WINDOW_MS });
  server.clock.advance(RING_WINDOW_MS);
  expect(await ring(a, b)).toEqual({ ok: true });
});

test('where the operator allows it, friends may go direct only once both have accepted', async () => {
  const { a, b } = await friends({ settings: { directFriendCalls: true } });
  await ring(a, b);
  expect((await a.socket.next('proposal.created')).ice.iceTransportPolicy).toBe('relay');
  await answer(b, 'call');
  expect((await a.socket.next('call.ready')).ice.iceTransportPolicy).toBe('all');
});
