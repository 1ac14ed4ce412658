import { SECOND } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { callingPair, previewingPair, searcher } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

const sdp = (...media) =>
  [
    'v=0',
    'o=- 1 2 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    ...media.map((kind) => `m=${kind} 9 UDP/TLS/RTP/SAVPF 111`),
    '',
  ].join('\r\n');

test('the offer is relayed during the preview, and named again when the call is ready', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  await a.socket.send('call.signal', {
    channelName: proposalId,
    description: { type: 'offer', sdp: sdp('audio') },
  });
  const { description } = await b.socket.next('call.signal');
  expect(description.sdp).toContain('m=audio');
  for (const { socket } of [a, b])
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  expect((await b.socket.next('call.ready')).offer).toEqual(description);
});

test('only relay candidates and one audio stream pass', async () => {
  const server = await serverForTest();
  const { a, b, proposalId: channelName } = await callingPair(server);
  const signal = (fields) => a.socket.send('call.signal', { channelName, ...fields });
  expect(
    await signal({ description: { type: 'offer', sdp: sdp('audio', 'video') } }),
  ).toMatchObject({ code: 'invalid' });
  await signal({ candidate: { candidate: 'candidate:1 1 udp 2122 127.0.0.7 5000 typ host' } });
  await signal({
    candidate: {
      candidate: 'candidate:2 1 udp 41 127.0.0.1 6000 typ relay raddr 127.0.0.7 rport 5000',
    },
  });
  expect((await b.socket.next('call.signal')).candidate.candidate).toContain('typ relay');
  expect(JSON.stringify(b.socket.received)).not.toContain('127.0.0.7');
});

test("a third member can't signal, decide, mute or hang up for a pair", async () => {
  const server = await serverForTest();
  const call = await callingPair(server);
  const preview = await previewingPair(server);
  const { socket } = await searcher(server);
  for (const { a, b, proposalId: id } of [call, preview]) {
    const before = await a.socket.activity();
    const acks = await Promise.all([
      socket.send('call.signal', {
        channelName: id,
        description: { type: 'offer', sdp: sdp('audio') },
      }),
      socket.send('call.refresh', { channelName: id }),
      socket.send('proposal.decide', { proposalId: id, decision: 'call' }),
      socket.send('proposal.decide', { proposalId: id, decision: 'skip' }),
      socket.send('call.mute', { callId: id, muted: true }),
      socket.send('call.hangup', { callId: id }),
    ]);
    expect(acks.map(({ code }) => code)).toEqual(Array(6).fill('closed'));
    await socket.send('ticket.cancel', { id: a.ticketId });
    expect(await a.socket.activity()).toEqual(before);
    expect([...a.socket.all('call.signal'), ...b.socket.all('call.signal')]).toEqual([]);
  }
});

test("nothing that a member receives holds the other's username, birth date, gender or filters", async () => {
  const server = await serverForTest();
  const a = await searcher(
    server,
    { gender: 'female', type: 'INTJ' },
    { types: ['ENFP', 'ESTJ'], gender: 'male' },
  );
  const b = await searcher(server, { gender: 'male', type: 'ENFP' });
  const { proposalId } = await b.socket.next('proposal.created');
  for (const { socket } of [a, b])
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  await a.socket.send('call.hangup', { callId: proposalId });
  await b.socket.next('call.closed');
  const everything = JSON.stringify([b.socket.received, (await b.request('GET /calls')).body]);
  expect(everything).toContain('INTJ');
  for (const secret of [a.username, '1991-03-14', 'ESTJ', 'male"', a.ticketId])
    expect(everything).not.toContain(secret);
});

test("a skipped preview's relay credential lapses, can't be renewed, and shares the member's quota", async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  const credential = async () =>
    (await a.socket.activity()).proposal.ice.iceServers[0].username.split(':');
  const [expiry, alias] = await credential();
  expect(expiry * SECOND - server.clock.now()).toBeLessThanOrEqual(90 * SECOND);

  await a.socket.send('proposal.decide', { proposalId, decision: 'skip' });
  expect(await a.socket.send('call.refresh', { channelName: proposalId })).toMatchObject({
    code: 'closed',
  });
  await b.socket.send('activity.end', {});
  await searcher(server);
  expect((await credential())[1]).toBe(alias);
});

test('mute is shown to the partner, and repeats of Call and Hang up are harmless', async () => {
  const server = await serverForTest();
  const { a, b, proposalId: callId } = await callingPair(server);
  await a.socket.send('call.mute', { callId, muted: true });
  expect(await b.socket.activity()).toMatchObject({ call: { partnerMuted: true } });
  expect(await a.socket.send('proposal.decide', { proposalId: callId, decision: 'call' })).toEqual({
    ok: true,
  });
  expect(
    await a.socket.send('proposal.decide', { proposalId: callId, decision: 'skip' }),
  ).toMatchObject({ code: 'closed' });

  const acks = await Promise.all(
    [a, b, a].map(({ socket }) => socket.send('call.hangup', { callId })),
  );
  expect(acks).toEqual(Array(3).fill({ ok: true }));
  await b.socket.activity();
  expect([b.socket.all('call.ready').length, b.socket.all('call.closed').length]).toEqual([1, 1]);
});

test('a platform that may not connect early makes both wait for the call', async () => {
  const server = await serverForTest({ settings: { earlyConnect: ['ios'] } });
  const { a } = await previewingPair(server);
  expect(await a.socket.activity()).toMatchObject({ proposal: { connectEarly: false } });
});
