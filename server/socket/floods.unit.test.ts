import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { START_BURST } from '../switchboard/steps/history';
import { spawnServer } from '../testing/commandLine';
import { search } from '../testing/matchmaking';
import { openSeeding, seedMember } from '../testing/seed';
import { createTestDatabase } from '../testing/testDatabase';
import { TestSocket } from '../testing/testSocket';

/** A server process with a 256 MB heap, and members to try it with. */
async function smallServer() {
  const { env, drop } = await createTestDatabase(false);
  onTestFinished(drop);
  const seeding = await openSeeding(env);
  onTestFinished(() => seeding.db.destroy());
  const server = await spawnServer({ env: { ...env, NODE_OPTIONS: '--max-old-space-size=256' } });
  onTestFinished(() => server.stop('SIGKILL'));
  async function connect({ token }) {
    const socket = await TestSocket.connect(server.url, { token });
    onTestFinished(() => socket.close());
    return socket;
  }
  async function member(traits) {
    const seeded = await seedMember(seeding, traits);
    const socket = await connect(seeded);
    return { ...seeded, socket, ws: socket.raw.io.engine.transport.ws };
  }
  async function pair(type) {
    const both = [await member({ type }), await member({ type })];
    for (const { socket } of both) await search(socket, { types: [type] });
    return { both, proposal: await both[0].socket.next('proposal.created') };
  }
  async function expectBystandersToMatch() {
    const { both, proposal } = await pair('ESTJ');
    expect(proposal.partner.id).toBe(both[1].id);
  }
  return { connect, member, pair, expectBystandersToMatch };
}

/** Repeats `send` until the server cuts the member off. Resolves to whether it did. */
async function flood({ socket }, rounds, send) {
  for (let round = 0; round < rounds && socket.raw.connected; round++) {
    for (let count = 0; count < 500; count++) send();
    await sleep(10);
  }
  return !socket.raw.connected;
}

test.each([
  ['events', ({ socket }) => socket.raw.emit('presence', { state: 'active' }, () => {})],
  ['WebSocket pings', ({ ws }) => ws.ping('x'.repeat(120))],
])('a socket that sends %s and stops reading is closed', async (_, send) => {
  const { member, expectBystandersToMatch } = await smallServer();
  const loud = await member();
  loud.ws.pause();
  const [closed] = await Promise.all([
    flood(loud, 2000, () => send(loud)),
    expectBystandersToMatch(),
  ]);
  expect(closed).toBe(true);
  await expectBystandersToMatch();
});

test('a flood of empty events is cut off, although they add up to few bytes', async () => {
  const { member, expectBystandersToMatch } = await smallServer();
  const { socket, ws } = await member();
  for (let count = 0; count < 30_000; count++) ws.send('42[""]');
  await expect(socket.activity()).rejects.toThrow('disconnected');
  await expectBystandersToMatch();
});

test('a member who stops reading is closed, however much their partner signals', async () => {
  const { connect, pair, expectBystandersToMatch } = await smallServer();
  const { both, proposal } = await pair('INFP');
  const [sender, deaf] = both;
  const { proposalId, channelName } = proposal;
  for (const { socket } of both)
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  deaf.ws.pause();
  // It answers pings without reading them, so that only what it leaves unread can close it.
  const pongs = setInterval(() => deaf.socket.raw.connected && deaf.ws.send('3'), 200);
  onTestFinished(() => clearInterval(pongs));
  let { socket } = sender;
  for (let round = 0; round < 30 && deaf.socket.raw.connected; round++) {
    // Each new socket has a fresh allowance.
    socket = await connect(sender);
    for (let count = 0; count < 90; count++) {
      const sdp = `v=0\r\nm=audio 9 RTP 111\r\na=x:${randomUUID()}${'界'.repeat(5900)}`;
      await socket.send('call.signal', { channelName, description: { type: 'offer', sdp } });
    }
  }
  expect([deaf.socket.raw.connected, socket.raw.connected]).toEqual([false, true]);
  await expectBystandersToMatch();
});

test('Start and Cancel in a loop are refused', async () => {
  const { member, expectBystandersToMatch } = await smallServer();
  const { socket } = await member();
  let code;
  for (let count = 0; !code && count < 3 * START_BURST; count++) {
    const id = randomUUID();
    ({ code } = await search(socket, { id, types: ['ISFJ'] }));
    await socket.send('ticket.cancel', { id });
    // Slow enough that it isn't the limit on events that refuses it.
    await sleep(25);
  }
  expect(code).toBe('rate_limited');
  await expectBystandersToMatch();
});
