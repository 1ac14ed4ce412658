import { expect, onTestFinished, test } from 'vitest';
import { connectToLeader, listenForFollowers } from './channel';

test('only a server that knows the key is let in', async () => {
  const joined = [];
  const listener = await listenForFollowers({ host: '127.0.0.1', port: 0 }, 'the key', (follower) =>
    joined.push(follower.handshake.auth.serverId),
  );
  onTestFinished(listener.close);
  const join = (key) => {
    const socket = connectToLeader(listener.address, key, { serverId: key, rejoining: false });
    onTestFinished(() => void socket.close());
    return new Promise((resolve) =>
      socket.on('connect', () => resolve(true)).on('connect_error', () => resolve(false)),
    );
  };
  expect(await join('another key')).toBe(false);
  await expect.poll(() => join('the key')).toBe(true);
  expect(new Set(joined)).toEqual(new Set(['the key']));
});
