import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import { connectedFriends, previewingPair, search, searcher } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

const offer = (round) => ({
  round,
  description: { type: 'offer', sdp: `v=0\r\ns=${round}\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n` },
});

test('a repeated signal reaches a socket once, and brings no older offer back', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  const signal = (fields) => a.socket.send('call.signal', { channelName: proposalId, ...fields });
  const restart = { request: 'restart' };
  for (const fields of [offer(0), offer(0), offer(1), offer(0), restart, restart])
    expect(await signal(fields)).toEqual({ ok: true });
  await b.socket.activity();
  expect(b.socket.all('call.signal')).toMatchObject([offer(0), offer(1), restart, restart]);

  const returned = await b.connect();
  for (const socket of [a.socket, returned])
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  expect((await returned.next('call.ready')).offer).toEqual(offer(1).description);
  // The old socket may have lost it.
  await signal(offer(1));
  expect(await returned.next('call.signal')).toMatchObject(offer(1));
});

test('a repeated activity.end ends nothing newer', async () => {
  const server = await serverForTest();
  const { id, socket } = await searcher(server);
  const laptop = await server.connect({ token: await issueToken(server.context, id) });
  const { activityId } = await laptop.activity();
  await laptop.send('activity.end', { activityId });
  expect(await search(socket)).toEqual({ ok: true });
  expect(await laptop.send('activity.end', { activityId })).toEqual({ ok: true });
  expect(await socket.activity()).toMatchObject({ state: 'searching' });
});

test('a repeat of a ring that crossed another rings nobody, also after a restart', async () => {
  const server = await serverForTest();
  const { a, b } = await connectedFriends(server);
  const crossing = { id: randomUUID(), toId: a.id };
  await a.socket.send('call.ring', { id: randomUUID(), toId: b.id });
  await b.socket.send('call.ring', crossing);
  await a.socket.send('call.hangup', { callId: (await a.socket.next('call.ready')).callId });
  expect(await b.socket.send('call.ring', crossing)).toEqual({ ok: true });
  expect(await a.socket.activity()).toEqual({ state: 'idle' });

  await server.restart();
  const [caller, callee] = [await a.connect(), await b.connect()];
  expect(await callee.send('call.ring', crossing)).toEqual({ ok: true });
  expect(await caller.activity()).toEqual({ state: 'idle' });
});
