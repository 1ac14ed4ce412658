import { Manager } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { issueToken } from '../members/sessions';
import { serverForTest } from '../testing/serverForTest';

test('a body past 16 KB is refused as too large', async () => {
  const member = await (await serverForTest()).member();
  const send = (size) => member.request('PUT /me/profile', { bio: 'x'.repeat(size) });
  expect((await send(16_000)).body.code).toBe('invalid');
  expect(await send(17_000)).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('a frame past 32 KB closes that socket only', async () => {
  const server = await serverForTest();
  const [loud, other] = [
    await (await server.member()).connect(),
    await (await server.member()).connect(),
  ];
  expect(await loud.send('ticket.cancel', { id: 'x'.repeat(32_000) })).toMatchObject({
    code: 'invalid',
  });
  await expect(loud.send('ticket.cancel', { id: 'x'.repeat(33_000) })).rejects.toThrow(
    'disconnected',
  );
  expect((await other.activity()).state).toBe('idle');
});

test('a flood of events is answered, with refusals', async () => {
  const socket = await (await (await serverForTest()).member()).connect();
  const acks = await Promise.all(
    Array.from({ length: 2000 }, () => socket.send('presence', { state: 'active' })),
  );
  expect(acks.slice(0, 100).every(({ ok }) => ok)).toBe(true);
  expect(acks).toContainEqual(expect.objectContaining({ code: 'rate_limited' }));
});

test("an account's eleventh device is refused", async () => {
  const server = await serverForTest();
  const { id } = await server.member();
  const connect = async () => server.connect({ token: await issueToken(server.context, id) });
  for (let device = 0; device < 10; device++) await connect();
  await expect(connect()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a connection that leaves Socket.IO is closed, so it evades no limit on sockets', async () => {
  const server = await serverForTest();
  const { engine } = (await (await server.member()).connect()).raw.io;
  engine.write('1');
  await expect.poll(() => engine.readyState).toBe('closed');
});

test('a connection gets one handshake', async () => {
  const server = await serverForTest();
  const manager = new Manager(server.url, { transports: ['websocket'], reconnection: false });
  await new Promise((resolve) => manager.once('open', resolve));
  const { engine } = manager;
  onTestFinished(() => void engine.close());
  const replies = [];
  engine.on('data', (reply) => replies.push(reply));
  for (let count = 0; count < 100; count++) engine.write('0{"token":"unknown"}');
  await expect.poll(() => engine.readyState === 'closed' || replies.length > 1).toBe(true);
  expect(replies.length).toBeLessThanOrEqual(1);
});
