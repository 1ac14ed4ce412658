import { MINUTE, RING_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectedFriends, dropSocket } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

const ring = (from, to) => from.socket.send('call.ring', { id: randomUUID(), toId: to.id });

async function decide({ socket }, decision) {
  const { proposalId } = (await socket.activity()).proposal;
  await socket.send('proposal.decide', { proposalId, decision });
}

/** What Recent calls, the friend's row and the inbox show. */
async function shown({ request }) {
  return {
    list: (await request('GET /missed-calls')).body.items,
    row: (await request('GET /friends')).body.items[0]?.missedCallAt,
    count: (await request('GET /inbox')).body.missedCalls,
  };
}

test('a ring that runs out is missed until it is seen', async () => {
  const server = await serverForTest();
  const { a, b } = await connectedFriends(server);
  await ring(a, b);
  server.clock.advance(RING_MS);
  expect(await b.socket.next('missedCalls.changed')).toMatchObject({ from: { id: a.id } });
  const at = server.clock.now();
  const missed = { partner: { id: a.id }, origin: 'friend', at };
  expect(await shown(b)).toMatchObject({ list: [{ ...missed, seen: false }], row: at, count: 1 });
  expect(await shown(a)).toEqual({ list: [], row: null, count: 0 });

  await b.request('POST /missed-calls/seen', { callerId: randomUUID() });
  expect(await shown(b)).toMatchObject({ count: 1 });
  await b.request('POST /missed-calls/seen', {});
  expect(await b.socket.next('missedCalls.changed')).toEqual({});
  expect(await shown(b)).toMatchObject({ list: [{ ...missed, seen: true }], row: null, count: 0 });
});

test('a declined ring is not missed, a withdrawn one is, and ringing back settles it', async () => {
  const server = await serverForTest();
  const { a, b } = await connectedFriends(server);
  await ring(a, b);
  await decide(b, 'skip');
  expect(await shown(b)).toMatchObject({ list: [] });

  await ring(a, b);
  await decide(a, 'skip');
  await b.socket.next('missedCalls.changed');
  await ring(b, a);
  await decide(a, 'call');
  await b.socket.next('missedCalls.changed');
  expect(await shown(b)).toMatchObject({ list: [{ seen: true }], count: 0 });
});

test('rings to an offline friend are one missed call, which a block or a deletion hides', async () => {
  const server = await serverForTest();
  const { a, b } = await connectedFriends(server);
  await dropSocket(server, b);
  for (const pause of [0, 1, MINUTE]) {
    server.clock.advance(pause);
    expect(await ring(a, b)).toMatchObject({ code: 'unavailable' });
  }
  await expect.poll(() => shown(b)).toMatchObject({ list: [{ at: server.clock.now() }], count: 1 });

  await b.request(`PUT /blocks/${a.id}`);
  expect(await shown(b)).toMatchObject({ list: [], count: 0 });
  await a.request('DELETE /me');
  expect(await server.context.db.selectFrom('missedCalls').selectAll().execute()).toEqual([]);
});
