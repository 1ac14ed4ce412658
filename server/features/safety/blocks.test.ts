import { REMATCH_MS } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { callingPair, previewingPair, search } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

test('a block ends a call before it is acknowledged, and looks like a hang-up', async () => {
  const { a, b, proposalId } = await callingPair(await serverForTest());
  await a.request(`PUT /blocks/${b.id}`);
  expect(await b.socket.activity()).toEqual({ state: 'idle' });
  expect(b.socket.all('call.closed')).toEqual([{ callId: proposalId, reason: 'hangup' }]);
  expect(b.socket.all('friends.changed')).toEqual([]);
  expect((await b.request('GET /calls')).body.items).toEqual([]);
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
